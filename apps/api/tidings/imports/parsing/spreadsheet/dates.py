"""Parses a date, and refuses one whose day and month could be in either order.

dateutil and dateparser guess: they read "July 14-16" as 2016 and ignore a wrong weekday.
"""

import calendar
import re
from contextlib import suppress
from datetime import date, datetime, timedelta

WEEKDAY_PATTERN = re.compile(r"(mon|tue|wed|thu|fri|sat|sun)[a-z]*[\s.,]+")
ORDINAL_SUFFIX_PATTERN = re.compile(r"(?<=\d)(?:st|nd|rd|th)\b(?: of\b)?")
NUMERIC_DATE_PATTERN = re.compile(r"\b(\d\d?)[-/.](\d\d?)[-/.](?:\d{4}|\d\d)\b")
DATE_WITH_TIME_PATTERN = re.compile(
    r"(.*?\d)(?:T|,? (?:at |@ )?)(\d\d?(?::\d\d| ?[ap]\.?m).*)", re.IGNORECASE | re.DOTALL
)
ZERO_TIME_PATTERN = re.compile(r"[0:.,]+|12:00(:00)?\sAM")
# What a spreadsheet writes for a date cell without a date format, from 2009 to 2064. The number
# counts days from SERIAL_EPOCH, and its fraction is the time of day.
SERIAL_NUMBER_PATTERN = re.compile(r"([45]\d{4})([.,]\d+)?")
SERIAL_EPOCH = date(1899, 12, 30)
# After a month name, a two-digit year is accepted only in Excel's own "14-Jul-27".
DATE_FORMATS = [
    *("%m/%d/%Y", "%m/%d/%y", "%Y-%m-%d", "%B %d %Y", "%b %d %Y"),
    *("%m-%d-%Y", "%m-%d-%y", "%m.%d.%Y", "%m.%d.%y", "%Y/%m/%d", "%Y.%m.%d"),
    *("%d %B %Y", "%d %b %Y", "%d-%b-%Y", "%d-%b-%y", "%b-%d-%Y"),
    # These come last, so they match only when the first number cannot be a month.
    *("%d/%m/%Y", "%d-%m-%Y", "%d.%m.%Y"),
]
MONTH_COUNT = 12


def split_date_and_time(text: str) -> tuple[str, str]:
    """Split "7/14/2027 19:00". The time is "" when it is absent or a spreadsheet's 0:00."""
    if match := SERIAL_NUMBER_PATTERN.fullmatch(text):
        time_text = f"0{match[2] or ''}"
    elif match := DATE_WITH_TIME_PATTERN.fullmatch(text):
        time_text = match[2]
    else:
        return text, ""
    return match[1], "" if ZERO_TIME_PATTERN.fullmatch(time_text) else time_text


def is_day_first(text: str) -> bool:
    """Return whether `text` is valid only with the day before the month, as "14/7/2027" is."""
    match = NUMERIC_DATE_PATTERN.search(text)
    return match is not None and int(match[2]) <= MONTH_COUNT < int(match[1]) <= 31


def parse_date(text: str, *, file_has_day_first_dates: bool = False) -> date:
    """Return the date in `text`. The message of a ValueError continues a sentence about it."""
    if serial_number := SERIAL_NUMBER_PATTERN.fullmatch(text):
        return SERIAL_EPOCH + timedelta(days=int(serial_number[1]))
    spelling = text.lower()
    weekday = WEEKDAY_PATTERN.match(spelling)
    spelling = ORDINAL_SUFFIX_PATTERN.sub("", spelling[weekday.end() if weekday else 0 :])
    spelling = re.sub(r"(?<=[a-z])\.|,", " ", re.sub(r"\bsept\b", "sep", spelling))
    day = _parse_known_format(" ".join(spelling.split()))

    is_reversible = day.day <= MONTH_COUNT and day.day != day.month
    # Spreadsheets write dots only in locales that put the day first.
    is_order_unclear = file_has_day_first_dates or "." in spelling
    if is_reversible and is_order_unclear and NUMERIC_DATE_PATTERN.search(spelling):
        other_month = calendar.month_name[day.day]
        raise ValueError(f"could be in {day:%B} or {other_month}. Write the month’s name.")
    if weekday and weekday[1] != f"{day:%a}".lower():
        raise ValueError(f"names the wrong weekday: that date is a {day:%A}.")
    return day


def _parse_known_format(spelling: str) -> date:
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            return datetime.strptime(spelling, date_format).date()  # noqa: DTZ007
    if is_day_first(spelling):
        raise ValueError("doesn’t start with a month. Write it like 7/14/2027.")
    raise ValueError("isn’t one date with a month, day and year. Write it like 7/14/2027.")
