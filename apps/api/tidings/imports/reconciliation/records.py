"""Finds the import record of each entry, and creates the events and records of new entries."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import NAMESPACE_URL, UUID, uuid4, uuid5

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from tidings.core.database import db
from tidings.core.island_time import get_current_time
from tidings.core.statuses import ReviewStatus
from tidings.events.models import Event, EventSource
from tidings.imports.matching.names import normalize_name
from tidings.imports.models import ImportRecord
from tidings.imports.parsing.entries import EntryStatus, SourceEntry, SourceValues
from tidings.imports.reconciliation.bulk_insert import insert_rows
from tidings.imports.reconciliation.mapping import EventMapper


@dataclass(frozen=True)
class ImportContext:
    mapper: EventMapper
    source_name: str
    # None for an uploaded file.
    source_id: UUID | None = None


def hash_key(key: str) -> UUID:
    return uuid5(NAMESPACE_URL, key)


def build_record_values(context: ImportContext, values: SourceValues) -> dict[str, object]:
    return {
        "content_key": _build_content_key(context, values),
        "source_values": values.model_dump(mode="json"),
        "source_name": context.source_name,
        "source_id": context.source_id,
        "assumed_town": context.mapper.get_assumed_town(values),
    }


def match_records(context: ImportContext, entries: list[SourceEntry]) -> dict[str, ImportRecord]:
    """Map entry keys to records: by source key or, where a UID has changed, by content key."""
    unmatched_entries = {hash_key(entry.key): entry for entry in entries}
    records_by_key = {
        unmatched_entries.pop(record.source_key).key: record
        for record in _load_records(ImportRecord.source_key.in_(unmatched_entries))
    }
    matched_records = set(records_by_key.values())

    entries_by_content_key: dict[UUID, list[SourceEntry]] = defaultdict(list)
    for entry in unmatched_entries.values():
        entries_by_content_key[_build_content_key(context, entry.values)].append(entry)
    for record in _load_records(ImportRecord.content_key.in_(entries_by_content_key)):
        candidates = entries_by_content_key[record.content_key]
        if candidates and record not in matched_records:
            records_by_key[candidates.pop().key] = record
    return records_by_key


def find_removed_records(
    source_id: UUID, entries: list[SourceEntry]
) -> list[tuple[ImportRecord, SourceValues]]:
    """Return the upcoming records that the feed has dropped, with their values marked removed.

    Many feeds export only their next events, so a feed says nothing beyond its last entry.
    """
    if not entries:
        return []
    last_start = max(entry.values.starts_at for entry in entries)
    absent_records = _load_records(
        ImportRecord.source_id == source_id,
        ImportRecord.source_key.not_in([hash_key(entry.key) for entry in entries]),
        ImportRecord.event.has(Event.starts_at > get_current_time()),
    )
    return [
        (record, values.model_copy(update={"status": EntryStatus.REMOVED}))
        for record in absent_records
        if (values := SourceValues.model_validate(record.source_values)).starts_at < last_start
        and values.status is EntryStatus.ACTIVE
    ]


def insert_pending_events(context: ImportContext, entries: list[SourceEntry]) -> None:
    if not entries:
        return
    event_rows = [
        {
            **vars(context.mapper.build_event_values(entry.values)),
            "id": uuid4(),
            "series_id": hash_key(entry.series_key) if entry.series_key else None,
            "status": ReviewStatus.PENDING,
            "source": EventSource.IMPORT,
        }
        for entry in entries
    ]
    record_rows = [
        {
            **build_record_values(context, entry.values),
            "id": uuid4(),
            "source_key": hash_key(entry.key),
            "event_id": event_row["id"],
        }
        for entry, event_row in zip(entries, event_rows, strict=True)
    ]
    insert_rows(Event, event_rows)
    insert_rows(ImportRecord, record_rows)


def _load_records(*conditions: ColumnElement[bool]) -> list[ImportRecord]:
    statement = select(ImportRecord).options(joinedload(ImportRecord.event)).where(*conditions)
    return list(db.session.scalars(statement))


def _build_content_key(context: ImportContext, values: SourceValues) -> UUID:
    """Identify an occurrence by what its source states, so that a new venue keeps the key."""
    title, location = normalize_name(values.title), normalize_name(values.location)
    town = values.town or context.mapper.default_town
    return hash_key(f"{title}|{values.starts_at}|{location}|{town}")
