from datetime import UTC, date, datetime, timedelta

from pydantic import Field, ValidationInfo, field_validator

from tidings.core.fields import (
    Description,
    OptionalLatitude,
    OptionalLongitude,
    OptionalPhone,
    OptionalShortText,
    OptionalWebUrl,
    ShortText,
    Timestamp,
    Title,
)
from tidings.core.island_time import combine_island_time, get_island_date
from tidings.core.schemas import RequestSchema
from tidings.core.towns import Town
from tidings.events.models import EventCategory


class EventContent(RequestSchema):
    """The fields of an event that a visitor may submit."""

    title: Title
    all_day: bool = False
    starts_at: Timestamp
    ends_at: Timestamp | None = Field(
        default=None,
        validate_default=True,
        description="Exclusive. For an all-day event, it defaults to the next island midnight.",
    )
    town: Town
    place: ShortText
    address: OptionalShortText = None
    lat: OptionalLatitude = None
    lng: OptionalLongitude = None
    category: EventCategory
    price_text: OptionalShortText = None
    url: OptionalWebUrl = None
    phone: OptionalPhone = None
    description: Description = ""

    @property
    def first_date(self) -> date:
        return get_island_date(self.starts_at)

    @field_validator("starts_at", "ends_at")
    @classmethod
    def validate_all_day_bound(
        cls, bound: datetime | None, info: ValidationInfo
    ) -> datetime | None:
        is_all_day = info.data.get("all_day")
        if is_all_day and bound and bound != combine_island_time(get_island_date(bound)):
            raise ValueError("An all-day event must start and end at midnight, island time.")
        return bound

    @field_validator("ends_at")
    @classmethod
    def validate_end(cls, ends_at: datetime | None, info: ValidationInfo) -> datetime | None:
        starts_at = info.data.get("starts_at")
        if starts_at is None:
            return ends_at
        if ends_at is None and info.data.get("all_day"):
            next_date = get_island_date(starts_at) + timedelta(days=1)
            return combine_island_time(next_date).astimezone(UTC)
        if ends_at and ends_at <= starts_at:
            raise ValueError("The end time must be after the start time.")
        return ends_at
