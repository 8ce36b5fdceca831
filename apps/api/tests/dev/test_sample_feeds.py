from datetime import timedelta
from unittest.mock import Mock

from dev.sample_data import feeds
from dev.sample_data.loader import load_sample_data
from tidings.imports.sources.tasks import refresh_due_feeds


def list_last_counts(editor_client):
    sources = editor_client.get("/editor/import-sources").json
    return [source["lastResult"]["counts"] for source in sources]


def test_adds_two_import_sources_with_results(editor_client):
    load_sample_data()

    assert list_last_counts(editor_client) == [
        {"new": 2, "changed": 0, "unchanged": 0, "skipped": 0},
        {"new": 2, "changed": 1, "unchanged": 0, "skipped": 0},
    ]


def test_refreshes_the_sample_feeds_without_the_network(
    editor_client, feed_transport, clock, monkeypatch
):
    monkeypatch.setattr(feeds, "FeedFetcher", Mock(side_effect=AssertionError))
    feed_transport.side_effect = feeds.fetch_dev_feed
    load_sample_data()
    clock.shift(timedelta(days=1))

    refresh_due_feeds()

    assert list_last_counts(editor_client) == [
        {"new": 0, "changed": 0, "unchanged": 2, "skipped": 0},
        {"new": 0, "changed": 0, "unchanged": 3, "skipped": 0},
    ]
