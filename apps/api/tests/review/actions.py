"""Requests that the app makes from the review queue."""


def decide_oldest_item(editor_client, action, **body):
    """Apply `action` to the oldest item with its current version, and return the decision."""
    item = editor_client.get("/review").json[0]
    return post_decision(editor_client, item, action, **body).json


def post_decision(editor_client, item, action, **body):
    """`item` is a review item, an earlier decision or a record."""
    url = f"/review/{item['id']}/{action}"
    return editor_client.post(url, json={"updatedAt": item["updatedAt"], **body})


def list_public_dates(client):
    events = client.get("/events?from=2027-07-01&to=2027-08-31").json
    return [event["firstDate"] for event in events]
