"""Requests every GET route without a token, so a new route is covered once it is registered."""

import pytest

from tests.factories import EventFactory, GuideFactory, ScheduleItemFactory, WeekendFactory
from tests.review.actions import decide_oldest_item
from tests.submissions.bodies import build_event_submission, build_weekend_submission

QUERY_PARAMETERS = {"from": "2027-07-01", "to": "2027-09-30", "year": 2027}


def read_public_responses(client, *record_ids):
    """Return the bodies of the routes that have no path parameter, or only `id`."""
    paths = {
        rule.rule.replace("<uuid:id>", str(record_id))
        for rule in client.application.url_map.iter_rules()
        if "GET" in rule.methods and rule.arguments <= {"id"}
        for record_id in record_ids
    }
    responses = [client.get(path, query_string=QUERY_PARAMETERS) for path in paths]
    assert 422 not in {response.status_code for response in responses}
    return b"\n".join(response.data for response in responses)


@pytest.mark.parametrize("factory", [EventFactory, WeekendFactory, GuideFactory])
def test_responses_contain_a_published_record(client, factory):
    record = factory(title="Lantern Night")

    assert b"Lantern Night" in read_public_responses(client, record.id)


@pytest.mark.parametrize("factory", [EventFactory, WeekendFactory])
@pytest.mark.parametrize("status", ["pending", "rejected"])
def test_no_response_contains_an_unapproved_record(client, factory, status):
    record = factory(title="Lantern Night", status=status)

    assert b"Lantern Night" not in read_public_responses(client, record.id)


def test_no_response_contains_a_draft_guide(client):
    guide = GuideFactory(title="Lantern Night", published=False)

    assert b"Lantern Night" not in read_public_responses(client, guide.id)


def test_no_response_contains_the_id_of_a_pending_event_in_a_schedule(client):
    weekend = WeekendFactory()
    event = EventFactory(status="pending", weekend_id=weekend.id)
    ScheduleItemFactory(weekend_id=weekend.id, event_id=event.id)

    assert str(event.id).encode() not in read_public_responses(client, weekend.id)


@pytest.mark.parametrize("build_body", [build_event_submission, build_weekend_submission])
@pytest.mark.parametrize("private_text", [b"Lantern Night", b"ada@example.com", b"first-phone"])
def test_no_response_contains_the_data_of_a_pending_submission(client, build_body, private_text):
    receipt = client.post("/submissions", json=build_body(title="Lantern Night")).json

    assert private_text not in read_public_responses(client, receipt["id"], receipt["recordId"])


@pytest.mark.parametrize("build_body", [build_event_submission, build_weekend_submission])
@pytest.mark.parametrize("action", ["approve", "reject"])
def test_no_response_contains_the_contact_after_a_decision(
    client, editor_client, build_body, action
):
    receipt = client.post("/submissions", json=build_body()).json
    decide_oldest_item(editor_client, action)

    responses = read_public_responses(client, receipt["id"], receipt["recordId"])

    assert b"ada@example.com" not in responses
