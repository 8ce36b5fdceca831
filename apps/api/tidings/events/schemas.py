from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, RootModel, ValidationInfo, field_validator

from tidings.core.fields import NORMALIZE_OPTIONAL_TEXT
from tidings.core.schemas import RequestSchema, ResponseSchema
from tidings.core.statuses import ScheduleStatus
from tidings.core.towns import Town
from tidings.events.models import EventCategory

MAX_RANGE_DAYS = 93


class EventFilter(RequestSchema):
    """A blank parameter, as in "?town=", applies no filter."""

    town: Annotated[Town | None, NORMALIZE_OPTIONAL_TEXT] = None
    category: Annotated[EventCategory | None, NORMALIZE_OPTIONAL_TEXT] = None


class EventQuery(EventFilter):
    from_date: date = Field(alias="from", description="First island date, inclusive.")
    to_date: date = Field(alias="to", description="Last island date, inclusive.")

    @field_validator("to_date")
    @classmethod
    def validate_range(cls, to_date: date, info: ValidationInfo) -> date:
        from_date = info.data.get("from_date", to_date)
        if to_date < from_date:
            raise ValueError(f"to={to_date} is before from={from_date}.")
        if (to_date - from_date).days >= MAX_RANGE_DAYS:
            raise ValueError(f"from={from_date} and to={to_date} span over {MAX_RANGE_DAYS} days.")
        return to_date


class EventSummary(ResponseSchema):
    """The fields that a row in a list shows."""

    title: str
    starts_at: datetime
    ends_at: datetime | None
    all_day: bool
    town: Town
    place: str
    category: EventCategory
    schedule_status: ScheduleStatus


class BaseEvent(EventSummary):
    """The fields of an event that exist before it is stored."""

    address: str | None
    lat: float | None
    lng: float | None
    price_text: str | None
    url: str | None
    phone: str | None
    description: str


class PublicEvent(BaseEvent):
    id: UUID
    first_date: date
    last_date: date
    schedule_status_note: str | None
    weekend_id: UUID | None
    series_id: UUID | None
    updated_at: datetime


class PublicEventList(RootModel[list[PublicEvent]]):
    pass
