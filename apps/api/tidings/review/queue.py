"""Combines the review items of every kind."""

from uuid import UUID

from sqlalchemy import select

from tidings.core.database import db
from tidings.imports.models import SourceChange
from tidings.review.event_items import count_event_items, list_event_items
from tidings.review.import_origins import add_import_origins
from tidings.review.schemas import ReviewItem, ReviewQueue
from tidings.review.source_update_items import count_source_update_items, list_source_update_items
from tidings.review.weekend_items import count_weekend_items, list_weekend_items
from tidings.submissions.models import Submission


def count_review_items() -> int:
    return count_event_items() + count_weekend_items() + count_source_update_items()


def load_review_queue() -> ReviewQueue:
    """Return the pending items: cancellations, then the rest, each oldest first."""
    contacts = _load_contacts_by_record_id()
    items: list[ReviewItem] = [
        *list_event_items(contacts),
        *list_weekend_items(contacts),
        *list_source_update_items(),
    ]
    add_import_origins(items)
    items.sort(key=lambda item: (not _is_cancellation(item), item.created_at.timestamp()))
    return ReviewQueue(items)


def _is_cancellation(item: ReviewItem) -> bool:
    return item.kind == "sourceUpdate" and item.change is not SourceChange.CHANGED


def _load_contacts_by_record_id() -> dict[UUID, str | None]:
    rows = db.session.execute(select(Submission.record_id, Submission.contact))
    return {row.record_id: row.contact for row in rows}
