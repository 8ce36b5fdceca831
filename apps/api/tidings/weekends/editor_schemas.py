from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tidings.core.fields import (
    DEFAULT_ILLUSTRATION_KEY,
    IllustrationKey,
    IslandDate,
    Name,
    OptionalShortText,
    OptionalWebUrl,
)
from tidings.core.listings import ListingInput
from tidings.core.paging import Page
from tidings.core.schemas import RequestSchema
from tidings.core.statuses import ReviewStatus
from tidings.weekends.content_schemas import WeekendContent
from tidings.weekends.schemas import BaseScheduleItem, BaseWeekend

MAX_SCHEDULE_ITEM_COUNT = 300
MAX_FEATURE_ORDER = 9999


class ScheduleItemInput(RequestSchema):
    day: IslandDate
    time: Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")] | None = None
    title: Name
    place: OptionalShortText = None
    event_id: UUID | None = None


class WeekendInput(ListingInput, WeekendContent):
    """A weekend as an editor saves it, with its whole schedule."""

    cover_url: OptionalWebUrl = None
    illustration_key: IllustrationKey = DEFAULT_ILLUSTRATION_KEY
    featured: bool = False
    feature_order: Annotated[int, Field(ge=0, le=MAX_FEATURE_ORDER)] = 0
    sponsor_id: UUID | None = None
    schedule: list[ScheduleItemInput] = Field(default=[], max_length=MAX_SCHEDULE_ITEM_COUNT)


class EditorScheduleItem(BaseScheduleItem):
    event_id: UUID | None


class EditorWeekend(BaseWeekend):
    schedule: list[EditorScheduleItem]
    status: ReviewStatus
    has_projected_dates: bool
    created_at: datetime


class EditorWeekendPage(Page[EditorWeekend]):
    pass
