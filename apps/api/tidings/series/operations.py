"""Creates or replaces a whole series. A series has no row: its events share `series_id`."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Select, select

from tidings.core.concurrency import (
    acquire_editor_write_lock,
    apply_changes,
    check_not_deleted,
    check_version,
    find_changes,
)
from tidings.core.database import db
from tidings.core.date_window import check_date_window
from tidings.core.listings import check_initial_status
from tidings.core.statuses import ReviewStatus
from tidings.events.content_schemas import EventContent
from tidings.events.models import Event, EventSource
from tidings.series.occurrences import build_series_events, move_to_date
from tidings.series.schemas import EditorSeries, SeriesInput


def upsert_series(series_id: UUID, body: SeriesInput) -> None:
    acquire_editor_write_lock()
    events = db.session.scalars(_select_events(series_id).with_for_update()).all()
    if not events:
        check_not_deleted(body.event.updated_at)
        check_initial_status(body.event.status, "event.status")
        _add_events(
            series_id, body.event, body.occurrence_dates, body.event.status, EventSource.EDITOR
        )
    elif _has_changes(events, body):
        _replace_events(series_id, events, body)
    db.session.flush()


def get_editor_series(series_id: UUID) -> EditorSeries:
    events = db.session.scalars(_select_events(series_id)).all()
    return EditorSeries(id=series_id, events=events, updated_at=_get_version(events))


def _select_events(series_id: UUID) -> Select[Event]:
    return select(Event).where(Event.series_id == series_id).order_by(Event.starts_at, Event.id)


def _get_version(events: Sequence[Event]) -> datetime:
    return max((event.updated_at for event in events), key=datetime.timestamp)


def _has_changes(events: Sequence[Event], body: SeriesInput) -> bool:
    return [event.first_date for event in events] != body.occurrence_dates or any(
        find_changes(event, move_to_date(body.event, event.first_date).model_dump())
        for event in events
    )


def _replace_events(series_id: UUID, events: Sequence[Event], body: SeriesInput) -> None:
    check_version(_get_version(events), body.event.updated_at)
    unmatched_dates = set(body.occurrence_dates)
    for event in events:
        if event.first_date in unmatched_dates:
            unmatched_dates.remove(event.first_date)
            apply_changes(event, move_to_date(body.event, event.first_date).model_dump())
        else:
            db.session.delete(event)
    _add_events(
        series_id, body.event, sorted(unmatched_dates), events[-1].status, events[-1].source
    )


def _add_events(
    series_id: UUID,
    content: EventContent,
    dates: list[date],
    status: ReviewStatus,
    source: EventSource,
) -> None:
    for occurrence_date in dates:
        check_date_window(occurrence_date, "occurrenceDates")
    db.session.add_all(
        build_series_events(content, dates, series_id=series_id, status=status, source=source)
    )
