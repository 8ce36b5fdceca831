"""Reads the properties of a VEVENT."""

from datetime import date, datetime
from functools import cache

from icalendar import Component, vCategory, vGeo

from tidings.core.fields import MAX_TITLE_LENGTH, MIN_TITLE_LENGTH
from tidings.core.island_time import ISLAND_TIME_ZONE, combine_island_time
from tidings.core.text import normalize_text
from tidings.core.web_urls import normalize_web_url
from tidings.imports.parsing.entries import EntryStatus, SourceValues, Timing
from tidings.imports.parsing.plain_text import (
    convert_to_description,
    convert_to_label,
    convert_to_line,
    convert_to_location,
)

# What calendars publish in place of a private entry's title.
PRIVATE_TITLES = {"away", "busy", "free", "private", "private appointment", "tentative"}
ISLAND_SOUTH, ISLAND_NORTH = 41.24, 41.50
ISLAND_WEST, ISLAND_EAST = -70.86, -70.42

# Every occurrence of a series has the same description. The cache ends with the child process.
convert_cached_description = cache(convert_to_description)


def list_values(component: Component, name: str) -> list[object]:
    """Return every value of a property. icalendar returns a list only for a repeated one."""
    value = component.get(name, [])
    return value if isinstance(value, list) else [value]


def get_text(component: Component, name: str) -> str:
    values = list_values(component, name)
    return str(values[0]).strip() if values else ""


def get_label(event: Component) -> str | None:
    return convert_to_label(get_text(event, "SUMMARY"))


def get_timestamp(event: Component, name: str) -> datetime:
    """Return a date or date-time property. A value without a zone is in island time."""
    value: date = event.get(name).dt
    if not isinstance(value, datetime):
        return combine_island_time(value)
    return value if value.tzinfo else value.replace(tzinfo=ISLAND_TIME_ZONE)


def is_private(event: Component) -> bool:
    # RFC 5545 requires an unknown CLASS to be treated as PRIVATE.
    is_public = get_text(event, "CLASS").upper() in {"", "PUBLIC"}
    return not is_public or get_text(event, "SUMMARY").lower() in PRIVATE_TITLES


def read_source_values(occurrence: Component, timing: Timing) -> SourceValues:
    title = convert_to_line(get_text(occurrence, "SUMMARY"), MAX_TITLE_LENGTH)
    if not title:
        raise ValueError(f"The entry on {get_timestamp(occurrence, 'DTSTART'):%x} has no title.")
    if len(title) < MIN_TITLE_LENGTH:
        raise ValueError(f"Its title is shorter than {MIN_TITLE_LENGTH} characters.")
    is_canceled = get_text(occurrence, "STATUS").upper() in {"CANCELLED", "CANCELED"}
    return SourceValues(
        title=title,
        starts_at=timing.starts_at,
        ends_at=timing.ends_at,
        all_day=timing.all_day,
        location=convert_to_location(get_text(occurrence, "LOCATION")),
        coordinates=_read_coordinates(occurrence),
        category_names=_read_category_names(occurrence),
        url=_read_url(occurrence),
        description=convert_cached_description(
            get_text(occurrence, "DESCRIPTION") or get_text(occurrence, "X-ALT-DESC")
        ),
        status=EntryStatus.CANCELED if is_canceled else EntryStatus.ACTIVE,
    )


def _read_coordinates(event: Component) -> tuple[float, float] | None:
    """Return GEO if it is on the island. Feeds write 0;0 or a default city for "unknown"."""
    geo = event.get("GEO")
    if (
        isinstance(geo, vGeo)
        and ISLAND_SOUTH <= geo.latitude <= ISLAND_NORTH
        and ISLAND_WEST <= geo.longitude <= ISLAND_EAST
    ):
        return geo.latitude, geo.longitude
    return None


def _read_category_names(event: Component) -> list[str]:
    values = list_values(event, "CATEGORIES")
    names = [name for value in values if isinstance(value, vCategory) for name in value.cats]
    return [normalize_text(str(name)) for name in names]


def _read_url(event: Component) -> str | None:
    """Return URL, or None if it is missing, relative or not http(s)."""
    try:
        return normalize_web_url(normalize_text(get_text(event, "URL")))
    except ValueError:
        return None
