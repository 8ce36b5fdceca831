"""Finds the import record of each entry, also when the entry's key has changed."""

from collections import defaultdict
from collections.abc import Hashable, Iterable
from datetime import date
from uuid import UUID

from tidings.core.island_time import get_current_time, get_island_date
from tidings.events.models import Event
from tidings.imports.matching.names import normalize_name
from tidings.imports.models import ImportRecord
from tidings.imports.parsing.entries import SourceEntry, SourceValues
from tidings.imports.reconciliation.records import (
    MappedEntry,
    build_calendar_condition,
    load_records,
    select_ids,
)

# Keyed by the source key of an entry.
Matches = dict[UUID, ImportRecord]


def match_records(entries: list[MappedEntry], source_id: UUID | None) -> Matches:
    """Match by key, then by content, then by title and date within the same calendar."""
    has_source_key = ImportRecord.source_key.in_(
        select_ids(entry.source_key for entry, _ in entries)
    )
    matches = {record.source_key: record for record in load_records(has_source_key)}
    if len(matches) < len(entries):
        matches |= _match_by_content(entries, matches)
    is_known_calendar = bool(source_id or matches)
    if len(matches) < len(entries) and is_known_calendar:
        matches |= _match_by_title_and_date(entries, matches, source_id)
    return matches


def _match_by_content(entries: list[MappedEntry], matches: Matches) -> Matches:
    keyed_entries = [
        (values.content_key, entry) for entry, values in entries if entry.source_key not in matches
    ]
    records = load_records(
        ImportRecord.content_key.in_(select_ids(key for key, _ in keyed_entries))
    )
    keyed_records = [
        (record.content_key, record) for record in records if record.source_key not in matches
    ]
    return _pair_by_key(keyed_entries, keyed_records)


def _match_by_title_and_date(
    entries: list[MappedEntry], matches: Matches, source_id: UUID | None
) -> Matches:
    """Recognize a CSV row with a new time, or a series that was split under a new UID."""
    records = load_records(
        build_calendar_condition(source_id, matches.values()),
        ImportRecord.id.not_in(select_ids(record.id for record in matches.values())),
        ~ImportRecord.event.has(Event.starts_at <= get_current_time()),
    )
    if not records:
        return {}
    keyed_entries = [
        (_build_day_key(entry.values), entry)
        for entry, _ in entries
        if entry.source_key not in matches
    ]
    values_by_record = {
        record: SourceValues.model_validate(record.source_values) for record in records
    }
    # `entries` are in this order too, so the first of two showings is paired with the first.
    records.sort(key=lambda record: values_by_record[record].starts_at)
    keyed_records = [(_build_day_key(values_by_record[record]), record) for record in records]
    return _pair_by_key(keyed_entries, keyed_records)


def _build_day_key(values: SourceValues) -> tuple[str, date]:
    return normalize_name(values.title), get_island_date(values.starts_at)


def _pair_by_key(
    keyed_entries: Iterable[tuple[Hashable, SourceEntry]],
    keyed_records: Iterable[tuple[Hashable, ImportRecord]],
) -> Matches:
    records_by_key: dict[Hashable, list[ImportRecord]] = defaultdict(list)
    for key, record in keyed_records:
        records_by_key[key].append(record)
    matches = {}
    for key, entry in keyed_entries:
        if records := records_by_key.get(key):
            matches[entry.source_key] = records.pop(0)
    return matches
