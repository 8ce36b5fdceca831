import pytest

from tests.factories import EventFactory, ImportSourceFactory
from tests.imports.builders import build_calendar, build_vevent, import_event, upload_file


def test_names_the_file_of_an_uploaded_event(editor_client):
    upload_file(editor_client, build_calendar(build_vevent()))

    assert editor_client.get("/review").json[0]["sourceName"] == "events.ics"


def test_names_the_feed_of_an_imported_series(editor_client, refresh_source):
    content = build_calendar(build_vevent("RRULE:FREQ=WEEKLY;COUNT=3"))
    refresh_source(ImportSourceFactory(name="Island Library"), content)

    [item] = editor_client.get("/review").json

    assert (item["kind"], item["sourceName"]) == ("series", "Island Library")


def test_gives_no_source_name_to_an_event_that_was_not_imported(editor_client):
    EventFactory(status="pending")

    assert editor_client.get("/review").json[0]["sourceName"] is None


@pytest.mark.parametrize(("location", "expected"), [("The Barn", True), ("Menemsha Beach", False)])
def test_flags_only_an_unmatched_location(editor_client, location, expected):
    upload_file(editor_client, build_calendar(build_vevent(f"LOCATION:{location}")))

    assert editor_client.get("/review").json[0]["isLocationUnmatched"] is expected


def test_clears_the_flag_once_an_editor_has_chosen_the_town(editor_client):
    import_event(editor_client, build_calendar(build_vevent("LOCATION:The Barn")), town="chilmark")

    assert editor_client.get("/review").json[0]["isLocationUnmatched"] is False
