from uuid import uuid4

import pytest

from tests.editor_bodies import build_event_body
from tests.factories import EventFactory


def create_event(client, **fields):
    return client.put(f"/events/{uuid4()}", json=build_event_body(**fields))


def replace_event(client, event, **fields):
    loaded_event = client.get(f"/editor/events/{event.id}").json
    return client.put(f"/events/{event.id}", json={**loaded_event, **fields})


def list_titles(client, query=""):
    return [event["title"] for event in client.get(f"/editor/events?{query}").json["items"]]


def test_event_created_as_pending_is_not_public(client, editor_client):
    event_id = create_event(editor_client, status="pending").json["id"]

    assert client.get(f"/events/{event_id}").status_code == 404


@pytest.mark.parametrize("status", ["pending", "rejected"])
def test_replacement_keeps_review_status(editor_client, status):
    event = EventFactory(status=status)

    response = replace_event(editor_client, event, title="Revised", status="approved")

    assert response.json["status"] == status


def test_replacement_keeps_source(editor_client):
    event = EventFactory(source="submission")

    response = replace_event(editor_client, event, title="Revised", source="editor")

    assert response.json["source"] == "submission"


def test_cancels_event_that_has_already_begun(editor_client):
    event = EventFactory(starts_at="2027-07-01T10:00-04:00")

    response = replace_event(editor_client, event, scheduleStatus="canceled")

    assert response.json["scheduleStatus"] == "canceled"


def test_creates_event_that_is_in_progress(editor_client):
    response = create_event(
        editor_client, startsAt="2027-07-01T10:00-04:00", endsAt="2027-07-31T17:00-04:00"
    )

    assert response.status_code == 200


def test_returns_422_when_upcoming_event_moves_into_the_past(editor_client):
    event = EventFactory(starts_at="2027-08-01T10:00-04:00")

    response = replace_event(editor_client, event, startsAt="2027-07-01T10:00-04:00")

    assert response.json["fieldErrors"] == {"startsAt": "Choose today or a later date."}


def test_all_day_event_without_end_lasts_one_day(editor_client):
    response = create_event(editor_client, allDay=True, startsAt="2027-11-07T00:00-04:00")

    assert response.json["endsAt"] == "2027-11-08T00:00:00-05:00"


def test_stores_blank_optional_text_as_null(editor_client):
    body = create_event(editor_client, url="", phone=" ", priceText="&nbsp;").json

    assert (body["url"], body["phone"], body["priceText"]) == (None, None, None)


def test_preserves_query_string_in_url_and_description(editor_client):
    url = "https://venue.example/?day=1&copy=2"

    body = create_event(editor_client, url=url, description=url).json

    assert (body["url"], body["description"]) == (url, url)


def test_title_length_counts_code_points_after_trimming(editor_client):
    assert create_event(editor_client, title=f" {'🎺' * 120} ").status_code == 200


def test_retry_succeeds_in_the_hour_that_repeats_when_dst_ends(editor_client):
    url = f"/events/{uuid4()}"
    body = build_event_body(startsAt="2027-11-07T01:30-05:00")
    editor_client.put(url, json=body)

    assert editor_client.put(url, json=body).status_code == 200


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("title", " Go ", "Use at least 3 characters."),
        ("title", "x" * 121, "Use at most 120 characters."),
        ("place", " ", "This is required."),
        ("place", "a\x00", "This text has a character that can’t be saved. Try typing it again."),
        ("description", "x" * 2001, "Use at most 2,000 characters."),
        ("url", "ftp://example.com", "Enter a web address, like https://example.com."),
        ("phone", "call us", "Enter a phone number, like 508-555-0142."),
        ("lng", -70.5, "Enter both latitude and longitude, or neither."),
        ("lat", 91, "Enter a number no higher than 90."),
        ("status", "rejected", "Publish this now, or save it to finish later."),
        ("endsAt", "2027-07-10T19:00-04:00", "The end time must be after the start time."),
        ("endsAt", "9999-12-31T23:59-12:00", "Choose a year between 2000 and 2100."),
        ("startsAt", "0001-01-01T00:00+12:00", "Choose a year between 2000 and 2100."),
        ("startsAt", "2027-07-09T23:59-04:00", "Choose today or a later date."),
        ("startsAt", "2028-01-01T00:00-05:00", "Choose a date on or before December 31, 2027."),
    ],
    ids=lambda parameter: ascii(parameter)[:30],
)
def test_returns_422_with_field_error(editor_client, field, value, expected_message):
    response = create_event(editor_client, **{field: value})

    assert response.status_code == 422
    assert response.json["fieldErrors"] == {field: expected_message}


@pytest.mark.parametrize(
    "fields",
    [
        {"allDay": True},
        {"lat": 41.39},
        {"lat": "NaN", "lng": 0},
        {"startsAt": "2027-07-10T19:00"},
        {"title": "abc\ud800"},
    ],
    ids=["all-day at 7 PM", "no longitude", "NaN latitude", "no UTC offset", "lone surrogate"],
)
def test_returns_422_for_values_that_the_database_cannot_store(editor_client, fields):
    assert create_event(editor_client, **fields).status_code == 422


def test_lists_upcoming_events_before_past_ones(editor_client):
    for day in ["01", "20", "05", "11"]:
        EventFactory(title=f"July {day}", starts_at=f"2027-07-{day}T19:00-04:00")

    assert list_titles(editor_client) == ["July 11", "July 20", "July 05", "July 01"]


def test_filters_by_status(editor_client):
    EventFactory(title="Approved")
    EventFactory(title="Pending", status="pending")

    assert list_titles(editor_client, "status=pending") == ["Pending"]


def test_filters_by_date_overlap(editor_client):
    EventFactory(title="Earlier")
    EventFactory(title="Overlapping", ends_at="2027-07-20T17:00-04:00")
    EventFactory(title="Later", starts_at="2027-07-17T19:00-04:00")

    assert list_titles(editor_client, "from=2027-07-15&to=2027-07-16") == ["Overlapping"]
