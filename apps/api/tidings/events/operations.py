"""Reads approved events."""

from http import HTTPStatus
from uuid import UUID

from apiflask import HTTPError
from sqlalchemy import ColumnElement, and_, select

from tidings.core.database import db
from tidings.core.statuses import ReviewStatus
from tidings.events.models import Event
from tidings.events.schemas import EventQuery, PublicEvent, PublicEventList
from tidings.weekends.models import Weekend

# weekend_id comes from the join, so that it is null while the weekend is not public.
PUBLIC_EVENTS_STATEMENT = (
    select(
        *(Event.__table__.c[name] for name in PublicEvent.model_fields if name != "weekend_id"),
        Weekend.id.label("weekend_id"),
    )
    .select_from(Event)
    .outerjoin(
        Weekend, and_(Weekend.id == Event.weekend_id, Weekend.status == ReviewStatus.APPROVED)
    )
    .where(Event.status == ReviewStatus.APPROVED)
    .order_by(Event.starts_at, Event.title, Event.id)
)


def list_public_events(query: EventQuery) -> PublicEventList:
    conditions = [Event.first_date <= query.to_date, Event.last_date >= query.from_date]
    if query.town:
        conditions.append(Event.town == query.town)
    if query.category:
        conditions.append(Event.category == query.category)
    return find_public_events(*conditions)


def get_public_event(event_id: UUID) -> PublicEvent:
    events = find_public_events(Event.id == event_id).root
    if not events:
        raise HTTPError(HTTPStatus.NOT_FOUND, "This event is no longer listed.")
    return events[0]


def find_public_events(*conditions: ColumnElement[bool]) -> PublicEventList:
    """Return the approved events that satisfy `conditions`, ordered by start time."""
    # Plain rows validate faster than ORM instances.
    result = db.session.execute(PUBLIC_EVENTS_STATEMENT.where(*conditions))
    names = tuple(result.keys())
    rows = [dict(zip(names, row, strict=True)) for row in result]
    return PublicEventList.model_validate(rows, by_name=True, by_alias=False)
