from datetime import timedelta

import pytest
from icalendar import Calendar

from tests.factories import EventFactory, WeekendFactory
from tests.sharing.parsing import SPECIAL_TITLES, fetch_entries, fetch_summaries
from tidings.core.content_revision import commit_public_changes


@pytest.mark.parametrize("title", SPECIAL_TITLES)
def test_title_stays_text(client, title):
    EventFactory(title=title)

    assert fetch_summaries(client) == [title]


def test_replaces_control_character_with_space(client):
    EventFactory(title="Open\x0bmic")

    assert fetch_summaries(client) == ["Open mic"]


def test_distinguishes_repeated_hour_at_end_of_dst(client):
    EventFactory(starts_at="2027-11-07T01:30-04:00", ends_at="2027-11-07T01:30-05:00")

    body = client.get("/calendar.ics").text

    assert "DTSTART:20271107T053000Z\r\nDTEND:20271107T063000Z" in body


def test_location_names_the_town_once(client):
    EventFactory(place="Edgartown", address=None, town="edgartown")

    assert fetch_entries(client)[0]["LOCATION"] == "Edgartown, MA"


def test_omits_unknown_end(client):
    EventFactory(ends_at=None)

    assert "DTEND" not in fetch_entries(client)[0]


def test_all_day_event_has_exclusive_end_date(client):
    EventFactory(all_day=True, starts_at="2027-08-19T00:00-04:00", ends_at="2027-08-23T00:00-04:00")

    body = client.get("/calendar.ics").text

    assert "DTSTART;VALUE=DATE:20270819\r\nDTEND;VALUE=DATE:20270823" in body


def test_weekend_has_exclusive_end_date(client):
    WeekendFactory(start_date="2027-08-12", end_date="2027-08-15")

    body = client.get("/weekends.ics").text

    assert "DTSTART;VALUE=DATE:20270812\r\nDTEND;VALUE=DATE:20270816" in body


@pytest.mark.parametrize(
    ("schedule_status", "expected"),
    [("scheduled", "CONFIRMED"), ("canceled", "CANCELLED"), ("postponed", "TENTATIVE")],
)
def test_maps_schedule_status(client, schedule_status, expected):
    EventFactory(schedule_status=schedule_status)

    assert fetch_entries(client)[0]["STATUS"] == expected


def test_prefixes_title_of_postponed_event(client):
    EventFactory(title="Regatta", schedule_status="postponed")

    assert fetch_summaries(client) == ["Postponed: Regatta"]


def test_puts_each_url_on_its_own_line(client):
    event = EventFactory(description="Ages 5-12.", url="https://fair.example/tickets")

    assert fetch_entries(client)[0]["DESCRIPTION"].split("\n\n") == [
        "Ages 5-12.",
        "https://fair.example/tickets",
        f"https://tidings.example/share/events/{event.id}",
    ]


def test_keeps_uid_when_event_moves(client):
    event = EventFactory()
    [original] = fetch_entries(client)

    event.starts_at += timedelta(days=1)
    commit_public_changes()

    [moved] = fetch_entries(client)
    assert (moved.uid, moved.start) == (original.uid, original.start + timedelta(days=1))


def test_event_and_weekend_with_same_id_have_distinct_uids(client):
    WeekendFactory(id=EventFactory().id)

    assert fetch_entries(client)[0].uid != fetch_entries(client, "/weekends.ics")[0].uid


def test_body_is_identical_after_unrelated_change(client, clock):
    EventFactory()
    original_body = client.get("/calendar.ics").data

    clock.shift(timedelta(days=1))
    WeekendFactory()

    assert client.get("/calendar.ics").data == original_body


def test_dtstamp_is_time_of_last_edit(client):
    EventFactory(updated_at="2027-06-01T08:00-04:00")

    assert "DTSTAMP:20270601T120000Z" in client.get("/calendar.ics").text


def test_serves_repeated_request_from_cache(client, capture_queries):
    client.get("/calendar.ics")

    with capture_queries() as statements:
        client.get("/calendar.ics")

    assert statements == []


def test_filters_by_town_and_category(client):
    EventFactory(title="Match", town="chilmark", category="art")
    EventFactory(town="chilmark", category="music")
    EventFactory(town="edgartown", category="art")

    assert fetch_summaries(client, "/calendar.ics?town=chilmark&category=art") == ["Match"]


def test_names_feed_after_filters(client):
    calendar = Calendar.from_ical(client.get("/calendar.ics?town=oakBluffs&category=art").data)

    assert calendar["X-WR-CALNAME"] == "Tidings: Oak Bluffs (Art)"


def test_returns_422_for_unknown_town(client):
    assert client.get("/calendar.ics?town=boston").status_code == 422


@pytest.mark.parametrize("status", ["pending", "rejected"])
@pytest.mark.parametrize(
    ("factory", "path"), [(EventFactory, "/calendar.ics"), (WeekendFactory, "/weekends.ics")]
)
def test_omits_record_that_is_not_approved(client, factory, path, status):
    factory(status=status)

    assert fetch_entries(client, path) == []


def test_keeps_ended_event_for_30_days(client):
    EventFactory(title="31 days ago", starts_at="2027-06-09T19:00-04:00")
    EventFactory(title="30 days ago", starts_at="2027-06-10T19:00-04:00")

    assert fetch_summaries(client) == ["30 days ago"]
