import gzip

import pytest

from tests.factories import EventFactory, GuideFactory, WeekendFactory
from tidings.core.response_cache import ResponseCache, serve_cached_chunks

EVENTS_URL = "/events?from=2027-07-01&to=2027-07-31"
# Three chunks of these lengths are stored uncompressed and compressed, respectively.
CHUNK_LENGTHS = [100, 600_000]


def test_cache_hit_runs_no_content_query(client, capture_queries):
    client.get(EVENTS_URL)

    with capture_queries() as statements:
        client.get(EVENTS_URL)

    assert statements == []


def test_read_after_write_is_fresh(client):
    client.get(EVENTS_URL)

    EventFactory()

    assert len(client.get(EVENTS_URL).json) == 1


def test_entry_expires_at_island_midnight(client, clock):
    WeekendFactory(start_date="2027-07-10", end_date="2027-07-10")
    client.get("/weekends")

    clock.move_to("2027-07-11T00:00:00-04:00")

    assert client.get("/weekends").json == []


def test_unchanged_body_returns_304_after_an_unrelated_write(client):
    etag = client.get(EVENTS_URL).headers["ETag"]

    GuideFactory()

    assert client.get(EVENTS_URL, headers={"If-None-Match": etag}).status_code == 304


def test_changed_body_returns_200_for_the_previous_etag(client):
    etag = client.get(EVENTS_URL).headers["ETag"]

    EventFactory()

    assert client.get(EVENTS_URL, headers={"If-None-Match": etag}).status_code == 200


def test_compresses_when_gzip_is_accepted(client):
    response = client.get(EVENTS_URL, headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
    assert gzip.decompress(response.data) == b"[]"


def test_does_not_compress_when_gzip_has_zero_quality(client):
    assert client.get(EVENTS_URL, headers={"Accept-Encoding": "gzip;q=0"}).data == b"[]"


@pytest.mark.parametrize("chunk_length", CHUNK_LENGTHS)
def test_compressed_response_joins_all_chunks(app, chunk_length):
    chunks = [b"a" * chunk_length, b"b" * chunk_length, b"c" * chunk_length]

    with app.test_request_context("/chunks", headers={"Accept-Encoding": "gzip"}):
        response = serve_cached_chunks(lambda: chunks, "text/plain")

    assert gzip.decompress(response.get_data()) == b"".join(chunks)


@pytest.mark.parametrize("chunk_length", CHUNK_LENGTHS)
def test_uncompressed_response_joins_all_chunks(app, chunk_length):
    chunks = [b"a" * chunk_length, b"b" * chunk_length, b"c" * chunk_length]

    with app.test_request_context("/chunks"):
        response = serve_cached_chunks(lambda: chunks, "text/plain")

    assert (response.content_length, response.get_data()) == (3 * chunk_length, b"".join(chunks))


def test_newer_revision_evicts_entries():
    cache = ResponseCache()
    cache.get_or_render("key", lambda: [b"old"])

    cache.evict_older_revisions(1)

    assert list(cache.get_or_render("key", lambda: [b"new"]).read_chunks()) == [b"new"]
