"""Reads approved events."""

from collections.abc import Iterator
from datetime import date
from http import HTTPStatus
from uuid import UUID

from apiflask import HTTPError
from pydantic_core import to_json
from sqlalchemy import Executable, and_, select

from tidings.core.database import db
from tidings.core.statuses import ReviewStatus
from tidings.core.towns import Town
from tidings.events.models import Event, EventCategory
from tidings.events.schemas import EventQuery, PublicEvent, PublicEventList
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


def render_public_events(query: EventQuery) -> Iterator[bytes]:
    """Yield the JSON array of the events that match `query`, in chunks."""
    statement = build_events_statement(query.from_date, query.to_date, query.town, query.category)
    yield b"["
    for index, batch in enumerate(stream_event_batches(statement)):
        if index > 0:
            yield b","
        yield to_json(batch).removeprefix(b"[").removesuffix(b"]")
    yield b"]"


def get_public_event(event_id: UUID) -> PublicEvent:
    row = db.session.execute(PUBLIC_EVENTS_STATEMENT.where(Event.id == event_id)).one_or_none()
    if row is None:
        raise HTTPError(HTTPStatus.NOT_FOUND, "This event is no longer listed.")
    return PublicEvent.model_validate(row)


def build_events_statement(
    from_date: date, to_date: date, town: Town | None, category: EventCategory | None
) -> Executable:
    """Select the approved events that overlap the inclusive dates, ordered by start time."""
    statement = PUBLIC_EVENTS_STATEMENT.where(
        Event.first_date <= to_date, Event.last_date >= from_date
    )
    if town:
        statement = statement.where(Event.town == town)
    if category:
        statement = statement.where(Event.category == category)
    return statement


def stream_event_batches(statement: Executable) -> Iterator[PublicEventList]:
    """Yield the result of `statement`, holding the models of one batch in memory at a time."""
    result = db.session.connection().execute(statement)
    names = tuple(result.keys())
    for rows in result.partitions(BATCH_SIZE):
        # Dictionaries validate faster than ORM instances or rows.
        values = [dict(zip(names, row, strict=True)) for row in rows]
        yield PublicEventList.model_validate(values, by_name=True, by_alias=False)
