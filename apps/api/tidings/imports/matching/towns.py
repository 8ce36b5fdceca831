"""Finds the town in a free-text location."""

import re

from tidings.core.towns import TOWN_ALIASES, TOWN_NAMES, Town
from tidings.imports.matching.names import normalize_name

# Spellings and neighborhoods that occur in addresses but are too narrow to offer in search.
ADDRESS_ALIASES = {
    Town.OAK_BLUFFS: ["O.B.", "Wesleyan Grove", "Trinity Park"],
    Town.EDGARTOWN: ["Cape Pogue", "Ocean Heights", "South Beach"],
    Town.VINEYARD_HAVEN: ["V.H."],
    Town.WEST_TISBURY: ["N. Tisbury", "Tisbury Great Pond", "Seven Gates", "Long Point"],
    Town.CHILMARK: ["Nashaquitsa", "Abel’s Hill"],
    Town.AQUINNAH: [],
}
TOWNS_BY_NAME = {
    normalize_name(name): town
    for town in Town
    for name in (town.value, TOWN_NAMES[town], *TOWN_ALIASES[town], *ADDRESS_ALIASES[town])
}
# The first town is the usual one for a ZIP code that two towns share.
TOWNS_BY_ZIP_CODE = {
    "02557": [Town.OAK_BLUFFS],
    "02539": [Town.EDGARTOWN],
    "02568": [Town.VINEYARD_HAVEN, Town.WEST_TISBURY],
    "02573": [Town.VINEYARD_HAVEN],
    "02575": [Town.WEST_TISBURY],
    "02552": [Town.CHILMARK],
    "02535": [Town.CHILMARK, Town.AQUINNAH],
}

# Longest first, so that "Tisbury Great Pond" is not read as "Tisbury".
TOWN_NAME = "|".join(sorted(TOWNS_BY_NAME, key=len, reverse=True))
TOWN_PATTERN = re.compile(rf"\b(?:{TOWN_NAME})\b")
# "Edgartown-Vineyard Haven Road" names two towns that an address on it need not be in.
ROAD_PATTERN = re.compile(
    rf"\b(?:(?:{TOWN_NAME}) ){{1,2}}(?:road|rd|avenue|ave|street|st|lane|ln|drive|dr|way)\b"
)
ZIP_CODE_PATTERN = re.compile(rf"\b(?:{'|'.join(TOWNS_BY_ZIP_CODE)})\b")


def find_named_town(location: str) -> Town | None:
    """Return the last town that `location` names, since an address ends with its town."""
    segments = [ROAD_PATTERN.sub("", normalize_name(segment)) for segment in location.split(",")]
    names = TOWN_PATTERN.findall(",".join(segments))
    return TOWNS_BY_NAME[names[-1]] if names else None


def find_zip_code_towns(location: str) -> list[Town]:
    zip_code = ZIP_CODE_PATTERN.search(location)
    return TOWNS_BY_ZIP_CODE[zip_code[0]] if zip_code else []
