"""Converts source values to event values, and compares event values."""

from collections.abc import Iterable

from sqlalchemy import select

from tidings.core.database import db
from tidings.core.statuses import ScheduleStatus
from tidings.core.towns import Town
from tidings.events.models import EventCategory
from tidings.imports.matching.categories import match_category
from tidings.imports.matching.locations import LocationMatcher
from tidings.imports.parsing.entries import EntryStatus, SourceValues
from tidings.imports.schemas import EventDetail, EventValues
from tidings.venues.models import Venue

# Applying part of a group could put an end before its start, or a place in another town.
DETAIL_FIELD_NAMES = {
    EventDetail.SCHEDULE_STATUS: ["schedule_status"],
    EventDetail.TITLE: ["title"],
    EventDetail.TIME: ["starts_at", "ends_at", "all_day"],
    EventDetail.LOCATION: ["town", "place", "address", "lat", "lng"],
    EventDetail.CATEGORY: ["category"],
    EventDetail.PRICE: ["price_text"],
    EventDetail.URL: ["url"],
    EventDetail.PHONE: ["phone"],
    EventDetail.DESCRIPTION: ["description"],
}


class EventMapper:
    """Applies the venues and the defaults of one import."""

    def __init__(self, town: Town, category: EventCategory, venue: Venue | None = None) -> None:
        self.default_town = town
        self._default_category = category
        self._location_matcher = LocationMatcher(db.session.scalars(select(Venue)), town, venue)

    def resolve_town(self, values: SourceValues) -> Town:
        return self._location_matcher.match_location(values).town

    def get_assumed_town(self, values: SourceValues) -> Town | None:
        location = self._location_matcher.match_location(values)
        return location.town if location.is_unmatched else None

    def build_event_values(self, values: SourceValues) -> EventValues:
        location = self._location_matcher.match_location(values)
        is_active = values.status is EntryStatus.ACTIVE
        return EventValues(
            title=values.title,
            starts_at=values.starts_at,
            ends_at=values.ends_at,
            all_day=values.all_day,
            town=location.town,
            place=location.place,
            address=location.address,
            lat=location.lat,
            lng=location.lng,
            category=match_category(values.category_names) or self._default_category,
            price_text=values.price_text,
            url=values.url,
            phone=values.phone,
            description=values.description,
            schedule_status=ScheduleStatus.SCHEDULED if is_active else ScheduleStatus.CANCELED,
        )


def find_changed_details(left: EventValues, right: EventValues) -> set[EventDetail]:
    return {
        detail
        for detail, names in DETAIL_FIELD_NAMES.items()
        if any(getattr(left, name) != getattr(right, name) for name in names)
    }


def select_detail_values(values: EventValues, details: Iterable[EventDetail]) -> dict[str, object]:
    """Return the column values that make up `details`."""
    names = [name for detail in details for name in DETAIL_FIELD_NAMES[detail]]
    return {name: getattr(values, name) for name in names}


def sort_details(details: Iterable[EventDetail]) -> list[EventDetail]:
    return sorted(details, key=list(EventDetail).index)
