"""Refuses a recurrence rule that matches no date, or too many."""

from datetime import date
from math import prod

from dateutil.rrule import rrulestr
from icalendar import vRecur

SUB_DAILY_FREQUENCIES = {"SECONDLY", "MINUTELY", "HOURLY"}
TIME_OF_DAY_PARTS = ("BYHOUR", "BYMINUTE", "BYSECOND")
MAX_DAILY_OCCURRENCE_COUNT = 6
# From 1901 to 2099, weekdays and leap days repeat with this period.
CALENDAR_CYCLE_YEARS = 28
# Has the same calendar as 2016, which is a multiple of CALENDAR_CYCLE_YEARS.
PROBE_BASE_YEAR = 9932


def check_rule(rule: vRecur, start_date: date) -> None:
    """Raise a ValueError with the reason if `rule` cannot be expanded."""
    if "FREQ" not in rule:
        raise ValueError("Its repeat rule doesn’t say how often, as in “FREQ=WEEKLY”.")
    if any(interval < 1 for interval in rule.get("INTERVAL", [])):
        raise ValueError("Its repeat rule has no time between dates.")
    daily_count = prod(len(rule.get(part, [])) or 1 for part in TIME_OF_DAY_PARTS)
    is_sub_daily = not SUB_DAILY_FREQUENCIES.isdisjoint(rule.get("FREQ", []))
    if is_sub_daily or daily_count > MAX_DAILY_OCCURRENCE_COUNT:
        raise ValueError("It repeats too many times a day.")

    rule_text = rule.to_ical().decode()
    try:
        has_occurrence = _has_occurrence(rule, start_date)
    except (ValueError, LookupError, TypeError) as error:
        raise ValueError(f"Its repeat rule, “{rule_text:.60}”, isn’t valid.") from error
    if not has_occurrence:
        raise ValueError(f"Its repeat rule, “{rule_text:.60}”, never falls on a real date.")


def _has_occurrence(rule: vRecur, start_date: date) -> bool:
    """Return whether `rule`, without its COUNT and UNTIL, matches any date.

    dateutil searches for a match until the year 9999, which takes seconds if there is none. This
    search starts in an equivalent year that is close to that limit.
    """
    # dateutil reads day 0 as every day.
    if rule.get("BYMONTHDAY") == [0]:
        return False
    probe_date = start_date.replace(year=PROBE_BASE_YEAR + start_date.year % CALENDAR_CYCLE_YEARS)
    unbounded_rule = vRecur({part: rule[part] for part in rule.keys() - {"COUNT", "UNTIL"}})
    return any(rrulestr(unbounded_rule.to_ical().decode(), dtstart=probe_date))
