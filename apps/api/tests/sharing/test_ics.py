from datetime import UTC, date, datetime

from hypothesis import example, given, seed, settings
from hypothesis import strategies as st
from icalendar import Calendar

from tidings.core.statuses import ScheduleStatus
from tidings.sharing.calendar_entries import CalendarEntry
from tidings.sharing.ics import serialize_calendar

# Characters that need escaping, and characters of one to four bytes in UTF-8.
long_text = st.text("aN \\,;\né–🎆", min_size=60, max_size=300)


def serialize_notes(notes):
    entry = CalendarEntry(
        uid="event-1@tidings",
        title="Regatta",
        start=date(2027, 7, 10),
        end=None,
        location="Edgartown, MA",
        notes=notes,
        share_url="https://tidings.example/share/events/1",
        schedule_status=ScheduleStatus.SCHEDULED,
        updated_at=datetime(2027, 7, 1, tzinfo=UTC),
    )
    return b"".join(serialize_calendar([entry]))


@seed(2027)
@settings(deadline=None)
@given(notes=long_text)
@example(notes="\\" * 200 + "🎆")
def test_folded_text_parses_to_the_original(notes):
    [event] = Calendar.from_ical(serialize_notes(notes)).events

    assert event["DESCRIPTION"] == notes


@seed(2027)
@settings(deadline=None)
@given(notes=long_text)
def test_no_line_exceeds_75_bytes(notes):
    assert max(map(len, serialize_notes(notes).split(b"\r\n"))) <= 75


def test_does_not_fold_inside_a_character():
    assert "a\r\n 🎆".encode() in serialize_notes("a" * 60 + "🎆")


def test_does_not_fold_inside_an_escape_sequence():
    assert b"a\r\n \\,b" in serialize_notes("a" * 61 + ",b")
