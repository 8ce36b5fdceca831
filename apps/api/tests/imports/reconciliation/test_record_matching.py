import pytest

from tests.factories import VenueFactory
from tests.imports.builders import (
    build_calendar,
    build_vevent,
    import_event,
    list_stored_events,
    list_update_details,
    upload_file,
)

CALENDAR = build_calendar(build_vevent())
CSV_FILE = b"title,date,start time,place\nShellfish Talk,7/13/2027,6 PM,Grange Hall"
TWO_ROW_CSV_FILE = CSV_FILE + b"\nGala,7/14/2027,8 PM"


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
    upload_file(editor_client, TWO_ROW_CSV_FILE)

    upload_file(editor_client, TWO_ROW_CSV_FILE.replace(b"6 PM", b"7 PM"))

    assert [event.starts_at.hour for event in list_stored_events()] == [19, 20]


@pytest.mark.parametrize("title", ["Shellfish Talks", "Shellfish Talk and Tasting"])
def test_recognizes_a_row_whose_title_was_corrected_in_the_same_sheet(editor_client, title):
    upload_file(editor_client, TWO_ROW_CSV_FILE)

    upload_file(editor_client, TWO_ROW_CSV_FILE.replace(b"Shellfish Talk", title.encode()))

    assert [event.title for event in list_stored_events()] == [title, "Gala"]


def test_does_not_match_a_row_with_an_unrelated_title(editor_client):
    upload_file(editor_client, TWO_ROW_CSV_FILE)

    upload_file(editor_client, TWO_ROW_CSV_FILE.replace(b"Shellfish Talk", b"Recital"))

    assert [event.title for event in list_stored_events()] == ["Recital", "Shellfish Talk", "Gala"]


@pytest.mark.parametrize(
    ("old_text", "new_text"), [(b"6 PM", b"7 PM"), (b"Shellfish Talk", b"Oysters 101")]
)
def test_flags_an_unmatched_correction_as_a_possible_duplicate(editor_client, old_text, new_text):
    import_event(editor_client, CSV_FILE, status="approved")

    upload_file(editor_client, CSV_FILE.replace(old_text, new_text))

    [item] = editor_client.get("/review").json
    assert item["possibleDuplicate"]["title"] == "Shellfish Talk"


def test_distinguishes_two_showings_in_different_sheets(editor_client):
    upload_file(editor_client, CSV_FILE)

    upload_file(editor_client, CSV_FILE.replace(b"6 PM", b"8 PM"))

    assert [event.starts_at.hour for event in list_stored_events()] == [18, 20]


def test_distinguishes_two_calendars_that_use_the_same_short_uid(editor_client):
    upload_file(editor_client, build_calendar("X-WR-CALNAME:A", build_vevent(uid="1")))

    upload_file(
        editor_client, build_calendar("X-WR-CALNAME:B", build_vevent(uid="1", title="Gala"))
    )

    assert [event.title for event in list_stored_events()] == ["Gala", "Shellfish Talk"]


def test_recognizes_a_row_whose_place_has_become_a_venue(editor_client):
    upload_file(editor_client, CSV_FILE)
    VenueFactory(name="Grange Hall", town="westTisbury")

    assert upload_file(editor_client, CSV_FILE).json["counts"]["unchanged"] == 1
