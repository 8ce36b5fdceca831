from tests.editor_bodies import build_guide_body

GUIDE_URL = "/guides/3e5a9c70-2d41-4b8f-a6c3-5d7e9f1a2b3c"


def put_guide(client, **fields):
    return client.put(GUIDE_URL, json=build_guide_body(**fields)).json


def test_draft_is_listed_only_for_editors(client, editor_client):
    put_guide(editor_client, published=False)

    assert client.get("/guides").json == []
    assert editor_client.get("/editor/guides").json["totalCount"] == 1


def test_reorders_places(editor_client):
    guide = put_guide(editor_client, places=[{"name": "Beach"}, {"name": "Lighthouse"}])

    guide = put_guide(editor_client, places=guide["places"][::-1], updatedAt=guide["updatedAt"])

    assert [place["name"] for place in guide["places"]] == ["Lighthouse", "Beach"]


def test_place_change_alone_advances_updated_at(editor_client, clock):
    version = put_guide(editor_client)["updatedAt"]
    clock.shift(60)

    guide = put_guide(editor_client, places=[{"name": "Beach"}], updatedAt=version)

    assert guide["updatedAt"] == "2027-07-10T10:01:00-04:00"


def test_retry_with_places_changes_nothing(editor_client):
    guide = put_guide(editor_client, places=[{"name": "Beach", "url": "example.com"}])

    assert put_guide(editor_client, places=[{"name": "Beach", "url": "example.com"}]) == guide


def test_stores_seasons_once_each_in_calendar_order(editor_client):
    guide = put_guide(editor_client, seasons=["fall", "spring", "fall"])

    assert guide["seasons"] == ["spring", "fall"]


def test_decodes_entities_in_body_and_places(editor_client):
    guide = put_guide(editor_client, bodyMarkdown="# Caf&eacute;s", places=[{"name": "B&amp;B"}])

    assert (guide["bodyMarkdown"], guide["places"][0]["name"]) == ("# Cafés", "B&B")
