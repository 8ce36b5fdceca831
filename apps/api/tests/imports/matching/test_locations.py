import pytest

from tidings.core.towns import Town
from tidings.imports.matching.locations import Location, LocationMatcher
from tidings.imports.parsing.entries import SourceValues
from tidings.venues.models import Venue

GRANGE_HALL = Venue(
    name="Grange Hall", town=Town.WEST_TISBURY, address="1067 State Road", aliases=["Old Ag Hall"]
)


def match_location(text, default_venue=None, **fields):
    values = SourceValues(title="Fair", starts_at="2027-07-14T12:00Z", location=text, **fields)
    return LocationMatcher([GRANGE_HALL], Town.AQUINNAH, default_venue).match_location(values)


@pytest.mark.parametrize(
    "text",
    [
        "Grange Hall",
        "grange hall ",
        "The Grange Hall, State Rd, West Tisbury, MA",
        "Grange Hall 1067 State Rd",
        "Grange Hall West Tisbury",
        "Upstairs at the Grange Hall",
        "Old Ag Hall (porch)",
    ],
)
def test_matches_each_spelling_of_a_venue(text):
    assert match_location(text) == Location("westTisbury", "Grange Hall", "1067 State Road")


def test_does_not_match_a_venue_of_the_same_name_in_another_town():
    assert match_location("Grange Hall, Chilmark") == Location("chilmark", "Grange Hall")


@pytest.mark.parametrize(
    ("text", "expected_address"), [("Barn, Chilmark", None), ("Barn, 5 North Rd", "5 North Rd")]
)
def test_omits_an_address_that_is_only_the_town(text, expected_address):
    assert match_location(text).address == expected_address


def test_prefers_the_stated_town_to_a_venue():
    assert match_location("Grange Hall", town="edgartown") == Location("edgartown", "Grange Hall")


@pytest.mark.parametrize(
    ("text", "expected_town"),
    [
        ("Menemsha Beach", "chilmark"),
        ("Town Hall, Tisbury", "vineyardHaven"),
        ("Town Hall, West Tisbury", "westTisbury"),
        ("Farm stand, North Tisbury, MA 02568", "westTisbury"),
        ("Lamberts Cove Beach", "westTisbury"),
        ("Bandstand, O.B.", "oakBluffs"),
        ("100 Edgartown–Vineyard Haven Road, Oak Bluffs", "oakBluffs"),
        ("26 West Tisbury Rd, 02539", "edgartown"),
        ("Edgartown Books Pop-Up, Chilmark", "chilmark"),
    ],
)
def test_finds_the_town_of_an_unknown_venue(text, expected_town):
    location = match_location(text)

    assert (location.town, location.is_unmatched) == (expected_town, False)


@pytest.mark.parametrize(
    "text", ["", "The Barn", "12 Edgartown-Vineyard Haven Rd", "Barn, 02535", "Cuttyhunk, 02713"]
)
def test_flags_a_location_that_takes_the_default_town(text):
    location = match_location(text)

    assert (location.town, location.is_unmatched) == ("aquinnah", True)


@pytest.mark.parametrize(
    ("text", "expected_place"), [("", "Grange Hall"), ("Program Room", "Grange Hall, Program Room")]
)
def test_uses_the_default_venue_for_a_room_or_no_location(text, expected_place):
    location = match_location(text, GRANGE_HALL)

    assert location == Location("westTisbury", expected_place, "1067 State Road")


def test_does_not_give_another_location_the_address_of_the_default_venue():
    location = match_location("The Barn", GRANGE_HALL)

    assert location == Location("westTisbury", "The Barn", is_unmatched=True)
