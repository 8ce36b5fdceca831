from datetime import datetime

import pytest

from tests.concurrent_requests import post_concurrently
from tests.submissions.bodies import build_event_submission


def submit_events(client, count):
    bodies = [build_event_submission() for _ in range(count)]
    for body in bodies:
        assert client.post("/submissions", json=body).status_code == 201
    return bodies


def test_sixth_submission_of_a_day_returns_429(client):
    submit_events(client, 5)

    response = client.post("/submissions", json=build_event_submission())

    assert response.status_code == 429
    assert response.json == {"message": "You can send 5 submissions a day. Try again tomorrow."}


def test_retry_succeeds_at_the_limit(client):
    bodies = submit_events(client, 5)

    assert client.post("/submissions", json=bodies[0]).status_code == 201


def test_another_key_has_its_own_limit(client):
    submit_events(client, 5)
    body = build_event_submission() | {"rateLimitKey": "second-phone"}

    assert client.post("/submissions", json=body).status_code == 201


@pytest.mark.parametrize(
    ("current_time", "expected_status_code"),
    [("2027-07-10T23:59-04:00", 429), ("2027-07-11T00:00-04:00", 201)],
)
def test_limit_resets_at_island_midnight(client, clock, current_time, expected_status_code):
    submit_events(client, 5)
    clock.move_to(datetime.fromisoformat(current_time))

    response = client.post("/submissions", json=build_event_submission())

    assert response.status_code == expected_status_code


def test_series_counts_as_one_submission(client):
    dates = [f"2027-07-{day}" for day in range(13, 23)]
    client.post("/submissions", json=build_event_submission(occurrenceDates=dates))

    responses = [client.post("/submissions", json=build_event_submission()) for _ in range(5)]

    assert [response.status_code for response in responses] == [201, 201, 201, 201, 429]


def test_concurrent_submissions_cannot_exceed_the_limit(client):
    requests = [("/submissions", build_event_submission()) for _ in range(12)]

    responses = post_concurrently(client, requests)

    assert sorted(response.status_code for response in responses) == [201] * 5 + [429] * 7


class TestAtTheIpLimit:
    @pytest.fixture(autouse=True)
    def stored_bodies(self, client, monkeypatch):
        monkeypatch.setattr("tidings.submissions.operations.MAX_DAILY_COUNT_PER_IP", 2)
        return submit_events(client, 2)

    def test_new_key_returns_429(self, client):
        body = build_event_submission() | {"rateLimitKey": "second-phone"}

        response = client.post("/submissions", json=body)

        assert response.status_code == 429
        assert response.json == {
            "message": "Too many submissions came from this network today. Try again tomorrow."
        }

    def test_retry_succeeds(self, client, stored_bodies):
        assert client.post("/submissions", json=stored_bodies[0]).status_code == 201

    def test_another_ip_succeeds(self, client):
        client.environ_base["REMOTE_ADDR"] = "192.0.2.7"

        assert client.post("/submissions", json=build_event_submission()).status_code == 201
