"""Loads, creates or changes a whole series. A series has no row: its events share `series_id`."""

from collections.abc import Sequence
from datetime import date, datetime
from http import HTTPStatus
from uuid import UUID

from apiflask import HTTPError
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
from tidings.core.statuses import ReviewStatus, ScheduleStatus
from tidings.events.content_schemas import EventContent
from tidings.events.models import Event, EventSource
from tidings.series.occurrences import build_series_events, expand_field_groups, move_to_date
from tidings.series.schemas import EditorSeries, SeriesInput

# An added date does not inherit the cancellation of the reference event.
SCHEDULED_VALUES = {"schedule_status": ScheduleStatus.SCHEDULED, "schedule_status_note": None}
REFERENCE_STATUS_ORDER = [ReviewStatus.PENDING, ReviewStatus.APPROVED, ReviewStatus.REJECTED]


def upsert_series(series_id: UUID, body: SeriesInput) -> None:
    acquire_editor_write_lock()
    events = db.session.scalars(_select_events(series_id).with_for_update()).all()
    if not events:
        check_not_deleted(body.event.updated_at)
        check_initial_status(body.event.status, "event.status")
        _add_events(
            series_id, body.event, body.occurrence_dates, body.event.status, EventSource.EDITOR
        )
    else:
        _update_events(series_id, events, body)
    db.session.flush()


def load_series(series_id: UUID) -> EditorSeries:
    events = db.session.scalars(_select_events(series_id)).all()
    if not events:
        raise HTTPError(HTTPStatus.NOT_FOUND, "This repeating event no longer exists.")
    return EditorSeries(
        id=series_id,
        events=events,
        reference_event=_get_reference_event(events),
        updated_at=_get_version(events),
    )


def _select_events(series_id: UUID) -> Select[Event]:
    return select(Event).where(Event.series_id == series_id).order_by(Event.starts_at, Event.id)


def _get_version(events: Sequence[Event]) -> datetime:
    return max((event.updated_at for event in events), key=datetime.timestamp)


def _get_reference_event(events: Sequence[Event]) -> Event:
    """Return the first pending event, as the review queue does, else the first approved one."""
    return min(events, key=lambda event: REFERENCE_STATUS_ORDER.index(event.status))


def _update_events(series_id: UUID, events: Sequence[Event], body: SeriesInput) -> None:
    """Copy only the edited fields, so that a date keeps its own details and its cancellation."""
    reference = _get_reference_event(events)
    reference_values = move_to_date(body.event, reference.first_date).model_dump()
    field_names = expand_field_groups(find_changes(reference, reference_values))
    stored_dates = {event.first_date for event in events}
    requested_dates = set(body.occurrence_dates)
    if not field_names and stored_dates == requested_dates:
        return

    check_version(_get_version(events), body.event.updated_at)
    for event in events:
        if event.first_date in requested_dates:
            values = move_to_date(body.event, event.first_date).model_dump(include=field_names)
            # Never empty, so that a save that only removes dates advances the version too.
            apply_changes(event, values | {"series_id": series_id})
        else:
            db.session.delete(event)
    content = body.event
    if "schedule_status" not in field_names:
        content = content.model_copy(update=SCHEDULED_VALUES)
    added_dates = sorted(requested_dates - stored_dates)
    _add_events(series_id, content, added_dates, reference.status, reference.source)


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
