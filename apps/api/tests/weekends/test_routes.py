import pytest

from tests.factories import EventFactory, ScheduleItemFactory, WeekendFactory


def test_lists_weekends_by_start_date(client):
    WeekendFactory(title="Derby", start_date="2027-09-12", end_date="2027-10-16")
    WeekendFactory(title="Fair")

    assert [weekend["title"] for weekend in client.get("/weekends").json] == ["Fair", "Derby"]


def test_lists_weekend_on_its_last_day(client):
    WeekendFactory(start_date="2027-07-08", end_date="2027-07-10")

    assert len(client.get("/weekends").json) == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "pending"},
        {"status": "rejected"},
        {"start_date": "2027-07-08", "end_date": "2027-07-09"},
        {"start_date": "2028-01-01", "end_date": "2028-01-02"},
    ],
)
def test_omits_weekend_that_is_not_public(client, fields):
    WeekendFactory(**fields)

    assert client.get("/weekends").json == []


def test_sorts_schedule_by_day_then_time_with_untimed_first(client):
    weekend_id = WeekendFactory().id
    ScheduleItemFactory(weekend_id=weekend_id, title="Day two", day="2027-08-13", time="08:00")
    ScheduleItemFactory(weekend_id=weekend_id, title="Evening", time="19:00")
    ScheduleItemFactory(weekend_id=weekend_id, title="Morning", time="09:00")
    ScheduleItemFactory(weekend_id=weekend_id, title="Untimed")

    schedule = client.get("/weekends").json[0]["schedule"]

    assert [item["title"] for item in schedule] == ["Untimed", "Morning", "Evening", "Day two"]


def test_schedule_item_links_to_approved_event(client):
    event = EventFactory()
    ScheduleItemFactory(weekend_id=WeekendFactory().id, event_id=event.id)

    assert client.get("/weekends").json[0]["schedule"][0]["eventId"] == str(event.id)


def test_schedule_item_omits_link_to_pending_event(client):
    event = EventFactory(status="pending")
    ScheduleItemFactory(weekend_id=WeekendFactory().id, event_id=event.id)

    assert client.get("/weekends").json[0]["schedule"][0]["eventId"] is None


def test_loads_all_schedules_in_one_query(client, capture_queries):
    for weekend in WeekendFactory.create_batch(3):
        ScheduleItemFactory(weekend_id=weekend.id, event_id=EventFactory().id)

    with capture_queries() as statements:
        client.get("/weekends")

    assert len(statements) == 2
