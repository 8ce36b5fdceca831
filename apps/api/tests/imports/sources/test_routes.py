from unittest.mock import Mock
from uuid import uuid4

import pytest
from kombu.exceptions import OperationalError

from tests.factories import ImportSourceFactory, VenueFactory
from tests.imports.builders import build_calendar, build_vevent, list_stored_events
from tidings.imports.sources.tasks import refresh_feed

SOURCE_PATH = "/import-sources/7b0c7c9e-2f0b-4c56-9d52-3f1f5f0f6a11"
BODY = {"name": "Library", "url": "https://library.example/feed.ics", "town": "chilmark"}


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/editor/import-sources"),
        ("GET", f"/editor{SOURCE_PATH}"),
        ("PUT", SOURCE_PATH),
        ("DELETE", SOURCE_PATH),
        ("POST", f"{SOURCE_PATH}/refresh"),
    ],
)
def test_requires_an_editor(client, method, path):
    assert client.open(path, method=method).status_code == 401


def test_lists_a_saved_source_with_its_venue(editor_client):
    editor_client.put(SOURCE_PATH, json={**BODY, "venueId": str(VenueFactory().id)})

    [source] = editor_client.get("/editor/import-sources").json

    assert (source["name"], source["venue"]["name"]) == ("Library", "Grange Hall")


def test_returns_one_source(editor_client):
    editor_client.put(SOURCE_PATH, json=BODY)

    assert editor_client.get(f"/editor{SOURCE_PATH}").json["name"] == "Library"


def test_returns_404_for_an_unknown_source_id(editor_client):
    assert editor_client.get(f"/editor{SOURCE_PATH}").status_code == 404


def test_stores_a_webcal_address_as_https(editor_client):
    response = editor_client.put(SOURCE_PATH, json={**BODY, "url": "webcal://a.example/f.ics"})

    assert response.json["url"] == "https://a.example/f.ics"


@pytest.mark.parametrize("fields", [{"url": "ftp://a.example/f.ics"}, {"venueId": str(uuid4())}])
def test_returns_422_for_an_invalid_field(editor_client, fields):
    response = editor_client.put(SOURCE_PATH, json={**BODY, **fields})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, list(fields))


def test_refuses_a_second_subscription_to_an_address(editor_client):
    ImportSourceFactory(name="Town Library", url=BODY["url"])

    response = editor_client.put(SOURCE_PATH, json=BODY)

    assert response.json["fieldErrors"] == {"url": "Town Library already uses this address."}


def test_accepts_an_edit_that_was_opened_before_a_refresh(editor_client, clock):
    loaded_source = editor_client.put(SOURCE_PATH, json=BODY).json
    clock.shift(60)
    editor_client.post(f"{SOURCE_PATH}/refresh")

    response = editor_client.put(SOURCE_PATH, json={**loaded_source, "name": "Free Library"})

    assert response.status_code == 200


def test_keeps_the_events_of_a_deleted_source(editor_client, refresh_source):
    source = ImportSourceFactory()
    refresh_source(source, build_calendar(build_vevent()))

    editor_client.delete(f"/import-sources/{source.id}")

    assert (editor_client.get("/editor/import-sources").json, len(list_stored_events())) == ([], 1)


def test_returns_404_when_refreshing_an_unknown_source(editor_client):
    assert editor_client.post(f"{SOURCE_PATH}/refresh").status_code == 404


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(179, True), (180, False)])
def test_reports_a_queued_refresh_until_it_times_out(
    editor_client, monkeypatch, clock, elapsed_seconds, expected
):
    monkeypatch.setattr(refresh_feed, "delay", Mock())
    editor_client.post(f"/import-sources/{ImportSourceFactory().id}/refresh")

    clock.shift(elapsed_seconds)

    assert editor_client.get("/editor/import-sources").json[0]["isRefreshing"] is expected


def test_returns_503_when_the_broker_is_down(editor_client, monkeypatch):
    monkeypatch.setattr(refresh_feed, "delay", Mock(side_effect=OperationalError))
    source = ImportSourceFactory()

    response = editor_client.post(f"/import-sources/{source.id}/refresh")

    assert (response.status_code, source.is_refreshing) == (503, False)
