"""Operations by id that are the same for every kind of record."""

from http import HTTPStatus
from uuid import UUID

from apiflask import HTTPError
from sqlalchemy import delete

from tidings.core.concurrency import (
    VersionedInput,
    acquire_editor_write_lock,
    apply_versioned_changes,
    check_not_deleted,
    find_changes,
    find_for_update,
)
from tidings.core.database import db
from tidings.core.models import Record, RecordT


def get_record(model: type[RecordT], record_id: UUID) -> RecordT:
    record = db.session.get(model, record_id)
    if record is None:
        raise HTTPError(HTTPStatus.NOT_FOUND, f"This {model.__name__.lower()} no longer exists.")
    return record


def upsert_record(model: type[RecordT], record_id: UUID, body: VersionedInput) -> RecordT:
    """Create or replace a record that has no child rows."""
    record = find_for_update(model, record_id)
    if record is None:
        check_not_deleted(body.updated_at)
        record = model(id=record_id, **body.model_dump())
        db.session.add(record)
    else:
        apply_versioned_changes(record, find_changes(record, body.model_dump()), body.updated_at)
    db.session.flush()
    return record


def delete_record(model: type[Record], record_id: UUID) -> None:
    """Delete the record if it exists, so that a retry succeeds."""
    acquire_editor_write_lock()
    db.session.execute(delete(model).where(model.id == record_id))
