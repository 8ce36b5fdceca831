"""Builds the review items of pending events and series."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from tidings.core.database import db
from tidings.core.statuses import ReviewStatus
from tidings.events.editor_schemas import EditorEvent
from tidings.events.models import Event
from tidings.review.duplicates import find_event_duplicates
from tidings.review.schemas import EventReviewItem, PossibleDuplicate, SeriesReviewItem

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
    item_id = func.coalesce(Event.series_id, Event.id)
    statement = select(func.count(item_id.distinct())).where(Event.status == ReviewStatus.PENDING)
    return db.session.execute(statement).scalar_one()


def list_event_items(
    contacts: Mapping[UUID, str | None],
) -> list[EventReviewItem | SeriesReviewItem]:
    """Return one item per series or single event. `contacts` is keyed by series or event id."""
    pending_events = _load_pending_events()
    duplicates = find_event_duplicates(pending_events)
    events_by_record_id: defaultdict[UUID, list[EditorEvent]] = defaultdict(list)
    for event in pending_events:
        events_by_record_id[event.series_id or event.id].append(event)
    return [
        _build_event_item(events[0], contacts.get(record_id), duplicates.get(events[0].id))
        if len(events) == 1
        else _build_series_item(record_id, events, contacts.get(record_id), duplicates)
        for record_id, events in events_by_record_id.items()
    ]


def _load_pending_events() -> list[EditorEvent]:
    # Plain rows validate faster than ORM instances.
    statement = (
        select(Event.__table__)
        .where(Event.status == ReviewStatus.PENDING)
        .order_by(Event.starts_at, Event.id)
    )
    return [
        EditorEvent.model_validate(row._asdict(), by_name=True, by_alias=False)
        for row in db.session.execute(statement).all()
    ]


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
