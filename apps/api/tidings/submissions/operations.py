"""Stores visitors' submissions as pending records."""

from http import HTTPStatus
from uuid import UUID, uuid4

from apiflask import HTTPError
from sqlalchemy import func, select

from tidings.core.database import db
from tidings.core.date_window import check_date_window
from tidings.core.fields import DEFAULT_ILLUSTRATION_KEY
from tidings.core.island_time import combine_island_time, get_current_date
from tidings.core.rate_limits import limiter
from tidings.core.statuses import ReviewStatus
from tidings.events.models import Event, EventSource
from tidings.series.occurrences import build_series_events
from tidings.submissions.models import Submission
from tidings.submissions.schemas import EventPayload, EventSubmission, WeekendSubmission
from tidings.weekends.content_schemas import WeekendContent
from tidings.weekends.models import Weekend

MAX_DAILY_COUNT_PER_KEY = 5
# Many phones share one address on a ferry's or a library's Wi-Fi.
MAX_DAILY_COUNT_PER_IP = 100


def lock_submission_id(submission_id: UUID) -> None:
    """Block other requests with `submission_id` until the transaction ends."""
    _acquire_lock(f"submission-id:{submission_id}")


def store_submission(body: EventSubmission | WeekendSubmission) -> Submission:
    """Insert a submission and its pending records. The caller holds the lock on `body.id`."""
    record_id = uuid4()
    records = (
        _build_events(body.payload, record_id)
        if isinstance(body, EventSubmission)
        else [_build_weekend(body.payload, record_id)]
    )
    submission = Submission(
        id=body.id,
        kind=body.kind,
        record_id=record_id,
        title=body.payload.title,
        contact=body.contact,
        rate_limit_key=body.rate_limit_key,
    )
    _check_daily_count(body.rate_limit_key)
    message = "Too many submissions came from this network today. Try again tomorrow."
    with limiter.limit(f"{MAX_DAILY_COUNT_PER_IP}/day", error_message=message):
        db.session.add_all([submission, *records])
    db.session.commit()
    return submission


def _build_events(payload: EventPayload, record_id: UUID) -> list[Event]:
    status, source = ReviewStatus.PENDING, EventSource.SUBMISSION
    if payload.occurrence_dates is None:
        check_date_window(payload.first_date, "payload.startsAt")
        return [Event(**payload.model_dump(), id=record_id, status=status, source=source)]
    for occurrence_date in payload.occurrence_dates:
        check_date_window(occurrence_date, "payload.occurrenceDates")
    return build_series_events(
        payload, payload.occurrence_dates, series_id=record_id, status=status, source=source
    )


def _build_weekend(payload: WeekendContent, record_id: UUID) -> Weekend:
    check_date_window(payload.start_date, "payload.startDate")
    return Weekend(
        **payload.model_dump(),
        id=record_id,
        status=ReviewStatus.PENDING,
        illustration_key=DEFAULT_ILLUSTRATION_KEY,
    )


def _check_daily_count(rate_limit_key: str) -> None:
    # The lock is held until the insert commits, so concurrent requests cannot share a count.
    _acquire_lock(f"rate-limit-key:{rate_limit_key}")
    statement = select(func.count()).where(
        Submission.rate_limit_key == rate_limit_key,
        Submission.created_at >= combine_island_time(get_current_date()),
    )
    if db.session.execute(statement).scalar_one() >= MAX_DAILY_COUNT_PER_KEY:
        message = f"You can send {MAX_DAILY_COUNT_PER_KEY} submissions a day. Try again tomorrow."
        raise HTTPError(HTTPStatus.TOO_MANY_REQUESTS, message)


def _acquire_lock(name: str) -> None:
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
