from concurrent.futures import ThreadPoolExecutor

import pytest
from flask.testing import FlaskClient
from sqlalchemy import select

from tests.factories import VenueFactory
from tests.imports.builders import (
    build_calendar,
    build_vevent,
    import_event,
    list_stored_events,
    upload_file,
)
from tidings.core.database import db
from tidings.imports.models import SourceUpdate

CALENDAR = build_calendar(build_vevent())
MOVED_CALENDAR = build_calendar(build_vevent(start=":20270714T180000"))
CANCELED_CALENDAR = build_calendar(build_vevent("STATUS:CANCELLED"))
CSV_FILE = b"title,date,start time,place\nShellfish Talk,7/13/2027,6 PM,Grange Hall"


def list_update_details():
    return [update.details for update in db.session.scalars(select(SourceUpdate))]


@pytest.mark.parametrize("content", [CALENDAR, build_calendar(build_vevent(uid="")), CSV_FILE])
def test_creates_nothing_for_an_unchanged_file(editor_client, content):
    import_event(editor_client, content, status="approved")

    response = upload_file(editor_client, content)

    assert response.json["counts"] == {"new": 0, "changed": 0, "unchanged": 1, "skipped": 0}
    assert (len(list_stored_events()), list_update_details()) == (1, [])


def test_creates_each_event_once_under_concurrent_imports(app, editor_client):
    content = "\n".join(["title,date", *(f"Talk {n},7/14/2027" for n in range(100))]).encode()

    def count_new_events(_index):
        client = FlaskClient(app)
        client.environ_base = editor_client.environ_base
        return upload_file(client, content).json["counts"]["new"]

    with ThreadPoolExecutor(4) as executor:
        new_counts = sorted(executor.map(count_new_events, range(4)))

    assert (new_counts, len(list_stored_events())) == ([0, 0, 0, 100], 100)


def test_recognizes_an_event_whose_uid_has_changed(editor_client):
    upload_file(editor_client, CALENDAR)

    response = upload_file(editor_client, build_calendar(build_vevent(uid="2@venue.example")))

    assert response.json["counts"] == {"new": 0, "changed": 0, "unchanged": 1, "skipped": 0}


def test_recognizes_a_wordpress_event_whose_uid_embeds_its_new_date(editor_client):
    def build_feed(**fields):
        return build_calendar(build_vevent(**fields), product_id="-//Venue - ECPv6.3.3//EN")

    original_feed = build_feed(
        uid="412-1818795600-1818799200@venue.example",
        title="Harbor Fireworks",
        start=":20270820T210000",
    )
    changed_feed = build_feed(
        uid="412-1818882000-1818885600@venue.example",
        title="Harbor Fireworks (rain date)",
        start=":20270821T210000",
    )
    import_event(editor_client, original_feed, status="approved")

    upload_file(editor_client, changed_feed)

    assert (len(list_stored_events()), list_update_details()) == (1, [["title", "time"]])


def test_recognizes_a_series_whose_time_of_day_has_changed(editor_client):
    rule = "RRULE:FREQ=WEEKLY;COUNT=2"
    upload_file(editor_client, build_calendar(build_vevent(rule, start=":20270713T180000")))

    upload_file(editor_client, build_calendar(build_vevent(rule, start=":20270713T210000")))

    assert [event.starts_at.hour for event in list_stored_events()] == [21, 21]


def test_recognizes_the_dates_of_a_series_that_was_split_under_a_new_uid(editor_client):
    upload_file(editor_client, build_calendar(build_vevent("RRULE:FREQ=WEEKLY;COUNT=3")))
    first_part = build_vevent("RRULE:FREQ=WEEKLY;COUNT=1")
    second_part = build_vevent(
        "RRULE:FREQ=WEEKLY;COUNT=2", uid="1_R20270720@venue.example", start=":20270720T190000"
    )

    upload_file(editor_client, build_calendar(first_part, second_part))

    assert [event.starts_at.hour for event in list_stored_events()] == [18, 19, 19]


def test_recognizes_a_row_whose_time_has_changed_in_the_same_sheet(editor_client):
    sheet = CSV_FILE + b"\nGala,7/14/2027,8 PM"
    upload_file(editor_client, sheet)

    upload_file(editor_client, sheet.replace(b"6 PM", b"7 PM"))

    assert [event.starts_at.hour for event in list_stored_events()] == [19, 20]


def test_keeps_apart_two_showings_in_different_sheets(editor_client):
    upload_file(editor_client, CSV_FILE)

    upload_file(editor_client, CSV_FILE.replace(b"6 PM", b"8 PM"))

    assert [event.starts_at.hour for event in list_stored_events()] == [18, 20]


def test_keeps_apart_two_calendars_that_use_the_same_short_uid(editor_client):
    upload_file(editor_client, build_calendar("X-WR-CALNAME:A", build_vevent(uid="1")))

    upload_file(
        editor_client, build_calendar("X-WR-CALNAME:B", build_vevent(uid="1", title="Gala"))
    )

    assert [event.title for event in list_stored_events()] == ["Gala", "Shellfish Talk"]


def test_recognizes_a_row_whose_place_has_become_a_venue(editor_client):
    upload_file(editor_client, CSV_FILE)
    VenueFactory(name="Grange Hall", town="westTisbury")

    assert upload_file(editor_client, CSV_FILE).json["counts"]["unchanged"] == 1


def test_does_not_treat_new_defaults_as_a_change(editor_client):
    upload_file(editor_client, CALENDAR)

    response = upload_file(editor_client, CALENDAR, town="chilmark", category="talk")

    assert response.json["counts"]["unchanged"] == 1


def test_keeps_a_rejected_event_rejected_when_its_source_changes(editor_client):
    import_event(editor_client, CALENDAR, status="rejected")

    upload_file(editor_client, MOVED_CALENDAR)

    assert [event.status for event in list_stored_events()] == ["rejected"]
    assert list_update_details() == []


def test_does_not_restore_a_deleted_event(editor_client):
    db.session.delete(import_event(editor_client, CALENDAR))
    db.session.commit()

    response = upload_file(editor_client, CALENDAR)

    assert response.json["skipped"][0]["reason"] == "It was imported before, and deleted."
    assert list_stored_events() == []


def test_does_not_import_an_event_that_is_already_canceled(editor_client):
    response = upload_file(editor_client, CANCELED_CALENDAR)

    assert (response.json["skipped"][0]["reason"], list_stored_events()) == ("It’s canceled.", [])


def test_imports_a_withdrawn_event_again_when_its_cancellation_is_reverted(editor_client):
    upload_file(editor_client, CALENDAR)
    upload_file(editor_client, CANCELED_CALENDAR)

    assert upload_file(editor_client, CALENDAR).json["counts"]["new"] == 1


def test_keeps_an_unpublished_event_that_its_source_cancels(editor_client):
    event = import_event(editor_client, CALENDAR, status="approved")
    editor_client.post(f"/review/{event.id}/reopen")

    upload_file(editor_client, CANCELED_CALENDAR)

    assert [event.schedule_status for event in list_stored_events()] == ["canceled"]


def test_does_not_change_a_listed_event(editor_client):
    event = import_event(editor_client, CALENDAR, status="approved")

    upload_file(editor_client, MOVED_CALENDAR)

    assert (str(event.first_date), list_update_details()) == ("2027-07-13", [["time"]])


def test_previews_a_change_without_storing_it(editor_client):
    import_event(editor_client, CALENDAR, status="approved")

    response = upload_file(editor_client, MOVED_CALENDAR, dryRun="true")

    assert (response.json["changed"][0]["changedDetails"], list_update_details()) == (["time"], [])


def test_updates_a_pending_event_around_its_corrections(editor_client):
    event = import_event(editor_client, CALENDAR, title="Oysters 101")

    upload_file(editor_client, MOVED_CALENDAR)

    assert (event.title, str(event.first_date)) == ("Oysters 101", "2027-07-14")


def test_asks_before_replacing_a_correction_of_a_pending_event(editor_client):
    event = import_event(editor_client, CALENDAR, title="Oysters 101")

    upload_file(editor_client, build_calendar(build_vevent(title="Scallop Talk")))

    assert (event.title, list_update_details()) == ("Oysters 101", [["title"]])


def test_merges_successive_changes_into_one_update(editor_client):
    import_event(editor_client, CALENDAR, status="approved")
    upload_file(editor_client, MOVED_CALENDAR)

    upload_file(
        editor_client, build_calendar(build_vevent(title="Clams", start=":20270714T180000"))
    )

    assert list_update_details() == [["title", "time"]]


def test_withdraws_an_update_that_the_source_has_reverted(editor_client):
    import_event(editor_client, CALENDAR, status="approved")
    upload_file(editor_client, MOVED_CALENDAR)

    upload_file(editor_client, CALENDAR)

    assert list_update_details() == []
