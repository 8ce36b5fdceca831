"""Labels, dates, times and locations as visitors read them. Datetimes must be in island time."""

from datetime import date, datetime, time

from tidings.core.statuses import ScheduleStatus
from tidings.core.towns import TOWN_NAMES, Town
from tidings.events.models import EventCategory
from tidings.events.schemas import PublicEvent
from tidings.guides.models import GuideCategory

ISLAND_NAME = "Martha’s Vineyard"

EVENT_CATEGORY_LABELS = {
    EventCategory.MUSIC: "Music",
    EventCategory.ART: "Art",
    EventCategory.TALK: "Talks",
    EventCategory.KIDS: "Kids",
    EventCategory.MARKET: "Markets",
    EventCategory.OTHER: "Other",
}

GUIDE_CATEGORY_LABELS = {
    GuideCategory.FIRST_VISIT: "First visit",
    GuideCategory.ITINERARY: "Itineraries",
    GuideCategory.WEDDING: "Weddings",
    GuideCategory.KIDS: "Kids",
    GuideCategory.RAINY_DAY: "Rainy day",
}

# A scheduled record has no label.
SCHEDULE_STATUS_LABELS = {
    ScheduleStatus.CANCELED: "Canceled",
    ScheduleStatus.POSTPONED: "Postponed",
}


def format_title_with_status(title: str, status: ScheduleStatus) -> str:
    label = SCHEDULE_STATUS_LABELS.get(status)
    return f"{label}: {title}" if label else title


def format_town(town: Town | None) -> str:
    return TOWN_NAMES[town] if town else ISLAND_NAME


def format_location(town: Town | None, place: str | None = None, address: str | None = None) -> str:
    # An event that was imported without a place has the name of its town as `place`.
    unique_parts = dict.fromkeys([place, address, format_town(town), "MA"])
    return ", ".join(filter(None, unique_parts))


def format_date(day: date) -> str:
    return f"{day:%a, %b} {day.day}"


def format_date_range(first_date: date, last_date: date) -> str:
    end_text = f"{format_date(last_date)}, {last_date.year}"
    return end_text if first_date == last_date else f"{format_date(first_date)} – {end_text}"


def format_time(value: datetime | time) -> str:
    return f"{value.hour % 12 or 12}:{value:%M %p}"


def format_time_range(start: datetime, end: datetime) -> str:
    """Return "7:30 – 9:30 PM" or "9:00 PM – 1:00 AM", as the app does."""
    start_text = format_time(start)
    if start.date() == end.date():
        start_text = start_text.removesuffix(f" {end:%p}")
    return f"{start_text} – {format_time(end)}"


def format_schedule_time(iso_time: str) -> str:
    return format_time(time.fromisoformat(iso_time))


def format_event_times(event: PublicEvent) -> str:
    if event.all_day:
        return "All day"
    start_text = format_time(event.starts_at)
    if event.ends_at is None:
        return f"{start_text} ET"
    if event.first_date == event.last_date:
        return f"{format_time_range(event.starts_at, event.ends_at)} ET"
    return f"Starts {start_text}, ends {format_time(event.ends_at)} ET"
