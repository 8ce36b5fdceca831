import secrets
import string

from celery import shared_task
from flask import current_app
from sqlalchemy import select
from werkzeug.security import generate_password_hash

from tidings.auth.models import PasswordReset
from tidings.auth.password_resets import RESET_LIFETIME_MINUTES
from tidings.auth.schemas import RESET_CODE_LENGTH
from tidings.core.database import db
from tidings.core.island_time import get_current_time
from tidings.core.mail import PermanentMailError, TemporaryMailError, send_mail

RESET_MAIL_SUBJECT = "Your Tidings code"
RESET_MAIL_BODY = """\
Enter this code in Tidings to choose a new password:

{code}

It works once, for {lifetime_minutes} minutes after you asked for it.

If you didn’t ask for a code, you can ignore this email. Your password hasn’t changed.
"""


@shared_task
def send_reset_codes() -> None:
    """Generate and mail a code for each request without one.

    The code is generated here so that it never passes through the broker or a log.
    """
    while reset := _lock_unsent_reset():
        code = "".join(secrets.choice(string.digits) for _ in range(RESET_CODE_LENGTH))
        body = RESET_MAIL_BODY.format(code=code, lifetime_minutes=RESET_LIFETIME_MINUTES)
        recipient = reset.editor.email
        reset.code_hash = generate_password_hash(code)
        # Committing first releases the row lock, so no request waits for the SMTP server.
        db.session.commit()
        try:
            send_mail(recipient, RESET_MAIL_SUBJECT, body)
        except PermanentMailError as error:
            current_app.logger.error("Dropped the code of editor %s: %s", reset.editor_id, error)
        except TemporaryMailError as error:
            current_app.logger.warning("Deferred the code of editor %s: %s", reset.editor_id, error)
            reset.code_hash = None
            db.session.commit()
            return


def _lock_unsent_reset() -> PasswordReset | None:
    return db.session.scalar(
        select(PasswordReset)
        .where(PasswordReset.code_hash.is_(None), PasswordReset.expires_at > get_current_time())
        .limit(1)
        .with_for_update(skip_locked=True)
    )
