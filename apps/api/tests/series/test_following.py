import pytest

from tests.factories import EventFactory


@pytest.fixture
def events(put_series):
    return put_series().json["events"]


@pytest.fixture
def put_event(editor_client):
    def send_request(event, scope, **fields):
        return editor_client.put(f"/events/{event['id']}?scope={scope}", json=event | fields)

    return send_request


def test_single_scope_cancels_one_date(events, put_event, get_series_values):
    put_event(events[1], "single", scheduleStatus="canceled")

    assert get_series_values("scheduleStatus") == ["scheduled", "canceled", "scheduled"]


def test_cancels_the_date_and_those_after_it(events, put_event, get_series_values):
    put_event(events[1], "following", scheduleStatus="canceled")

    assert get_series_values("scheduleStatus") == ["scheduled", "canceled", "canceled"]


def test_moves_later_dates_to_the_new_weekday_and_time(events, put_event, get_series_values):
    put_event(events[1], "following", startsAt="2027-11-03T11:00-04:00")

    assert get_series_values("startsAt") == [
        "2027-10-26T10:30:00-04:00",
        "2027-11-03T11:00:00-04:00",
        "2027-11-10T11:00:00-05:00",
    ]


def test_unrelated_edit_keeps_a_later_cancellation(events, put_event, get_series_values):
    put_event(events[2], "single", scheduleStatus="canceled")

    put_event(events[0], "following", priceText="$5")

    assert get_series_values("scheduleStatus") == ["scheduled", "scheduled", "canceled"]


def test_save_without_edit_copies_content_to_later_dates(events, put_event, get_series_values):
    edited_event = put_event(events[1], "single", priceText="$5").json

    put_event(edited_event, "following")

    assert get_series_values("priceText") == [None, "$5", "$5"]


def test_retry_does_not_move_later_dates_twice(events, put_event, get_series_values):
    put_event(events[1], "following", startsAt="2027-11-03T10:30-04:00")

    response = put_event(events[1], "following", startsAt="2027-11-03T10:30-04:00")

    assert response.status_code == 200
    assert get_series_values("firstDate") == ["2027-10-26", "2027-11-03", "2027-11-10"]


def test_stale_edit_changes_no_date(events, put_event, get_series_values):
    put_event(events[1], "single", priceText="$5")

    response = put_event(events[1], "following", priceText="$10")

    assert response.status_code == 409
    assert get_series_values("priceText") == [None, "$5", None]


@pytest.mark.parametrize("starts_at", ["2027-12-21T10:30-05:00", "2027-07-06T10:30-04:00"])
def test_move_outside_the_date_window_changes_no_date(
    events, put_event, get_series_values, starts_at
):
    response = put_event(events[0], "following", startsAt=starts_at)

    assert response.status_code == 422
    assert get_series_values("firstDate") == ["2027-10-26", "2027-11-02", "2027-11-09"]


def test_deletes_the_date_and_those_after_it(editor_client, events, get_series_values):
    editor_client.delete(f"/events/{events[1]['id']}?scope=following")

    assert get_series_values("firstDate") == ["2027-10-26"]


def test_deleting_event_without_series_keeps_other_events(editor_client):
    event = EventFactory()
    later_event = EventFactory(starts_at="2027-08-01T19:00-04:00")

    editor_client.delete(f"/events/{event.id}?scope=following")

    assert editor_client.get(f"/events/{later_event.id}").status_code == 200
