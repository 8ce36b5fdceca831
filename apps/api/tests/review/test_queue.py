import gzip
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories import EventFactory, WeekendFactory
from tests.submissions.bodies import WEEKLY_DATES, build_event_submission, build_weekend_submission


def test_lists_every_kind_oldest_first(client, editor_client, clock):
    client.post("/submissions", json=build_event_submission(occurrenceDates=WEEKLY_DATES))
    clock.shift(timedelta(minutes=1))
    WeekendFactory(status="pending")
    clock.shift(timedelta(minutes=1))
    EventFactory(status="pending")

    items = editor_client.get("/review").json

    assert [item["kind"] for item in items] == ["series", "weekend", "event"]


@pytest.mark.parametrize("status", ["approved", "rejected"])
def test_omits_decided_records(editor_client, status):
    EventFactory(status=status)
    WeekendFactory(status=status)

    assert editor_client.get("/review").json == []


@pytest.mark.parametrize(
    "body",
    [
        build_event_submission(),
        build_event_submission(occurrenceDates=WEEKLY_DATES),
        build_event_submission(occurrenceDates=["2027-07-13"]),
        build_weekend_submission(),
    ],
    ids=["event", "series", "series with one date", "weekend"],
)
def test_submitted_item_has_its_source_and_contact(client, editor_client, body):
    client.post("/submissions", json=body)

    [item] = editor_client.get("/review").json

    assert (item["source"], item["contact"]) == ("submission", "ada@example.com")


@pytest.mark.parametrize("factory", [EventFactory, WeekendFactory])
def test_draft_by_an_editor_has_no_contact(editor_client, factory):
    factory(status="pending")

    [item] = editor_client.get("/review").json

    assert (item["source"], item["contact"]) == ("editor", None)


def test_weekend_item_has_the_projected_dates_flag(editor_client):
    WeekendFactory(status="pending", has_projected_dates=True)

    assert editor_client.get("/review").json[0]["weekend"]["hasProjectedDates"] is True


def test_series_is_one_item_with_its_dates(client, editor_client):
    client.post("/submissions", json=build_event_submission(occurrenceDates=WEEKLY_DATES))

    [item] = editor_client.get("/review").json

    assert item["id"] == item["event"]["seriesId"]
    assert item["event"]["startsAt"] == "2027-07-13T10:30:00-04:00"
    assert item["occurrenceDates"] == ["2027-07-13", "2027-07-20", "2027-07-27"]


def test_series_item_lists_a_date_with_another_time_as_an_exception(editor_client):
    series = {"series_id": uuid4(), "status": "pending"}
    EventFactory(**series, starts_at="2027-11-02T19:00-04:00")
    EventFactory(**series, starts_at="2027-11-09T19:00-05:00")
    EventFactory(**series, starts_at="2027-11-16T17:00-05:00")

    [item] = editor_client.get("/review").json

    assert [event["startsAt"] for event in item["exceptions"]] == ["2027-11-16T17:00:00-05:00"]


def test_only_pending_date_of_a_series_is_an_event_item(editor_client):
    series_id = uuid4()
    EventFactory(series_id=series_id)
    event = EventFactory(series_id=series_id, status="pending", starts_at="2027-07-17T19:00-04:00")

    [item] = editor_client.get("/review").json

    assert (item["kind"], item["id"]) == ("event", str(event.id))


def test_compresses_the_queue_when_the_client_accepts_gzip(editor_client):
    response = editor_client.get("/review", headers={"Accept-Encoding": "gzip"})

    assert (response.content_encoding, gzip.decompress(response.data)) == ("gzip", b"[]")


def test_forbids_caching_the_queue(editor_client):
    assert editor_client.get("/review").headers["Cache-Control"] == "no-store"


def test_query_count_does_not_depend_on_the_item_count(editor_client, capture_queries):
    def count_queries_after_adding(item_count):
        EventFactory.create_batch(item_count, status="pending")
        WeekendFactory.create_batch(item_count, status="pending")
        with capture_queries() as statements:
            editor_client.get("/review")
        return len(statements)

    assert count_queries_after_adding(1) == count_queries_after_adding(10)
