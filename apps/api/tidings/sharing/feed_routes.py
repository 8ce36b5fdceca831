"""Calendar subscriptions."""

from collections.abc import Iterator

from apiflask import APIBlueprint
from flask import Response

from tidings.core.response_cache import serve_cached_chunks
from tidings.sharing.calendar_entries import build_event_entry, build_weekend_entry
from tidings.sharing.formatting import EVENT_CATEGORY_LABELS, format_town
from tidings.sharing.ics import CALENDAR_MIMETYPE, serialize_calendar
from tidings.sharing.operations import list_feed_weekends, stream_feed_events
from tidings.sharing.schemas import FeedQuery

blueprint = APIBlueprint("feeds", __name__, enable_openapi=False)


@blueprint.get("/calendar.ics")
@blueprint.input(FeedQuery, location="query", arg_name="query")
def get_events_feed(query: FeedQuery) -> Response:
    return serve_cached_chunks(lambda: _render_events_feed(query), CALENDAR_MIMETYPE, query)


@blueprint.get("/weekends.ics")
def get_weekends_feed() -> Response:
    return serve_cached_chunks(_render_weekends_feed, CALENDAR_MIMETYPE)


def _render_events_feed(query: FeedQuery) -> Iterator[bytes]:
    feed_name = f"Tidings: {format_town(query.town)}"
    if query.category:
        feed_name += f" ({EVENT_CATEGORY_LABELS[query.category]})"
    return serialize_calendar(map(build_event_entry, stream_feed_events(query)), feed_name)


def _render_weekends_feed() -> Iterator[bytes]:
    entries = map(build_weekend_entry, list_feed_weekends())
    return serialize_calendar(entries, "Tidings: Big weekends")
