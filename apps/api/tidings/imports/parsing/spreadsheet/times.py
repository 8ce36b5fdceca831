"""Parses US spellings of a time of day, and refuses one that could be morning or evening."""

import re
from collections.abc import Iterable
from datetime import time

TIME_PATTERN = re.compile(
    r"(?P<hour>[01]?\d|2[0-3])(?:[:.](?P<minute>[0-5]\d)(?::[0-5]\d(?:\.\d+)?)?)?"
    r"\s?(?:(?P<meridiem>[ap])\.?\s?(?:m\.?)?)?(?:\se[sd]?t)?"
)
NAMED_TIMES = {"noon": time(12), "12 noon": time(12), "midnight": time(0), "12 midnight": time(0)}
# Even among 24-hour times, an unpadded "7:30" is more likely a typing slip for the evening.
MIN_UNPADDED_MORNING_HOUR = 9


def uses_24_hour_clock(texts: Iterable[str]) -> bool:
    """Return whether some of `texts` are clearly 24-hour times and none has AM or PM."""
    matches = [match for text in texts if (match := TIME_PATTERN.fullmatch(_normalize(text)))]
    has_meridiem = any(match["meridiem"] for match in matches)
    return not has_meridiem and any(map(_is_24_hour_time, matches))


def parse_time(text: str, *, file_uses_24_hour_clock: bool = False) -> time:
    """Return the time in `text`. The message of a ValueError continues a sentence about it."""
    spelling = _normalize(text)
    if spelling in NAMED_TIMES:
        return NAMED_TIMES[spelling]
    match = TIME_PATTERN.fullmatch(spelling)
    if not match or (match["meridiem"] and not 1 <= int(match["hour"]) <= 12):
        raise ValueError("isn’t one time of day. Write it like 7:30 PM.")

    hour, minute = int(match["hour"]), int(match["minute"] or 0)
    if match["meridiem"]:
        return time(hour % 12 + (12 if match["meridiem"] == "p" else 0), minute)
    is_morning = file_uses_24_hour_clock and match["minute"] and hour >= MIN_UNPADDED_MORNING_HOUR
    if _is_24_hour_time(match) or is_morning:
        return time(hour, minute)
    raise ValueError("needs AM or PM. Write it like 7:30 PM.")


def _normalize(text: str) -> str:
    return " ".join(text.lower().split())


def _is_24_hour_time(match: re.Match[str]) -> bool:
    return bool(match["minute"]) and (match["hour"].startswith("0") or int(match["hour"]) > 12)
