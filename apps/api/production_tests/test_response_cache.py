from uuid import uuid4

from production_tests.api_client import EVENT_LIST_PATH, build_event


def test_edit_replaces_the_response_that_another_process_cached(editor_client, visitor_client):
    event_id = str(uuid4())
    event = editor_client.put(f"/events/{event_id}", json=build_event("Lantern Night")).json()
    visitor_client.get(EVENT_LIST_PATH)

    editor_client.put(f"/events/{event_id}", json={**event, "title": "Lantern Night (rain date)"})

    titles = {event["id"]: event["title"] for event in visitor_client.get(EVENT_LIST_PATH).json()}
    assert titles[event_id] == "Lantern Night (rain date)"
