from pydantic import Field

from tidings.core.concurrency import VersionedInput
from tidings.core.fields import Name, OptionalLatitude, OptionalLongitude, OptionalShortText
from tidings.core.paging import Page
from tidings.core.towns import Town
from tidings.venues.schemas import PublicVenue

MAX_ALIAS_COUNT = 30


class VenueInput(VersionedInput):
    name: Name
    town: Town
    address: OptionalShortText = None
    lat: OptionalLatitude = None
    lng: OptionalLongitude = None
    aliases: list[Name] = Field(default=[], max_length=MAX_ALIAS_COUNT)


class EditorVenuePage(Page[PublicVenue]):
    pass
