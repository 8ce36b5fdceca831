from datetime import date

import pytest
from sqlalchemy.exc import IntegrityError

from tests.factories import EventFactory


def test_first_date_is_the_island_date_of_the_start():
    assert EventFactory(starts_at="2027-07-11T02:00Z").first_date == date(2027, 7, 10)


@pytest.mark.parametrize(
    ("ends_at", "expected_last_date"),
    [
        (None, date(2027, 7, 10)),
        ("2027-07-11T00:00-04:00", date(2027, 7, 10)),
        ("2027-07-11T01:00-04:00", date(2027, 7, 10)),
        ("2027-07-11T05:00-04:00", date(2027, 7, 10)),
        ("2027-07-11T05:01-04:00", date(2027, 7, 11)),
    ],
)
def test_last_date_excludes_a_morning_that_ends_by_5_am(ends_at, expected_last_date):
    event = EventFactory(starts_at="2027-07-10T21:00-04:00", ends_at=ends_at)

    assert event.last_date == expected_last_date


def test_event_entirely_before_5_am_stays_on_its_own_date():
    event = EventFactory(starts_at="2027-07-11T02:00-04:00", ends_at="2027-07-11T04:00-04:00")

    assert event.last_date == date(2027, 7, 11)


@pytest.mark.parametrize(
    ("fields", "expected_constraint"),
    [
        ({"title": "Go"}, "events_title_length"),
        ({"ends_at": "2027-07-10T18:00-04:00"}, "events_time_order"),
        ({"all_day": True}, "events_all_day_bounds"),
        ({"lat": 41.39}, "events_coordinate_pair"),
        ({"url": "ftp://example.com"}, "events_url_scheme"),
    ],
)
def test_database_rejects_invalid_event(fields, expected_constraint):
    with pytest.raises(IntegrityError, match=expected_constraint):
        EventFactory(**fields)
