"""Validates and reads the start and end of a VEVENT."""

from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from zoneinfo import ZoneInfo

from icalendar import Component, vDDDTypes

from tidings.core.island_time import ISLAND_TIME_ZONE, combine_island_time
from tidings.imports.parsing.entries import Timing
from tidings.imports.parsing.ical.properties import get_text

TIMING_PROPERTY_LABELS = {
    "DTSTART": "start",
    "DTEND": "end",
    "DURATION": "length",
    "RRULE": "repeat rule",
    "RDATE": "added date",
    "EXDATE": "skipped date",
    "RECURRENCE-ID": "changed date",
}


@cache
def resolve_calendar_zone(name: str) -> ZoneInfo:
    """Return the zone of an X-WR-TIMEZONE value, or the island's if it is blank or unknown."""
    try:
        return ZoneInfo(name)
    except (KeyError, ValueError, OSError):
        return ISLAND_TIME_ZONE


def remove_invalid_properties(component: Component) -> None:
    """Drop the properties that icalendar could not parse, unless the dates depend on one."""
    for name, _message in component.errors:
        if name in TIMING_PROPERTY_LABELS and (value := get_text(component, name)):
            raise ValueError(f"Its {TIMING_PROPERTY_LABELS[name]}, “{value:.60}”, isn’t valid.")
        if name:
            component.pop(name, None)


def read_timing(component: Component, calendar_zone: ZoneInfo) -> Timing:
    start_value = read_date_value(component, "DTSTART")
    if start_value is None:
        raise ValueError("It has no start date.")
    start = _localize_value(start_value, calendar_zone)
    end_value = read_date_value(component, "DTEND")
    end = (
        _localize_value(end_value, calendar_zone)
        if end_value
        else start + _read_duration(component)
    )
    if end < start:
        raise ValueError("It ends before it starts.")
    if end == start and not isinstance(start_value, datetime):
        end += timedelta(days=1)

    # Outlook writes an all-day event as date-times from midnight to midnight.
    all_day = start.time() == end.time() == time.min and start.date() < end.date()
    if all_day:
        start, end = combine_island_time(start.date()), combine_island_time(end.date())
    starts_at, ends_at = start.astimezone(UTC), end.astimezone(UTC)
    return Timing(starts_at, ends_at if ends_at > starts_at else None, all_day)


def read_date_value(component: Component, name: str) -> date | None:
    value = component.get(name)
    if value is None:
        return None
    if not isinstance(value, vDDDTypes) or not isinstance(value.dt, date):
        raise ValueError(f"Its {TIMING_PROPERTY_LABELS[name]} isn’t a single date.")
    if isinstance(value.dt, datetime):
        # icalendar converts a date that has a TZID to a date-time.
        if value.dt.time() == time.min and value.params.get("VALUE") == "DATE":
            return value.dt.date()
        if not value.dt.tzinfo and "TZID" in value.params:
            raise ValueError(f"Its time zone, “{value.params['TZID']}”, is unknown.")
    return value.dt


def _read_duration(component: Component) -> timedelta:
    duration = getattr(component.get("DURATION"), "dt", timedelta())
    if not isinstance(duration, timedelta):
        raise ValueError("Its length isn’t valid.")
    return duration


def _localize_value(value: date, calendar_zone: ZoneInfo) -> datetime:
    """Express a date, a floating time or a UTC time in `calendar_zone`."""
    if not isinstance(value, datetime):
        return datetime.combine(value, time.min, calendar_zone)
    if value.tzinfo is None:
        return value.replace(tzinfo=calendar_zone)
    return value.astimezone(calendar_zone) if value.tzname() == "UTC" else value
