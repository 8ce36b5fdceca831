"""Mails decisions to submitters and erases their data."""

from datetime import timedelta

from celery import shared_task
from flask import current_app
from sqlalchemy import and_, or_, select, update

from tidings.core.database import db
from tidings.core.island_time import get_current_time
from tidings.core.mail import PermanentMailError, TemporaryMailError, send_mail
from tidings.core.statuses import ReviewStatus
from tidings.sharing.urls import build_share_url
from tidings.submissions.models import Submission, SubmissionStatus
from tidings.submissions.receipts import build_receipt

# A decision that is undone within this delay sends no mail.
DECISION_MAIL_DELAY = timedelta(minutes=5)
CONTACT_RETENTION = timedelta(days=30)
RATE_LIMIT_KEY_RETENTION = timedelta(days=2)


@shared_task
def send_decision_mails() -> None:
    while submission := _lock_next_unnotified_submission():
        try:
            if submission.contact:
                send_mail(submission.contact, *_compose_decision_mail(submission))
        except PermanentMailError as error:
            # Includes a contact that is not an email address, such as a phone number.
            current_app.logger.info("Decision mail skipped: %s", error)
        except TemporaryMailError as error:
            current_app.logger.warning("Decision mail deferred to the next run: %s", error)
            return
        submission.notified_at = get_current_time()
        db.session.commit()


@shared_task
def erase_expired_contacts() -> None:
    is_expired = Submission.decided_at <= get_current_time() - CONTACT_RETENTION
    # A record that was deleted while pending never gets a decision.
    is_orphaned = and_(
        Submission.decided_at.is_(None),
        ~Submission.events.any(status=ReviewStatus.PENDING),
        ~Submission.weekend.has(status=ReviewStatus.PENDING),
    )
    db.session.execute(
        update(Submission)
        .where(Submission.contact.is_not(None), or_(is_expired, is_orphaned))
        .values(contact=None)
    )
    db.session.commit()


@shared_task
def erase_expired_rate_limit_keys() -> None:
    is_expired = Submission.created_at <= get_current_time() - RATE_LIMIT_KEY_RETENTION
    db.session.execute(
        update(Submission)
        .where(Submission.rate_limit_key.is_not(None), is_expired)
        .values(rate_limit_key=None)
    )
    db.session.commit()


def _lock_next_unnotified_submission() -> Submission | None:
    statement = (
        select(Submission)
        .where(
            Submission.notified_at.is_(None),
            Submission.decided_at <= get_current_time() - DECISION_MAIL_DELAY,
        )
        .order_by(Submission.decided_at)
        .limit(1)
        # Overlapping runs then never send the same mail.
        .with_for_update(skip_locked=True)
    )
    return db.session.scalar(statement)


def _compose_decision_mail(submission: Submission) -> tuple[str, str]:
    """Return the subject and the body."""
    receipt = build_receipt(submission)
    paragraphs = [f"Thank you for sending “{submission.title}” to Tidings."]
    if receipt.status is SubmissionStatus.APPROVED and receipt.record_id:
        subject = f"“{submission.title}” is now on Tidings"
        share_url = build_share_url(
            "weekends" if submission.weekend else "events", receipt.record_id
        )
        paragraphs.append(f"An editor approved it. Here is a link to share:\n{share_url}")
    else:
        subject = f"We couldn’t list “{submission.title}”"
        paragraphs.append("An editor looked it over and couldn’t list it as it is.")
        if receipt.review_note:
            paragraphs.append(receipt.review_note)
        paragraphs.append("To change it and send it again, open My submissions in the app.")
    return subject, "\n\n".join(paragraphs)
