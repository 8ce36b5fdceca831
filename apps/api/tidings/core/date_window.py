"""Checks island dates against the window from today to MAX_EVENT_DATE.

Each check raises a FieldError for `field_path`.
"""

from datetime import date

from tidings.core.errors import FieldError
from tidings.core.island_time import get_current_date
from tidings.core.settings import get_settings


def check_date_window(day: date, field_path: str) -> None:
    check_min_date(day, field_path)
    check_max_date(day, field_path)


def check_min_date(day: date, field_path: str) -> None:
    if day < get_current_date():
        raise FieldError(field_path, "Choose today or a later date.")


def check_max_date(day: date, field_path: str) -> None:
    max_date = get_settings().max_event_date
    if day > max_date:
        message = f"Choose a date on or before {max_date:%B} {max_date.day}, {max_date.year}."
        raise FieldError(field_path, message)
