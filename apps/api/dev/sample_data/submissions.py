"""Pending submissions for the review queue."""

from calendar import SATURDAY
from collections.abc import Mapping
from datetime import date, datetime, timedelta

from dev.sample_data.events import build_event
from dev.sample_data.templates import SubmissionTemplate, read_data_file
from tidings.core.database import db
from tidings.core.island_time import combine_island_time
from tidings.core.statuses import ReviewStatus
from tidings.core.towns import Town
from tidings.events.models import Event, EventSource
from tidings.seed.data_files import build_seed_id
from tidings.submissions.models import Submission, SubmissionKind
from tidings.venues.models import Venue
from tidings.weekends.models import Weekend

SUBMISSION_INTERVAL = timedelta(hours=3)


def add_submissions(today: date, venues: Mapping[str, Venue]) -> None:
    submitted_at = combine_island_time(today) - SUBMISSION_INTERVAL
    _add_submission(_build_weekend(today), "potters@example.com", submitted_at)
    for template in read_data_file("submissions.toml", dict[str, SubmissionTemplate]).values():
        event = build_event(template, today, venues)
        event.source = EventSource.SUBMISSION
        submitted_at -= SUBMISSION_INTERVAL
        _add_submission(event, template.contact, submitted_at)


def _build_weekend(today: date) -> Weekend:
    start_date = today + timedelta(weeks=3, days=SATURDAY - today.weekday())
    return Weekend(
        id=build_seed_id("open-studios"),
        title="Island Potters’ Open Studios",
        start_date=start_date,
        end_date=start_date + timedelta(days=1),
        town=Town.WEST_TISBURY,
        description="Twelve potters open their studios. Pick up a map at the Grange Hall.",
        url="https://example.com/open-studios",
        illustration_key="market",
    )


def _add_submission(record: Event | Weekend, contact: str | None, submitted_at: datetime) -> None:
    record.status = ReviewStatus.PENDING
    record.created_at = record.updated_at = submitted_at
    submission = Submission(
        id=build_seed_id(f"submission/{record.id}"),
        kind=SubmissionKind.EVENT if isinstance(record, Event) else SubmissionKind.WEEKEND,
        record_id=record.id,
        title=record.title,
        contact=contact,
        created_at=submitted_at,
    )
    db.session.add_all([record, submission])
