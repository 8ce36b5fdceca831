"""Parses US spellings of a time of day, and refuses one that could be morning or evening."""

import re
from collections.abc import Iterable
from datetime import time

TIME_PATTERN = re.compile(
    r"(?P<hour>[01]?\d|2[0-3])(?:[:.](?P<minute>[0-5]\d)(?::[0-5]\d(?:\.\d+)?)?)?"
    r"\s?(?:(?P<meridiem>[ap])\.?\s?(?:m\.?)?)?(?:\se[sd]?t)?"
)
NAMED_TIME_PATTERN = re.compile(r"(?:12(?::00)? ?)?(noon|midnight)")
NAMED_TIMES = {"noon": "12 pm", "midnight": "12 am"}
# What a spreadsheet writes for a time cell without a time format: 0.75 is 6 PM.
DAY_FRACTION_PATTERN = re.compile(r"0[.,](\d+)")
# With fewer decimal places, rounding can change a day fraction by a minute or more.
MIN_EXACT_DECIMAL_COUNT = 4
MINUTES_PER_DAY = 24 * 60
RANGE_SEPARATOR_PATTERN = re.compile(r"[-–—]| to ", re.IGNORECASE)
# Even among 24-hour times, an unpadded "7:30" probably means 7:30 PM.
MIN_UNPADDED_MORNING_HOUR = 9


def uses_24_hour_clock(texts: Iterable[str]) -> bool:
    """Return whether some of `texts` are clearly 24-hour times and none has AM or PM."""
    matches = [
        match for text in texts if (match := TIME_PATTERN.fullmatch(_normalize_spelling(text)))
    ]
    has_meridiem = any(match["meridiem"] for match in matches)
    return not has_meridiem and any(map(_is_24_hour_time, matches))


def is_time_text(text: str) -> bool:
    """Return whether `text` is a time or a range of times, and cannot be a plain number."""
    match = _match_time(split_time_range(text)[0])
    return match is not None and (bool(match["meridiem"]) or ":" in text)


def split_time_range(text: str) -> tuple[str, str]:
    """Split "7-9 PM" into "7 PM" and "9 PM". The end is "" when `text` is not a range."""
    parts = [part.strip() for part in RANGE_SEPARATOR_PATTERN.split(text, maxsplit=1)]
    start, end = _match_time(parts[0]), _match_time(parts[-1])
    if len(parts) == 1 or not start or not end:
        return text, ""
    start_text, end_text = parts
    if end["meridiem"] and not start["meridiem"] and not _is_24_hour_time(start):
        # "11-1 PM" passes 12 o'clock, so it starts in the other half of the day.
        is_same_half = _count_minutes_after_12(start) < _count_minutes_after_12(end)
        is_end_pm = end["meridiem"] == "p"
        is_start_pm = is_end_pm if is_same_half else not is_end_pm
        start_text += " PM" if is_start_pm else " AM"
    return start_text, end_text


def parse_time(text: str, *, file_uses_24_hour_clock: bool = False) -> time:
    """Return the time in `text`. The message of a ValueError continues a sentence about it."""
    if day_fraction := DAY_FRACTION_PATTERN.fullmatch(text):
        return _parse_day_fraction(day_fraction[1])
    match = _match_time(text)
    if not match or (match["meridiem"] and not 1 <= int(match["hour"]) <= 12):
        raise ValueError("isn’t one time of day. Write it like 7:30 PM.")

    hour, minute = int(match["hour"]), int(match["minute"] or 0)
    if match["meridiem"]:
        return time(hour % 12 + (12 if match["meridiem"] == "p" else 0), minute)
    is_morning = file_uses_24_hour_clock and match["minute"] and hour >= MIN_UNPADDED_MORNING_HOUR
    if _is_24_hour_time(match) or is_morning:
        return time(hour, minute)
    raise ValueError("needs AM or PM. Write it like 7:30 PM.")


def _parse_day_fraction(decimals: str) -> time:
    hour, minute = divmod(round(float(f"0.{decimals}") * MINUTES_PER_DAY), 60)
    if hour == 24 or (minute and len(decimals) < MIN_EXACT_DECIMAL_COUNT):
        raise ValueError("is a rounded number, not a time. Write it like 7:30 PM.")
    return time(hour, minute)


def _normalize_spelling(text: str) -> str:
    return " ".join(text.lower().split())


def _match_time(text: str) -> re.Match[str] | None:
    spelling = _normalize_spelling(text)
    if named_time := NAMED_TIME_PATTERN.fullmatch(spelling):
        spelling = NAMED_TIMES[named_time[1]]
    return TIME_PATTERN.fullmatch(spelling)


def _count_minutes_after_12(match: re.Match[str]) -> int:
    return int(match["hour"]) % 12 * 60 + int(match["minute"] or 0)


def _is_24_hour_time(match: re.Match[str]) -> bool:
    return bool(match["minute"]) and (match["hour"].startswith("0") or int(match["hour"]) > 12)
