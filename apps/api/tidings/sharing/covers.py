"""Chooses the cover image of a share page, as a path on this server."""

from pathlib import Path

from flask import url_for

from tidings.core.settings import get_settings
from tidings.events.models import EventCategory
from tidings.events.schemas import PublicEvent
from tidings.guides.schemas import PublicGuide
from tidings.weekends.schemas import PublicWeekend

COVER_DIRECTORY = Path(__file__).parent / "static" / "covers"
ILLUSTRATION_KEYS = {path.stem for path in COVER_DIRECTORY.glob("*.webp")}
DEFAULT_ILLUSTRATION_KEY = "ferry"

CATEGORY_ILLUSTRATION_KEYS = {
    EventCategory.MUSIC: "lanterns",
    EventCategory.ART: "cliffs",
    EventCategory.TALK: "books",
    EventCategory.KIDS: "beach",
    EventCategory.MARKET: "market",
    EventCategory.OTHER: "sailing",
}


def get_cover_path(record: PublicWeekend | PublicGuide) -> str:
    """Prefer an uploaded cover. A `cover_url` on another host is ignored: no page loads one."""
    public_url = get_settings().public_url
    if record.cover_url and record.cover_url.startswith(f"{public_url}/uploads/"):
        return record.cover_url.removeprefix(public_url)
    return _get_illustration_path(record.illustration_key)


def get_event_cover_path(event: PublicEvent, weekend: PublicWeekend | None) -> str:
    if weekend:
        return get_cover_path(weekend)
    return _get_illustration_path(CATEGORY_ILLUSTRATION_KEYS[event.category])


def _get_illustration_path(key: str) -> str:
    known_key = key if key in ILLUSTRATION_KEYS else DEFAULT_ILLUSTRATION_KEY
    return url_for("share.static", filename=f"covers/{known_key}.webp")
