"""Refreshes import sources in the background, one task for each feed."""

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import or_, select

from tidings.core.database import db
from tidings.core.island_time import get_current_time
from tidings.core.jobs import enqueue_task
from tidings.imports.models import ImportSource
from tidings.imports.sources.operations import refresh_source

REFRESH_INTERVAL = timedelta(hours=1)


@shared_task
def refresh_feed(source_id: str) -> None:
    if source := db.session.get(ImportSource, UUID(source_id)):
        refresh_source(source)
        db.session.commit()


@shared_task
def refresh_due_feeds() -> None:
    is_due = or_(
        ImportSource.last_refreshed_at.is_(None),
        ImportSource.last_refreshed_at <= get_current_time() - REFRESH_INTERVAL,
    )
    for source_id in db.session.scalars(select(ImportSource.id).where(is_due)).all():
        enqueue_task(refresh_feed, str(source_id))
