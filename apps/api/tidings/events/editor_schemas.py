from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from tidings.core.listings import ListingInput
from tidings.core.paging import Page, PageQuery
from tidings.core.schemas import RequestSchema
from tidings.core.statuses import ReviewStatus
from tidings.events.content_schemas import EventContent
from tidings.events.models import EventSource
from tidings.events.schemas import PublicEvent


class EventInput(ListingInput, EventContent):
    """An event as an editor saves it."""


class EventScopeQuery(RequestSchema):
    scope: Literal["single", "following"] = Field(
        default="single", description="`following` includes the later dates of the event's series."
    )


class EditorEventQuery(PageQuery):
    status: ReviewStatus | None = None
    from_date: date | None = Field(None, alias="from", description="First island date, inclusive.")
    to_date: date | None = Field(None, alias="to", description="Last island date, inclusive.")
    series_id: UUID | None = None


class EditorEvent(PublicEvent):
    status: ReviewStatus
    source: EventSource
    created_at: datetime


class EditorEventPage(Page[EditorEvent]):
    pass
