from datetime import timedelta

import pytest

from tests.review.actions import decide_oldest_item, post_decision
from tests.submissions.bodies import WEEKLY_DATES, build_event_submission, build_weekend_submission


def refresh_receipt(client, receipt):
    return client.get(f"/submissions/{receipt['id']}").json


@pytest.fixture
def receipt(client):
    return client.post("/submissions", json=build_event_submission()).json


@pytest.fixture
def series_receipt(client):
    body = build_event_submission(occurrenceDates=WEEKLY_DATES)
    return client.post("/submissions", json=body).json


def test_approved_receipt_links_to_the_public_event(client, editor_client, receipt):
    decide_oldest_item(editor_client, "approve")

    receipt = refresh_receipt(client, receipt)

    assert receipt["status"] == "approved"
    assert client.get(f"/events/{receipt['recordId']}").json["title"] == "Toddler Story Time"


def test_approved_receipt_links_to_the_public_weekend(client, editor_client):
    receipt = client.post("/submissions", json=build_weekend_submission()).json
    decide_oldest_item(editor_client, "approve")

    receipt = refresh_receipt(client, receipt)

    assert receipt["status"] == "approved"
    assert receipt["recordId"] == client.get("/weekends").json[0]["id"]


def test_rejected_receipt_has_the_note(client, editor_client, receipt):
    decide_oldest_item(editor_client, "reject", note="Could you check the date?")

    receipt = refresh_receipt(client, receipt)

    assert (receipt["status"], receipt["reviewNote"]) == ("rejected", "Could you check the date?")


def test_decodes_entities_in_the_note(client, editor_client, receipt):
    decide_oldest_item(editor_client, "reject", note="The caf&eacute; is closed.")

    assert refresh_receipt(client, receipt)["reviewNote"] == "The café is closed."


def test_repeated_rejection_keeps_the_first_note(client, editor_client, receipt):
    decision = decide_oldest_item(editor_client, "reject", note="Already listed.")

    post_decision(editor_client, decision, "reject", note="Wrong date.")

    assert refresh_receipt(client, receipt)["reviewNote"] == "Already listed."


def test_undone_rejection_is_sent_without_a_note(client, editor_client, receipt):
    decision = decide_oldest_item(editor_client, "reject", note="Already listed.")
    post_decision(editor_client, decision, "reopen")

    receipt = refresh_receipt(client, receipt)

    assert (receipt["status"], receipt["reviewNote"]) == ("sent", None)


def test_receipt_of_a_deleted_event_says_that_it_was_removed(client, editor_client, receipt):
    decide_oldest_item(editor_client, "approve")
    editor_client.delete(f"/events/{receipt['recordId']}")

    receipt = refresh_receipt(client, receipt)

    assert (receipt["status"], receipt["recordId"]) == ("rejected", None)
    assert receipt["reviewNote"] == "An editor removed this listing."


def test_note_outlives_a_rejected_event(client, editor_client, receipt):
    decide_oldest_item(editor_client, "reject", note="Already listed.")

    editor_client.delete(f"/events/{receipt['recordId']}")

    assert refresh_receipt(client, receipt)["reviewNote"] == "Already listed."


@pytest.mark.parametrize(
    ("elapsed_days", "expected_date"), [(0, "2027-07-13"), (4, "2027-07-20"), (20, "2027-07-27")]
)
def test_series_receipt_links_to_the_next_or_last_date(
    client, editor_client, clock, series_receipt, elapsed_days, expected_date
):
    decide_oldest_item(editor_client, "approve")
    clock.shift(timedelta(days=elapsed_days))

    event_id = refresh_receipt(client, series_receipt)["recordId"]

    assert client.get(f"/events/{event_id}").json["firstDate"] == expected_date


def test_series_stays_approved_when_one_date_is_unpublished(client, editor_client, series_receipt):
    decide_oldest_item(editor_client, "approve")
    editor_client.post(f"/review/{series_receipt['recordId']}/reopen")

    receipt = refresh_receipt(client, series_receipt)

    assert receipt["status"] == "approved"
    assert client.get(f"/events/{receipt['recordId']}").json["firstDate"] == "2027-07-20"
