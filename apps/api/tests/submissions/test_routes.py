from uuid import uuid4

import pytest

from tests.factories import EventFactory
from tests.submissions.bodies import build_event_submission, build_weekend_submission


def test_returns_a_sent_receipt(client, editor_client):
    body = build_event_submission()

    response = client.post("/submissions", json=body)

    assert response.status_code == 201
    assert response.json == {
        "id": body["id"],
        "kind": "event",
        "status": "sent",
        "reviewNote": None,
        "recordId": editor_client.get("/review").json[0]["id"],
        "createdAt": "2027-07-10T10:00:00-04:00",
    }


def test_ignores_editor_fields_of_an_event(client, editor_client):
    body = build_event_submission(status="approved", source="editor", seriesId=str(uuid4()))

    client.post("/submissions", json=body)

    event = editor_client.get("/review").json[0]["event"]
    assert (event["status"], event["source"], event["seriesId"]) == ("pending", "submission", None)


def test_ignores_editor_fields_of_a_weekend(client, editor_client):
    client.post("/submissions", json=build_weekend_submission(status="approved", featured=True))

    weekend = editor_client.get("/review").json[0]["weekend"]
    assert (weekend["status"], weekend["featured"]) == ("pending", False)


def test_id_of_a_listed_event_does_not_overwrite_it(client):
    event_id = str(EventFactory(title="Dock Dance").id)

    response = client.post("/submissions", json=build_event_submission() | {"id": event_id})

    assert response.json["recordId"] != event_id
    assert client.get(f"/events/{event_id}").json["title"] == "Dock Dance"


def test_id_of_a_pending_event_has_no_receipt(client):
    event = EventFactory(status="pending")

    assert client.get(f"/submissions/{event.id}").status_code == 404


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "Hi"),
        ("title", "x" * 121),
        ("startsAt", "2027-07-09T23:59:00-04:00"),
        ("startsAt", "2028-01-01T00:00:00-05:00"),
        ("endsAt", "2027-07-13T10:00:00-04:00"),
        ("town", None),
        ("url", "ftp://example.com"),
        ("description", "x" * 2001),
        ("occurrenceDates", []),
        ("occurrenceDates", ["2027-07-06", "2027-07-13"]),
        ("occurrenceDates", ["2027-07-13", "2028-01-04"]),
    ],
)
def test_invalid_event_field_returns_422(client, field, value):
    response = client.post("/submissions", json=build_event_submission(**{field: value}))

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == [f"payload.{field}"]


@pytest.mark.parametrize("starts_at", ["2027-07-10T04:00:00Z", "2028-01-01T04:59:00Z"])
def test_accepts_the_first_and_last_island_date(client, starts_at):
    response = client.post("/submissions", json=build_event_submission(startsAt=starts_at))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("start_date", "end_date", "field_path"),
    [
        ("2027-07-09", "2027-07-11", "payload.startDate"),
        ("2027-09-19", "2027-09-18", "payload.endDate"),
        ("2028-01-01", "2028-01-02", "payload.startDate"),
    ],
)
def test_invalid_weekend_dates_return_422(client, start_date, end_date, field_path):
    body = build_weekend_submission(startDate=start_date, endDate=end_date)

    response = client.post("/submissions", json=body)

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == [field_path]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "7"),
        ("kind", "guide"),
        ("payload", "Story time"),
        ("contact", "x" * 255),
        ("contact", "ada\x00"),
        ("contact", "ada\ud800"),
        ("rateLimitKey", ""),
        ("rateLimitKey", "key\x00"),
    ],
)
def test_invalid_top_level_field_returns_422(client, field, value):
    response = client.post("/submissions", json=build_event_submission() | {field: value})

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == [field]


@pytest.mark.parametrize("data", ["", "null", "[]", '"text"'])
def test_body_that_is_not_an_object_returns_422(client, data):
    assert client.post("/submissions", data=data).status_code == 422


@pytest.mark.parametrize("build_body", [build_event_submission, build_weekend_submission])
def test_decodes_entities_in_the_payload(client, editor_client, build_body):
    body = build_body(
        title="Caf&eacute; Night &#8211; Kids&#8217; Edition",
        description="Surf &amp;amp; Turf: https://venue.example/?day=1&copy=2",
        url="https://venue.example/?day=1&copy=2",
    )

    client.post("/submissions", json=body)

    record = editor_client.get("/review").json[0][body["kind"]]
    assert record["title"] == "Café Night – Kids’ Edition"
    assert record["description"] == "Surf & Turf: https://venue.example/?day=1&copy=2"
    assert record["url"] == "https://venue.example/?day=1&copy=2"


@pytest.mark.parametrize(("contact", "expected"), [(" Jo&atilde;o ", "João"), (" ", None)])
def test_normalizes_the_contact(client, editor_client, contact, expected):
    client.post("/submissions", json=build_event_submission() | {"contact": contact})

    assert editor_client.get("/review").json[0]["contact"] == expected
