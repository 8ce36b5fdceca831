import pytest

from tests.factories import EventFactory
from tests.imports.builders import build_calendar, build_vevent, import_event, upload_file
from tests.review.actions import decide_oldest_item, list_public_dates, post_decision
from tidings.core.database import db

pytestmark = pytest.mark.usefixtures("event")

MOVED_CALENDAR = build_calendar(build_vevent(start=":20270714T180000"))
CANCELED_CALENDAR = build_calendar(build_vevent("STATUS:CANCELLED"))


@pytest.fixture
def event(editor_client):
    """Return a listed, imported event on July 13 whose title an editor has corrected."""
    content = build_calendar(build_vevent())
    return import_event(editor_client, content, status="approved", title="Oysters 101")


def test_shows_the_listed_event_beside_only_what_its_source_changed(editor_client):
    upload_file(editor_client, MOVED_CALENDAR)

    [item] = editor_client.get("/review").json

    assert (item["kind"], item["change"], item["changedDetails"]) == (
        "sourceUpdate",
        "changed",
        ["time"],
    )
    assert [(item[side]["title"], item[side]["startsAt"]) for side in ("event", "proposed")] == [
        ("Oysters 101", "2027-07-13T18:00:00-04:00"),
        ("Oysters 101", "2027-07-14T18:00:00-04:00"),
    ]


def test_lists_a_cancellation_before_older_items(editor_client, clock):
    EventFactory(status="pending")
    clock.shift(60)
    upload_file(editor_client, CANCELED_CALENDAR)

    items = editor_client.get("/review").json

    assert [item.get("change") for item in items] == ["canceled", None]


def test_counts_an_update_in_the_summary(editor_client):
    upload_file(editor_client, MOVED_CALENDAR)

    assert editor_client.get("/editor/summary").json["reviewItemCount"] == 1


def test_omits_the_update_of_an_event_that_was_rejected_since(editor_client, event):
    upload_file(editor_client, MOVED_CALENDAR)
    event.status = "rejected"
    db.session.commit()

    assert editor_client.get("/review").json == []


def test_approval_publishes_the_change_and_keeps_corrections(client, editor_client, event):
    upload_file(editor_client, MOVED_CALENDAR)

    decide_oldest_item(editor_client, "approve")

    assert (list_public_dates(client), event.title) == (["2027-07-14"], "Oysters 101")


def test_approval_of_a_cancellation_labels_the_event(client, editor_client, event):
    upload_file(editor_client, CANCELED_CALENDAR)

    decide_oldest_item(editor_client, "approve")

    assert client.get(f"/events/{event.id}").json["scheduleStatus"] == "canceled"


def test_approves_an_update_in_a_batch(client, editor_client):
    EventFactory(status="pending")
    upload_file(editor_client, MOVED_CALENDAR)

    editor_client.post("/review/approve", json={"items": editor_client.get("/review").json})

    assert list_public_dates(client) == ["2027-07-10", "2027-07-14"]


def test_returns_409_when_the_source_changed_again_before_the_approval(editor_client):
    upload_file(editor_client, MOVED_CALENDAR)
    [item] = editor_client.get("/review").json
    upload_file(editor_client, CANCELED_CALENDAR)

    assert post_decision(editor_client, item, "approve").status_code == 409


def test_does_not_propose_a_rejected_change_again(client, editor_client):
    upload_file(editor_client, MOVED_CALENDAR)
    decide_oldest_item(editor_client, "reject")

    upload_file(editor_client, MOVED_CALENDAR)

    assert (editor_client.get("/review").json, list_public_dates(client)) == ([], ["2027-07-13"])


@pytest.mark.parametrize("action", ["approve", "reject"])
def test_reopening_restores_the_event_and_the_item(client, editor_client, action):
    upload_file(editor_client, MOVED_CALENDAR)
    decision = decide_oldest_item(editor_client, action)

    post_decision(editor_client, decision, "reopen")

    assert list_public_dates(client) == ["2027-07-13"]
    assert [item["id"] for item in editor_client.get("/review").json] == [decision["id"]]


def test_returns_409_when_reopening_would_discard_a_later_edit(editor_client, event):
    upload_file(editor_client, MOVED_CALENDAR)
    decision = decide_oldest_item(editor_client, "approve")
    event.starts_at = "2027-07-15T18:00:00-04:00"
    db.session.commit()

    assert post_decision(editor_client, decision, "reopen").status_code == 409


def test_returns_409_when_reopening_beside_a_newer_update(editor_client):
    upload_file(editor_client, MOVED_CALENDAR)
    decision = decide_oldest_item(editor_client, "approve")
    upload_file(editor_client, CANCELED_CALENDAR)

    assert post_decision(editor_client, decision, "reopen").status_code == 409
