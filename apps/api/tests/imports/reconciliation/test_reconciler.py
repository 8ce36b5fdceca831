from concurrent.futures import ThreadPoolExecutor

import pytest
from flask.testing import FlaskClient

from tests.imports.builders import (
    build_calendar,
    build_vevent,
    import_event,
    list_stored_events,
    list_update_details,
    upload_file,
)
from tidings.core.database import db

CALENDAR = build_calendar(build_vevent())
MOVED_CALENDAR = build_calendar(build_vevent(start=":20270714T180000"))
CANCELED_CALENDAR = build_calendar(build_vevent("STATUS:CANCELLED"))
CSV_FILE = b"title,date,start time,place\nShellfish Talk,7/13/2027,6 PM,Grange Hall"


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
