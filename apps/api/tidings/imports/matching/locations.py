"""Resolves a source's free-text location to a venue, or else to a town."""

import re
from collections import defaultdict
from collections.abc import Hashable, Iterable
from dataclasses import dataclass, replace

from tidings.core.fields import MAX_SHORT_TEXT_LENGTH
from tidings.core.text import shorten_text
from tidings.core.towns import TOWN_NAMES, Town
from tidings.imports.matching.names import normalize_name
from tidings.imports.matching.towns import find_named_town, find_zip_code_towns
from tidings.imports.parsing.entries import SourceValues
from tidings.venues.models import Venue

# Punctuation, "at", "in", or the space before a street number.
SEGMENT_SEPARATOR_PATTERN = re.compile(r"[,;:|()@]| (?:[-–—]|at|in) | (?=\d+ \w)")
ROOM_PATTERN = re.compile(r"[^,]*\b(?:room|auditorium|lobby)\b[^,]*", re.IGNORECASE)


@dataclass(frozen=True)
class Location:
    town: Town
    place: str
    address: str | None = None
    lat: float | None = None
    lng: float | None = None
    # True when the town is a default or a guess, which an editor should check.
    is_unmatched: bool = False


class LocationMatcher:
    def __init__(
        self, venues: Iterable[Venue], default_town: Town, default_venue: Venue | None = None
    ) -> None:
        self._default_town = default_venue.town if default_venue else default_town
        self._default_venue = default_venue
        self._cache: dict[Hashable, Location] = {}
        self._venues_by_name: dict[str, set[Venue]] = defaultdict(set)
        for venue in venues:
            for name in (venue.name, *venue.aliases):
                for spelling in (name, f"{name} {TOWN_NAMES[venue.town]}"):
                    self._venues_by_name[_normalize_venue_name(spelling)].add(venue)

    def match_location(self, values: SourceValues) -> Location:
        cache_key = (values.location, values.town, values.coordinates)
        if cache_key not in self._cache:
            self._cache[cache_key] = self._resolve_location(values)
        return self._cache[cache_key]

    def _resolve_location(self, values: SourceValues) -> Location:
        if venue := self._find_venue(values.location, values.town):
            return _build_venue_location(venue)
        if town := values.town or find_named_town(values.location):
            return _build_text_location(values, town)
        if towns := find_zip_code_towns(values.location):
            town = self._default_town if self._default_town in towns else towns[0]
            return replace(_build_text_location(values, town), is_unmatched=len(towns) > 1)
        if self._default_venue and (not values.location or ROOM_PATTERN.fullmatch(values.location)):
            return _build_venue_location(self._default_venue, room=values.location)
        return replace(_build_text_location(values, self._default_town), is_unmatched=True)

    def _find_venue(self, location: str, stated_town: Town | None) -> Venue | None:
        """Return the one venue that `location` names, unless the rest of it names another town."""
        for name in filter(None, [location, *SEGMENT_SEPARATOR_PATTERN.split(location)]):
            if candidates := self._venues_by_name.get(_normalize_venue_name(name)):
                town = stated_town or find_named_town(location.replace(name, "", 1))
                venues = [venue for venue in candidates if town in (None, venue.town)]
                if len(venues) == 1:
                    return venues[0]
        return None


def _normalize_venue_name(name: str) -> str:
    return normalize_name(name.replace("&", " and ")).removeprefix("the ")


def _build_venue_location(venue: Venue, room: str = "") -> Location:
    place = shorten_text(f"{venue.name}, {room}", MAX_SHORT_TEXT_LENGTH) if room else venue.name
    return Location(venue.town, place, venue.address, venue.lat, venue.lng)


def _build_text_location(values: SourceValues, town: Town) -> Location:
    place, _, address = values.location.partition(",")
    if normalize_name(address) == normalize_name(TOWN_NAMES[town]):
        address = ""
    lat, lng = values.coordinates or (None, None)
    return Location(
        town=town,
        place=shorten_text(place.strip(), MAX_SHORT_TEXT_LENGTH) or TOWN_NAMES[town],
        address=shorten_text(address.strip(), MAX_SHORT_TEXT_LENGTH) or None,
        lat=lat,
        lng=lng,
    )
