"""Expands one event, after correcting or refusing what recurring-ical-events would misread."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from zoneinfo import ZoneInfo

import recurring_ical_events
from icalendar import Calendar, Component, vDDDTypes, vRecur

from tidings.core.island_time import ISLAND_TIME_ZONE
from tidings.imports.parsing.entries import DateWindow
from tidings.imports.parsing.ical.properties import get_text, get_timestamp, list_values

TIMING_PROPERTY_LABELS = {
    "DTSTART": "start",
    "DTEND": "end",
    "DURATION": "length",
    "RRULE": "repeat rule",
    "RDATE": "added date",
    "EXDATE": "skipped date",
    "RECURRENCE-ID": "changed date",
}
SUB_DAILY_FREQUENCIES = {"SECONDLY", "MINUTELY", "HOURLY"}
MAX_DAILY_OCCURRENCE_COUNT = 6
# What recurring-ical-events and dateutil raise on inconsistent dates and rules.
EXPANSION_ERRORS = (ValueError, AttributeError, LookupError, TypeError, OverflowError)


@dataclass(frozen=True)
class Occurrence:
    component: Component
    # The date that the recurrence rule gave it; None for an event that does not repeat.
    original_date: date | None = None


def expand_event(
    calendar: Calendar, event: Component, overrides: list[Component], window: DateWindow
) -> list[Occurrence]:
    """Return the occurrences that overlap `window`. A ValueError states why there can be none."""
    # A calendar for each event keeps one invalid event from failing the others.
    event_calendar = Calendar()
    event_calendar["X-WR-TIMEZONE"] = _resolve_zone_name(get_text(calendar, "X-WR-TIMEZONE"))
    for component in (event, *overrides):
        _check_timing_properties(component)
        _normalize_bounds(component)
        for rule in list_values(component, "RRULE"):
            if isinstance(rule, vRecur):
                _check_frequency(rule)
                _normalize_until(rule, component)
        event_calendar.add_component(component)
    try:
        query = recurring_ical_events.of(event_calendar)
        components = query.between(window.starts_at, window.ends_at)
    except EXPANSION_ERRORS as error:
        raise ValueError("Its dates or its repeat rule couldn’t be read.") from error

    if not any(name in event for name in ("RRULE", "RDATE", "RECURRENCE-ID")):
        return [Occurrence(component) for component in components]
    return [Occurrence(component, _get_original_date(component, event)) for component in components]


@cache
def _resolve_zone_name(name: str) -> str:
    try:
        return ZoneInfo(name).key
    except (KeyError, ValueError, OSError):
        return ISLAND_TIME_ZONE.key


def _get_original_date(occurrence: Component, event: Component) -> date:
    event_zone = get_timestamp(event, "DTSTART").tzinfo
    return get_timestamp(occurrence, "RECURRENCE-ID").astimezone(event_zone).date()


def _check_timing_properties(component: Component) -> None:
    for name, _message in component.errors:
        if name in TIMING_PROPERTY_LABELS and (value := get_text(component, name)):
            raise ValueError(f"Its {TIMING_PROPERTY_LABELS[name]}, “{value:.60}”, isn’t valid.")
        if name:
            component.pop(name, None)
    if "DTSTART" not in component:
        raise ValueError("It has no start date.")
    for name in ("DTSTART", "DTEND", "RECURRENCE-ID"):
        if name in component:
            _check_date_property(component[name], TIMING_PROPERTY_LABELS[name])


def _check_date_property(value: object, label: str) -> None:
    if not isinstance(value, vDDDTypes) or not isinstance(value.dt, date):
        raise ValueError(f"Its {label} isn’t a single date.")
    zone_name = value.params.get("TZID")
    if zone_name and isinstance(value.dt, datetime) and not value.dt.tzinfo:
        raise ValueError(f"Its time zone, “{zone_name}”, is unknown.")


def _normalize_bounds(component: Component) -> None:
    for name in ("DTSTART", "DTEND"):
        # icalendar converts a date that has a TZID to a date-time.
        if name in component and component[name].params.get("VALUE") == "DATE":
            component[name] = vDDDTypes(get_timestamp(component, name).date())
    if "DTEND" in component:
        duration = get_timestamp(component, "DTEND") - get_timestamp(component, "DTSTART")
    else:
        duration = getattr(component.get("DURATION"), "dt", timedelta())
    # The library would swap reversed bounds.
    if not isinstance(duration, timedelta) or duration < timedelta():
        raise ValueError("It ends before it starts.")
    # Without an end, the library gives an all-day event its one day.
    if not duration:
        component.pop("DTEND", None)
        component.pop("DURATION", None)


def _check_frequency(rule: vRecur) -> None:
    if any(interval < 1 for interval in rule.get("INTERVAL", [])):
        raise ValueError("Its repeat rule has no time between dates.")
    daily_count = 1
    for part in ("BYHOUR", "BYMINUTE", "BYSECOND"):
        daily_count *= len(rule.get(part, [])) or 1
    is_sub_daily = not SUB_DAILY_FREQUENCIES.isdisjoint(rule.get("FREQ", []))
    if is_sub_daily or daily_count > MAX_DAILY_OCCURRENCE_COUNT:
        raise ValueError("It repeats too many times a day.")


def _normalize_until(rule: vRecur, component: Component) -> None:
    """Read an UNTIL that has no zone in the event's zone, and a date as the end of that day.

    The library reads both as UTC, which drops the last occurrence of a timed event.
    """
    until = rule.get("UNTIL", [None])[0]
    if not isinstance(until, date) or not isinstance(component.get("DTSTART").dt, datetime):
        return
    if not isinstance(until, datetime):
        until = datetime.combine(until, time(23, 59, 59))
    # In the last representable year, the conversion to UTC could overflow.
    if not until.tzinfo and until.year < date.max.year:
        event_zone = get_timestamp(component, "DTSTART").tzinfo
        rule["UNTIL"] = [until.replace(tzinfo=event_zone).astimezone(UTC)]
