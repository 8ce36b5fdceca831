from datetime import datetime

import pytest
from sqlalchemy import select, update

from tests.factories import ImportSourceFactory, VenueFactory
from tests.imports.builders import build_calendar, build_vevent, list_stored_events, upload_file
from tidings.core.database import db
from tidings.events.models import Event
from tidings.imports.errors import SourceError
from tidings.imports.models import SourceUpdate
from tidings.imports.sources.tasks import refresh_due_feeds

JULY_TOUR = build_vevent(uid="1@venue.example", title="July Tour", start=":20270713T180000")
AUGUST_TOUR = build_vevent(uid="2@venue.example", title="August Tour", start=":20270813T180000")


@pytest.fixture
def source(refresh_source):
    """Return a source whose two tours are listed."""
    source = ImportSourceFactory(name="Lighthouse")
    refresh_source(source, build_calendar(JULY_TOUR, AUGUST_TOUR))
    db.session.execute(update(Event).values(status="approved"))
    db.session.commit()
    return source


def list_updates():
    return [(row.title, row.change) for row in db.session.scalars(select(SourceUpdate))]


def test_stores_the_counts_of_a_refresh(refresh_source):
    body = refresh_source(ImportSourceFactory(), build_calendar(JULY_TOUR))

    assert (body["isRefreshing"], body["lastRefreshedAt"]) == (False, "2027-07-10T10:00:00-04:00")
    assert body["lastResult"] == {
        "counts": {"new": 1, "changed": 0, "unchanged": 0, "skipped": 0},
        "errorMessage": None,
    }


def test_applies_the_default_venue_and_category(refresh_source):
    source = ImportSourceFactory(venue=VenueFactory(), category="talk")

    refresh_source(source, build_calendar(JULY_TOUR))

    [event] = list_stored_events()
    assert (event.town, event.place, event.category) == ("westTisbury", "Grange Hall", "talk")


def test_flags_an_event_that_is_missing_inside_the_range_of_its_feed(source, refresh_source):
    refresh_source(source, build_calendar(AUGUST_TOUR))

    assert list_updates() == [("July Tour", "removed")]


def test_ignores_an_event_that_is_missing_after_the_last_entry(source, refresh_source):
    refresh_source(source, build_calendar(JULY_TOUR))

    assert list_updates() == []


def test_ignores_a_missing_event_that_has_started(source, refresh_source, clock):
    clock.move_to(datetime.fromisoformat("2027-07-13T20:00:00-04:00"))

    refresh_source(source, build_calendar(AUGUST_TOUR))

    assert list_updates() == []


def test_withdraws_the_flag_when_the_event_returns(source, refresh_source):
    refresh_source(source, build_calendar(AUGUST_TOUR))

    refresh_source(source, build_calendar(JULY_TOUR, AUGUST_TOUR))

    assert list_updates() == []


def test_changes_nothing_for_a_calendar_without_events(source, refresh_source):
    refresh_source(source, build_calendar())

    assert (len(list_stored_events()), list_updates()) == (2, [])


@pytest.mark.parametrize("content", [b"", b"<html>Sign in</html>"])
def test_reports_a_body_that_is_not_a_calendar(source, refresh_source, content):
    body = refresh_source(source, content)

    assert body["lastResult"]["errorMessage"].startswith("This address didn’t return a calendar.")
    assert (len(list_stored_events()), list_updates()) == (2, [])


def test_reports_a_failed_fetch(source, editor_client, feed_transport):
    feed_transport.side_effect = SourceError("No answer.")

    response = editor_client.post(f"/import-sources/{source.id}/refresh")

    assert response.json["lastResult"] == {"counts": None, "errorMessage": "No answer."}


def test_adopts_the_events_of_an_earlier_upload(editor_client, refresh_source):
    upload_file(editor_client, build_calendar(JULY_TOUR))

    body = refresh_source(ImportSourceFactory(), build_calendar(JULY_TOUR))

    assert body["lastResult"]["counts"] == {"new": 0, "changed": 0, "unchanged": 1, "skipped": 0}


@pytest.mark.usefixtures("source")
def test_leaves_an_event_to_the_feed_that_imported_it(editor_client):
    response = upload_file(editor_client, build_calendar(JULY_TOUR))

    assert response.json["skipped"][0]["reason"] == "It already comes from Lighthouse."


def test_refreshes_only_the_feeds_that_are_due(feed_transport):
    ImportSourceFactory(url="https://new.example")
    ImportSourceFactory(url="https://due.example", last_refreshed_at="2027-07-10T09:00-04:00")
    ImportSourceFactory(url="https://fresh.example", last_refreshed_at="2027-07-10T09:01-04:00")

    refresh_due_feeds()

    urls = {call.args[0] for call in feed_transport.call_args_list}
    assert urls == {"https://new.example", "https://due.example"}
