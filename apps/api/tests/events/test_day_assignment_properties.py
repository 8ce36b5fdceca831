from datetime import date, time, timedelta

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from tests.factories import EventFactory
from tidings.core.island_time import combine_island_time

first_dates = st.one_of(
    st.dates(date(2027, 3, 12), date(2027, 3, 14)),  # DST starts
    st.dates(date(2027, 11, 5), date(2027, 11, 7)),  # DST ends
    st.dates(date(2027, 1, 1), date(2030, 1, 1)),
)
day_counts = st.integers(1, 4)


@seed(2027)
@settings(deadline=None)
@given(first_date=first_dates, day_count=day_counts)
def test_all_day_event_covers_exactly_its_days(first_date, day_count):
    event = EventFactory(
        all_day=True,
        starts_at=combine_island_time(first_date),
        ends_at=combine_island_time(first_date + timedelta(days=day_count)),
    )

    assert event.first_date == first_date
    assert event.last_date == first_date + timedelta(days=day_count - 1)


@seed(2027)
@settings(deadline=None)
@given(first_date=first_dates, start_time=st.times(), time_zone=st.timezones())
def test_dates_do_not_depend_on_the_offset_of_the_timestamp(first_date, start_time, time_zone):
    starts_at = combine_island_time(first_date, start_time).astimezone(time_zone)

    event = EventFactory(starts_at=starts_at)

    assert (event.first_date, event.last_date) == (first_date, first_date)


@seed(2027)
@settings(deadline=None)
@given(first_date=first_dates, day_count=day_counts, end_time=st.times())
def test_end_date_is_listed_only_when_the_event_ends_after_5_am(first_date, day_count, end_time):
    end_date = first_date + timedelta(days=day_count)

    event = EventFactory(
        starts_at=combine_island_time(first_date, time(21)),
        ends_at=combine_island_time(end_date, end_time),
    )

    assert (event.last_date == end_date) == (end_time > time(5))
