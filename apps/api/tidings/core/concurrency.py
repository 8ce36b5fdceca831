"""Optimistic concurrency for the editor's writes. `updated_at` is a record's version."""

from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from apiflask import HTTPError
from pydantic import Field
from sqlalchemy import func, select

from tidings.core.database import db
from tidings.core.fields import Timestamp
from tidings.core.island_time import get_current_time
from tidings.core.models import Model, Record, RecordT
from tidings.core.schemas import RequestSchema

EDITOR_WRITE_LOCK_KEY = 1
MIN_VERSION_INCREMENT = timedelta(milliseconds=1)


class VersionedInput(RequestSchema):
    updated_at: Timestamp | None = Field(
        default=None,
        exclude=True,
        description="The value that the editor loaded. Required to change an existing record.",
    )


def acquire_editor_write_lock() -> None:
    """Serialize editors' writes until the transaction ends.

    Row locks would not cover an id that two requests are both about to insert.
    """
    db.session.execute(select(func.pg_advisory_xact_lock(EDITOR_WRITE_LOCK_KEY)))


def find_for_update(model: type[RecordT], record_id: UUID) -> RecordT | None:
    acquire_editor_write_lock()
    return db.session.get(model, record_id, with_for_update=True)


def is_current_version(stored_updated_at: datetime, loaded_updated_at: datetime | None) -> bool:
    return _is_equal(stored_updated_at, loaded_updated_at)


def check_version(stored_updated_at: datetime, loaded_updated_at: datetime | None) -> None:
    if not is_current_version(stored_updated_at, loaded_updated_at):
        message = "This was changed after you opened it. Load the latest version and try again."
        raise HTTPError(HTTPStatus.CONFLICT, message)


def check_not_deleted(loaded_updated_at: datetime | None) -> None:
    """Call before an insert: a request that carries a version was editing a deleted record."""
    if loaded_updated_at:
        raise HTTPError(HTTPStatus.CONFLICT, "This was deleted after you opened it.")


def find_changes(row: Model, values: Mapping[str, object]) -> dict[str, object]:
    """Return the entries of `values` that differ from the attributes of `row`."""
    return {
        name: value for name, value in values.items() if not _is_equal(getattr(row, name), value)
    }


def apply_changes(record: Record, changes: Mapping[str, object]) -> None:
    """Assign `changes`, if any, and advance `updated_at` even if the clock has not advanced."""
    if not changes:
        return
    next_version = record.updated_at.astimezone(UTC) + MIN_VERSION_INCREMENT
    for name, value in changes.items():
        setattr(record, name, value)
    record.updated_at = max(get_current_time().astimezone(UTC), next_version)


def apply_versioned_changes(
    record: Record, changes: Mapping[str, object], loaded_updated_at: datetime | None
) -> None:
    """Apply `changes`, or raise a 409 if `loaded_updated_at` is stale.

    A retry has no changes, so it succeeds although its version is stale.
    """
    if changes:
        check_version(record.updated_at, loaded_updated_at)
        apply_changes(record, changes)


def _is_equal(left: object, right: object) -> bool:
    # In the hour that repeats when DST ends, == is reliable only between UTC datetimes.
    if isinstance(left, datetime) and isinstance(right, datetime):
        return left.astimezone(UTC) == right.astimezone(UTC)
    return left == right
