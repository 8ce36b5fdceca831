"""Mails each editor once a day while items wait for review."""

from datetime import time
from uuid import UUID

from celery import shared_task
from flask import current_app
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tidings.auth.models import Editor
from tidings.core.database import db
from tidings.core.island_time import get_current_date, get_current_time
from tidings.core.mail import PermanentMailError, TemporaryMailError, send_mail
from tidings.review.models import ReviewReminder
from tidings.review.queue import count_review_items

EARLIEST_REMINDER_TIME = time(8)


@shared_task
def send_review_reminders() -> None:
    item_count = count_review_items()
    if item_count == 0 or get_current_time().time() < EARLIEST_REMINDER_TIME:
        return
    count_text = "1 listing is" if item_count == 1 else f"{item_count:,} listings are"
    subject = f"{count_text} waiting for review"
    body = f"{subject} in Tidings.\n\nOpen the app, sign in under More and choose Review."

    for editor_id, email in db.session.execute(select(Editor.id, Editor.email)).all():
        if not _claim_daily_reminder(editor_id):
            continue
        try:
            send_mail(email, subject, body)
        except PermanentMailError as error:
            current_app.logger.warning("Reminder skipped for editor_id=%s: %s", editor_id, error)
        except TemporaryMailError as error:
            current_app.logger.warning("Reminders deferred to the next run: %s", error)
            db.session.rollback()
            return
        db.session.commit()


def _claim_daily_reminder(editor_id: UUID) -> bool:
    """Mark today's reminder to `editor_id` as sent. Return False if it already was."""
    today = get_current_date()
    statement = (
        insert(ReviewReminder)
        .values(editor_id=editor_id, sent_on=today)
        .on_conflict_do_update(
            index_elements=[ReviewReminder.editor_id],
            set_={"sent_on": today},
            where=ReviewReminder.sent_on < today,
        )
        .returning(ReviewReminder.editor_id)
    )
    return db.session.scalar(statement) is not None
