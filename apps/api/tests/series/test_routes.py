import pytest


def test_creates_events_at_the_same_wall_clock_time_across_dst(put_series, get_series_values):
    put_series(["2027-11-02", "2027-11-09"])

    assert get_series_values("startsAt") == [
        "2027-11-02T10:30:00-04:00",
        "2027-11-09T10:30:00-05:00",
    ]


def test_ignores_duplicate_dates(put_series, get_series_values):
    put_series(["2027-11-09", "2027-11-02", "2027-11-09"])

    assert get_series_values("firstDate") == ["2027-11-02", "2027-11-09"]


def test_decodes_entities(put_series, get_series_values):
    put_series(title="Surf &amp;amp; Turf")

    assert get_series_values("title") == ["Surf & Turf"] * 3


def test_retry_returns_the_stored_events(put_series):
    events = put_series().json["events"]

    assert put_series().json["events"] == events


def test_replacement_adds_and_removes_dates(put_series, get_series_values):
    version = put_series().json["updatedAt"]

    put_series(["2027-11-09", "2027-11-16"], updatedAt=version)

    assert get_series_values("firstDate") == ["2027-11-09", "2027-11-16"]


def test_replacement_keeps_review_status(put_series, get_series_values):
    version = put_series(status="pending").json["updatedAt"]

    put_series(["2027-11-09", "2027-11-16"], status="approved", updatedAt=version)

    assert get_series_values("status") == ["pending", "pending"]


def test_returns_409_when_updated_at_is_stale(put_series):
    version = put_series().json["updatedAt"]
    put_series(["2027-11-02", "2027-11-09"], updatedAt=version)

    assert put_series(title="Revised", updatedAt=version).status_code == 409


@pytest.mark.parametrize(
    "dates",
    [[], ["2027-07-09"], ["2027-11-02", "2028-01-04"], ["9999-12-31"], ["2027-11-02"] * 367],
    ids=["empty", "past", "after max date", "extreme", "too many"],
)
def test_returns_422_and_stores_nothing_for_invalid_dates(put_series, get_series_values, dates):
    assert put_series(dates).status_code == 422
    assert get_series_values("id") == []
