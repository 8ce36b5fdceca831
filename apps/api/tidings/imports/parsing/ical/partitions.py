"""Divides a large calendar's events between parser processes."""

import re
from zlib import crc32

FLAGS = re.IGNORECASE | re.MULTILINE
EVENT_BOUNDARY_PATTERN = re.compile(r"^(?:(?=BEGIN:VEVENT$)|(?<=\nEND:VEVENT\n))", FLAGS)
EVENT_START_PATTERN = re.compile(r"BEGIN:VEVENT$", FLAGS)
ALARM_PATTERN = re.compile(r"\nBEGIN:VALARM$.*?\nEND:VALARM$", FLAGS | re.DOTALL)
UID_PATTERN = re.compile(r"\nUID(?:;[^:\n]*)?:(.*)", FLAGS)


def select_partition(text: str, partition_index: int, partition_count: int) -> str:
    """Return the unfolded iCalendar `text` without the events of the other partitions.

    Events that share a UID, such as a series and its overrides, are in the same partition.
    """
    return "".join(
        section
        for section in EVENT_BOUNDARY_PATTERN.split(text)
        if not EVENT_START_PATTERN.match(section)
        or _hash_uid(section) % partition_count == partition_index
    )


def _hash_uid(event_text: str) -> int:
    # An alarm can have a UID of its own.
    match = UID_PATTERN.search(ALARM_PATTERN.sub("", event_text))
    # Unlike hash(), crc32 gives the same value in every process.
    return crc32(match[1].strip().encode()) if match else 0
