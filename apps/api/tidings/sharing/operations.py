"""Reads the public records that share pages and calendar feeds show."""

from collections.abc import Iterator
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from apiflask import HTTPError
from sqlalchemy import ColumnElement, select

from tidings.core.database import db
from tidings.core.island_time import get_current_date
from tidings.core.settings import get_settings
from tidings.core.statuses import ReviewStatus
from tidings.events.operations import stream_event_batches
from tidings.events.schemas import PublicEvent
from tidings.guides.models import Guide
from tidings.guides.schemas import PublicGuide
from tidings.sharing.schemas import FeedQuery
from tidings.weekends.models import Weekend
from tidings.weekends.schemas import PublicWeekend

# A calendar client deletes an entry as soon as the feed omits it, so feeds include recent ones.
FEED_HISTORY = timedelta(days=30)


def stream_feed_events(query: FeedQuery) -> Iterator[PublicEvent]:
    from_date, to_date = get_current_date() - FEED_HISTORY, get_settings().max_event_date
    # A server-side cursor keeps the driver from buffering a whole year of rows.
    with db.engine.connect().execution_options(stream_results=True) as connection:
        for batch in stream_event_batches(connection, from_date, to_date, query):
            yield from batch.root


def list_feed_weekends() -> list[PublicWeekend]:
    return _find_approved_weekends(
        Weekend.end_date >= get_current_date() - FEED_HISTORY,
        Weekend.start_date <= get_settings().max_event_date,
    )


def get_public_weekend(weekend_id: UUID) -> PublicWeekend:
    """Return an approved weekend, even an ended one: its link stays valid."""
    weekends = _find_approved_weekends(Weekend.id == weekend_id)
    if not weekends:
        raise HTTPError(HTTPStatus.NOT_FOUND)
    return weekends[0]


def get_public_guide(guide_id: UUID) -> PublicGuide:
    guide = db.session.scalar(select(Guide).where(Guide.id == guide_id, Guide.published))
    if guide is None:
        raise HTTPError(HTTPStatus.NOT_FOUND)
    return PublicGuide.model_validate(guide)


def _find_approved_weekends(*conditions: ColumnElement[bool]) -> list[PublicWeekend]:
    statement = (
        select(Weekend)
        .where(Weekend.status == ReviewStatus.APPROVED, *conditions)
        .order_by(Weekend.start_date, Weekend.id)
    )
    return [PublicWeekend.model_validate(weekend) for weekend in db.session.scalars(statement)]
