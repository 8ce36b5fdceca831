"""Builds the review items of pending events and series."""

from collections.abc import Iterator, Mapping
from datetime import datetime
from itertools import groupby
from uuid import UUID

from sqlalchemy import func, select

from tidings.core.database import db
from tidings.core.statuses import ReviewStatus
from tidings.events.editor_schemas import EditorEvent
from tidings.events.models import Event
from tidings.events.operations import BATCH_SIZE
from tidings.review.duplicates import find_event_duplicates
from tidings.review.schemas import EventReviewItem, PossibleDuplicate, SeriesReviewItem

ITEM_ID = func.coalesce(Event.series_id, Event.id)
# The fields that differ between any two dates of a series.
OCCURRENCE_FIELDS = {
    "id",
    "starts_at",
    "ends_at",
    "first_date",
    "last_date",
    "created_at",
    "updated_at",
}


def count_event_items() -> int:
    statement = select(func.count(ITEM_ID.distinct())).where(Event.status == ReviewStatus.PENDING)
    return db.session.execute(statement).scalar_one()


def stream_event_items(
    contacts: Mapping[UUID, str | None],
) -> Iterator[EventReviewItem | SeriesReviewItem]:
    """Yield one item per series or single event, oldest first.

    `contacts` is keyed by series or event id.
    """
    duplicates = find_event_duplicates()
    groups = groupby(_stream_pending_events(), lambda event: event.series_id or event.id)
    for record_id, group in groups:
        events, contact = list(group), contacts.get(record_id)
        if len(events) == 1:
            yield _build_event_item(events[0], contact, duplicates.get(events[0].id))
        else:
            yield _build_series_item(record_id, events, contact, duplicates)


def _stream_pending_events() -> Iterator[EditorEvent]:
    """Yield the events of each item consecutively, starting with the oldest item."""
    # Plain rows validate faster than ORM instances.
    statement = (
        select(Event.__table__)
        .where(Event.status == ReviewStatus.PENDING)
        .order_by(
            func.min(Event.created_at).over(partition_by=ITEM_ID),
            func.min(Event.starts_at).over(partition_by=ITEM_ID),
            ITEM_ID,
            Event.starts_at,
        )
        .execution_options(yield_per=BATCH_SIZE)
    )
    for row in db.session.execute(statement):
        yield EditorEvent.model_validate(row._asdict(), by_name=True, by_alias=False)


def _build_event_item(
    event: EditorEvent, contact: str | None, duplicate: PossibleDuplicate | None
) -> EventReviewItem:
    return EventReviewItem(
        kind="event",
        id=event.id,
        created_at=event.created_at,
        updated_at=event.updated_at,
        source=event.source,
        contact=contact,
        possible_duplicate=duplicate,
        event=event,
    )


def _build_series_item(
    series_id: UUID,
    events: list[EditorEvent],
    contact: str | None,
    duplicates: Mapping[UUID, PossibleDuplicate],
) -> SeriesReviewItem:
    first_event = events[0]
    first_values = _get_repeated_values(first_event)
    series_duplicates = (duplicates[event.id] for event in events if event.id in duplicates)
    return SeriesReviewItem(
        kind="series",
        id=series_id,
        created_at=min(event.created_at for event in events),
        updated_at=max((event.updated_at for event in events), key=datetime.timestamp),
        source=first_event.source,
        contact=contact,
        possible_duplicate=next(series_duplicates, None),
        event=first_event,
        occurrence_dates=[event.first_date for event in events],
        exceptions=[event for event in events if _get_repeated_values(event) != first_values],
    )


def _get_repeated_values(event: EditorEvent) -> dict[str, object]:
    """Return the values that are equal on every regular date of a series."""
    return {
        **event.model_dump(exclude=OCCURRENCE_FIELDS),
        "start_time": event.starts_at.time(),
        "end_time": event.ends_at and event.ends_at.time(),
        "day_span": event.last_date - event.first_date,
    }
