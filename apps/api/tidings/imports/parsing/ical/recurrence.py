"""Expands one event, after correcting or refusing what recurring-ical-events would misread."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from functools import partial
from zoneinfo import ZoneInfo

import recurring_ical_events
from icalendar import Calendar, Component, vDDDTypes, vRecur

from tidings.imports.parsing.entries import DateWindow, Timing
from tidings.imports.parsing.ical.properties import get_timestamp, list_values
from tidings.imports.parsing.ical.rules import check_rule
from tidings.imports.parsing.ical.timing import (
    read_date_value,
    read_timing,
    remove_invalid_properties,
)

RECURRENCE_PROPERTY_NAMES = {"RRULE", "RDATE", "RECURRENCE-ID"}
# What recurring-ical-events and dateutil raise on inconsistent dates and rules.
EXPANSION_ERRORS = (ValueError, AttributeError, LookupError, TypeError, OverflowError)
EXPANSION_ERROR_MESSAGE = "Its dates or its repeat rule couldn’t be read."


@dataclass(frozen=True)
class Occurrence:
    component: Component
    timing: Timing
    # The date that the recurrence rule gave it; None for an event that does not repeat.
    original_date: date | None = None


# Loading an occurrence costs several times more than finding it, so callers count them first.
OccurrenceLoader = Callable[[], Occurrence]


def expand_event(
    event: Component, overrides: list[Component], calendar_zone: ZoneInfo, window: DateWindow
) -> list[OccurrenceLoader]:
    """Return the occurrences that overlap `window`. A ValueError states why there can be none."""
    remove_invalid_properties(event)
    try:
        if overrides or not RECURRENCE_PROPERTY_NAMES.isdisjoint(event):
            return [
                partial(_load_occurrence, instance, event, calendar_zone)
                for instance in _expand_series([event, *overrides], calendar_zone, window)
            ]
        timing = read_timing(event, calendar_zone)
    except OverflowError as error:
        raise ValueError(EXPANSION_ERROR_MESSAGE) from error
    return [partial(Occurrence, event, timing)] if window.overlaps(timing) else []


def _expand_series(
    components: list[Component], calendar_zone: ZoneInfo, window: DateWindow
) -> list[recurring_ical_events.Occurrence]:
    # A calendar for each series keeps one invalid series from failing the others.
    calendar = Calendar()
    calendar["X-WR-TIMEZONE"] = calendar_zone.key
    for component in components:
        _prepare_component(component, calendar_zone)
        calendar.add_component(component)
    try:
        query = recurring_ical_events.of(calendar)
        return list(query.occurrences_between(window.starts_at, window.ends_at))
    except EXPANSION_ERRORS as error:
        raise ValueError(EXPANSION_ERROR_MESSAGE) from error


def _prepare_component(component: Component, calendar_zone: ZoneInfo) -> None:
    remove_invalid_properties(component)
    # This raises for reversed bounds and unknown zones, which the library would accept.
    read_timing(component, calendar_zone)
    for name in ("DTSTART", "DTEND", "RECURRENCE-ID"):
        if value := read_date_value(component, name):
            component[name] = vDDDTypes(value)
    for rule in list_values(component, "RRULE"):
        if isinstance(rule, vRecur):
            check_rule(rule, get_timestamp(component, "DTSTART").date())
            _normalize_until(rule, component)


def _load_occurrence(
    instance: recurring_ical_events.Occurrence, event: Component, calendar_zone: ZoneInfo
) -> Occurrence:
    event_zone = get_timestamp(event, "DTSTART").tzinfo
    try:
        component = instance.as_component(keep_recurrence_attributes=False)
        original_date = get_timestamp(component, "RECURRENCE-ID").astimezone(event_zone).date()
        return Occurrence(component, read_timing(component, calendar_zone), original_date)
    except EXPANSION_ERRORS as error:
        raise ValueError(EXPANSION_ERROR_MESSAGE) from error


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
