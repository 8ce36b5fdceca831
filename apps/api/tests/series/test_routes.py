import pytest

from tests.editor_bodies import build_event_body


def test_creates_events_at_the_same_wall_clock_time_across_dst(put_series, get_series_values):
    put_series(["2027-11-02", "2027-11-09"])

    assert get_series_values("startsAt") == [
        "2027-11-02T10:30:00-04:00",
        "2027-11-09T10:30:00-05:00",
    ]


def test_ignores_duplicate_dates(put_series, get_series_values):
    put_series(["2027-11-09", "2027-11-02", "2027-11-09"])

    assert get_series_values("firstDate") == ["2027-11-02", "2027-11-09"]


def test_decodes_entities(put_series, get_series_values):
    put_series(title="Surf &amp;amp; Turf")

    assert get_series_values("title") == ["Surf & Turf"] * 3


def test_retry_returns_the_stored_events(put_series):
    events = put_series().json["events"]

    assert put_series().json["events"] == events


def test_replacement_adds_and_removes_dates(put_series, get_series_values):
    version = put_series().json["updatedAt"]

    put_series(["2027-11-09", "2027-11-16"], updatedAt=version)

    assert get_series_values("firstDate") == ["2027-11-09", "2027-11-16"]


def test_replacement_keeps_review_status(put_series, get_series_values):
    version = put_series(status="pending").json["updatedAt"]

    put_series(["2027-11-09", "2027-11-16"], status="approved", updatedAt=version)

    assert get_series_values("status") == ["pending", "pending"]


def test_edit_keeps_the_unedited_details_of_each_date(editor_client, put_series, get_series_values):
    last_event = put_series().json["events"][-1]
    body = build_event_body(
        startsAt=last_event["startsAt"], updatedAt=last_event["updatedAt"], priceText="$5"
    )
    version = editor_client.put(f"/events/{last_event['id']}", json=body).json["updatedAt"]

    put_series(title="Revised", updatedAt=version)

    assert get_series_values("title") == ["Revised"] * 3
    assert get_series_values("priceText") == [None, None, "$5"]


def test_added_date_does_not_inherit_a_cancellation(editor_client, put_series, get_series_values):
    event = put_series().json["referenceEvent"] | {"scheduleStatus": "canceled"}
    canceled_event = editor_client.put(f"/events/{event['id']}", json=event).json

    put_series(["2027-10-26", "2027-11-16"], **canceled_event)

    assert get_series_values("scheduleStatus") == ["canceled", "scheduled"]


def test_added_date_does_not_inherit_a_rejection(editor_client, put_series, get_series_values):
    series = put_series(status="pending").json
    editor_client.post(f"/review/{series['referenceEvent']['id']}/reject")
    version = editor_client.post(f"/review/{series['id']}/approve").json["updatedAt"]

    put_series(["2027-10-26", "2027-11-02", "2027-11-16"], updatedAt=version)

    assert get_series_values("status") == ["rejected", "approved", "approved"]


def test_get_returns_dates_of_every_review_status(editor_client, put_series):
    series = put_series(status="pending").json
    editor_client.post(f"/review/{series['events'][0]['id']}/approve")

    events = editor_client.get(f"/editor/series/{series['id']}").json["events"]

    assert [event["status"] for event in events] == ["approved", "pending", "pending"]


def test_reference_event_is_the_first_pending_date(editor_client, put_series):
    series = put_series(status="pending").json
    editor_client.post(f"/review/{series['events'][0]['id']}/approve")

    response = editor_client.get(f"/editor/series/{series['id']}")

    assert response.json["referenceEvent"]["firstDate"] == "2027-11-02"


def test_get_returns_404_for_an_unknown_series(editor_client):
    response = editor_client.get("/editor/series/00000000-0000-4000-8000-000000000000")

    assert response.status_code == 404


def test_returns_409_when_updated_at_is_stale(put_series):
    version = put_series().json["updatedAt"]
    put_series(["2027-11-02", "2027-11-09"], updatedAt=version)

    assert put_series(title="Revised", updatedAt=version).status_code == 409


@pytest.mark.parametrize(
    "dates",
    [[], ["2027-07-09"], ["2027-11-02", "2028-01-04"], ["9999-12-31"], ["2027-11-02"] * 367],
    ids=["empty", "past", "after max date", "extreme", "too many"],
)
def test_returns_422_and_stores_nothing_for_invalid_dates(put_series, get_series_values, dates):
    assert put_series(dates).status_code == 422
    assert get_series_values("id") == []
