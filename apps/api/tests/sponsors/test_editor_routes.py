from datetime import date
from uuid import uuid4

from tests.editor_bodies import build_sponsor_body
from tests.factories import SponsorFactory


def test_lists_expired_sponsors_last(editor_client):
    SponsorFactory(name="Bakery", active_to=date(2027, 7, 9))
    SponsorFactory(name="Inn")

    sponsors = editor_client.get("/editor/sponsors").json["items"]

    assert [sponsor["name"] for sponsor in sponsors] == ["Inn", "Bakery"]


def test_returns_422_when_active_to_is_before_active_from(editor_client):
    body = build_sponsor_body(activeTo="2026-12-31")

    response = editor_client.put(f"/sponsors/{uuid4()}", json=body)

    assert response.json["fieldErrors"] == {
        "activeTo": "The last day can’t be before the first day."
    }
