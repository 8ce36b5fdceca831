"""Island time. No code reads the time zone of the host."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

ISLAND_TIME_ZONE = ZoneInfo("America/New_York")


def get_current_time() -> datetime:
    return datetime.now(ISLAND_TIME_ZONE)


def get_current_date() -> date:
    return get_current_time().date()


def combine_island_time(day: date, time_of_day: time = time.min) -> datetime:
    """Return the instant at which island clocks show `time_of_day` on `day`."""
    return datetime.combine(day, time_of_day, ISLAND_TIME_ZONE)


def get_island_date(timestamp: datetime) -> date:
    return timestamp.astimezone(ISLAND_TIME_ZONE).date()
