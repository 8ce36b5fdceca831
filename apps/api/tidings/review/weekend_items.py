"""Builds the review items of pending weekends."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import func, select

from tidings.core.database import db
from tidings.core.statuses import ReviewStatus
from tidings.events.models import EventSource
from tidings.review.duplicates import find_weekend_duplicate
from tidings.review.schemas import WeekendReviewItem
from tidings.weekends.editor_schemas import EditorWeekend
from tidings.weekends.models import Weekend


def count_weekend_items() -> int:
    statement = select(func.count()).where(Weekend.status == ReviewStatus.PENDING)
    return db.session.execute(statement).scalar_one()


def list_weekend_items(contacts: Mapping[UUID, str | None]) -> list[WeekendReviewItem]:
    """Return one item per weekend. `contacts` has a key for the id of each submitted weekend."""
    listed_weekends = _load_weekends(ReviewStatus.APPROVED)
    return [
        WeekendReviewItem(
            kind="weekend",
            id=weekend.id,
            created_at=weekend.created_at,
            updated_at=weekend.updated_at,
            source=EventSource.SUBMISSION if weekend.id in contacts else EventSource.EDITOR,
            contact=contacts.get(weekend.id),
            possible_duplicate=find_weekend_duplicate(weekend, listed_weekends),
            weekend=EditorWeekend.model_validate(weekend),
        )
        for weekend in _load_weekends(ReviewStatus.PENDING)
    ]


def _load_weekends(status: ReviewStatus) -> Sequence[Weekend]:
    statement = select(Weekend).where(Weekend.status == status)
    return db.session.scalars(statement.order_by(Weekend.start_date, Weekend.id)).all()
