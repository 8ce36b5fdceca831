from importlib.resources import files
from itertools import pairwise

import pytest

from tidings.seed.data_files import read_guides, read_venues, read_weekends

COVER_DIRECTORY = files("tidings") / "sharing" / "static" / "covers"


def test_guides_cover_every_category():
    categories = {guide.category for guide in read_guides()}

    assert categories == {"firstVisit", "itinerary", "wedding", "kids", "rainyDay"}


def test_guides_cover_every_season():
    seasons = {season for guide in read_guides() for season in guide.seasons}

    assert seasons == {"winter", "spring", "summer", "fall"}


def test_every_guide_recommends_places():
    assert [guide.title for guide in read_guides() if not guide.places] == []


def test_every_illustration_key_has_a_cover():
    keys = {record.illustration_key for record in read_weekends() + read_guides()}

    assert [key for key in keys if not (COVER_DIRECTORY / f"{key}.webp").is_file()] == []


@pytest.mark.parametrize("read_records", [read_weekends, read_guides])
def test_adjacent_records_have_different_illustrations(read_records):
    keys = [record.illustration_key for record in read_records()]

    assert [key for key, next_key in pairwise(keys) if key == next_key] == []


def test_venue_names_and_aliases_are_unique():
    names = [name for venue in read_venues() for name in [venue.name, *(venue.aliases or [])]]

    assert [name for name in names if names.count(name) > 1] == []
