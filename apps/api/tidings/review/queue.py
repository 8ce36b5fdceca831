"""Combines the review items of every kind."""

from uuid import UUID

from sqlalchemy import select

from tidings.core.database import db
from tidings.review.event_items import count_event_items, list_event_items
from tidings.review.schemas import ReviewItem, ReviewQueue
from tidings.review.weekend_items import count_weekend_items, list_weekend_items
from tidings.submissions.models import Submission


def count_review_items() -> int:
    return count_event_items() + count_weekend_items()


def load_review_queue() -> ReviewQueue:
    """Return the pending items, oldest first."""
    contacts = _load_contacts_by_record_id()
    items: list[ReviewItem] = [*list_event_items(contacts), *list_weekend_items(contacts)]
    items.sort(key=lambda item: item.created_at.timestamp())
    return ReviewQueue(items)


def _load_contacts_by_record_id() -> dict[UUID, str | None]:
    rows = db.session.execute(select(Submission.record_id, Submission.contact))
    return {row.record_id: row.contact for row in rows}
