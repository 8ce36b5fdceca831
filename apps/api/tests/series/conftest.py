import pytest

from tests.editor_bodies import build_event_body

SERIES_ID = "5f2b7d94-6c1a-4e3b-9a80-7b6c5d4e3f21"
# Tuesdays; DST ends on November 7.
WEEKLY_DATES = ("2027-10-26", "2027-11-02", "2027-11-09")


@pytest.fixture
def put_series(editor_client):
    def send_request(dates=WEEKLY_DATES, **fields):
        event = build_event_body(title="Story Time", startsAt="2027-10-26T10:30-04:00") | fields
        body = {"event": event, "occurrenceDates": dates}
        return editor_client.put(f"/series/{SERIES_ID}", json=body)

    return send_request


@pytest.fixture
def get_series_values(editor_client):
    """Return a function that lists one field of every event in the series, in date order."""

    def get_values(field):
        events = editor_client.get(f"/editor/events?seriesId={SERIES_ID}").json["items"]
        return [event[field] for event in events]

    return get_values
