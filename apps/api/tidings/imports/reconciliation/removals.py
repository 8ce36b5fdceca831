"""Finds the upcoming events that a feed or an uploaded calendar no longer lists."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import ColumnElement

from tidings.core.island_time import get_current_time
from tidings.core.statuses import ReviewStatus
from tidings.events.models import Event
from tidings.imports.models import ImportRecord
from tidings.imports.parsing.entries import EntryStatus, SourceEntry, SourceValues
from tidings.imports.reconciliation.records import load_records

# Above this ratio of missing events to known events, a file is an excerpt of its calendar, such
# as one category or one event, and its omissions mean nothing.
MAX_MISSING_EVENT_RATIO = 0.5


def find_feed_removals(source_id: UUID, entries: list[SourceEntry]) -> list[ImportRecord]:
    return _find_missing_records(entries, ImportRecord.source_id == source_id)


def find_file_removals(
    matched_records: Collection[ImportRecord], entries: list[SourceEntry]
) -> list[ImportRecord]:
    """Compare a file with the earlier uploads to which its `matched_records` belong."""
    calendar_ids = {record.calendar_id for record in matched_records}
    is_same_calendar = ImportRecord.calendar_id.in_(calendar_ids) & ImportRecord.source_id.is_(None)
    missing_records = _find_missing_records(entries, is_same_calendar)
    max_missing_count = _count_events(matched_records) * MAX_MISSING_EVENT_RATIO
    return missing_records if _count_events(missing_records) <= max_missing_count else []


def _find_missing_records(
    entries: list[SourceEntry], is_same_calendar: ColumnElement[bool]
) -> list[ImportRecord]:
    if not entries:
        return []
    # Many calendars export only their next events, so none says anything beyond its last entry.
    last_start = max(entry.values.starts_at for entry in entries)
    absent_records = load_records(
        is_same_calendar,
        ImportRecord.source_key.not_in([entry.source_key for entry in entries]),
        ImportRecord.event.has(
            (Event.starts_at > get_current_time()) & (Event.status != ReviewStatus.REJECTED)
        ),
    )
    return [
        record
        for record in absent_records
        if (values := SourceValues.model_validate(record.source_values)).starts_at < last_start
        and values.status is EntryStatus.ACTIVE
    ]


def _count_events(records: Iterable[ImportRecord]) -> int:
    """Count the dates of a series as one event."""
    return len({record.event.series_id or record.event.id for record in records if record.event})
