"""Turns a change at the source into a source update, and applies or undoes one."""

from http import HTTPStatus
from uuid import UUID

from apiflask import HTTPError
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from tidings.core.concurrency import apply_changes
from tidings.core.database import db
from tidings.core.statuses import ReviewStatus
from tidings.events.models import Event
from tidings.imports.models import SourceChange, SourceUpdate
from tidings.imports.parsing.entries import EntryStatus
from tidings.imports.reconciliation.mapping import (
    MappedValues,
    find_changed_details,
    select_detail_values,
    sort_details,
)
from tidings.imports.schemas import EventDetail, EventValues

CHANGES_BY_ENTRY_STATUS = {
    EntryStatus.ACTIVE: SourceChange.CHANGED,
    EntryStatus.CANCELED: SourceChange.CANCELED,
    EntryStatus.REMOVED: SourceChange.REMOVED,
}


def load_pending_updates() -> dict[UUID, SourceUpdate]:
    """Return the pending updates by event id. An event has at most one."""
    statement = select(SourceUpdate).where(SourceUpdate.status == ReviewStatus.PENDING)
    return {update.event_id: update for update in db.session.scalars(statement)}


def propose_change(
    event: Event,
    pending_update: SourceUpdate | None,
    last_values: EventValues,
    values: MappedValues,
    changed_details: set[EventDetail],
) -> None:
    """Merge the source's change from `last_values` to `values` into the review queue."""
    new_values = values.event_values
    current_values = EventValues.model_validate(event)
    undecided_details = set(get_details(pending_update)) if pending_update else set()
    details = changed_details | undecided_details
    details &= find_changed_details(current_values, new_values)
    corrected_details = find_changed_details(last_values, current_values)
    is_status_changed = EventDetail.SCHEDULE_STATUS in details
    entry_status = values.source_values.status if is_status_changed else EntryStatus.ACTIVE
    update_values = {
        "change": CHANGES_BY_ENTRY_STATUS[entry_status],
        "details": [detail.value for detail in sort_details(details)],
        "proposed_values": new_values.model_dump(mode="json"),
    }

    if pending_update and not details:
        db.session.delete(pending_update)
    elif pending_update:
        apply_changes(pending_update, update_values)
    elif event.status is ReviewStatus.PENDING and details.isdisjoint(corrected_details):
        # The event itself is still waiting for review, so it needs no second item.
        apply_changes(event, select_detail_values(new_values, details))
    elif details:
        db.session.add(SourceUpdate(event=event, status=ReviewStatus.PENDING, **update_values))


def get_details(update: SourceUpdate) -> list[EventDetail]:
    return [EventDetail(detail) for detail in update.details]


def get_proposed_columns(update: SourceUpdate) -> dict[str, object]:
    proposed_values = EventValues.model_validate(update.proposed_values)
    return select_detail_values(proposed_values, get_details(update))


def apply_update_decisions(updates: list[SourceUpdate]) -> None:
    """Change the events of `updates`, each of which has just been given a new status."""
    for update in updates:
        if update.status is ReviewStatus.APPROVED:
            _apply_update(update)
        elif update.previous_values:
            _revert_update(update)
    try:
        db.session.flush()
    except IntegrityError as error:
        # A unique index allows an event one pending update.
        message = "A newer change to this event is waiting for review, so this can’t be undone."
        raise HTTPError(HTTPStatus.CONFLICT, message) from error


def _apply_update(update: SourceUpdate) -> None:
    update.previous_values = EventValues.model_validate(update.event).model_dump(mode="json")
    apply_changes(update.event, get_proposed_columns(update))


def _revert_update(update: SourceUpdate) -> None:
    """Undo `_apply_update`, or raise a 409 if that would discard a later edit."""
    edited_details = find_changed_details(
        EventValues.model_validate(update.proposed_values), EventValues.model_validate(update.event)
    )
    if not edited_details.isdisjoint(get_details(update)):
        message = f"“{update.title}” has been changed since, so this can’t be undone."
        raise HTTPError(HTTPStatus.CONFLICT, message)
    previous_values = EventValues.model_validate(update.previous_values)
    apply_changes(update.event, select_detail_values(previous_values, get_details(update)))
    update.previous_values = None
