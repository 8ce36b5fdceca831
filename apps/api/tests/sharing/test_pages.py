from datetime import datetime

import pytest

from tests.factories import (
    EventFactory,
    GuideFactory,
    GuidePlaceFactory,
    ScheduleItemFactory,
    WeekendFactory,
)
from tests.sharing.parsing import SPECIAL_TITLES, fetch_page, get_links, get_texts
from tidings.events.models import EventCategory


@pytest.mark.parametrize("title", SPECIAL_TITLES)
@pytest.mark.parametrize("factory", [EventFactory, WeekendFactory, GuideFactory])
def test_title_stays_text(client, factory, title):
    assert get_texts(fetch_page(client, factory(title=title)), "h1") == [title]


@pytest.mark.parametrize(
    ("factory", "collection"),
    [(EventFactory, "events"), (WeekendFactory, "weekends"), (GuideFactory, "guides")],
)
def test_links_to_record_in_app(client, factory, collection):
    record = factory()

    links = get_links(fetch_page(client, record))

    assert links["Open in Tidings"] == f"tidings://{collection}/{record.id}"


@pytest.mark.parametrize("category", EventCategory)
def test_each_category_has_icon(client, category):
    assert fetch_page(client, EventFactory(category=category)).select(".tag svg > *")


@pytest.mark.parametrize(
    ("starts_at", "ends_at", "expected"),
    [
        ("2027-07-11T00:30Z", None, "Sat, Jul 10, 2027 8:30 PM ET"),
        ("2027-12-11T17:00Z", "2027-12-11T19:00Z", "Sat, Dec 11, 2027 12:00 – 2:00 PM ET"),
        ("2027-07-11T01:00Z", "2027-07-11T05:00Z", "Sat, Jul 10, 2027 9:00 PM – 1:00 AM ET"),
        (
            "2027-07-10T14:00Z",
            "2027-07-11T20:00Z",
            "Sat, Jul 10 – Sun, Jul 11, 2027 Starts 10:00 AM, ends 4:00 PM ET",
        ),
    ],
)
def test_shows_island_time(client, starts_at, ends_at, expected):
    page = fetch_page(client, EventFactory(starts_at=starts_at, ends_at=ends_at))

    assert get_texts(page, ".row")[0] == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({}, "Old+Whaling+Church%2C+Edgartown%2C+MA"), ({"lat": 41.4, "lng": -70.5}, "41.4%2C-70.5")],
)
def test_links_to_directions(client, fields, expected):
    links = get_links(fetch_page(client, EventFactory(**fields)))

    assert links["Directions"] == f"https://www.google.com/maps/dir/?api=1&destination={expected}"


def test_call_link_omits_extension(client):
    page = fetch_page(client, EventFactory(phone="(508) 555-0142 ext. 12"))

    assert get_links(page)["Call"] == "tel:5085550142"


def test_description_links_url_without_surrounding_punctuation(client):
    page = fetch_page(client, EventFactory(description="Tickets (https://fair.example/tickets)."))

    assert [link["href"] for link in page.select(".prose a")] == ["https://fair.example/tickets"]


def test_html_in_description_stays_text(client):
    page = fetch_page(client, EventFactory(description="<b>Free</b>"))

    assert get_texts(page, ".prose") == ["<b>Free</b>"]


@pytest.mark.parametrize(
    ("schedule_status", "expected"),
    [
        ("canceled", "This has been canceled. High winds."),
        ("postponed", "There’s no new date yet. High winds."),
        ("scheduled", "High winds."),
    ],
)
def test_shows_schedule_status_with_note(client, schedule_status, expected):
    event = EventFactory(schedule_status=schedule_status, schedule_status_note="High winds.")

    assert get_texts(fetch_page(client, event), ".notice") == [expected]


@pytest.mark.parametrize("schedule_status", ["canceled", "postponed"])
@pytest.mark.parametrize("factory", [EventFactory, WeekendFactory])
def test_hides_add_to_calendar_unless_scheduled(client, factory, schedule_status):
    page = fetch_page(client, factory(schedule_status=schedule_status))

    assert "Add to calendar" not in get_links(page)


def test_marks_past_weekend_as_ended(client):
    weekend = WeekendFactory(start_date="2027-07-08", end_date="2027-07-09")

    assert get_texts(fetch_page(client, weekend), ".tag") == ["Big weekend", "Ended"]


def test_does_not_mark_event_as_ended_while_it_runs_past_midnight(client, clock):
    event = EventFactory(starts_at="2027-07-10T21:00-04:00", ends_at="2027-07-11T02:00-04:00")
    clock.move_to(datetime.fromisoformat("2027-07-11T01:00-04:00"))

    assert get_texts(fetch_page(client, event), ".tag") == ["Music"]


def test_event_links_to_its_weekend(client):
    weekend = WeekendFactory()

    links = get_links(fetch_page(client, EventFactory(weekend_id=weekend.id)))

    assert links["Part of Agricultural Fair"] == f"/share/weekends/{weekend.id}"


def test_event_omits_pending_weekend(client):
    event = EventFactory(weekend_id=WeekendFactory(status="pending").id)

    assert "Agricultural Fair" not in fetch_page(client, event).text


def test_groups_schedule_by_day(client):
    weekend = WeekendFactory()
    ScheduleItemFactory(weekend_id=weekend.id, title="Bands", day="2027-08-13", time="19:00")
    ScheduleItemFactory(weekend_id=weekend.id, title="Parade", day="2027-08-12", time="10:15")

    assert get_texts(fetch_page(client, weekend), "section h2, section li") == [
        "Thursday, Aug 12",
        "10:15 AM Parade",
        "Friday, Aug 13",
        "7:00 PM Bands",
    ]


def test_schedule_links_only_to_approved_events(client):
    weekend = WeekendFactory()
    pending_event = EventFactory(status="pending")
    ScheduleItemFactory(weekend_id=weekend.id, title="Approved", event_id=EventFactory().id)
    ScheduleItemFactory(weekend_id=weekend.id, title="Pending", event_id=pending_event.id)

    assert get_texts(fetch_page(client, weekend), "section a") == ["Approved"]


def test_weekend_without_items_shows_schedule_coming_soon(client):
    assert "Schedule coming soon" in fetch_page(client, WeekendFactory()).text


def test_guide_lists_places_with_their_actions(client):
    guide = GuideFactory()
    GuidePlaceFactory(guide_id=guide.id, town="aquinnah", url="https://example.com")
    GuidePlaceFactory(guide_id=guide.id, name="Island Taxi", phone="508-555-0100")

    assert get_texts(fetch_page(client, guide), ".place") == [
        "Gay Head Light Aquinnah Directions Site",
        "Island Taxi Call",
    ]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"cover_url": "https://tidings.example/uploads/a.webp"}, "/uploads/a.webp"),
        ({"cover_url": "https://other.example/uploads/a.webp"}, "/assets/covers/fair.webp"),
        ({"illustration_key": "unknown"}, "/assets/covers/ferry.webp"),
    ],
)
def test_cover_is_on_own_host(client, fields, expected):
    assert fetch_page(client, WeekendFactory(**fields)).img["src"] == expected
