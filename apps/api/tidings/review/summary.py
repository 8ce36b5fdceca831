"""Counts for the editor's home screen."""

from datetime import timedelta

from sqlalchemy import ColumnExpressionArgument, func, select

from tidings.core.database import db
from tidings.core.island_time import get_current_date
from tidings.core.models import Model
from tidings.core.settings import get_settings
from tidings.core.statuses import ReviewStatus
from tidings.events.models import Event
from tidings.guides.models import Guide
from tidings.review.queue import count_review_items
from tidings.review.schemas import EditorSummary
from tidings.sponsors.models import Sponsor
from tidings.venues.models import Venue
from tidings.weekends.models import Weekend

MAX_EVENT_DATE_WARNING_PERIOD = timedelta(days=90)


def load_editor_summary() -> EditorSummary:
    today = get_current_date()
    max_event_date = get_settings().max_event_date
    is_upcoming_event = (Event.status == ReviewStatus.APPROVED) & (Event.last_date >= today)
    is_upcoming_weekend = (Weekend.status == ReviewStatus.APPROVED) & (Weekend.end_date >= today)
    is_active_sponsor = (Sponsor.active_from <= today) & (Sponsor.active_to >= today)
    return EditorSummary(
        review_item_count=count_review_items(),
        upcoming_event_count=_count_rows(Event, is_upcoming_event),
        upcoming_weekend_count=_count_rows(Weekend, is_upcoming_weekend),
        featured_weekend_count=_count_rows(Weekend, is_upcoming_weekend, Weekend.featured),
        published_guide_count=_count_rows(Guide, Guide.published),
        draft_guide_count=_count_rows(Guide, ~Guide.published),
        active_sponsor_count=_count_rows(Sponsor, is_active_sponsor),
        venue_count=_count_rows(Venue),
        max_event_date=max_event_date,
        is_max_event_date_near=max_event_date - today < MAX_EVENT_DATE_WARNING_PERIOD,
    )


def _count_rows(model: type[Model], *conditions: ColumnExpressionArgument[bool]) -> int:
    statement = select(func.count()).select_from(model).where(*conditions)
    return db.session.execute(statement).scalar_one()
