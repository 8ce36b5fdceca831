"""Validates a weekend's schedule and maintains its links to events."""

from collections import Counter
from operator import attrgetter
from uuid import UUID

from sqlalchemy import select, update

from tidings.core.database import db
from tidings.core.errors import FieldError
from tidings.events.models import Event
from tidings.weekends.editor_schemas import ScheduleItemInput, WeekendInput
from tidings.weekends.models import ScheduleItem


def build_schedule(items: list[ScheduleItemInput]) -> list[ScheduleItem]:
    return [ScheduleItem(**item.model_dump()) for item in items]


def is_same_schedule(stored_items: list[ScheduleItem], items: list[ScheduleItemInput]) -> bool:
    """Compare without regard to order, which is derived from day, time and title."""
    get_values = attrgetter(*ScheduleItemInput.model_fields)
    return Counter(map(get_values, stored_items)) == Counter(map(get_values, items))


def check_schedule(weekend: WeekendInput) -> None:
    statement = select(Event.id).where(Event.id.in_(_get_event_ids(weekend.schedule)))
    existing_event_ids = set(db.session.scalars(statement))
    for index, item in enumerate(weekend.schedule):
        if not weekend.start_date <= item.day <= weekend.end_date:
            message = f"“{item.title}” is outside the weekend’s dates. Choose one of its days."
            raise FieldError(f"schedule.{index}.day", message)
        if item.event_id and item.event_id not in existing_event_ids:
            message = f"The event linked to “{item.title}” no longer exists."
            raise FieldError(f"schedule.{index}.eventId", message)


def set_linked_events(weekend_id: UUID, items: list[ScheduleItemInput]) -> None:
    """Set `weekend_id` on the events that `items` link to, and clear it from all others.

    An unlinked event that another weekend's schedule links to moves to that weekend.
    """
    event_ids = _get_event_ids(items)
    other_weekend_id = (
        select(ScheduleItem.weekend_id)
        .where(ScheduleItem.event_id == Event.id, ScheduleItem.weekend_id != weekend_id)
        .limit(1)
        .scalar_subquery()
    )
    # updated_at is kept: weekend_id is not in the event form, so an open form is not stale.
    statement = update(Event).values(updated_at=Event.updated_at)
    db.session.execute(statement.where(Event.id.in_(event_ids)).values(weekend_id=weekend_id))
    is_unlinked = (Event.weekend_id == weekend_id) & Event.id.not_in(event_ids)
    db.session.execute(statement.where(is_unlinked).values(weekend_id=other_weekend_id))


def _get_event_ids(items: list[ScheduleItemInput]) -> list[UUID]:
    return [item.event_id for item in items if item.event_id]
