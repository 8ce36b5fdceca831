from io import BytesIO

import pytest

from tests.factories import VenueFactory
from tests.imports.builders import build_calendar, build_vevent, list_stored_events, upload_file


def test_requires_an_editor(client):
    assert upload_file(client, build_calendar(build_vevent())).status_code == 401


def test_stores_imported_events_as_pending(editor_client):
    upload_file(editor_client, build_calendar(build_vevent()))

    assert [(event.status, event.source) for event in list_stored_events()] == [
        ("pending", "import")
    ]


def test_decodes_a_percent_encoded_file_name(editor_client):
    file = (BytesIO(build_calendar(build_vevent())), "Caf%C3%A9%20nights.ics")

    editor_client.post("/imports", data={"file": file, "town": "edgartown"})

    assert editor_client.get("/review").json[0]["sourceName"] == "Café nights.ics"


def test_lists_new_and_skipped_items(editor_client):
    content = b"title,date,start time,place\nDock Dance,7/14/2027,9 PM,Wharf\nRegatta,7/1/2027"

    response = upload_file(editor_client, content, category="music")

    assert response.json == {
        "counts": {"new": 1, "changed": 0, "unchanged": 0, "skipped": 1},
        "new": [
            {
                "title": "Dock Dance",
                "startsAt": "2027-07-14T21:00:00-04:00",
                "endsAt": None,
                "allDay": False,
                "town": "edgartown",
                "place": "Wharf",
                "category": "music",
                "scheduleStatus": "scheduled",
                "isLocationUnmatched": True,
                "changedDetails": [],
            }
        ],
        "changed": [],
        "unchanged": [],
        "skipped": [{"title": "Regatta", "rowNumber": 3, "reason": "Its date has passed."}],
    }


def test_stores_nothing_in_a_dry_run(editor_client):
    response = upload_file(editor_client, build_calendar(build_vevent()), dryRun="true")

    assert (response.json["counts"]["new"], list_stored_events()) == (1, [])


def test_imports_every_column_of_the_template(client, editor_client):
    content = client.get("/imports/template.csv").data.replace(b"2026", b"2027")

    upload_file(editor_client, content)

    [event] = list_stored_events()
    assert (event.town, event.place, event.category) == ("oakBluffs", "Ocean Park", "music")
    assert (event.price_text, event.phone) == ("Free", "508-555-0142")
    assert (event.url, event.ends_at.hour) == ("https://example.com/concert", 21)


def test_copies_the_fields_of_a_matched_venue(editor_client):
    VenueFactory(name="Grange Hall", town="westTisbury", lat=41.38, lng=-70.67)

    upload_file(editor_client, build_calendar(build_vevent("LOCATION:the grange hall")))

    [event] = list_stored_events()
    assert (event.town, event.place, event.lat) == ("westTisbury", "Grange Hall", 41.38)


def test_treats_the_end_of_an_all_day_event_as_exclusive(editor_client):
    fair = build_vevent("DTEND;VALUE=DATE:20270823", start=";VALUE=DATE:20270819")

    upload_file(editor_client, build_calendar(fair))

    [event] = list_stored_events()
    assert (str(event.first_date), str(event.last_date)) == ("2027-08-19", "2027-08-22")


def test_stores_a_moved_occurrence_only_on_its_new_date(editor_client):
    content = build_calendar(
        build_vevent("RRULE:FREQ=MONTHLY;BYDAY=-1FR;COUNT=3", start=":20270625T180000"),
        build_vevent(
            "RECURRENCE-ID;TZID=America/New_York:20270730T180000", start=":20270723T180000"
        ),
    )

    upload_file(editor_client, content)

    assert [str(event.first_date) for event in list_stored_events()] == ["2027-07-23", "2027-08-27"]


def test_gives_the_occurrences_of_a_rule_one_series_id(editor_client):
    upload_file(editor_client, build_calendar(build_vevent("RRULE:FREQ=WEEKLY;COUNT=2")))

    first_event, second_event = list_stored_events()
    assert first_event.series_id == second_event.series_id is not None


def test_skips_and_counts_private_entries(editor_client):
    content = build_calendar(
        build_vevent("CLASS:PRIVATE", uid="1", title="Staff dentist visit"),
        build_vevent(uid="2", title="Busy"),
        build_vevent(uid="3", title="Poetry on the Porch"),
    )

    response = upload_file(editor_client, content)

    assert response.json["counts"]["skipped"] == 2
    assert [event.title for event in list_stored_events()] == ["Poetry on the Porch"]


def test_stores_only_upcoming_dates_of_a_calendar_with_years_of_history(editor_client):
    content = build_calendar(
        *[build_vevent(uid=f"past-{index}", start=":20200301T100000") for index in range(5000)],
        *[build_vevent(uid=f"future-{index}", title=f"Talk {index}") for index in range(10)],
        build_vevent("RRULE:FREQ=WEEKLY", title="Story Time", start=":20200103T103000"),
    )

    upload_file(editor_client, content)

    dates = [str(event.first_date) for event in list_stored_events()]
    assert (len(dates), dates[0], dates[-1]) == (35, "2027-07-13", "2027-12-31")


@pytest.mark.parametrize("earlier_import_count", [0, 1])
def test_needs_few_statements_for_many_events(editor_client, capture_queries, earlier_import_count):
    rows = [f"Talk {index},7/14/2027,{'Free' * (index % 2)}" for index in range(200)]
    content = "\n".join(["title,date,price", *rows]).encode()
    for _ in range(earlier_import_count):
        upload_file(editor_client, content)

    with capture_queries() as statements:
        upload_file(editor_client, content)

    assert len(statements) <= 8


@pytest.mark.parametrize("name", ["CATEGORIES", "DESCRIPTION", "LOCATION", "URL"])
def test_does_not_fail_on_a_nul_character(editor_client, name):
    content = build_calendar(build_vevent(f"{name}:https://venue.example/\0x"))

    assert upload_file(editor_client, content).status_code == 200


def test_returns_422_with_the_cause_for_an_empty_file(editor_client):
    response = upload_file(editor_client, b"")

    assert (response.status_code, response.json["message"]) == (422, "This file is empty.")


def test_returns_422_without_a_file(editor_client):
    response = editor_client.post("/imports", data={"town": "edgartown"})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["file"])


def test_returns_413_with_the_limit_for_an_oversized_file(editor_client):
    response = upload_file(editor_client, b"x" * (10 * 1024 * 1024 + 1))

    assert response.status_code == 413
    assert "larger than 10 MB" in response.json["message"]
