"""Reads approved weekends."""

from sqlalchemy import select

from tidings.core.database import db
from tidings.core.island_time import get_current_date
from tidings.core.settings import get_settings
from tidings.core.statuses import ReviewStatus
from tidings.weekends.models import Weekend
from tidings.weekends.schemas import PublicWeekendList


def list_public_weekends() -> PublicWeekendList:
    statement = (
        select(Weekend)
        .where(
            Weekend.status == ReviewStatus.APPROVED,
            Weekend.end_date >= get_current_date(),
            Weekend.start_date <= get_settings().max_event_date,
        )
        .order_by(Weekend.start_date, Weekend.title, Weekend.id)
    )
    return PublicWeekendList.model_validate(db.session.scalars(statement).all())
