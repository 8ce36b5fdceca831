from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy import exc

from tests.factories import EventFactory, GuideFactory, WeekendFactory
from tests.sharing.parsing import fetch_entries, fetch_page, get_links, get_share_path


@pytest.mark.parametrize(
    ("factory", "fields"),
    [
        (EventFactory, {"status": "pending"}),
        (EventFactory, {"status": "rejected"}),
        (WeekendFactory, {"status": "pending"}),
        (GuideFactory, {"published": False}),
    ],
)
def test_returns_404_page_for_record_that_is_not_public(client, factory, fields):
    response = client.get(get_share_path(factory(**fields)))

    assert response.status_code == 404
    assert "This page isn’t listed" in response.text


@pytest.mark.parametrize("path", ["", "events/", "events/not-a-uuid", "venues/1"])
def test_returns_404_page_for_malformed_path(client, path):
    response = client.get(f"/share/{path}")

    assert response.status_code == 404
    assert "This page isn’t listed" in response.text


def test_returns_503_page_during_database_outage(client, monkeypatch):
    monkeypatch.setattr(
        "tidings.core.response_cache.read_content_revision", Mock(side_effect=exc.TimeoutError)
    )

    response = client.get(f"/share/events/{uuid4()}")

    assert response.status_code == 503
    assert "We’ll be right back" in response.text


def test_serves_repeated_request_from_cache(client, capture_queries):
    path = get_share_path(EventFactory())
    client.get(path)

    with capture_queries() as statements:
        client.get(path)

    assert statements == []


def test_content_security_policy_allows_no_script_and_no_other_host(client):
    response = client.get(get_share_path(EventFactory()))

    assert response.headers["Content-Security-Policy"] == (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    )


def test_serves_every_asset_of_page(client):
    page = fetch_page(client, EventFactory())
    assets = page.select("img, link[rel=stylesheet], link[rel=icon]")

    responses = [client.get(asset.get("src") or asset["href"], buffered=True) for asset in assets]

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(
    ("factory", "feed_path"), [(EventFactory, "/calendar.ics"), (WeekendFactory, "/weekends.ics")]
)
def test_add_to_calendar_downloads_same_entry_as_feed(client, factory, feed_path):
    download_path = get_links(fetch_page(client, factory()))["Add to calendar"]

    assert fetch_entries(client, download_path) == fetch_entries(client, feed_path)


def test_download_is_attachment(client):
    response = client.get(f"/events/{EventFactory().id}.ics")

    assert response.headers["Content-Disposition"] == "attachment; filename=tidings-event.ics"


@pytest.mark.parametrize(
    ("factory", "collection"), [(EventFactory, "events"), (WeekendFactory, "weekends")]
)
def test_returns_404_for_download_of_pending_record(client, factory, collection):
    record = factory(status="pending")

    assert client.get(f"/{collection}/{record.id}.ics").status_code == 404
