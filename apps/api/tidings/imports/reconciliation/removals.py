"""Finds the upcoming events that a feed or an uploaded calendar no longer lists."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import ColumnElement

from tidings.core.island_time import get_current_time
from tidings.core.statuses import ReviewStatus
from tidings.events.models import Event
from tidings.imports.models import ImportRecord
from tidings.imports.parsing.entries import PRIVATE_MESSAGE, EntryStatus, ParsedCalendar
from tidings.imports.reconciliation.records import (
    build_calendar_condition,
    load_records,
    parse_record_values,
    select_ids,
)

# Above this ratio of missing events to known events, a file is an excerpt of its calendar, such
# as one category or one event, and its omissions mean nothing.
MAX_MISSING_EVENT_RATIO = 0.5


def find_removed_records(
    calendar: ParsedCalendar, source_id: UUID | None, matched_records: Collection[ImportRecord]
) -> list[ImportRecord]:
    # A CSV row has no UID, so one that is missing may only have a new title or date.
    if not (calendar.is_icalendar and calendar.entries):
        return []
    records = _find_missing_records(calendar, build_calendar_condition(source_id, matched_records))
    max_missing_count = _count_events(matched_records) * MAX_MISSING_EVENT_RATIO
    is_excerpt = source_id is None and _count_events(records) > max_missing_count
    return [] if is_excerpt else records


def _find_missing_records(
    calendar: ParsedCalendar, is_same_calendar: ColumnElement[bool]
) -> list[ImportRecord]:
    # Many calendars export only their next events, so none says anything beyond its last entry.
    last_start = max(entry.values.starts_at for entry in calendar.entries)
    # An entry that has become invalid is still in the calendar.
    invalid_titles = {entry.title for entry in calendar.skipped if entry.reason != PRIVATE_MESSAGE}
    absent_records = load_records(
        is_same_calendar,
        ImportRecord.source_key.not_in(select_ids(entry.source_key for entry in calendar.entries)),
        ImportRecord.event.has(
            (Event.starts_at > get_current_time()) & (Event.status != ReviewStatus.REJECTED)
        ),
    )
    return [
        record
        for record in absent_records
        if (values := parse_record_values(record)).starts_at < last_start
        and values.status is EntryStatus.ACTIVE
        and values.title not in invalid_titles
    ]


def _count_events(records: Iterable[ImportRecord]) -> int:
    """Count the dates of a series as one event."""
    return len({record.event.series_id or record.event.id for record in records if record.event})
