"""Maps a source's category names to an event category."""

from collections.abc import Iterable

from tidings.events.models import EventCategory
from tidings.imports.matching.names import normalize_name

# In order of precedence: "Kids’ Music" is for kids. A keyword also matches its plural in "s".
CATEGORY_KEYWORDS = {
    EventCategory.KIDS: {"kid", "children", "family", "youth", "teen"},
    EventCategory.MARKET: {"market", "flea"},
    EventCategory.TALK: {"talk", "lecture", "author"},
    EventCategory.MUSIC: {"music", "concert"},
    EventCategory.ART: {"art", "exhibit", "exhibition", "gallery"},
    EventCategory.OTHER: {"other"},
}


def match_category(category_names: Iterable[str]) -> EventCategory | None:
    for name in category_names:
        words = {word.removesuffix("s") for word in normalize_name(name).split()}
        for category, keywords in CATEGORY_KEYWORDS.items():
            if words & keywords:
                return category
    return None
