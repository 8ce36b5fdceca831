from datetime import date, datetime, time, timedelta

from hypothesis import example, given, seed, settings
from hypothesis import strategies as st

from tests.editor_bodies import build_event_body
from tidings.core.island_time import ISLAND_TIME_ZONE, combine_island_time
from tidings.events.content_schemas import EventContent
from tidings.series.occurrences import move_to_date

TEMPLATE_DATE = date(2027, 3, 2)
DST_BOUNDARY_DATES = [date(2027, 3, 13), date(2027, 3, 14), date(2027, 11, 6), date(2027, 11, 7)]

occurrence_dates = st.sampled_from(DST_BOUNDARY_DATES) | st.dates(
    date(2027, 1, 1), date(2030, 1, 1)
)
# 02:00-02:59 does not exist on the date when DST starts.
existing_times = st.times().filter(lambda value: value.hour != 2)


def build_content(**fields):
    return EventContent.model_validate(build_event_body(**fields))


def get_wall_clock(timestamp):
    return timestamp.astimezone(ISLAND_TIME_ZONE).replace(tzinfo=None)


def test_utc_time_changes_when_dst_starts():
    occurrence = move_to_date(build_content(startsAt="2027-03-09T15:30Z"), date(2027, 3, 16))

    assert occurrence.starts_at.isoformat() == "2027-03-16T14:30:00+00:00"


@seed(2027)
@settings(deadline=None)
@given(day=occurrence_dates, start_time=existing_times, end_time=existing_times)
def test_overnight_occurrence_keeps_both_wall_clock_times(day, start_time, end_time):
    content = build_content(
        startsAt=combine_island_time(TEMPLATE_DATE, start_time),
        endsAt=combine_island_time(TEMPLATE_DATE + timedelta(days=1), end_time),
    )

    occurrence = move_to_date(content, day)

    assert get_wall_clock(occurrence.starts_at) == datetime.combine(day, start_time)
    assert get_wall_clock(occurrence.ends_at) == datetime.combine(day + timedelta(days=1), end_time)


@seed(2027)
@settings(deadline=None)
@given(day=occurrence_dates, start_time=st.times(), duration_minutes=st.integers(1, 600))
@example(day=date(2027, 3, 14), start_time=time(2, 30), duration_minutes=30)
def test_occurrence_ends_after_it_starts(day, start_time, duration_minutes):
    starts_at = combine_island_time(TEMPLATE_DATE, start_time)
    ends_at = starts_at + timedelta(minutes=duration_minutes)

    occurrence = move_to_date(build_content(startsAt=starts_at, endsAt=ends_at), day)

    assert occurrence.ends_at > occurrence.starts_at
