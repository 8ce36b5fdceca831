import pytest

from tests.factories import EventFactory, WeekendFactory

JULY_URL = "/events?from=2027-07-01&to=2027-07-31"


def get_titles(response):
    return [event["title"] for event in response.json]


def test_lists_events_by_start_time(client):
    EventFactory(title="Evening", starts_at="2027-07-10T19:00-04:00")
    EventFactory(title="Morning", starts_at="2027-07-10T09:00-04:00")

    assert get_titles(client.get(JULY_URL)) == ["Morning", "Evening"]


@pytest.mark.parametrize("status", ["pending", "rejected"])
def test_list_omits_unapproved_event(client, status):
    EventFactory(status=status)

    assert client.get(JULY_URL).json == []


def test_filters_by_town(client):
    EventFactory(title="In Chilmark", town="chilmark")
    EventFactory(title="In Edgartown", town="edgartown")

    assert get_titles(client.get(f"{JULY_URL}&town=chilmark")) == ["In Chilmark"]


def test_filters_by_category(client):
    EventFactory(title="Story Time", category="kids")
    EventFactory(title="Band Night", category="music")

    assert get_titles(client.get(f"{JULY_URL}&category=kids")) == ["Story Time"]


def test_lists_multi_day_event_that_started_before_the_range(client):
    EventFactory(
        title="Fall Fishing Derby",
        all_day=True,
        starts_at="2027-09-12T00:00-04:00",
        ends_at="2027-10-17T00:00-04:00",
    )

    response = client.get("/events?from=2027-10-01&to=2027-10-07")

    assert get_titles(response) == ["Fall Fishing Derby"]


def test_writes_timestamp_with_the_island_offset_of_its_own_date(client, clock):
    clock.move_to("2027-01-09T12:00:00Z")
    EventFactory(starts_at="2027-07-10T23:00:00Z")

    assert client.get(JULY_URL).json[0]["startsAt"] == "2027-07-10T19:00:00-04:00"


def test_omits_editor_only_fields(client):
    EventFactory()

    assert {"status", "source"}.isdisjoint(client.get(JULY_URL).json[0])


def test_includes_id_of_approved_weekend(client):
    weekend = WeekendFactory()
    EventFactory(weekend_id=weekend.id)

    assert client.get(JULY_URL).json[0]["weekendId"] == str(weekend.id)


def test_omits_id_of_pending_weekend(client):
    EventFactory(weekend_id=WeekendFactory(status="pending").id)

    assert client.get(JULY_URL).json[0]["weekendId"] is None


def test_list_runs_one_query(client, capture_queries):
    EventFactory.create_batch(3)

    with capture_queries() as statements:
        client.get(JULY_URL)

    assert len(statements) == 1


def test_accepts_range_of_93_days(client):
    assert client.get("/events?from=2027-07-01&to=2027-10-01").status_code == 200


@pytest.mark.parametrize(
    ("query", "expected_parameter"),
    [
        ("to=2027-07-31", "from"),
        ("from=July&to=2027-07-31", "from"),
        ("from=2027-07-02&to=2027-07-01", "to"),
        ("from=2027-07-01&to=2027-10-02", "to"),
        ("from=2027-07-01&to=2027-07-31&town=boston", "town"),
        ("from=2027-07-01&to=2027-07-31&category=opera", "category"),
    ],
)
def test_returns_422_naming_the_invalid_parameter(client, query, expected_parameter):
    response = client.get(f"/events?{query}")

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == [expected_parameter]


def test_gets_event_with_special_characters_intact(client):
    event = EventFactory(title="Café Night – Kids’ Edition")

    assert client.get(f"/events/{event.id}").json["title"] == "Café Night – Kids’ Edition"


def test_returns_404_for_pending_event(client):
    event = EventFactory(status="pending")

    response = client.get(f"/events/{event.id}")

    assert response.status_code == 404
    assert response.json == {"message": "This event is no longer listed."}


def test_lists_events_from_several_batches(client, monkeypatch):
    monkeypatch.setattr("tidings.events.operations.BATCH_SIZE", 2)
    for title in ["Art Walk", "Band Concert", "Craft Fair"]:
        EventFactory(title=title)

    events = client.get("/events?from=2027-07-01&to=2027-07-31").json

    assert [event["title"] for event in events] == ["Art Walk", "Band Concert", "Craft Fair"]
