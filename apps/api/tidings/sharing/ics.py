"""The iCalendar (RFC 5545) builder behind every feed and download."""

import re
from collections.abc import Iterable, Iterator
from datetime import date, datetime, timedelta

from icalendar import Calendar, vDuration, vText

from tidings.core.statuses import ScheduleStatus
from tidings.sharing.calendar_entries import CalendarEntry
from tidings.sharing.formatting import format_title_with_status

CALENDAR_MIMETYPE = "text/calendar"
CALENDAR_END_LINE = b"END:VCALENDAR\r\n"
FEED_REFRESH_INTERVAL = timedelta(hours=1)
# The control characters that a TEXT value can neither contain nor escape.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")
# At most 74 bytes of a line, ending neither inside an escape sequence nor inside a UTF-8 character.
LINE_SEGMENT_PATTERN = re.compile(rb"(?:.{1,74}(?<!\\)|\\{1,74})(?![\x80-\xbf])")

ICALENDAR_STATUSES = {
    ScheduleStatus.SCHEDULED: "CONFIRMED",
    ScheduleStatus.CANCELED: "CANCELLED",
    ScheduleStatus.POSTPONED: "TENTATIVE",
}


def serialize_calendar(
    entries: Iterable[CalendarEntry], feed_name: str | None = None
) -> Iterator[bytes]:
    """Yield the file in chunks, holding one component at a time.

    Omit `feed_name` for a download: some clients import a named file as a separate calendar.
    """
    calendar = Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Tidings//Calendar//EN")
    if feed_name:
        # Each RFC 7986 property is followed by the older extension that many clients read.
        calendar.add("name", feed_name)
        calendar.add("x-wr-calname", feed_name)
        calendar.add("refresh-interval", FEED_REFRESH_INTERVAL, {"VALUE": "DURATION"})
        calendar.add("x-published-ttl", vDuration(FEED_REFRESH_INTERVAL))

    yield calendar.to_ical().removesuffix(CALENDAR_END_LINE)
    yield from map(_serialize_entry, entries)
    yield CALENDAR_END_LINE


def _serialize_entry(entry: CalendarEntry) -> bytes:
    # Not an icalendar.Event, which is many times slower: it folds lines character by character.
    lines = [
        "BEGIN:VEVENT",
        f"UID:{entry.uid}",
        # Not the current time: unchanged content must serialize to identical bytes.
        _format_date_line("DTSTAMP", entry.updated_at),
        # A client replaces its copy only for a greater SEQUENCE. Epoch minutes fit its 32 bits.
        f"SEQUENCE:{int(entry.updated_at.timestamp()) // 60}",
        _format_date_line("DTSTART", entry.start),
        _format_date_line("DTEND", entry.end) if entry.end else None,
        f"SUMMARY:{_escape_text(_format_summary(entry))}",
        f"LOCATION:{_escape_text(entry.location)}",
        f"DESCRIPTION:{_escape_text(entry.notes)}",
        f"URL:{entry.share_url}",
        f"STATUS:{ICALENDAR_STATUSES[entry.schedule_status]}",
        # A listing must not mark the subscriber as busy.
        "TRANSP:TRANSPARENT",
        "END:VEVENT",
    ]
    return b"".join(_fold_line(line) for line in lines if line)


def _fold_line(line: str) -> bytes:
    return b"\r\n ".join(LINE_SEGMENT_PATTERN.findall(line.encode())) + b"\r\n"


def _format_date_line(name: str, value: date | datetime) -> str:
    """A datetime `value` must be in UTC."""
    if isinstance(value, datetime):
        return f"{name}:{value:%Y%m%dT%H%M%SZ}"
    return f"{name};VALUE=DATE:{value:%Y%m%d}"


def _escape_text(text: str) -> str:
    r"""Escape a TEXT value, keeping a literal "\N", which vText converts to a line break."""
    parts = CONTROL_CHARACTER_PATTERN.sub(" ", text).split("\\")
    return rb"\\".join(vText(part).to_ical() for part in parts).decode()


def _format_summary(entry: CalendarEntry) -> str:
    # iCalendar has no postponed status, and a TENTATIVE entry can look like a confirmed one.
    if entry.schedule_status is ScheduleStatus.POSTPONED:
        return format_title_with_status(entry.title, entry.schedule_status)
    return entry.title
