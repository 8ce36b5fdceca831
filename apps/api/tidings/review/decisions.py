"""Approves, rejects and reopens review items.

An item id refers to a list of records: one event, weekend or source update, or the events of a
series.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from apiflask import HTTPError
from sqlalchemy import select

from tidings.core.concurrency import acquire_editor_write_lock, apply_changes, is_current_version
from tidings.core.content_revision import commit_public_changes
from tidings.core.database import db
from tidings.core.island_time import ISLAND_TIME_ZONE
from tidings.core.statuses import ReviewStatus
from tidings.events.models import Event
from tidings.imports.models import SourceUpdate
from tidings.imports.reconciliation.proposals import apply_update_decisions
from tidings.review.schemas import Decision, ReviewItemReference
from tidings.submissions.receipts import update_receipts
from tidings.weekends.models import Weekend

Reviewable = Event | Weekend | SourceUpdate


def decide_items(
    items: Sequence[ReviewItemReference], status: ReviewStatus, note: str | None = None
) -> list[Decision]:
    """Move `items` to `status` in one transaction. A 404 or 409 for one item changes none."""
    acquire_editor_write_lock()
    records_by_item_id = _load_records({item.id for item in items})
    changed_records: list[Reviewable] = []
    decisions = []
    for item in items:
        records = records_by_item_id[item.id]
        changed_records += _decide_item(records, status, item.updated_at)
        version = _get_version([record for record in records if record.status is status])
        decisions.append(Decision(id=item.id, status=status, updated_at=version))

    apply_update_decisions(
        [record for record in changed_records if isinstance(record, SourceUpdate)]
    )
    update_receipts(_collect_record_ids(changed_records), note)
    # A rejected record was pending before, so no public content changes.
    if changed_records and status is not ReviewStatus.REJECTED:
        commit_public_changes()
    else:
        db.session.commit()
    return decisions


def _load_records(item_ids: Collection[UUID]) -> defaultdict[UUID, list[Reviewable]]:
    records_by_item_id: defaultdict[UUID, list[Reviewable]] = defaultdict(list)
    is_referenced = Event.id.in_(item_ids) | Event.series_id.in_(item_ids)
    for event in db.session.scalars(select(Event).where(is_referenced)):
        records_by_item_id[event.id].append(event)
        if event.series_id:
            records_by_item_id[event.series_id].append(event)
    for weekend in db.session.scalars(select(Weekend).where(Weekend.id.in_(item_ids))):
        records_by_item_id[weekend.id].append(weekend)
    for update in db.session.scalars(select(SourceUpdate).where(SourceUpdate.id.in_(item_ids))):
        records_by_item_id[update.id].append(update)
    return records_by_item_id


def _decide_item(
    records: list[Reviewable], status: ReviewStatus, loaded_version: datetime | None
) -> list[Reviewable]:
    """Return the records whose status was changed: none when the decision is a repeat."""
    if not records:
        raise HTTPError(HTTPStatus.NOT_FOUND, "This was deleted after you opened it.")
    if status is ReviewStatus.PENDING:
        selected_records = _select_records_to_reopen(records, loaded_version)
    else:
        selected_records = _select_records_to_decide(records, status, loaded_version)
    if selected_records:
        _set_status(selected_records, status)
    return selected_records


def _select_records_to_decide(
    records: list[Reviewable], status: ReviewStatus, loaded_version: datetime | None
) -> list[Reviewable]:
    pending_records = [record for record in records if record.status is ReviewStatus.PENDING]
    if pending_records:
        _check_version(pending_records, loaded_version)
        return pending_records
    latest_record = _get_latest_record(records)
    if latest_record.status is not status:
        message = f"Another editor already {latest_record.status} “{latest_record.title}”."
        raise HTTPError(HTTPStatus.CONFLICT, message)
    return []


def _select_records_to_reopen(
    records: list[Reviewable], loaded_version: datetime | None
) -> list[Reviewable]:
    decided_records = [record for record in records if record.status is not ReviewStatus.PENDING]
    if loaded_version is None:
        return decided_records
    # Undoing a decision on a series leaves the dates that were decided earlier as they are.
    selected_records = [
        record
        for record in decided_records
        if is_current_version(record.updated_at, loaded_version)
    ]
    is_repeat = not selected_records and len(decided_records) < len(records)
    if not is_repeat:
        _check_version(decided_records, loaded_version)
    return selected_records


def _set_status(records: list[Reviewable], status: ReviewStatus) -> None:
    for record in records:
        apply_changes(record, {"status": status})
    # One shared version identifies the records of this decision.
    version = _get_version(records)
    for record in records:
        record.updated_at = version


def _check_version(records: list[Reviewable], loaded_version: datetime | None) -> None:
    latest_record = _get_latest_record(records)
    if loaded_version and not is_current_version(latest_record.updated_at, loaded_version):
        message = f"“{latest_record.title}” was changed after you opened it. Take another look."
        raise HTTPError(HTTPStatus.CONFLICT, message)


def _get_version(records: list[Reviewable]) -> datetime:
    return _get_latest_record(records).updated_at.astimezone(ISLAND_TIME_ZONE)


def _get_latest_record(records: list[Reviewable]) -> Reviewable:
    return max(records, key=lambda record: record.updated_at.timestamp())


def _collect_record_ids(records: list[Reviewable]) -> set[UUID]:
    """Return every id under which a submission can refer to `records`."""
    series_ids = {
        record.series_id for record in records if isinstance(record, Event) and record.series_id
    }
    return series_ids | {record.id for record in records}
