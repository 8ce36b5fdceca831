from datetime import date, datetime, timedelta

import pytest
from sqlalchemy import text

from tidings.core.database import db


@pytest.fixture
def record_event(client):
    return lambda name, screen: client.post("/analytics", json={"name": name, "screen": screen})


def read_counter_rows():
    return db.session.execute(text("SELECT * FROM usage_counters")).all()


def test_stores_only_a_daily_counter(client):
    body = {"name": "screenView", "screen": "events", "deviceId": "a1b2"}

    status_codes = [client.post("/analytics", json=body).status_code for _ in range(2)]

    assert status_codes == [204, 204]
    assert read_counter_rows() == [(date(2027, 7, 10), "screenView", "events", 2)]


def test_counts_under_the_island_date(record_event, clock):
    clock.move_to(datetime.fromisoformat("2027-07-11T03:30:00Z"))

    record_event("visitTap", "eventDetail")

    assert [row.day for row in read_counter_rows()] == [date(2027, 7, 10)]


@pytest.mark.parametrize(("name", "screen"), [("purchase", "events"), ("screenView", "/events/42")])
def test_returns_422_for_a_value_outside_the_fixed_lists(record_event, name, screen):
    assert record_event(name, screen).status_code == 422


def test_report_has_30_days_through_today_without_any_usage(editor_client):
    days = editor_client.get("/editor/usage").json["days"]

    assert (len(days), days[0]["day"], days[-1]["day"]) == (30, "2027-06-11", "2027-07-10")


def test_report_sums_each_day_by_event_name(editor_client, record_event, clock):
    record_event("visitTap", "events")
    clock.shift(timedelta(days=1))
    record_event("screenView", "events")
    record_event("screenView", "guides")
    record_event("filterUsed", "events")

    assert editor_client.get("/editor/usage").json["days"][-2:] == [
        {"day": "2027-07-10", "counts": {"screenView": 0, "filterUsed": 0, "visitTap": 1}},
        {"day": "2027-07-11", "counts": {"screenView": 2, "filterUsed": 1, "visitTap": 0}},
    ]


def test_report_lists_the_most_viewed_screen_first(editor_client, record_event):
    record_event("screenView", "events")
    record_event("visitTap", "events")
    record_event("screenView", "guides")
    record_event("screenView", "guides")

    assert editor_client.get("/editor/usage").json["screens"] == [
        {"screen": "guides", "counts": {"screenView": 2, "filterUsed": 0, "visitTap": 0}},
        {"screen": "events", "counts": {"screenView": 1, "filterUsed": 0, "visitTap": 1}},
    ]


def test_report_totals_exclude_days_before_the_period(editor_client, record_event, clock):
    for day in ["2027-06-10", "2027-06-11", "2027-07-10"]:
        clock.move_to(datetime.fromisoformat(f"{day}T12:00:00-04:00"))
        record_event("screenView", "events")

    totals = editor_client.get("/editor/usage").json["totals"]

    assert totals == {"screenView": 2, "filterUsed": 0, "visitTap": 0}
