from datetime import datetime
from enum import StrEnum

from apiflask.fields import UploadFile
from pydantic import Field, field_validator

from tidings.core.island_time import ISLAND_TIME_ZONE
from tidings.core.schemas import RequestSchema, ResponseSchema
from tidings.core.towns import Town
from tidings.events.models import EventCategory
from tidings.events.schemas import BaseEvent, EventSummary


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


class EventValues(BaseEvent):
    """The fields of an event that an import can set."""

    @field_validator("starts_at", "ends_at")
    @classmethod
    def convert_to_island_offset(cls, timestamp: datetime | None) -> datetime | None:
        if timestamp is None:
            return None
        # A fixed offset, unlike the zone, keeps == reliable in the hour that repeats when DST ends.
        return datetime.fromisoformat(timestamp.astimezone(ISLAND_TIME_ZONE).isoformat())


class ImportInput(RequestSchema):
    file: UploadFile
    town: Town = Field(description="For events whose location names no venue or town.")
    category: EventCategory = Field(
        default=EventCategory.OTHER, description="For events without a recognized category."
    )
    dry_run: bool = Field(default=False, description="Return the result without saving it.")


class ImportedItem(EventSummary):
    is_location_unmatched: bool
    changed_details: list[EventDetail]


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
