from datetime import timedelta

from tests.concurrent_requests import post_concurrently
from tests.review.actions import decide_oldest_item
from tests.submissions.bodies import build_event_submission


def test_retry_keeps_the_first_payload(client, editor_client):
    body = build_event_submission(title="Porch Poetry")
    client.post("/submissions", json=body)

    client.post("/submissions", json=build_event_submission(title="Book Sale") | {"id": body["id"]})

    [item] = editor_client.get("/review").json
    assert item["event"]["title"] == "Porch Poetry"


def test_retry_returns_the_receipt_after_the_event_date_has_passed(client, clock):
    body = build_event_submission()
    first_response = client.post("/submissions", json=body)
    clock.shift(timedelta(days=7))

    response = client.post("/submissions", json=body)

    assert (response.status_code, response.json) == (201, first_response.json)


def test_retry_returns_the_current_status(client, editor_client):
    body = build_event_submission()
    client.post("/submissions", json=body)
    decide_oldest_item(editor_client, "approve")

    assert client.post("/submissions", json=body).json["status"] == "approved"


def test_retry_does_not_restore_a_deleted_event(client, editor_client):
    body = build_event_submission()
    receipt = client.post("/submissions", json=body).json
    editor_client.delete(f"/events/{receipt['recordId']}")

    client.post("/submissions", json=body)

    assert editor_client.get("/review").json == []


def test_concurrent_retries_store_one_event(client, editor_client):
    responses = post_concurrently(client, [("/submissions", build_event_submission())] * 8)

    assert [response.status_code for response in responses] == [201] * 8
    assert len(editor_client.get("/review").json) == 1
