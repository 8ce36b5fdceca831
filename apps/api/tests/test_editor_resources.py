"""Behavior of the editor's routes that is the same for every kind of record."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass

import pytest

from tests.editor_bodies import (
    build_event_body,
    build_guide_body,
    build_sponsor_body,
    build_venue_body,
    build_weekend_body,
)

RECORD_ID = "0b8f6c1e-5a0d-4c56-9d5e-3f1f6f7a2b10"


@dataclass
class Resource:
    collection: str
    label_field: str
    base_body: dict

    @property
    def url(self):
        return f"/{self.collection}/{RECORD_ID}"

    @property
    def public_url(self):
        return f"/{self.collection}?from=2027-07-01&to=2027-07-31"

    def build_body(self, label, updated_at=None):
        return {**self.base_body, self.label_field: label, "updatedAt": updated_at}


pytestmark = pytest.mark.parametrize(
    "resource",
    [
        Resource("events", "title", build_event_body()),
        Resource("weekends", "title", build_weekend_body()),
        Resource("guides", "title", build_guide_body()),
        Resource("sponsors", "name", build_sponsor_body()),
        Resource("venues", "name", build_venue_body()),
    ],
    ids=lambda resource: resource.collection,
)


@pytest.fixture
def put_record(editor_client, resource):
    def put(label, updated_at=None):
        return editor_client.put(resource.url, json=resource.build_body(label, updated_at))

    return put


@pytest.fixture
def put_concurrently(app, put_record):
    def put_all(labels, updated_at=None):
        def get_status_code(label):
            with app.app_context():
                return put_record(label, updated_at).status_code

        with ThreadPoolExecutor(len(labels)) as executor:
            return sorted(executor.map(get_status_code, labels))

    return put_all


@pytest.fixture
def get_public_labels(client, resource):
    return lambda: [item[resource.label_field] for item in client.get(resource.public_url).json]


def test_creates_record_under_the_client_id(editor_client, resource, put_record):
    put_record("Original")

    assert editor_client.get(f"/editor{resource.url}").json["id"] == RECORD_ID


def test_replacement_invalidates_the_public_list(put_record, get_public_labels):
    version = put_record("Original").json["updatedAt"]
    get_public_labels()

    put_record("Revised", version)

    assert get_public_labels() == ["Revised"]


def test_decodes_entities_on_creation(put_record, get_public_labels):
    put_record("Caf&eacute; Night &#8211; Kids&#8217; Edition")

    assert get_public_labels() == ["Café Night – Kids’ Edition"]


def test_decodes_entities_on_replacement(put_record, get_public_labels):
    version = put_record("Original").json["updatedAt"]

    put_record("Surf &amp;amp; Turf", version)

    assert get_public_labels() == ["Surf & Turf"]


def test_returns_409_when_updated_at_is_stale(put_record, get_public_labels):
    version = put_record("Original").json["updatedAt"]
    put_record("First edit", version)

    response = put_record("Second edit", version)

    assert response.status_code == 409
    assert get_public_labels() == ["First edit"]


def test_returns_409_when_replacement_omits_updated_at(put_record):
    put_record("Original")

    assert put_record("Revised").status_code == 409


def test_retried_replacement_returns_the_stored_record(put_record):
    version = put_record("Original").json["updatedAt"]
    first_response = put_record("Revised", version)

    assert put_record("Revised", version).json == first_response.json


def test_concurrent_identical_creations_all_succeed(put_concurrently):
    assert put_concurrently(["Original"] * 4) == [200, 200, 200, 200]


def test_exactly_one_concurrent_replacement_succeeds(put_record, put_concurrently):
    version = put_record("Original").json["updatedAt"]

    assert put_concurrently(["One", "Two", "Three", "Four"], version) == [200, 409, 409, 409]


def test_deletion_invalidates_the_public_list(
    editor_client, resource, put_record, get_public_labels
):
    put_record("Original")
    get_public_labels()

    editor_client.delete(resource.url)

    assert get_public_labels() == []


def test_deleting_a_missing_record_returns_204(editor_client, resource):
    assert editor_client.delete(resource.url).status_code == 204


def test_replacement_does_not_restore_a_deleted_record(editor_client, resource, put_record):
    version = put_record("Original").json["updatedAt"]
    editor_client.delete(resource.url)

    response = put_record("Revised", version)

    assert response.status_code == 409
    assert response.json == {"message": "This was deleted after you opened it."}


def test_getting_a_missing_record_returns_404(editor_client, resource):
    assert editor_client.get(f"/editor{resource.url}").status_code == 404


def test_search_ignores_case_accents_and_apostrophe_style(editor_client, resource, put_record):
    put_record("Kids’ Café")

    response = editor_client.get(f"/editor/{resource.collection}?search=KIDS' cafe")

    assert [item["id"] for item in response.json["items"]] == [RECORD_ID]


def test_search_excludes_records_that_do_not_match(editor_client, resource, put_record):
    put_record("Kids’ Café")

    assert editor_client.get(f"/editor/{resource.collection}?search=derby").json["items"] == []
