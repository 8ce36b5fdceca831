import pytest

from tests.factories import EventFactory, WeekendFactory
from tests.submissions.bodies import WEEKLY_DATES, build_event_submission

MORNING = "2027-07-10T09:00-04:00"


def get_possible_duplicate(editor_client):
    return editor_client.get("/review").json[0]["possibleDuplicate"]


@pytest.mark.parametrize(
    "title", ["Farmers Market", "FARMER'S MARKET", "West Tisbury Farmers Market", "Farmers Markte"]
)
def test_flags_a_similar_title_on_the_same_day(editor_client, title):
    listed_event = EventFactory(title="Farmers’ Market", starts_at=MORNING)
    EventFactory(status="pending", title=title)

    assert get_possible_duplicate(editor_client) == {
        "id": str(listed_event.id),
        "title": "Farmers’ Market",
        "day": "2027-07-10",
    }


@pytest.mark.parametrize("title", ["Flea Market", "Farm Tour", "🎆🎆🎆"])
def test_ignores_a_different_title_at_another_time(editor_client, title):
    EventFactory(title="Farmers’ Market", starts_at=MORNING)
    EventFactory(status="pending", title=title)

    assert get_possible_duplicate(editor_client) is None


def test_ignores_the_same_title_on_another_day(editor_client):
    EventFactory(starts_at="2027-07-11T19:00-04:00")
    EventFactory(status="pending")

    assert get_possible_duplicate(editor_client) is None


def test_flags_the_same_venue_and_time(editor_client):
    EventFactory(title="Contra Dance", place="The Grange Hall")
    EventFactory(status="pending", title="Fiddles and Pie", place="grange hall")

    assert get_possible_duplicate(editor_client)["title"] == "Contra Dance"


def test_ignores_a_venue_of_the_same_name_in_another_town(editor_client):
    EventFactory(title="Contra Dance", place="Town Hall", town="chilmark")
    EventFactory(status="pending", title="Fiddles and Pie", place="Town Hall", town="aquinnah")

    assert get_possible_duplicate(editor_client) is None


def test_ignores_different_all_day_events_at_one_venue(editor_client):
    all_day = {"all_day": True, "starts_at": "2027-07-10T04:00Z", "ends_at": "2027-07-11T04:00Z"}
    EventFactory(**all_day, title="Quilt Exhibit")
    EventFactory(**all_day, title="Book Sale", status="pending")

    assert get_possible_duplicate(editor_client) is None


@pytest.mark.parametrize("status", ["pending", "rejected"])
def test_ignores_an_event_that_is_not_listed(editor_client, status):
    EventFactory(status=status)
    EventFactory(status="pending")

    assert get_possible_duplicate(editor_client) is None


def test_flags_a_day_within_a_listed_multi_day_event(editor_client):
    EventFactory(title="Fishing Derby", starts_at="2027-07-01T12:00Z", ends_at="2027-07-20T12:00Z")
    EventFactory(status="pending", title="Fishing Derby")

    assert get_possible_duplicate(editor_client)["day"] == "2027-07-10"


def test_flags_a_later_date_of_a_series(client, editor_client):
    EventFactory(title="Toddler Storytime", starts_at="2027-07-20T10:30-04:00")
    client.post("/submissions", json=build_event_submission(occurrenceDates=WEEKLY_DATES))

    assert get_possible_duplicate(editor_client)["day"] == "2027-07-20"


def test_flags_an_overlapping_weekend_with_a_similar_title(editor_client):
    WeekendFactory(title="Agricultural Fair")
    WeekendFactory(status="pending", title="The Agricultural Fair", start_date="2027-08-14")

    assert get_possible_duplicate(editor_client)["title"] == "Agricultural Fair"


def test_ignores_a_weekend_on_other_dates(editor_client):
    WeekendFactory()
    WeekendFactory(status="pending", start_date="2027-08-16", end_date="2027-08-17")

    assert get_possible_duplicate(editor_client) is None
