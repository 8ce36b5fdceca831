from datetime import datetime
from enum import StrEnum
from typing import Annotated

from apiflask.fields import UploadFile
from pydantic import AfterValidator, Field

from tidings.core.island_time import ISLAND_TIME_ZONE
from tidings.core.schemas import RequestSchema, ResponseSchema
from tidings.core.statuses import ScheduleStatus
from tidings.core.towns import Town
from tidings.events.models import EventCategory


def _convert_to_island_offset(timestamp: datetime) -> datetime:
    # A fixed offset, unlike the zone, keeps == reliable in the hour that repeats when DST ends.
    return datetime.fromisoformat(timestamp.astimezone(ISLAND_TIME_ZONE).isoformat())


IslandTimestamp = Annotated[datetime, AfterValidator(_convert_to_island_offset)]


class EventDetail(StrEnum):
    """A group of event fields that a source changes together."""

    SCHEDULE_STATUS = "scheduleStatus"
    TITLE = "title"
    TIME = "time"
    LOCATION = "location"
    CATEGORY = "category"
    PRICE = "price"
    URL = "url"
    PHONE = "phone"
    DESCRIPTION = "description"


class EventValues(ResponseSchema):
    """The fields of an event that an import can set."""

    title: str
    starts_at: IslandTimestamp
    ends_at: IslandTimestamp | None
    all_day: bool
    town: Town
    place: str
    address: str | None
    lat: float | None
    lng: float | None
    category: EventCategory
    price_text: str | None
    url: str | None
    phone: str | None
    description: str
    schedule_status: ScheduleStatus


class ImportInput(RequestSchema):
    file: UploadFile
    town: Town = Field(description="For events whose location names no venue or town.")
    category: EventCategory = Field(
        default=EventCategory.OTHER, description="For events without a recognized category."
    )
    dry_run: bool = Field(default=False, description="Return the result without saving it.")


class ImportedItem(ResponseSchema):
    title: str
    starts_at: datetime
    ends_at: datetime | None
    all_day: bool
    town: Town
    place: str
    category: EventCategory
    is_location_unmatched: bool
    changed_details: list[EventDetail]
    schedule_status: ScheduleStatus


class SkippedItem(ResponseSchema):
    title: str | None
    row_number: int | None = Field(description="The spreadsheet row, for a CSV file.")
    reason: str


class ImportCounts(ResponseSchema):
    new: int
    changed: int
    unchanged: int
    skipped: int


class ImportResult(ResponseSchema):
    counts: ImportCounts
    new: list[ImportedItem]
    changed: list[ImportedItem]
    unchanged: list[ImportedItem]
    skipped: list[SkippedItem]
