"""The schema.org (JSON-LD) properties that are specific to each kind of record."""

from tidings.core.statuses import ScheduleStatus
from tidings.core.towns import Town
from tidings.events.schemas import PublicEvent
from tidings.guides.schemas import PublicGuide
from tidings.sharing.formatting import format_town
from tidings.weekends.schemas import PublicWeekend

StructuredData = dict[str, object]

EVENT_STATUS_URLS = {
    ScheduleStatus.SCHEDULED: "https://schema.org/EventScheduled",
    ScheduleStatus.CANCELED: "https://schema.org/EventCancelled",
    ScheduleStatus.POSTPONED: "https://schema.org/EventPostponed",
}


def describe_event(event: PublicEvent) -> StructuredData:
    # Unlike iCalendar, schema.org takes the inclusive last date of an all-day event.
    start = event.first_date if event.all_day else event.starts_at
    end = event.last_date if event.all_day else event.ends_at
    properties = {
        **_describe_listing(event),
        "startDate": start.isoformat(),
        "location": _describe_place(event.place, event.town, event.address),
    }
    if end:
        properties["endDate"] = end.isoformat()
    return properties


def describe_weekend(weekend: PublicWeekend) -> StructuredData:
    return {
        **_describe_listing(weekend),
        "startDate": weekend.start_date.isoformat(),
        "endDate": weekend.end_date.isoformat(),
        "location": _describe_place(format_town(weekend.town), weekend.town),
    }


def describe_guide(guide: PublicGuide) -> StructuredData:
    properties: StructuredData = {
        "@type": "Article",
        "headline": guide.title,
        "dateModified": guide.updated_at.isoformat(timespec="seconds"),
    }
    if guide.author_name:
        properties["author"] = {"@type": "Person", "name": guide.author_name}
    return properties


def _describe_listing(record: PublicEvent | PublicWeekend) -> StructuredData:
    return {
        "@type": "Event",
        "name": record.title,
        "description": record.description,
        "eventStatus": EVENT_STATUS_URLS[record.schedule_status],
    }


def _describe_place(name: str, town: Town | None, street: str | None = None) -> StructuredData:
    address = {
        "@type": "PostalAddress",
        "addressLocality": format_town(town),
        "addressRegion": "MA",
        "addressCountry": "US",
    }
    if street:
        address["streetAddress"] = street
    return {"@type": "Place", "name": name, "address": address}
