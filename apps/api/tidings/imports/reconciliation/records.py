"""Loads import records, and creates the events and records of new entries."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, func, literal, select
from sqlalchemy.orm import joinedload

from tidings.core.database import db
from tidings.core.island_time import get_current_time
from tidings.core.statuses import ReviewStatus
from tidings.events.models import Event, EventSource
from tidings.imports.models import ImportRecord
from tidings.imports.parsing.entries import SourceEntry, SourceValues, hash_key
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


def parse_record_values(record: ImportRecord) -> SourceValues:
    return SourceValues.model_validate(record.source_values)


def insert_pending_events(
    context: ImportContext, calendar_id: UUID, entries: list[MappedEntry]
) -> None:
    if not entries:
        return
    current_time = get_current_time().isoformat()
    event_rows = [
        {
            **vars(values.event_values),
            "id": uuid4(),
            "series_id": hash_key(entry.series_key) if entry.series_key else None,
            "status": ReviewStatus.PENDING,
            "source": EventSource.IMPORT,
            "created_at": current_time,
            "updated_at": current_time,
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


def build_calendar_condition(
    source_id: UUID | None, matched_records: Iterable[ImportRecord]
) -> ColumnElement[bool]:
    """Select the records of a feed, or of the earlier uploads that `matched_records` are from."""
    if source_id:
        return ImportRecord.source_id == source_id
    calendar_ids = {record.calendar_id for record in matched_records}
    return ImportRecord.calendar_id.in_(calendar_ids) & ImportRecord.source_id.is_(None)


def select_ids(ids: Iterable[UUID]) -> Select[UUID]:
    """Return a subquery for IN that binds `ids` as one array, not as thousands of parameters."""
    return select(func.unnest(literal(list(ids), ARRAY(Uuid))))


def load_records(*conditions: ColumnElement[bool]) -> list[ImportRecord]:
    statement = select(ImportRecord).options(joinedload(ImportRecord.event)).where(*conditions)
    return list(db.session.scalars(statement))
