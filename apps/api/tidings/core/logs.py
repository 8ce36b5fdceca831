"""Log output of the production processes."""

import logging
import re

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"

# Our own messages carry no personal data, but gunicorn, PostgreSQL and SMTP errors can.
SENSITIVE_TEXT_PATTERN = re.compile(
    r"""
      (?<=DETAIL:\ \ )(?s:.+?)(?=\n\[SQL:|\n\nThe\ above|\Z)    # row values in a PostgreSQL error
    | [\w.+'-]{1,64}@[\w-]+(?:\.[\w-]+)+                        # email address
    | \beyJ[\w-]+\.[\w-]+\.[\w-]+                               # JSON Web Token
    | \b\d{1,3}(?:\.\d{1,3}){3}\b                               # IPv4 address
    | \b(?:[\da-f]{1,4}:){7}[\da-f]{1,4}\b                      # IPv6 address
    | (?<![\w:])[\da-f:]{0,34}::[\da-f:.]{1,34}\b               # compressed IPv6 address
    """,
    re.VERBOSE,
)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return SENSITIVE_TEXT_PATTERN.sub("[redacted]", super().format(record))


def configure_logging() -> None:
    """Redact all log output of this process. Call it after the application is created."""
    logging.basicConfig(level=logging.INFO)
    # These libraries add an unredacted handler of their own when they initialize.
    for logger_name in ["alembic", "sqlalchemy", "engineio.server", "socketio.server"]:
        logging.getLogger(logger_name).handlers.clear()
    for logger_name in ["root", "gunicorn.error", "gunicorn.access"]:
        for handler in logging.getLogger(logger_name).handlers:
            handler.setFormatter(RedactingFormatter(LOG_FORMAT))
