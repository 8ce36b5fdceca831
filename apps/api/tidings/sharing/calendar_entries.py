"""Converts events and weekends to the one shape that the iCalendar builder serializes."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

from tidings.core.statuses import ScheduleStatus
from tidings.events.schemas import PublicEvent
from tidings.sharing.formatting import SCHEDULE_STATUS_LABELS, format_location
from tidings.sharing.urls import build_share_url
from tidings.weekends.schemas import PublicWeekend

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class CalendarEntry:
    # Independent of PUBLIC_URL, so that a change of host duplicates nothing for subscribers.
    uid: str
    title: str
    # Dates for an all-day entry, otherwise UTC datetimes. The end is exclusive.
    start: date | datetime
    end: date | datetime | None
    location: str
    notes: str
    share_url: str
    schedule_status: ScheduleStatus
    updated_at: datetime


def build_event_entry(event: PublicEvent) -> CalendarEntry:
    start, end = _get_event_interval(event)
    share_url = build_share_url("events", event.id)
    return CalendarEntry(
        uid=f"event-{event.id}@tidings",
        title=event.title,
        start=start,
        end=end,
        location=format_location(event.town, event.place, event.address),
        notes=_format_notes(event, [event.price_text, event.phone, event.url, share_url]),
        share_url=share_url,
        schedule_status=event.schedule_status,
        updated_at=event.updated_at.astimezone(UTC),
    )


def build_weekend_entry(weekend: PublicWeekend) -> CalendarEntry:
    share_url = build_share_url("weekends", weekend.id)
    return CalendarEntry(
        uid=f"weekend-{weekend.id}@tidings",
        title=weekend.title,
        start=weekend.start_date,
        end=weekend.end_date + ONE_DAY,
        location=format_location(weekend.town),
        notes=_format_notes(weekend, [weekend.url, share_url]),
        share_url=share_url,
        schedule_status=weekend.schedule_status,
        updated_at=weekend.updated_at.astimezone(UTC),
    )


def _get_event_interval(event: PublicEvent) -> tuple[date, date] | tuple[datetime, datetime | None]:
    if event.all_day:
        return event.first_date, event.last_date + ONE_DAY
    # A local time with a TZID is ambiguous in the hour that repeats when DST ends; UTC is not.
    return event.starts_at.astimezone(UTC), event.ends_at.astimezone(UTC) if event.ends_at else None


def _format_notes(record: PublicEvent | PublicWeekend, details: list[str | None]) -> str:
    """Make each of `details` its own paragraph, so that link detection ends where a URL does."""
    status_label = SCHEDULE_STATUS_LABELS.get(record.schedule_status)
    paragraphs = [status_label, record.schedule_status_note, record.description, *details]
    return "\n\n".join(filter(None, paragraphs))
