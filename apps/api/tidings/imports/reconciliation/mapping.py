"""Converts source values to event values, and compares event values."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from tidings.core.database import db
from tidings.core.statuses import ScheduleStatus
from tidings.core.towns import Town
from tidings.events.models import EventCategory
from tidings.imports.matching.categories import match_category
from tidings.imports.matching.locations import Location, LocationMatcher
from tidings.imports.matching.names import normalize_name
from tidings.imports.parsing.entries import EntryStatus, SourceValues, hash_key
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


@dataclass(frozen=True)
class MappedValues:
    source_values: SourceValues
    event_values: EventValues
    assumed_town: Town | None
    content_key: UUID


class EventMapper:
    """Applies the venues and the defaults of one import."""

    def __init__(self, town: Town, category: EventCategory, venue: Venue | None = None) -> None:
        self._default_town = town
        self._default_category = category
        self._location_matcher = LocationMatcher(db.session.scalars(select(Venue)), town, venue)

    def resolve_town(self, values: SourceValues) -> Town:
        return self._location_matcher.match_location(values).town

    def map_values(self, values: SourceValues) -> MappedValues:
        location = self._location_matcher.match_location(values)
        return MappedValues(
            source_values=values,
            event_values=self._build_event_values(values, location),
            assumed_town=location.town if location.is_unmatched else None,
            content_key=self._build_content_key(values),
        )

    def _build_content_key(self, values: SourceValues) -> UUID:
        """Identify an occurrence by what its source states, so that a new venue keeps the key."""
        title, location = normalize_name(values.title), normalize_name(values.location)
        town = values.town or self._default_town
        return hash_key(f"{title}|{values.starts_at}|{location}|{town}")

    def _build_event_values(self, values: SourceValues, location: Location) -> EventValues:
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
    return sorted(details, key=list(DETAIL_FIELD_NAMES).index)
