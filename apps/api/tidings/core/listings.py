"""Editor-only fields and rules that events and weekends share."""

from pydantic import Field

from tidings.core.concurrency import VersionedInput
from tidings.core.errors import FieldError
from tidings.core.fields import OptionalShortText
from tidings.core.statuses import ReviewStatus, ScheduleStatus


class ListingInput(VersionedInput):
    status: ReviewStatus = Field(
        default=ReviewStatus.APPROVED,
        exclude=True,
        description="The status of a new record: approved or pending. A replacement ignores it.",
    )
    schedule_status: ScheduleStatus = ScheduleStatus.SCHEDULED
    schedule_status_note: OptionalShortText = None


def check_initial_status(status: ReviewStatus, field_path: str) -> None:
    if status is ReviewStatus.REJECTED:
        raise FieldError(field_path, "Publish this now, or save it to finish later.")
