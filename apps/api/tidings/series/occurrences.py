"""Repeats one event on other dates at the same island wall-clock time."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, timedelta
from uuid import UUID, uuid4

from tidings.core.island_time import ISLAND_TIME_ZONE, get_current_time
from tidings.core.statuses import ReviewStatus
from tidings.events.content_schemas import EventContent
from tidings.events.models import Event, EventSource

# The fields of a group are consistent only with each other, so they are copied together.
FIELD_GROUPS = [{"all_day", "starts_at", "ends_at"}, {"town", "place", "address", "lat", "lng"}]


def build_series_events(
    content: EventContent,
    occurrence_dates: Iterable[date],
    *,
    series_id: UUID,
    status: ReviewStatus,
    source: EventSource,
) -> list[Event]:
    """Return one transient event per date. The date of `content` is not added implicitly."""
    current_time = get_current_time()
    return [
        Event(
            **move_to_date(content, occurrence_date).model_dump(),
            id=uuid4(),
            series_id=series_id,
            status=status,
            source=source,
            created_at=current_time,
            updated_at=current_time,
        )
        for occurrence_date in occurrence_dates
    ]


def move_to_date(content: EventContent, first_date: date) -> EventContent:
    """Return a copy of `content` that starts on `first_date`."""
    offset = first_date - content.first_date
    if not offset:
        return content
    starts_at = _shift_wall_clock(content.starts_at, offset)
    ends_at = None
    if content.ends_at:
        ends_at = _shift_wall_clock(content.ends_at, offset)
        # A start in the hour that DST skips moves an hour later, and can pass the end.
        if ends_at <= starts_at:
            ends_at = starts_at + (content.ends_at - content.starts_at)
    return content.model_copy(update={"starts_at": starts_at, "ends_at": ends_at})


def expand_field_groups(field_names: Iterable[str]) -> set[str]:
    """Return `field_names` and the fields that must be copied together with them."""
    names = set(field_names)
    return names.union(*(group for group in FIELD_GROUPS if names & group))


def _shift_wall_clock(timestamp: datetime, offset: timedelta) -> datetime:
    return (timestamp.astimezone(ISLAND_TIME_ZONE) + offset).astimezone(UTC)
