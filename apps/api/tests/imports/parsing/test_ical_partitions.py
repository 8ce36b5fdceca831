import pytest

from tests.imports.builders import build_time_zone, build_vevent, list_starts, parse_vevents
from tidings.imports.errors import SourceError
from tidings.imports.parsing.ical import process
from tidings.imports.parsing.ical.partitions import select_partition

PARTITION_0_UID = "4"
PARTITION_1_UID = "1"


@pytest.fixture(autouse=True)
def partitioned_parsing(monkeypatch):
    monkeypatch.setattr(process, "MIN_PARALLEL_EVENT_COUNT", 1)


def build_vevent_per_partition(*lines, **fields):
    return [build_vevent(*lines, uid=uid, **fields) for uid in (PARTITION_0_UID, PARTITION_1_UID)]


@pytest.mark.parametrize(("index", "expected_uid"), [(0, PARTITION_0_UID), (1, PARTITION_1_UID)])
def test_partition_omits_the_events_of_other_partitions(index, expected_uid):
    text = "VERSION:2.0\nBEGIN:VEVENT\nUID:4\nEND:VEVENT\nBEGIN:VEVENT\nUID:1\nEND:VEVENT\nX-END:1"

    assert select_partition(text, index, partition_count=2) == (
        f"VERSION:2.0\nBEGIN:VEVENT\nUID:{expected_uid}\nEND:VEVENT\nX-END:1"
    )


def test_time_zone_definition_applies_in_every_partition():
    events = build_vevent_per_partition(start=";TZID=Partitioned:20270713T180000")

    calendar = parse_vevents(build_time_zone("Partitioned", "-0200"), *events)

    assert list_starts(calendar) == ["2027-07-13T20:00Z", "2027-07-13T20:00Z"]


def test_override_stays_with_its_series_when_an_alarm_uid_comes_first():
    series = build_vevent("RRULE:FREQ=WEEKLY;COUNT=1", uid=PARTITION_0_UID)
    override = build_vevent(
        "RECURRENCE-ID:20270713T180000", uid=PARTITION_0_UID, start=":20270714T180000"
    ).replace("BEGIN:VEVENT", f"BEGIN:VEVENT\nBEGIN:VALARM\nUID:{PARTITION_1_UID}\nEND:VALARM")

    assert list_starts(parse_vevents(series, override)) == ["2027-07-14T22:00Z"]


def test_event_limit_applies_to_the_sum_of_the_partitions(monkeypatch):
    monkeypatch.setattr("tidings.imports.limits.MAX_EVENT_COUNT", 5)

    with pytest.raises(SourceError, match="5"):
        parse_vevents(*build_vevent_per_partition("RRULE:FREQ=DAILY;COUNT=3"))
