from datetime import date, datetime
from uuid import UUID

from pydantic import Field, RootModel

from tidings.core.schemas import ResponseSchema
from tidings.core.statuses import ScheduleStatus
from tidings.core.towns import Town


class BaseScheduleItem(ResponseSchema):
    id: UUID
    weekend_id: UUID
    day: date
    time: str | None
    title: str
    place: str | None


class PublicScheduleItem(BaseScheduleItem):
    public_event_id: UUID | None = Field(alias="eventId")


class BaseWeekend(ResponseSchema):
    id: UUID
    title: str
    start_date: date
    end_date: date
    town: Town | None
    description: str
    url: str | None
    cover_url: str | None
    illustration_key: str
    featured: bool
    feature_order: int
    schedule_status: ScheduleStatus
    schedule_status_note: str | None
    sponsor_id: UUID | None
    updated_at: datetime


class PublicWeekend(BaseWeekend):
    schedule: list[PublicScheduleItem]


class PublicWeekendList(RootModel[list[PublicWeekend]]):
    pass
