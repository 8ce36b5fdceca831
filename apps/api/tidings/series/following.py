"""Changes or deletes one event of a series together with the events after it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from tidings.core.concurrency import (
    apply_changes,
    find_changes,
    find_for_update,
    is_current_version,
)
from tidings.core.database import db
from tidings.core.date_window import check_max_date
from tidings.core.statuses import ScheduleStatus
from tidings.events.content_schemas import EventContent
from tidings.events.editor_operations import upsert_event
from tidings.events.editor_schemas import EventInput
from tidings.events.models import Event
from tidings.series.occurrences import expand_field_groups, move_to_date

SCHEDULE_STATUS_FIELDS = {"schedule_status", "schedule_status_note"}


def upsert_event_and_following(event_id: UUID, body: EventInput) -> Event:
    """Save one event and copy the edit to the later events of its series.

    If the event moves to another date, the later events move by the same number of days.
    """
    event = find_for_update(Event, event_id)
    # A stale version is a retry or a conflict, which upsert_event distinguishes.
    if event and is_current_version(event.updated_at, body.updated_at):
        field_names = _select_copied_fields(event, body)
        date_offset = body.first_date - event.first_date
        for later_event in _find_later_events(event):
            occurrence = move_to_date(body, later_event.first_date + date_offset)
            check_max_date(occurrence.first_date, "startsAt")
            values = occurrence.model_dump(include=field_names)
            apply_changes(later_event, find_changes(later_event, values))
    return upsert_event(event_id, body)


def delete_event_and_following(event_id: UUID) -> None:
    if event := find_for_update(Event, event_id):
        for occurrence in [event, *_find_later_events(event)]:
            db.session.delete(occurrence)
    db.session.flush()


def _select_copied_fields(event: Event, body: EventInput) -> set[str]:
    """Return the edited fields, so that a later date keeps its other details.

    A save with no edit copies all content: the editor may have saved this date alone first.
    """
    changes = find_changes(event, body.model_dump())
    field_names = expand_field_groups(changes or EventContent.model_fields)
    if body.schedule_status is not ScheduleStatus.SCHEDULED:
        field_names |= SCHEDULE_STATUS_FIELDS
    return field_names


def _find_later_events(event: Event) -> Sequence[Event]:
    if event.series_id is None:
        return []
    statement = select(Event).where(
        Event.series_id == event.series_id, Event.starts_at > event.starts_at
    )
    return db.session.scalars(statement.with_for_update()).all()
