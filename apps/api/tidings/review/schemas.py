from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from tidings.core.fields import NORMALIZE_OPTIONAL_TEXT, Timestamp
from tidings.core.schemas import RequestSchema, ResponseSchema
from tidings.core.statuses import ReviewStatus
from tidings.events.editor_schemas import EditorEvent
from tidings.events.models import EventSource
from tidings.imports.models import SourceChange
from tidings.imports.schemas import EventDetail, EventValues
from tidings.weekends.editor_schemas import EditorWeekend

MAX_NOTE_LENGTH = 1000
MAX_BATCH_SIZE = 10_000

Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH)]


# A queue can hold thousands, and a dataclass with slots is a tenth the size of a model.
@dataclass(frozen=True, slots=True)
class PossibleDuplicate:
    """A listed event that resembles a pending event, or a listed weekend for a pending weekend."""

    id: UUID
    title: str
    day: Annotated[date, Field(description="An island date that the two records share.")]


class BaseReviewItem(ResponseSchema):
    id: UUID
    created_at: datetime
    updated_at: datetime = Field(description="The version to send with a decision.")
    source: EventSource
    contact: str | None
    possible_duplicate: PossibleDuplicate | None
    source_name: str | None = Field(default=None, description="The feed or file of an import.")
    is_location_unmatched: bool = Field(
        default=False, description="The import did not recognize the location and assumed a town."
    )


class EventReviewItem(BaseReviewItem):
    kind: Literal["event"]
    event: EditorEvent


class SeriesReviewItem(BaseReviewItem):
    """Two or more pending events that share a `seriesId`, which is the `id` of this item."""

    kind: Literal["series"]
    event: EditorEvent = Field(description="The first pending date.")
    occurrence_dates: list[date]
    exceptions: list[EditorEvent] = Field(
        description="The dates whose time of day or details differ from those of `event`."
    )


class WeekendReviewItem(BaseReviewItem):
    kind: Literal["weekend"]
    weekend: EditorWeekend


class SourceUpdateReviewItem(BaseReviewItem):
    """An imported event beside the values that its source now gives."""

    kind: Literal["sourceUpdate"]
    change: SourceChange = Field(description="Approving `canceled` or `removed` cancels the event.")
    event: EditorEvent
    proposed: EventValues = Field(description="The event's values if this item is approved.")
    changed_details: list[EventDetail]


ReviewItem = EventReviewItem | SeriesReviewItem | WeekendReviewItem | SourceUpdateReviewItem


class ReviewQueue(RootModel[list[Annotated[ReviewItem, Field(discriminator="kind")]]]):
    pass


class DecisionInput(RequestSchema):
    updated_at: Timestamp | None = Field(
        default=None, description="The version that the editor saw. A stale one gets a 409."
    )


class RejectionInput(DecisionInput):
    note: Annotated[Note | None, NORMALIZE_OPTIONAL_TEXT] = None


class ReviewItemReference(DecisionInput):
    id: UUID


class BatchDecisionInput(RequestSchema):
    items: list[ReviewItemReference] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class Decision(ResponseSchema):
    id: UUID
    status: ReviewStatus
    updated_at: datetime = Field(description="The version to send to undo this decision.")


class DecisionList(RootModel[list[Decision]]):
    pass


class EditorSummary(ResponseSchema):
    review_item_count: int
    upcoming_event_count: int
    upcoming_weekend_count: int
    featured_weekend_count: int
    published_guide_count: int
    draft_guide_count: int
    active_sponsor_count: int
    venue_count: int
    max_event_date: date
    is_max_event_date_near: bool
