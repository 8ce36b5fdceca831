"""Adds what the import records know to the review items of imported events."""

from collections.abc import Iterable, Iterator

from sqlalchemy import func, select

from tidings.core.database import db
from tidings.core.statuses import ReviewStatus
from tidings.core.towns import Town
from tidings.events.models import Event
from tidings.imports.models import ImportRecord, ImportSource, SourceUpdate
from tidings.imports.schemas import EventDetail
from tidings.review.schemas import (
    EventReviewItem,
    ReviewItem,
    SeriesReviewItem,
    SourceUpdateReviewItem,
)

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


def add_import_origins(items: Iterable[ReviewItem]) -> Iterator[ReviewItem]:
    origins = {row.event_id: row for row in db.session.execute(ORIGINS_STATEMENT)}
    for item in items:
        if item.kind != "weekend" and (origin := origins.get(item.event.id)):
            item.source_name = origin.source_name
            item.is_location_unmatched = _is_location_unmatched(item, origin.assumed_town)
        yield item


def _is_location_unmatched(
    item: EventReviewItem | SeriesReviewItem | SourceUpdateReviewItem, assumed_town: Town | None
) -> bool:
    if item.kind == "sourceUpdate":
        return EventDetail.LOCATION in item.changed_details and assumed_town is not None
    # Once an editor has chosen another town, it is no longer an assumption.
    return item.event.town is assumed_town
