"""Fills an empty database with the seed content, approved, and an invented calendar."""

from datetime import date, time, timedelta

from sqlalchemy import select

from dev.sample_data.events import build_series_events, build_single_events
from dev.sample_data.imports import add_import_sources
from dev.sample_data.sponsors import add_sponsors
from dev.sample_data.submissions import add_submissions
from dev.sample_data.templates import read_data_file
from dev.sample_data.usage import add_usage_counters
from dev.sample_data.weekends import add_schedules, add_weekends
from tidings.core.content_revision import commit_public_changes
from tidings.core.database import db
from tidings.core.island_time import combine_island_time, get_current_date
from tidings.core.settings import get_settings
from tidings.events.models import Event
from tidings.guides.models import Guide
from tidings.seed.data_files import read_guides, read_venues
from tidings.seed.models import SeededRecord
from tidings.sponsors.models import Sponsor
from tidings.venues.models import Venue
from tidings.weekends.models import Weekend

GUIDE_UPDATE_INTERVAL = timedelta(days=6)


def has_content() -> bool:
    id_columns = [Event.id, Weekend.id, Guide.id, Sponsor.id, Venue.id]
    return any(db.session.scalar(select(column).limit(1)) for column in id_columns)


def load_sample_data() -> None:
    """Add and commit the sample data. Its public ids and dates depend only on the island date."""
    today = get_current_date()
    max_event_date = get_settings().max_event_date
    venues = _add_venues()
    guides = _add_guides(today)
    add_sponsors(today)
    weekends = add_weekends(today)
    add_schedules(weekends, venues)
    db.session.add_all(build_single_events(today, max_event_date, venues))
    db.session.add_all(build_series_events(today, max_event_date, venues))
    add_submissions(today, venues)
    add_import_sources(today, venues)
    add_usage_counters(today)
    # With these rows, `flask seed` adds nothing to this database.
    db.session.add_all(
        SeededRecord(id=record.id) for record in [*venues.values(), *guides, *weekends]
    )
    commit_public_changes()


def _add_venues() -> dict[str, Venue]:
    """Add the seeded venues, all with coordinates, and return them by name."""
    venues = {venue.name: venue for venue in read_venues()}
    coordinates = read_data_file("coordinates.toml", dict[str, tuple[float, float]])
    for name, (lat, lng) in coordinates.items():
        venues[name].lat, venues[name].lng = lat, lng
    db.session.add_all(venues.values())
    return venues


def _add_guides(today: date) -> list[Guide]:
    guides = read_guides()
    for index, guide in enumerate(guides, start=1):
        guide.published = True
        updated_at = combine_island_time(today - index * GUIDE_UPDATE_INTERVAL, time(9))
        guide.created_at = guide.updated_at = updated_at
    db.session.add_all(guides)
    return guides
