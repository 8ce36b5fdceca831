"""Finds the import record of each entry, also when the entry's key has changed."""

from collections import defaultdict
from collections.abc import Hashable, Iterable
from uuid import UUID

from tidings.core.island_time import get_current_time, get_island_date
from tidings.core.title_index import are_titles_similar
from tidings.events.models import Event
from tidings.imports.matching.names import normalize_name
from tidings.imports.models import ImportRecord
from tidings.imports.parsing.entries import SourceEntry, SourceValues
from tidings.imports.reconciliation.records import (
    MappedEntry,
    build_calendar_condition,
    load_records,
    parse_record_values,
    select_ids,
)

# Keyed by the source key of an entry.
Matches = dict[UUID, ImportRecord]


def match_records(entries: list[MappedEntry], source_id: UUID | None) -> Matches:
    """Match by key, then by content, then as a correction within the same calendar."""
    has_source_key = ImportRecord.source_key.in_(
        select_ids(entry.source_key for entry, _ in entries)
    )
    matches = {record.source_key: record for record in load_records(has_source_key)}
    if len(matches) < len(entries):
        matches |= _match_by_content(entries, matches)
    is_known_calendar = bool(source_id or matches)
    if len(matches) < len(entries) and is_known_calendar:
        matches |= _match_corrections(entries, matches, source_id)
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


def _match_corrections(
    entries: list[MappedEntry], matches: Matches, source_id: UUID | None
) -> Matches:
    """Recognize a row with a corrected time or title, or a series that was split under a new UID.

    The candidates are the upcoming records that the same calendar no longer lists.
    """
    records = load_records(
        build_calendar_condition(source_id, matches.values()),
        ImportRecord.id.not_in(select_ids(record.id for record in matches.values())),
        ~ImportRecord.event.has(Event.starts_at <= get_current_time()),
    )
    if not records:
        return {}
    # `entries` are in this order too, so the first of two showings is paired with the first.
    records.sort(key=lambda record: parse_record_values(record).starts_at)
    new_entries = [entry for entry, _ in entries if entry.source_key not in matches]
    time_matches = _match_by_title_and_date(new_entries, records)
    matched_records = set(time_matches.values())
    return time_matches | _match_by_similar_title(
        [entry for entry in new_entries if entry.source_key not in time_matches],
        [record for record in records if record not in matched_records],
    )


def _match_by_title_and_date(entries: list[SourceEntry], records: list[ImportRecord]) -> Matches:
    return _pair_by_key(
        [(_build_day_key(entry.values), entry) for entry in entries],
        [(_build_day_key(parse_record_values(record)), record) for record in records],
    )


def _match_by_similar_title(entries: list[SourceEntry], records: list[ImportRecord]) -> Matches:
    candidates = _pair_by_key(
        [(_build_start_key(entry.values), entry) for entry in entries],
        [(_build_start_key(parse_record_values(record)), record) for record in records],
    )
    return {
        entry.source_key: record
        for entry in entries
        if (record := candidates.get(entry.source_key))
        and are_titles_similar(entry.values.title, parse_record_values(record).title)
    }


def _build_day_key(values: SourceValues) -> Hashable:
    return normalize_name(values.title), get_island_date(values.starts_at)


def _build_start_key(values: SourceValues) -> Hashable:
    return values.starts_at, normalize_name(values.location), values.town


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
