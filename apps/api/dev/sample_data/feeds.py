"""Generates the feeds of the sample import sources, so that refreshing them needs no network."""

from datetime import date, timedelta
from urllib.parse import urlsplit

import icalendar

from dev.sample_data.templates import FeedTemplate, read_data_file
from tidings.core.island_time import combine_island_time
from tidings.imports.errors import SourceError
from tidings.imports.sources.fetcher import FeedFetcher
from tidings.seed.data_files import build_seed_id


def read_feed_templates() -> dict[str, FeedTemplate]:
    return read_data_file("feeds.toml", dict[str, FeedTemplate])


def build_feed_url(host: str, base_date: date) -> str:
    # With its base date in the URL, a feed keeps its dates from one day to the next.
    return f"https://{host}/{base_date}.ics"


def fetch_dev_feed(url: str) -> bytes:
    """Generate the feed of a sample host. Any other URL is fetched as in production."""
    url_parts = urlsplit(url)
    feed = read_feed_templates().get(url_parts.hostname or "")
    if feed is None:
        return FeedFetcher().fetch_feed(url)
    try:
        base_date = date.fromisoformat(url_parts.path.removeprefix("/").removesuffix(".ics"))
    except ValueError as error:
        raise SourceError("There is no calendar at this address.") from error
    return render_feed(feed, base_date)


def render_feed(feed: FeedTemplate, base_date: date) -> bytes:
    calendar = icalendar.Calendar()
    for template in feed.events:
        day = base_date + timedelta(days=template.day_offset)
        event = icalendar.Event.new(
            uid=build_seed_id(template.title),
            summary=template.title,
            start=combine_island_time(day, template.start_time),
            end=combine_island_time(day, template.end_time),
            location=template.venue,
            categories=[template.category.value],
            url=template.url,
            description=template.description,
        )
        calendar.add_component(event)
    content: bytes = calendar.to_ical()
    return content
