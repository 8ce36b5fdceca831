"""Outgoing mail. Send it from a task, so that no request waits for the SMTP server."""

import textwrap
from collections.abc import Callable

from email_validator import EmailNotValidError, validate_email
from flask import Flask, current_app
from flask_mail import Mail, Message

from tidings.core.settings import Settings

# SMTP limits a line to 998 bytes, and a character takes up to 4 bytes in UTF-8.
MAX_LINE_LENGTH = 240

MailTransport = Callable[[Message], None]


class PermanentMailError(Exception):
    """The message can never be delivered, so it must not be retried."""


class TemporaryMailError(Exception):
    """The mail server is unavailable or misconfigured; a later attempt can succeed."""


def init_mail(app: Flask, settings: Settings, transport: MailTransport) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password and settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
    )
    Mail(app)
    app.extensions["mail_transport"] = transport


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message, or raise `PermanentMailError` or `TemporaryMailError`.

    Neither error contains `recipient`, so both are safe to log.
    """
    try:
        address = validate_email(recipient, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError:
        raise PermanentMailError("recipient is not a valid email address") from None
    message = Message(
        subject=" ".join(subject.split()),
        recipients=[f"{address.local_part}@{address.ascii_domain}"],
        body="\n".join(textwrap.fill(line, MAX_LINE_LENGTH) for line in body.splitlines()),
    )
    transport: MailTransport = current_app.extensions["mail_transport"]
    transport(message)
