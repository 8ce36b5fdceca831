"""Lists and saves events for editors."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, select

from tidings.core.concurrency import (
    apply_changes,
    check_not_deleted,
    check_version,
    find_changes,
    find_for_update,
)
from tidings.core.database import db
from tidings.core.date_window import check_max_date, check_min_date
from tidings.core.island_time import get_current_date, get_island_date
from tidings.core.listings import check_initial_status
from tidings.core.paging import build_search_condition, load_page
from tidings.events.editor_schemas import EditorEventPage, EditorEventQuery, EventInput
from tidings.events.models import Event, EventSource


def search_events(query: EditorEventQuery) -> EditorEventPage:
    upcoming_start = case((Event.last_date >= get_current_date(), Event.starts_at))
    statement = (
        select(Event)
        .where(build_search_condition(query.search, Event.title, Event.place))
        .order_by(upcoming_start.nulls_last(), Event.starts_at.desc(), Event.title, Event.id)
    )
    if query.status:
        statement = statement.where(Event.status == query.status)
    if query.from_date:
        statement = statement.where(Event.last_date >= query.from_date)
    if query.to_date:
        statement = statement.where(Event.first_date <= query.to_date)
    if query.series_id:
        statement = statement.where(Event.series_id == query.series_id)
    return load_page(EditorEventPage, statement, query)


def upsert_event(event_id: UUID, body: EventInput) -> Event:
    event = find_for_update(Event, event_id)
    if event is None:
        event = _create_event(event_id, body)
    elif changes := find_changes(event, body.model_dump()):
        check_version(event.updated_at, body.updated_at)
        _check_dates(body, allow_past=event.first_date <= get_current_date())
        apply_changes(event, changes)
    db.session.flush()
    return event


def _create_event(event_id: UUID, body: EventInput) -> Event:
    check_not_deleted(body.updated_at)
    check_initial_status(body.status, "status")
    _check_dates(body, allow_past=False)
    event = Event(**body.model_dump(), id=event_id, status=body.status, source=EventSource.EDITOR)
    db.session.add(event)
    return event


def _check_dates(body: EventInput, *, allow_past: bool) -> None:
    check_max_date(body.first_date, "startsAt")
    if not allow_past:
        # The end is checked, so that an exhibition that is already open can be listed.
        last_instant = body.ends_at - timedelta.resolution if body.ends_at else body.starts_at
        check_min_date(get_island_date(last_instant), "startsAt")
