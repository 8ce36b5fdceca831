from datetime import date
from uuid import uuid4

import pytest

from tests.editor_bodies import build_weekend_body
from tests.factories import EventFactory, SponsorFactory, WeekendFactory

UNKNOWN_ID = "7c1d2f0a-9b3e-4d7a-8c55-1e2f3a4b5c6d"


def build_item(**overrides):
    return {"day": "2027-08-12", "title": "Opening parade", **overrides}


def replace_weekend(client, weekend, **fields):
    body = client.get(f"/editor/weekends/{weekend.id}").json | fields
    return client.put(f"/weekends/{weekend.id}", json=body)


def create_linked_weekend(client, event):
    weekend = WeekendFactory()
    replace_weekend(client, weekend, schedule=[build_item(eventId=event.id)])
    return weekend


def test_saves_featured_flag_and_order(client, editor_client):
    replace_weekend(editor_client, WeekendFactory(), featured=True, featureOrder=2)

    [weekend] = client.get("/weekends").json
    assert (weekend["featured"], weekend["featureOrder"]) == (True, 2)


def test_replacement_keeps_review_status(editor_client):
    weekend = WeekendFactory(status="pending")

    response = replace_weekend(editor_client, weekend, title="Revised", status="approved")

    assert response.json["status"] == "pending"


def test_cancels_weekend_that_has_already_begun(editor_client):
    weekend = WeekendFactory(start_date=date(2027, 7, 9), end_date=date(2027, 7, 11))

    response = replace_weekend(editor_client, weekend, scheduleStatus="canceled")

    assert response.json["scheduleStatus"] == "canceled"


def test_changing_dates_clears_projected_flag(editor_client):
    weekend = WeekendFactory(has_projected_dates=True)

    response = replace_weekend(editor_client, weekend, endDate="2027-08-16")

    assert response.json["hasProjectedDates"] is False


def test_schedule_change_alone_advances_updated_at(editor_client):
    weekend = WeekendFactory()
    original_updated_at = weekend.updated_at

    replace_weekend(editor_client, weekend, schedule=[build_item()])

    assert weekend.updated_at > original_updated_at


def test_retry_succeeds_with_unsorted_schedule(editor_client):
    url = f"/weekends/{uuid4()}"
    body = build_weekend_body(schedule=[build_item(time="18:00"), build_item(time="09:00")])
    editor_client.put(url, json=body)

    assert editor_client.put(url, json=body).status_code == 200


def test_decodes_entities_in_schedule_items(editor_client):
    schedule = [build_item(title="Surf &amp;amp; Turf")]

    response = replace_weekend(editor_client, WeekendFactory(), schedule=schedule)

    assert response.json["schedule"][0]["title"] == "Surf & Turf"


def test_creating_weekend_sets_weekend_id_of_linked_event(editor_client):
    event = EventFactory()
    weekend_id = uuid4()
    body = build_weekend_body(schedule=[build_item(eventId=event.id)])

    editor_client.put(f"/weekends/{weekend_id}", json=body)

    assert event.weekend_id == weekend_id


def test_linking_keeps_updated_at_of_event(editor_client, clock):
    event = EventFactory()
    original_updated_at = event.updated_at
    clock.shift(60)

    weekend = create_linked_weekend(editor_client, event)

    assert (event.weekend_id, event.updated_at) == (weekend.id, original_updated_at)


def test_unlinking_clears_weekend_id(editor_client):
    event = EventFactory()
    weekend = create_linked_weekend(editor_client, event)

    replace_weekend(editor_client, weekend, schedule=[build_item()])

    assert event.weekend_id is None


def test_event_of_deleted_weekend_moves_to_another_weekend_that_links_it(editor_client):
    event = EventFactory()
    first_weekend = create_linked_weekend(editor_client, event)
    second_weekend = create_linked_weekend(editor_client, event)

    editor_client.delete(f"/weekends/{second_weekend.id}")

    assert event.weekend_id == first_weekend.id


def test_unrelated_edit_keeps_link_to_pending_event(editor_client):
    event = EventFactory(status="pending")
    weekend = create_linked_weekend(editor_client, event)

    response = replace_weekend(editor_client, weekend, title="Revised")

    assert response.json["schedule"][0]["eventId"] == str(event.id)


def test_deleting_linked_event_keeps_schedule_item(editor_client):
    event = EventFactory()
    weekend = create_linked_weekend(editor_client, event)

    editor_client.delete(f"/events/{event.id}")

    assert [(item.title, item.event_id) for item in weekend.schedule] == [("Opening parade", None)]


def test_deleting_sponsor_clears_sponsor_id(editor_client):
    weekend = WeekendFactory(sponsor_id=SponsorFactory().id)

    editor_client.delete(f"/sponsors/{weekend.sponsor_id}")

    assert weekend.sponsor_id is None


@pytest.mark.parametrize(
    ("fields", "expected_field_path"),
    [
        ({"endDate": "2027-08-11"}, "endDate"),
        ({"endDate": "9999-12-31"}, "endDate"),
        ({"startDate": "2027-07-01", "endDate": "2027-07-09"}, "endDate"),
        ({"startDate": "2028-01-01", "endDate": "2028-01-02"}, "startDate"),
        ({"featureOrder": 2**31}, "featureOrder"),
        ({"sponsorId": UNKNOWN_ID}, "sponsorId"),
        ({"schedule": [build_item(eventId=UNKNOWN_ID)]}, "schedule.0.eventId"),
        ({"schedule": [build_item(), build_item(day="2027-08-16")]}, "schedule.1.day"),
        ({"schedule": [build_item(time="24:00")]}, "schedule.0.time"),
    ],
)
def test_returns_422_with_field_error(editor_client, fields, expected_field_path):
    response = editor_client.put(f"/weekends/{uuid4()}", json=build_weekend_body(**fields))

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == [expected_field_path]
