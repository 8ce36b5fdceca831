import pytest

from tests.factories import EventFactory, WeekendFactory
from tests.review.actions import list_public_dates, post_decision
from tests.submissions.bodies import WEEKLY_DATES, build_event_submission


@pytest.fixture
def items(client, editor_client):
    EventFactory(status="pending")
    client.post("/submissions", json=build_event_submission(occurrenceDates=WEEKLY_DATES))
    WeekendFactory(status="pending", title="Tivoli Day")
    return editor_client.get("/review").json


def test_approves_items_of_every_kind(client, editor_client, items):
    editor_client.post("/review/approve", json={"items": items})

    assert list_public_dates(client) == ["2027-07-10", "2027-07-13", "2027-07-20", "2027-07-27"]
    assert client.get("/weekends").json[0]["title"] == "Tivoli Day"


def test_emits_one_content_changed_message(editor_client, items, socket_client):
    editor_client.post("/review/approve", json={"items": items})

    assert [message["name"] for message in socket_client.get_received()] == ["contentChanged"]


def test_conflict_on_one_item_approves_none(client, editor_client, items):
    post_decision(editor_client, items[-1], "reject")

    response = editor_client.post("/review/approve", json={"items": items})

    assert response.json == {"message": "Another editor already rejected “Tivoli Day”."}
    assert list_public_dates(client) == []


def test_retry_returns_the_first_result(editor_client, items):
    first_response = editor_client.post("/review/approve", json={"items": items})

    response = editor_client.post("/review/approve", json={"items": items})

    assert (response.status_code, response.json) == (200, first_response.json)


def test_reopen_undoes_the_approval(editor_client, items):
    decisions = editor_client.post("/review/approve", json={"items": items}).json

    editor_client.post("/review/reopen", json={"items": decisions})

    queue = editor_client.get("/review").json
    assert [item["kind"] for item in queue] == ["event", "series", "weekend"]


def test_empty_batch_returns_422(editor_client):
    assert editor_client.post("/review/approve", json={"items": []}).status_code == 422


def test_query_count_does_not_depend_on_the_batch_size(client, editor_client, capture_queries):
    def count_approval_queries(item_count):
        for _ in range(item_count):
            client.post("/submissions", json=build_event_submission())
        items = editor_client.get("/review").json
        with capture_queries() as statements:
            editor_client.post("/review/approve", json={"items": items})
        return len(statements)

    assert count_approval_queries(1) == count_approval_queries(4)
