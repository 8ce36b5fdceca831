"""Combines the review items of every kind."""

import heapq
from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import select

from tidings.core.database import db
from tidings.core.json_arrays import serialize_json_array
from tidings.imports.models import SourceChange
from tidings.review.event_items import count_event_items, stream_event_items
from tidings.review.import_origins import add_import_origins
from tidings.review.schemas import ReviewItem, ReviewQueue
from tidings.review.source_update_items import count_source_update_items, list_source_update_items
from tidings.review.weekend_items import count_weekend_items, list_weekend_items
from tidings.submissions.models import Submission


def count_review_items() -> int:
    return count_event_items() + count_weekend_items() + count_source_update_items()


def render_review_queue() -> Iterator[bytes]:
    """Yield the JSON array of the pending items, in chunks."""
    contacts = _load_contacts_by_record_id()
    other_items: list[ReviewItem] = [*list_weekend_items(contacts), *list_source_update_items()]
    other_items.sort(key=_get_sort_key)
    # One import can queue thousands of events, so their items are built one at a time.
    items = heapq.merge(stream_event_items(contacts), other_items, key=_get_sort_key)
    return serialize_json_array(ReviewQueue([item]) for item in add_import_origins(items))


def _get_sort_key(item: ReviewItem) -> tuple[bool, float]:
    """Cancellations sort before the rest, each oldest first."""
    is_cancellation = item.kind == "sourceUpdate" and item.change is not SourceChange.CHANGED
    return not is_cancellation, item.created_at.timestamp()


def _load_contacts_by_record_id() -> dict[UUID, str | None]:
    rows = db.session.execute(select(Submission.record_id, Submission.contact))
    return {row.record_id: row.contact for row in rows}
