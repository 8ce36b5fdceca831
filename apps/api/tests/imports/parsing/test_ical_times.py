import pytest

from tests.imports.builders import (
    build_time_zone,
    build_vevent,
    list_skip_reasons,
    list_starts,
    parse_vevents,
)

NEW_YORK = ";TZID=America/New_York"


@pytest.mark.parametrize(
    "start",
    [
        ":20270713T220000Z",
        ":20270713T180000",
        f"{NEW_YORK}:20270713T180000",
        ";TZID=America/Los_Angeles:20270713T150000",
        ";TZID=Eastern Standard Time:20270713T180000",
        ';TZID="(UTC-05:00) Eastern Time (US & Canada)":20270713T180000',
        ";TZID=EST:20270713T180000",
    ],
)
def test_reads_each_spelling_of_a_time_zone(start):
    assert list_starts(parse_vevents(build_vevent(start=start))) == ["2027-07-13T22:00Z"]


def test_reads_a_floating_time_in_the_zone_of_the_calendar():
    calendar = parse_vevents("X-WR-TIMEZONE:US/Pacific", build_vevent(start=":20270713T150000"))

    assert list_starts(calendar) == ["2027-07-13T22:00Z"]


def test_accepts_an_invalid_historical_offset():
    time_zone = build_time_zone("America/New_York", "-0500", offset_from="+5328")

    calendar = parse_vevents(time_zone, build_vevent(start=f"{NEW_YORK}:20270713T180000"))

    assert list_starts(calendar) == ["2027-07-13T22:00Z"]


def test_stores_no_end_when_dtend_is_missing():
    assert parse_vevents(build_vevent()).entries[0].values.ends_at is None


def test_computes_the_end_from_a_duration():
    [entry] = parse_vevents(build_vevent("DURATION:PT90M")).entries

    assert entry.values.ends_at.isoformat() == "2027-07-13T23:30:00+00:00"


@pytest.mark.parametrize(
    "event",
    [
        build_vevent(start=";VALUE=DATE:20270819"),
        build_vevent("DTEND;VALUE=DATE:20270819", start=";VALUE=DATE:20270819"),
        build_vevent(start=f"{NEW_YORK};VALUE=DATE:20270819"),
        build_vevent(f"DTEND{NEW_YORK}:20270820T000000", start=f"{NEW_YORK}:20270819T000000"),
    ],
)
def test_reads_each_spelling_of_a_single_all_day_event(event):
    values = parse_vevents(event).entries[0].values

    assert (values.all_day, values.starts_at.isoformat(), values.ends_at.isoformat()) == (
        True,
        "2027-08-19T04:00:00+00:00",
        "2027-08-20T04:00:00+00:00",
    )


@pytest.mark.parametrize("start", [f"{NEW_YORK}:20270309T103000", ":20270309T153000Z"])
def test_keeps_the_wall_clock_time_of_a_series_across_dst(start):
    calendar = parse_vevents(build_vevent("RRULE:FREQ=WEEKLY;COUNT=2", start=start))

    assert list_starts(calendar) == ["2027-03-09T15:30Z", "2027-03-16T14:30Z"]


@pytest.mark.parametrize("until", ["20270720", "20270720T180000", "20270720T220000Z"])
def test_includes_the_occurrence_on_the_until_date(until):
    calendar = parse_vevents(build_vevent(f"RRULE:FREQ=WEEKLY;UNTIL={until}"))

    assert list_starts(calendar) == ["2027-07-13T22:00Z", "2027-07-20T22:00Z"]


def test_omits_an_excluded_date():
    event = build_vevent("RRULE:FREQ=DAILY;COUNT=3", "EXDATE:20270714T180000")

    assert list_starts(parse_vevents(event)) == ["2027-07-13T22:00Z", "2027-07-15T22:00Z"]


def test_keeps_distinct_events_that_share_a_uid():
    calendar = parse_vevents(build_vevent(), build_vevent(start=":20270714T180000"))

    assert list_starts(calendar) == ["2027-07-13T22:00Z", "2027-07-14T22:00Z"]


def test_keeps_only_the_latest_revision_of_an_event():
    calendar = parse_vevents(build_vevent(), build_vevent("SEQUENCE:1", start=":20270714T180000"))

    assert list_starts(calendar) == ["2027-07-14T22:00Z"]


@pytest.mark.parametrize(
    ("event", "expected_reason"),
    [
        (build_vevent("DTEND:99991231T235959"), "Its dates or its repeat rule couldn’t be read."),
        (build_vevent("DTEND:20270713T170000"), "It ends before it starts."),
        (build_vevent("DTSTART:20270714T180000"), "Its start isn’t a single date."),
        (build_vevent(start=":soon"), "Its start, “soon”, isn’t valid."),
        (build_vevent(start=":"), "It has no start date."),
        (build_vevent(start=";TZID=Mars:20270713T180000"), "Its time zone, “Mars”, is unknown."),
        (build_vevent(start=":20270108T180000"), "Its date has passed."),
        (
            build_vevent(start=":20280101T000000"),
            "It’s after December 31, 2027, the calendar’s last day.",
        ),
    ],
)
def test_skips_only_the_event_that_cannot_be_imported(event, expected_reason):
    calendar = parse_vevents(event, build_vevent(uid="2@venue.example"))

    assert (len(calendar.entries), list_skip_reasons(calendar)) == (1, [expected_reason])
