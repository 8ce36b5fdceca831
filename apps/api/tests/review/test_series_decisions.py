from datetime import timedelta

import pytest

from tests.factories import EventFactory
from tests.review.actions import decide_oldest_item, list_public_dates, post_decision
from tests.submissions.bodies import WEEKLY_DATES, build_event_submission


@pytest.fixture
def item(client, editor_client):
    client.post("/submissions", json=build_event_submission(occurrenceDates=WEEKLY_DATES))
    return editor_client.get("/review").json[0]


def add_august_dates(item, clock):
    clock.shift(timedelta(hours=1))
    for starts_at in ["2027-08-03T10:30-04:00", "2027-08-10T10:30-04:00"]:
        EventFactory(series_id=item["id"], status="pending", starts_at=starts_at)


def test_approval_publishes_every_date(client, editor_client, item):
    post_decision(editor_client, item, "approve")

    assert list_public_dates(client) == ["2027-07-13", "2027-07-20", "2027-07-27"]


def test_published_series_keeps_its_wall_clock_time_across_dst(client, editor_client):
    body = build_event_submission(
        startsAt="2027-11-02T10:30:00-04:00", occurrenceDates=["2027-11-02", "2027-11-09"]
    )
    client.post("/submissions", json=body)

    decide_oldest_item(editor_client, "approve")

    events = client.get("/events?from=2027-11-01&to=2027-11-30").json
    assert [event["startsAt"] for event in events] == [
        "2027-11-02T10:30:00-04:00",
        "2027-11-09T10:30:00-05:00",
    ]


def test_approval_leaves_a_rejected_date_unpublished(client, editor_client, item):
    post_decision(editor_client, item["event"], "reject")

    decide_oldest_item(editor_client, "approve")

    assert list_public_dates(client) == ["2027-07-20", "2027-07-27"]


def test_returns_409_when_dates_were_added(editor_client, clock, item):
    add_august_dates(item, clock)

    assert post_decision(editor_client, item, "approve").status_code == 409


def test_rejecting_new_dates_keeps_the_published_ones(client, editor_client, clock, item):
    post_decision(editor_client, item, "approve")
    add_august_dates(item, clock)

    decide_oldest_item(editor_client, "reject")

    assert list_public_dates(client) == ["2027-07-13", "2027-07-20", "2027-07-27"]


def test_undo_reopens_only_the_dates_of_that_decision(editor_client, clock, item):
    post_decision(editor_client, item, "approve")
    add_august_dates(item, clock)
    decision = decide_oldest_item(editor_client, "approve")

    post_decision(editor_client, decision, "reopen")

    assert editor_client.get("/review").json[0]["occurrenceDates"] == ["2027-08-03", "2027-08-10"]


def test_undo_reopens_dates_that_had_different_versions(client, editor_client, clock, item):
    add_august_dates(item, clock)
    decision = decide_oldest_item(editor_client, "approve")

    post_decision(editor_client, decision, "reopen")

    assert list_public_dates(client) == []


def test_reopen_without_a_version_unpublishes_every_date(client, editor_client, clock, item):
    post_decision(editor_client, item, "approve")
    add_august_dates(item, clock)
    decide_oldest_item(editor_client, "approve")

    editor_client.post(f"/review/{item['id']}/reopen")

    assert list_public_dates(client) == []
