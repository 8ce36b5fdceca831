"""Field types for request bodies.

Text is normalized before its length is checked, and blank optional text becomes None.
"""

from datetime import UTC, date, datetime
from typing import Annotated, TypeVar

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, ValidationInfo

from tidings.core.text import normalize_text
from tidings.core.web_urls import MAX_URL_LENGTH, normalize_web_url

MIN_TITLE_LENGTH = 3
MAX_TITLE_LENGTH = 120
MAX_SHORT_TEXT_LENGTH = 200
MAX_DESCRIPTION_LENGTH = 2000
MAX_PHONE_LENGTH = 40
MIN_PHONE_DIGIT_COUNT = 7
# These bounds keep date arithmetic and time zone conversion from overflowing.
MIN_YEAR = 2000
MAX_YEAR = 2100

DateT = TypeVar("DateT", bound=date)


def validate_date_order(start_date: date | None, end_date: date) -> date:
    """Return `end_date`. `start_date` is None when it failed its own validation."""
    if start_date and end_date < start_date:
        raise ValueError("The last day can’t be before the first day.")
    return end_date


def _normalize_required_text(value: object) -> object:
    return normalize_text(value) if isinstance(value, str) else value


def _normalize_optional_text(value: object) -> object:
    return (normalize_text(value) or None) if isinstance(value, str) else value


def _validate_phone(phone: str) -> str:
    if sum(character.isdecimal() for character in phone) < MIN_PHONE_DIGIT_COUNT:
        raise ValueError("Enter a phone number, like 508-555-0142.")
    return phone


def _validate_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Choose a year between {MIN_YEAR} and {MAX_YEAR}.")
    return value


def _convert_to_utc(timestamp: datetime) -> datetime:
    # Python compares datetimes of one zone by wall clock, which is ambiguous when DST ends.
    return timestamp.astimezone(UTC)


def _validate_coordinate_pair(lng: float | None, info: ValidationInfo) -> float | None:
    if "lat" in info.data and (info.data["lat"] is None) != (lng is None):
        raise ValueError("Enter both latitude and longitude, or neither.")
    return lng


NORMALIZE_TEXT = BeforeValidator(_normalize_required_text)
NORMALIZE_OPTIONAL_TEXT = BeforeValidator(_normalize_optional_text)

_ShortText = Annotated[str, Field(max_length=MAX_SHORT_TEXT_LENGTH)]
_WebUrl = Annotated[str, Field(max_length=MAX_URL_LENGTH), AfterValidator(normalize_web_url)]
_Phone = Annotated[str, Field(max_length=MAX_PHONE_LENGTH), AfterValidator(_validate_phone)]

Title = Annotated[
    str, Field(min_length=MIN_TITLE_LENGTH, max_length=MAX_TITLE_LENGTH), NORMALIZE_TEXT
]
Name = Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH), NORMALIZE_TEXT]
Description = Annotated[str, Field(max_length=MAX_DESCRIPTION_LENGTH), NORMALIZE_TEXT]
ShortText = Annotated[_ShortText, Field(min_length=1), NORMALIZE_TEXT]
OptionalShortText = Annotated[_ShortText | None, NORMALIZE_OPTIONAL_TEXT]
WebUrl = Annotated[_WebUrl, NORMALIZE_TEXT]
OptionalWebUrl = Annotated[_WebUrl | None, NORMALIZE_OPTIONAL_TEXT]
OptionalPhone = Annotated[_Phone | None, NORMALIZE_OPTIONAL_TEXT]

# Not an enum: an app release can bundle a new cover without a server release.
IllustrationKey = Annotated[str, Field(pattern=r"^[A-Za-z0-9-]{1,40}$")]
DEFAULT_ILLUSTRATION_KEY = "harbor"

IslandDate = Annotated[date, AfterValidator(_validate_year)]
Timestamp = Annotated[
    AwareDatetime, AfterValidator(_validate_year), AfterValidator(_convert_to_utc)
]

OptionalLatitude = Annotated[float | None, Field(ge=-90, le=90)]
# Must be declared after a field named `lat`.
OptionalLongitude = Annotated[
    float | None,
    Field(ge=-180, le=180, validate_default=True),
    AfterValidator(_validate_coordinate_pair),
]
