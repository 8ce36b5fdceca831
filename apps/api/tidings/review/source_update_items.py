"""Builds the review items of changes that a source has made to imported events."""

from sqlalchemy import func, select

from tidings.core.database import db
from tidings.core.statuses import ReviewStatus
from tidings.events.editor_schemas import EditorEvent
from tidings.events.models import Event, EventSource
from tidings.imports.models import SourceUpdate
from tidings.imports.reconciliation.proposals import get_details, get_proposed_columns
from tidings.imports.schemas import EventValues
from tidings.review.schemas import SourceUpdateReviewItem

IS_QUEUED = (SourceUpdate.status == ReviewStatus.PENDING) & SourceUpdate.event.has(
    Event.status != ReviewStatus.REJECTED
)


def count_source_update_items() -> int:
    return db.session.execute(select(func.count(SourceUpdate.id)).where(IS_QUEUED)).scalar_one()


def list_source_update_items() -> list[SourceUpdateReviewItem]:
    updates = db.session.scalars(select(SourceUpdate).where(IS_QUEUED))
    return sorted(map(_build_item, updates), key=lambda item: item.event.starts_at)


def _build_item(update: SourceUpdate) -> SourceUpdateReviewItem:
    current_values = EventValues.model_validate(update.event)
    return SourceUpdateReviewItem(
        kind="sourceUpdate",
        id=update.id,
        created_at=update.created_at,
        updated_at=update.updated_at,
        source=EventSource.IMPORT,
        contact=None,
        possible_duplicate=None,
        change=update.change,
        event=EditorEvent.model_validate(update.event),
        proposed=current_values.model_copy(update=get_proposed_columns(update)),
        changed_details=get_details(update),
    )
