import pytest
from sqlalchemy import select, update

from tests.imports.builders import build_calendar, build_vevent, upload_file
from tidings.core.database import db
from tidings.events.models import Event
from tidings.imports.models import SourceUpdate


def build_tours(*days, host="venue.example"):
    return [
        build_vevent(uid=f"{day}@{host}", title=f"Tour {day}", start=f":202707{day}T180000")
        for day in days
    ]


def publish_file(client, content):
    upload_file(client, content)
    db.session.execute(update(Event).values(status="approved"))
    db.session.commit()


def list_removed_titles():
    updates = db.session.scalars(select(SourceUpdate).where(SourceUpdate.change == "removed"))
    return sorted(update.title for update in updates)


@pytest.fixture(autouse=True)
def listed_tours(editor_client):
    publish_file(editor_client, build_calendar(*build_tours(11, 12, 13, 14)))


def test_flags_an_event_that_is_missing_from_a_new_export(editor_client):
    upload_file(editor_client, build_calendar(*build_tours(11, 13, 14)))

    assert list_removed_titles() == ["Tour 12"]


def test_flags_a_missing_event_that_a_later_upload_added(editor_client):
    publish_file(editor_client, build_calendar(*build_tours(11, 12, 13, 14, 15)))

    upload_file(editor_client, build_calendar(*build_tours(11, 12, 13, 14, 16)))

    assert list_removed_titles() == ["Tour 15"]


def test_counts_a_missing_series_as_one_event(editor_client):
    tours = build_tours(11, 12, 13, 14)
    series = build_vevent("RRULE:FREQ=DAILY;COUNT=3", title="Yoga", start=":20270711T090000")
    publish_file(editor_client, build_calendar(series, *tours))

    upload_file(editor_client, build_calendar(*tours))

    assert list_removed_titles() == ["Yoga", "Yoga", "Yoga"]


def test_ignores_an_event_after_the_last_entry_of_a_file(editor_client):
    upload_file(editor_client, build_calendar(*build_tours(11, 12, 13)))

    assert list_removed_titles() == []


def test_ignores_the_omissions_of_an_excerpt(editor_client):
    upload_file(editor_client, build_calendar(*build_tours(13, 14)))

    assert list_removed_titles() == []


def test_ignores_the_omissions_of_a_single_event_download(editor_client):
    upload_file(editor_client, build_calendar(*build_tours(12)))

    assert list_removed_titles() == []


def test_ignores_the_events_of_another_calendar(editor_client):
    other_calendar = build_calendar(*build_tours(*range(11, 21), host="other.example"))
    publish_file(editor_client, other_calendar)

    upload_file(editor_client, other_calendar)

    assert list_removed_titles() == []


def test_ignores_a_row_that_is_missing_from_a_csv_file(editor_client):
    publish_file(editor_client, b"title,date\nFair,7/14/2027\nSale,7/15/2027\nTalk,7/16/2027")

    upload_file(editor_client, b"title,date\nFair,7/14/2027\nTalk,7/16/2027")

    assert list_removed_titles() == []


def test_ignores_an_entry_that_has_become_invalid(editor_client):
    invalid_tour = build_vevent(uid="12@venue.example", title="Tour 12", start=":soon")

    upload_file(editor_client, build_calendar(invalid_tour, *build_tours(11, 13, 14)))

    assert list_removed_titles() == []


def test_withdraws_a_missing_event_that_was_never_reviewed(editor_client):
    upload_file(editor_client, build_calendar(*build_tours(11, 12, 13, 14, 15, 16)))

    upload_file(editor_client, build_calendar(*build_tours(11, 12, 13, 14, 16)))

    assert [item["event"]["title"] for item in editor_client.get("/review").json] == ["Tour 16"]
