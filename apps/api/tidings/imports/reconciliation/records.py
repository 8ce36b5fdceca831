"""Finds the import record of each entry, and creates the events and records of new entries."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from tidings.core.database import db
from tidings.core.statuses import ReviewStatus
from tidings.events.models import Event, EventSource
from tidings.imports.models import ImportRecord
from tidings.imports.parsing.entries import SourceEntry, hash_key
from tidings.imports.reconciliation.bulk_insert import insert_rows
from tidings.imports.reconciliation.mapping import EventMapper, MappedValues

MappedEntry = tuple[SourceEntry, MappedValues]


@dataclass(frozen=True)
class ImportContext:
    mapper: EventMapper
    source_name: str
    # None for an uploaded file.
    source_id: UUID | None = None


def build_record_values(context: ImportContext, values: MappedValues) -> dict[str, object]:
    return {
        "content_key": values.content_key,
        "source_values": values.source_values.model_dump(mode="json", exclude_none=True),
        "source_name": context.source_name,
        "source_id": context.source_id,
        "assumed_town": values.assumed_town,
    }


def match_records(entries: list[MappedEntry]) -> dict[UUID, ImportRecord]:
    """Map the entries' source keys to records. The content key finds one whose UID has changed."""
    has_source_key = ImportRecord.source_key.in_([entry.source_key for entry, _ in entries])
    records = {record.source_key: record for record in load_records(has_source_key)}

    unmatched_entries: dict[UUID, list[SourceEntry]] = defaultdict(list)
    for entry, values in entries:
        if entry.source_key not in records:
            unmatched_entries[values.content_key].append(entry)
    for record in load_records(ImportRecord.content_key.in_(unmatched_entries)):
        candidates = unmatched_entries[record.content_key]
        if candidates and record.source_key not in records:
            records[candidates.pop().source_key] = record
    return records


def insert_pending_events(
    context: ImportContext, calendar_id: UUID, entries: list[MappedEntry]
) -> None:
    if not entries:
        return
    event_rows = [
        {
            **vars(values.event_values),
            "id": uuid4(),
            "series_id": hash_key(entry.series_key) if entry.series_key else None,
            "status": ReviewStatus.PENDING,
            "source": EventSource.IMPORT,
        }
        for entry, values in entries
    ]
    record_rows = [
        {
            **build_record_values(context, values),
            "id": uuid4(),
            "source_key": entry.source_key,
            "calendar_id": calendar_id,
            "event_id": event_row["id"],
        }
        for (entry, values), event_row in zip(entries, event_rows, strict=True)
    ]
    insert_rows(Event, event_rows)
    insert_rows(ImportRecord, record_rows)


def load_records(*conditions: ColumnElement[bool]) -> list[ImportRecord]:
    statement = select(ImportRecord).options(joinedload(ImportRecord.event)).where(*conditions)
    return list(db.session.scalars(statement))
