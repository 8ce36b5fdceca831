import pytest

from tests.imports.builders import build_vevent, list_skip_reasons, list_starts, parse_vevents


@pytest.mark.parametrize(
    ("rule", "expected_reason"),
    [
        ("FREQ=SECONDLY", "It repeats too many times a day."),
        ("FREQ=DAILY;BYHOUR=9,10,11;BYMINUTE=0,20,40", "It repeats too many times a day."),
        ("FREQ=DAILY;INTERVAL=0", "Its repeat rule has no time between dates."),
        ("FREQ=OFTEN", "Its repeat rule, “FREQ=OFTEN”, isn’t valid."),
        ("COUNT=2", "Its repeat rule doesn’t say how often, as in “FREQ=WEEKLY”."),
        ("every Tuesday", "Its repeat rule doesn’t say how often, as in “FREQ=WEEKLY”."),
    ],
)
def test_skips_an_event_with_an_invalid_rule(rule, expected_reason):
    assert list_skip_reasons(parse_vevents(build_vevent(f"RRULE:{rule}"))) == [expected_reason]


@pytest.mark.parametrize(
    "rule",
    [
        "FREQ=DAILY;BYMONTHDAY=30;BYMONTH=2",
        "FREQ=DAILY;COUNT=5;BYMONTHDAY=31;BYMONTH=4",
        "FREQ=MONTHLY;BYDAY=1MO;BYMONTHDAY=20",
        "FREQ=MONTHLY;BYMONTHDAY=0",
        "FREQ=WEEKLY;BYDAY=TU;BYSETPOS=2",
        # The event starts on a Tuesday.
        "FREQ=DAILY;INTERVAL=7;BYDAY=MO",
    ],
)
def test_skips_an_event_whose_rule_matches_no_date(rule):
    calendar = parse_vevents(build_vevent(f"RRULE:{rule}"))

    assert list_skip_reasons(calendar) == [
        f"Its repeat rule, “{rule}”, never falls on a real date."
    ]


def test_reads_an_event_with_an_empty_rule_as_a_single_event():
    [entry] = parse_vevents(build_vevent("RRULE:")).entries

    assert entry.series_key is None


def test_imports_the_other_events_when_one_rule_matches_no_date():
    calendar = parse_vevents(
        build_vevent("RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30"),
        build_vevent(uid="2@venue.example", title="Gala"),
    )

    assert [entry.values.title for entry in calendar.entries] == ["Gala"]


@pytest.mark.parametrize(
    "rule",
    [
        "FREQ=YEARLY;BYDAY=MO;BYMONTHDAY=29;BYMONTH=2",
        "FREQ=DAILY;COUNT=1;INTERVAL=7;BYDAY=TU",
        "FREQ=WEEKLY;UNTIL=20270714;BYDAY=FR",
    ],
)
def test_keeps_the_start_of_a_valid_rule_with_no_other_date_in_the_window(rule):
    assert list_starts(parse_vevents(build_vevent(f"RRULE:{rule}"))) == ["2027-07-13T22:00Z"]
