"""Reads approved events."""

from collections.abc import Iterator
from datetime import date
from http import HTTPStatus
from uuid import UUID

from apiflask import HTTPError
from sqlalchemy import Connection, and_, bindparam, select

from tidings.core.database import db
from tidings.core.json_arrays import serialize_json_array
from tidings.core.statuses import ReviewStatus
from tidings.core.towns import Town
from tidings.events.models import Event, EventCategory
from tidings.events.schemas import EventFilter, EventQuery, PublicEvent, PublicEventList
from tidings.weekends.models import Weekend

BATCH_SIZE = 250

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
# Built once, with named parameters, so that SQLAlchemy computes its cache key only once.
EVENT_RANGE_STATEMENT = PUBLIC_EVENTS_STATEMENT.where(
    Event.first_date <= bindparam("to_date"),
    Event.last_date >= bindparam("from_date"),
    Event.town.in_(bindparam("towns")),
    Event.category.in_(bindparam("categories")),
)


def render_public_events(query: EventQuery) -> Iterator[bytes]:
    """Yield the JSON array of the events that match `query`, in chunks."""
    with db.engines["autocommit"].connect() as connection:
        batches = stream_event_batches(connection, query.from_date, query.to_date, query)
        yield from serialize_json_array(batches)


def get_public_event(event_id: UUID) -> PublicEvent:
    row = db.session.execute(PUBLIC_EVENTS_STATEMENT.where(Event.id == event_id)).one_or_none()
    if row is None:
        raise HTTPError(HTTPStatus.NOT_FOUND, "This event is no longer listed.")
    return PublicEvent.model_validate(row)


def stream_event_batches(
    connection: Connection, from_date: date, to_date: date, event_filter: EventFilter
) -> Iterator[PublicEventList]:
    """Yield the approved events that overlap the inclusive dates, ordered by start time."""
    parameters = {
        "from_date": from_date,
        "to_date": to_date,
        "towns": [event_filter.town] if event_filter.town else list(Town),
        "categories": [event_filter.category] if event_filter.category else list(EventCategory),
    }
    result = connection.execute(EVENT_RANGE_STATEMENT, parameters)
    names = tuple(result.keys())
    for rows in result.partitions(BATCH_SIZE):
        # Dictionaries validate faster than ORM instances or rows.
        values = [dict(zip(names, row, strict=True)) for row in rows]
        yield PublicEventList.model_validate(values, by_name=True, by_alias=False)
