"""The iCalendar (RFC 5545) builder behind every feed and download."""

import re
from collections.abc import Iterable, Iterator
from datetime import timedelta

from icalendar import Calendar, Event, vDuration, vText

from tidings.core.statuses import ScheduleStatus
from tidings.sharing.calendar_entries import CalendarEntry
from tidings.sharing.formatting import format_title_with_status

CALENDAR_MIMETYPE = "text/calendar"
CALENDAR_END_LINE = b"END:VCALENDAR\r\n"
FEED_REFRESH_INTERVAL = timedelta(hours=1)
# The control characters that a TEXT value can neither contain nor escape.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")

ICALENDAR_STATUSES = {
    ScheduleStatus.SCHEDULED: "CONFIRMED",
    ScheduleStatus.CANCELED: "CANCELLED",
    ScheduleStatus.POSTPONED: "TENTATIVE",
}


class UserText(vText):
    r"""A TEXT value that keeps a literal "\N", which vText converts to a line break."""

    def to_ical(self) -> bytes:
        text = CONTROL_CHARACTER_PATTERN.sub(" ", self)
        return rb"\\".join(vText(part).to_ical() for part in text.split("\\"))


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
    component = Event()
    component.add("uid", entry.uid)
    # Not the current time: unchanged content must serialize to identical bytes.
    component.add("dtstamp", entry.updated_at)
    # A client replaces its copy only for a greater SEQUENCE. Epoch minutes fit its 32 bits.
    component.add("sequence", int(entry.updated_at.timestamp()) // 60)
    component.add("dtstart", entry.start)
    if entry.end:
        component.add("dtend", entry.end)
    component.add("summary", UserText(_format_summary(entry)))
    component.add("location", UserText(entry.location))
    component.add("description", UserText(entry.notes))
    component.add("url", entry.share_url)
    component.add("status", ICALENDAR_STATUSES[entry.schedule_status])
    # A listing must not mark the subscriber as busy.
    component.add("transp", "TRANSPARENT")
    content: bytes = component.to_ical()
    return content


def _format_summary(entry: CalendarEntry) -> str:
    # iCalendar has no postponed status, and a TENTATIVE entry can look like a confirmed one.
    if entry.schedule_status is ScheduleStatus.POSTPONED:
        return format_title_with_status(entry.title, entry.schedule_status)
    return entry.title
