import pytest

from tidings.imports.parsing import files
from tidings.imports.parsing.ical.calendars import parse_calendars


@pytest.fixture(autouse=True)
def in_process_parser(monkeypatch):
    """Save each test the start of a child process, which test_ical_process.py covers."""
    monkeypatch.setattr(files, "parse_in_child_process", parse_calendars)
