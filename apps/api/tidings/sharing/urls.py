"""The URLs that share pages and calendar entries link to."""

import re
from typing import Literal
from urllib.parse import urlencode, urlsplit
from uuid import UUID

from tidings.core.settings import get_settings
from tidings.events.schemas import PublicEvent
from tidings.sharing.formatting import format_location

Collection = Literal["events", "weekends", "guides"]

PHONE_EXTENSION_PATTERN = re.compile(r"ext|x|#", re.IGNORECASE)


def build_share_url(collection: Collection, record_id: UUID) -> str:
    return f"{get_settings().public_url}/share/{collection}/{record_id}"


def build_directions_url(destination: str) -> str:
    return f"https://www.google.com/maps/dir/?{urlencode({'api': 1, 'destination': destination})}"


def build_event_directions_url(event: PublicEvent) -> str:
    if event.lat is not None and event.lng is not None:
        return build_directions_url(f"{event.lat},{event.lng}")
    return build_directions_url(format_location(event.town, event.place, event.address))


def build_phone_url(phone: str) -> str:
    """Return the tel: URL of `phone`, without its extension."""
    number = PHONE_EXTENSION_PATTERN.split(phone)[0]
    return "tel:" + re.sub(r"[^0-9+]", "", number)


def get_display_hostname(url: str) -> str:
    return (urlsplit(url).hostname or url).removeprefix("www.")
