import pytest

from tests.imports.builders import (
    WINDOW,
    build_calendar,
    build_time_zone,
    build_vevent,
    list_starts,
)
from tidings.imports.errors import SourceError
from tidings.imports.parsing.ical import process


@pytest.fixture
def in_process_icalendar_parser():
    """Override the autouse fixture, so that these tests start real child processes."""


def parse_in_child_process(*components):
    request = process.ParseRequest(text=build_calendar(*components), window=WINDOW)
    return process.parse_in_child_processes(request)


def test_does_not_reuse_the_time_zone_definition_of_an_earlier_file():
    event = build_vevent(start=";TZID=Custom:20270713T180000")
    parse_in_child_process(build_time_zone("Custom", "+0900"), event)

    calendar = parse_in_child_process(build_time_zone("Custom", "-0400"), event)

    assert list_starts(calendar) == ["2027-07-13T22:00Z"]


def test_raises_the_error_of_the_child_process():
    with pytest.raises(SourceError, match="This calendar is damaged"):
        parse_in_child_process("END:VEVENT")


def test_refuses_too_many_entries():
    with pytest.raises(SourceError, match="more than 20,000 events"):
        parse_in_child_process(*[build_vevent()] * 20_001)


def test_stops_the_child_process_at_the_timeout(monkeypatch):
    monkeypatch.setattr(process, "BASE_TIMEOUT_SECONDS", 0)

    with pytest.raises(SourceError, match="took too long to read"):
        parse_in_child_process(build_vevent())
