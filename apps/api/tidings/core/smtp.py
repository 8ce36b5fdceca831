"""The production mail transport."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

from tidings.core.mail import PermanentMailError, TemporaryMailError

SMTP_TIMEOUT_SECONDS = 10
MIN_PERMANENT_REPLY_CODE = 500


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def deliver_over_smtp(message: Message) -> None:
    # A refusal can quote the recipient, so only its reply code is kept.
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except smtplib.SMTPRecipientsRefused as error:
        [(reply_code, _reply_text)] = error.recipients.values()
        raise _build_refusal_error(reply_code) from None
    except smtplib.SMTPDataError as error:
        raise _build_refusal_error(error.smtp_code) from None
    except OSError as error:
        raise TemporaryMailError(f"SMTP session failed: {error!r}") from error


def _build_refusal_error(reply_code: int) -> Exception:
    is_permanent = reply_code >= MIN_PERMANENT_REPLY_CODE
    error_class = PermanentMailError if is_permanent else TemporaryMailError
    return error_class(f"SMTP server refused the message with reply_code={reply_code}")
