from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select

from tidings.core.database import db
from tidings.core.island_time import get_current_date
from tidings.core.models import Record
from tidings.seed.data_files import read_guides, read_venues, read_weekends
from tidings.seed.models import SeededRecord
from tidings.venues.models import Venue


@dataclass(frozen=True)
class SeedResult:
    weekend_count: int
    venue_count: int
    guide_count: int


def seed_content() -> SeedResult:
    """Add the seed entries that were never loaded, except past weekends and existing venues."""
    today = get_current_date()
    weekends = [weekend for weekend in read_weekends() if weekend.end_date >= today]
    venue_names = {name.lower() for name in db.session.scalars(select(Venue.name))}
    venues = [venue for venue in read_venues() if venue.name.lower() not in venue_names]
    return SeedResult(
        weekend_count=_add_unseeded_records(weekends),
        venue_count=_add_unseeded_records(venues),
        guide_count=_add_unseeded_records(read_guides()),
    )


def _add_unseeded_records(records: Sequence[Record]) -> int:
    seeded_ids = set(db.session.scalars(select(SeededRecord.id)))
    new_records = [record for record in records if record.id not in seeded_ids]
    db.session.add_all(new_records)
    db.session.add_all(SeededRecord(id=record.id) for record in new_records)
    db.session.flush()
    return len(new_records)
