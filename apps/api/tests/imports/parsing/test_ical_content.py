import pytest

from tests.imports.builders import (
    build_calendar,
    build_vevent,
    list_skip_reasons,
    parse_content,
    parse_vevents,
)
from tidings.imports import limits
from tidings.imports.errors import SourceError


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "iso-8859-1", "utf-16"])
def test_decodes_each_usual_encoding(encoding):
    content = build_calendar(build_vevent(title="São João"), encoding=encoding)

    assert parse_content(content).entries[0].values.title == "São João"


def test_decodes_a_character_that_a_line_fold_splits():
    content = build_calendar(build_vevent(title="Café")).replace(b"\xc3", b"\xc3\r\n ")

    assert parse_content(content).entries[0].values.title == "Café"


@pytest.mark.parametrize("line_ending", [b"\n", b"\r", b"  \r\n", b"\r\r\n"])
def test_accepts_each_line_ending(line_ending):
    content = build_calendar(build_vevent()).replace(b"\r\n", line_ending)

    assert parse_content(content).entries[0].values.title == "Shellfish Talk"


def test_ignores_text_around_the_calendar():
    content = b"Notice: cache miss\n" + build_calendar(build_vevent()) + b"\n<!-- cached -->"

    assert len(parse_content(content).entries) == 1


@pytest.mark.parametrize(
    ("url", "expected_url"),
    [
        ("https://venue.example/?day=1&copy=2", "https://venue.example/?day=1&copy=2"),
        ("/events/42", None),
        ("javascript:alert(1)", None),
    ],
)
def test_keeps_only_an_absolute_web_url(url, expected_url):
    assert parse_vevents(build_vevent(f"URL:{url}")).entries[0].values.url == expected_url


@pytest.mark.parametrize(
    ("geo", "expected"), [("41.38;-70.67", (41.38, -70.67)), ("0.0;0.0", None), (";", None)]
)
def test_keeps_only_coordinates_on_the_island(geo, expected):
    assert parse_vevents(build_vevent(f"GEO:{geo}")).entries[0].values.coordinates == expected


@pytest.mark.parametrize("classification", ["CONFIDENTIAL", "X-STAFF"])
def test_treats_any_class_but_public_as_private(classification):
    calendar = parse_vevents(build_vevent(f"CLASS:{classification}"))

    assert (calendar.entries, list_skip_reasons(calendar)) == ([], ["It’s a private entry."])


def test_skips_a_private_occurrence_of_a_public_series():
    calendar = parse_vevents(
        build_vevent("RRULE:FREQ=DAILY;COUNT=2"),
        build_vevent("RECURRENCE-ID:20270713T180000", "CLASS:PRIVATE"),
    )

    assert (len(calendar.entries), list_skip_reasons(calendar)) == (1, ["It’s a private entry."])


@pytest.mark.parametrize(
    ("title", "expected_reason"),
    [
        ("", "The entry on 07/13/27 has no title."),
        ("5K", "Its title is shorter than 3 characters."),
    ],
)
def test_skips_an_entry_without_a_usable_title(title, expected_reason):
    calendar = parse_vevents(build_vevent(title=title))

    assert list_skip_reasons(calendar) == [expected_reason]


def test_refuses_a_truncated_file():
    with pytest.raises(SourceError, match="cut off before its end"):
        parse_content(build_calendar(build_vevent())[:-20])


def test_names_an_unclosed_event():
    with pytest.raises(SourceError, match="a BEGIN line has no END line"):
        parse_vevents(build_vevent().removesuffix("END:VEVENT"))


def test_names_a_malformed_time_zone_definition():
    with pytest.raises(SourceError, match="its time zone definition is invalid"):
        parse_vevents("BEGIN:VTIMEZONE\nTZID:One\nTZID:Two\nEND:VTIMEZONE", build_vevent())


def test_refuses_too_many_occurrences():
    events = [
        build_vevent("RRULE:FREQ=DAILY", uid=str(index), start=":20270109T180000")
        for index in range(limits.MAX_EVENT_COUNT // 300)
    ]

    with pytest.raises(SourceError, match="more than 20,000 events"):
        parse_vevents(*events)
