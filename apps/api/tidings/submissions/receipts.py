"""The result of a submission, as its submitter sees it."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal, select

from tidings.core.database import db
from tidings.core.island_time import get_current_date, get_current_time
from tidings.core.statuses import ReviewStatus
from tidings.submissions.models import Submission, SubmissionStatus
from tidings.submissions.schemas import SubmissionReceipt

DELETED_RECORD_NOTE = "An editor removed this listing."


def build_receipt(submission: Submission) -> SubmissionReceipt:
    default_note = None if submission.records else DELETED_RECORD_NOTE
    return SubmissionReceipt(
        id=submission.id,
        kind=submission.kind,
        status=submission.status,
        review_note=submission.review_note or default_note,
        record_id=_get_linked_record_id(submission),
        created_at=submission.created_at,
    )


def update_receipts(record_ids: Collection[UUID], review_note: str | None) -> None:
    """Record or clear the decision on each submission whose record has just changed status."""
    # One array parameter: a batch of series can exceed PostgreSQL's limit of 65,535 parameters.
    id_array = literal(list(record_ids), ARRAY(Uuid))
    statement = select(Submission).where(Submission.record_id == any_(id_array)).with_for_update()
    for submission in db.session.scalars(statement):
        if submission.status is SubmissionStatus.SENT:
            submission.review_note = None
            submission.decided_at = None
            submission.notified_at = None
        # An approved series keeps its decision when one of its dates is reviewed again.
        elif submission.decided_at is None:
            submission.review_note = review_note
            submission.decided_at = get_current_time()


def _get_linked_record_id(submission: Submission) -> UUID | None:
    listed_events = [event for event in submission.events if event.status is ReviewStatus.APPROVED]
    if not listed_events:
        return submission.records[0].id if submission.records else None
    today = get_current_date()
    upcoming_events = (event for event in listed_events if event.last_date >= today)
    return next(upcoming_events, listed_events[-1]).id
