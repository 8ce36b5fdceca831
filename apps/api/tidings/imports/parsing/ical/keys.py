"""Derives the key that identifies an event across imports."""

import re

from icalendar import Calendar, Component

from tidings.imports.parsing.ical.properties import get_label, get_text, get_timestamp

# The Events Calendar, a WordPress plugin, writes UIDs as "{post id}-{start}-{end}@{host}".
EVENTS_CALENDAR_PRODUCT_MARKER = "ECPv"
EVENTS_CALENDAR_TIMESTAMPS_PATTERN = re.compile(r"-\d+-\d+(?=@)")
# The length of a UUID without hyphens.
MIN_RANDOM_UID_LENGTH = 32


def build_event_key(calendar: Calendar, event: Component, feed_url: str | None) -> str:
    uid = get_text(event, "UID")
    if not uid:
        return f"ical|{get_label(event)}|{get_timestamp(event, 'DTSTART')}"
    product_id = get_text(calendar, "PRODID")
    if EVENTS_CALENDAR_PRODUCT_MARKER in product_id:
        uid = EVENTS_CALENDAR_TIMESTAMPS_PATTERN.sub("", uid)
    if "@" in uid or len(uid) >= MIN_RANDOM_UID_LENGTH:
        return f"ical|{uid}"
    # A UID such as "42" is unique only within its own calendar.
    namespace = feed_url or f"{product_id}|{get_text(calendar, 'X-WR-CALNAME')}"
    return f"ical|{namespace}|{uid}"
