from uuid import uuid4

import pytest

from tests.concurrent_requests import post_concurrently
from tests.factories import EventFactory, WeekendFactory
from tests.review.actions import list_public_dates, post_decision


@pytest.fixture
def item(editor_client):
    EventFactory(title="Dock Dance", status="pending")
    return editor_client.get("/review").json[0]


@pytest.mark.parametrize("factory", [EventFactory, WeekendFactory])
@pytest.mark.parametrize(
    ("status", "action", "expected_status"),
    [
        ("pending", "approve", "approved"),
        ("pending", "reject", "rejected"),
        ("approved", "reopen", "pending"),
        ("rejected", "reopen", "pending"),
    ],
)
def test_request_without_a_body_changes_the_status(
    editor_client, factory, status, action, expected_status
):
    record = factory(status=status)

    response = editor_client.post(f"/review/{record.id}/{action}")

    assert response.json["status"] == expected_status
    assert record.status == expected_status


def test_approval_invalidates_a_cached_list(client, editor_client, item):
    list_public_dates(client)

    post_decision(editor_client, item, "approve")

    assert list_public_dates(client) == ["2027-07-10"]


def test_reopen_unpublishes_a_cached_event(client, editor_client):
    url = f"/events/{EventFactory().id}"

    post_decision(editor_client, client.get(url).json, "reopen")

    assert client.get(url).status_code == 404


def test_rejection_emits_no_content_changed_message(editor_client, item, socket_client):
    post_decision(editor_client, item, "reject")

    assert socket_client.get_received() == []


@pytest.mark.parametrize("action", ["approve", "reject"])
def test_repeated_decision_returns_the_first_result(editor_client, item, action):
    first_response = post_decision(editor_client, item, action)

    response = post_decision(editor_client, item, action)

    assert (response.status_code, response.json) == (200, first_response.json)


def test_repeated_undo_returns_the_first_result(editor_client, item):
    decision = post_decision(editor_client, item, "approve").json
    first_response = post_decision(editor_client, decision, "reopen")

    response = post_decision(editor_client, decision, "reopen")

    assert (response.status_code, response.json) == (200, first_response.json)


@pytest.mark.parametrize(
    ("first_action", "second_action", "expected_message"),
    [
        ("approve", "reject", "Another editor already approved “Dock Dance”."),
        ("reject", "approve", "Another editor already rejected “Dock Dance”."),
    ],
)
def test_opposite_decision_returns_409(
    editor_client, item, first_action, second_action, expected_message
):
    post_decision(editor_client, item, first_action)

    response = post_decision(editor_client, item, second_action)

    assert (response.status_code, response.json["message"]) == (409, expected_message)


def test_one_of_two_concurrent_opposite_decisions_succeeds(editor_client, item):
    requests = [(f"/review/{item['id']}/{action}", {}) for action in ["approve", "reject"]]

    responses = post_concurrently(editor_client, requests)

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("action", ["approve", "reject"])
def test_returns_409_when_updated_at_is_stale(editor_client, item, action):
    moved_event = item["event"] | {"startsAt": "2027-07-11T19:00:00-04:00"}
    editor_client.put(f"/events/{item['id']}", json=moved_event)

    response = post_decision(editor_client, item, action)

    assert response.status_code == 409
    assert response.json == {
        "message": "“Dock Dance” was changed after you opened it. Take another look."
    }


def test_delayed_approval_retry_after_an_undo_returns_409(editor_client, item):
    decision = post_decision(editor_client, item, "approve").json
    post_decision(editor_client, decision, "reopen")

    assert post_decision(editor_client, item, "approve").status_code == 409


def test_undo_of_a_superseded_decision_returns_409(editor_client, item):
    rejection = post_decision(editor_client, item, "reject").json
    editor_client.post(f"/review/{item['id']}/reopen")
    editor_client.post(f"/review/{item['id']}/approve")

    assert post_decision(editor_client, rejection, "reopen").status_code == 409


def test_unknown_id_returns_404(editor_client):
    assert editor_client.post(f"/review/{uuid4()}/approve").status_code == 404


def test_overlong_note_returns_422(editor_client, item):
    response = post_decision(editor_client, item, "reject", note="x" * 1001)

    assert response.status_code == 422
    assert response.json["fieldErrors"] == {"note": "Use at most 1,000 characters."}


def test_truncated_body_is_not_read_as_an_empty_one(editor_client, item):
    response = editor_client.post(f"/review/{item['id']}/approve", data='{"updatedAt": ')

    assert response.status_code == 422
