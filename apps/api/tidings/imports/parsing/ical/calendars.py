"""Converts iCalendar text to source entries."""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass

from icalendar import Calendar, Component, vUTCOffset

from tidings.imports.errors import SourceError
from tidings.imports.limits import check_event_count
from tidings.imports.parsing.entries import (
    PRIVATE_MESSAGE,
    ParsedCalendar,
    SkippedEntry,
    SourceEntry,
    describe_entry_error,
)
from tidings.imports.parsing.ical.keys import build_event_key
from tidings.imports.parsing.ical.partitions import select_partition
from tidings.imports.parsing.ical.process import ParseRequest
from tidings.imports.parsing.ical.properties import (
    get_label,
    get_text,
    get_timestamp,
    is_private,
    read_source_values,
)
from tidings.imports.parsing.ical.recurrence import Occurrence, OccurrenceLoader, expand_event
from tidings.imports.parsing.ical.timing import resolve_calendar_zone

# Without a VTIMEZONE, icalendar reads these names as no zone, or "EST" as a zone without DST.
EASTERN_TZID_PATTERN = re.compile(
    r';TZID="?(?:\((?:UTC|GMT)-0?5[:.]00\) ?)?'
    r'(?:E[SD]T|Eastern(?: Standard| Daylight)? Time(?: \(US (?:&|and) Canada\))?)"?(?=[:;])'
)
# Parsing costs the same for every line, and these can be half of a feed's lines.
UNUSED_LINE_PATTERN = re.compile(
    r"\n(?:ATTACH|ATTENDEE|CREATED|DTSTAMP|LAST-MODIFIED|ORGANIZER|TRANSP|X-APPLE|X-MICROSOFT).*"
)
# Some feeds write an empty RRULE for an event that does not repeat. Once parsed, it would be
# indistinguishable from an unreadable one.
EMPTY_RULE_PATTERN = re.compile(r"\nRRULE:(?=\n)")
TIME_ZONE_DEFINITION_PATTERN = re.compile(r"BEGIN:VTIMEZONE.*?END:VTIMEZONE", re.DOTALL)
CALENDAR_END_PATTERN = re.compile("END:VCALENDAR", re.IGNORECASE)
# What icalendar raises on malformed input.
SYNTAX_ERRORS = (ValueError, AttributeError, LookupError, TypeError, AssertionError)

# iCloud exports invalid historical offsets, such as TZOFFSETFROM:+5328.
vUTCOffset.ignore_exceptions = True


@dataclass(frozen=True)
class ExpandedEvent:
    key: str
    component: Component
    occurrence_loaders: list[OccurrenceLoader]


def parse_calendars(request: ParseRequest) -> ParsedCalendar:
    result = ParsedCalendar(is_icalendar=True)
    events: list[ExpandedEvent] = []
    occurrence_count = 0
    text = select_partition(request.text, request.partition_index, request.partition_count)
    for calendar in _load_calendars(text):
        for component, overrides in _group_components(calendar):
            if event := _expand_or_skip_event(result, request, calendar, component, overrides):
                events.append(event)
                occurrence_count += len(event.occurrence_loaders)
                check_event_count(occurrence_count)
    for event in events:
        _add_entries(result, event)
    return result


def _load_calendars(text: str) -> list[Calendar]:
    calendar_ends = list(CALENDAR_END_PATTERN.finditer(text))
    if not calendar_ends:
        raise SourceError("This calendar is cut off before its end. Download it again.")
    # Web caches append comments after the last line.
    text = EASTERN_TZID_PATTERN.sub(";TZID=America/New_York", text[: calendar_ends[-1].end()])
    text = EMPTY_RULE_PATTERN.sub("", UNUSED_LINE_PATTERN.sub("", text))
    try:
        # Bytes, because icalendar may treat a string as a file path.
        calendars = Calendar.from_ical(text.encode(), multiple=True)
    except SYNTAX_ERRORS as error:
        cause = "its time zone definition is invalid" if _has_invalid_time_zone(text) else error
        raise SourceError(f"This calendar is damaged: {cause!s:.200}.") from error
    # icalendar drops a calendar that has an unclosed component.
    if not calendars:
        raise SourceError("This calendar is damaged: a BEGIN line has no END line.")
    return calendars


def _has_invalid_time_zone(text: str) -> bool:
    try:
        for definition in TIME_ZONE_DEFINITION_PATTERN.findall(text):
            Component.from_ical(definition.encode())
    except SYNTAX_ERRORS:
        return True
    return False


def _group_components(calendar: Calendar) -> Iterator[tuple[Component, list[Component]]]:
    """Yield each event with the components that override single occurrences of it."""
    components_by_uid: dict[str, list[Component]] = defaultdict(list)
    for component in calendar.walk("VEVENT"):
        if uid := get_text(component, "UID"):
            components_by_uid[uid].append(component)
        else:
            yield component, []

    for components in components_by_uid.values():
        overrides = [component for component in components if "RECURRENCE-ID" in component]
        events = [component for component in components if "RECURRENCE-ID" not in component]
        if not events:
            yield from ((override, []) for override in overrides)
            continue
        # A higher SEQUENCE supersedes a lower one. Equal ones are distinct events that reuse a
        # UID, of which recurring-ical-events would keep only one.
        latest_sequence = max(map(_get_sequence, events))
        yield from (
            (event, overrides) for event in events if _get_sequence(event) == latest_sequence
        )


def _get_sequence(event: Component) -> int:
    sequence = event.get("SEQUENCE")
    return sequence if isinstance(sequence, int) else 0


def _expand_or_skip_event(
    result: ParsedCalendar,
    request: ParseRequest,
    calendar: Calendar,
    event: Component,
    overrides: list[Component],
) -> ExpandedEvent | None:
    """Return None after adding to `result` the reason that `event` is not imported."""
    calendar_zone = resolve_calendar_zone(get_text(calendar, "X-WR-TIMEZONE"))
    try:
        loaders = expand_event(event, overrides, calendar_zone, request.window)
    except ValueError as error:
        result.skipped.append(SkippedEntry(title=get_label(event), reason=str(error)))
        return None
    if not loaders:
        reason = request.window.describe_exclusion(get_timestamp(event, "DTSTART"))
        result.out_of_range.append(SkippedEntry(title=get_label(event), reason=reason))
        return None
    if is_private(event):
        result.skipped.append(SkippedEntry(title=get_label(event), reason=PRIVATE_MESSAGE))
        return None
    return ExpandedEvent(build_event_key(calendar, event, request.feed_url), event, loaders)


def _add_entries(result: ParsedCalendar, event: ExpandedEvent) -> None:
    for load_occurrence in event.occurrence_loaders:
        try:
            result.entries.append(_build_entry(event.key, load_occurrence()))
        except ValueError as error:
            reason = describe_entry_error(error)
            result.skipped.append(SkippedEntry(title=get_label(event.component), reason=reason))


def _build_entry(event_key: str, occurrence: Occurrence) -> SourceEntry:
    if is_private(occurrence.component):
        raise ValueError(PRIVATE_MESSAGE)
    values = read_source_values(occurrence.component, occurrence.timing)
    if occurrence.original_date is None:
        return SourceEntry(key=event_key, values=values)
    # The date and not the time, so that the key survives a new start time for the series.
    key = f"{event_key}|{occurrence.original_date}"
    return SourceEntry(key=key, series_key=event_key, values=values)
