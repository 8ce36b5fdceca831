"""Adds what the import records know to the review items of imported events."""

from collections.abc import Iterable

from sqlalchemy import func, select

from tidings.core.database import db
from tidings.core.statuses import ReviewStatus
from tidings.events.models import Event
from tidings.imports.models import ImportRecord, ImportSource, SourceUpdate
from tidings.imports.schemas import EventDetail
from tidings.review.schemas import ReviewItem

EVENT_IDS_WITH_UPDATES = select(SourceUpdate.event_id).where(
    SourceUpdate.status == ReviewStatus.PENDING
)
ORIGINS_STATEMENT = (
    select(
        ImportRecord.event_id,
        ImportRecord.assumed_town,
        func.coalesce(ImportSource.name, ImportRecord.source_name).label("source_name"),
    )
    .join(ImportRecord.event)
    .outerjoin(ImportSource, ImportSource.id == ImportRecord.source_id)
    .where((Event.status == ReviewStatus.PENDING) | Event.id.in_(EVENT_IDS_WITH_UPDATES))
)


def add_import_origins(items: Iterable[ReviewItem]) -> None:
    origins = {row.event_id: row for row in db.session.execute(ORIGINS_STATEMENT)}
    for item in items:
        if item.kind == "weekend" or not (origin := origins.get(item.event.id)):
            continue
        item.source_name = origin.source_name
        if item.kind == "sourceUpdate":
            has_new_location = EventDetail.LOCATION in item.changed_details
            item.is_location_unmatched = has_new_location and origin.assumed_town is not None
        else:
            # Once an editor has chosen another town, it is no longer an assumption.
            item.is_location_unmatched = item.event.town is origin.assumed_town
