"""Import sources, with the pending events and the source update that their feeds produce."""

from collections.abc import Mapping
from datetime import date
from uuid import uuid4

from dev.sample_data.events import build_event
from dev.sample_data.feeds import build_feed_url, read_feed_templates, render_feed
from dev.sample_data.templates import FeedTemplate
from tidings.core.database import db
from tidings.core.island_time import get_current_time
from tidings.events.models import Event, EventSource
from tidings.imports.models import ImportRecord, ImportSource
from tidings.imports.operations import build_feed_context, get_date_window
from tidings.imports.parsing.entries import SourceEntry
from tidings.imports.parsing.ical.calendars import parse_calendars
from tidings.imports.parsing.ical.process import ParseRequest
from tidings.imports.reconciliation.reconciler import reconcile_calendar
from tidings.imports.reconciliation.records import ImportContext, build_record_values
from tidings.imports.sources.schemas import RefreshResult
from tidings.seed.data_files import build_seed_id
from tidings.venues.models import Venue


def add_import_sources(today: date, venues: Mapping[str, Venue]) -> None:
    for host, feed in read_feed_templates().items():
        venue = venues[feed.venue]
        source = ImportSource(
            id=build_seed_id(host),
            name=venue.name,
            url=build_feed_url(host, today),
            town=venue.town,
            venue=venue,
            category=feed.category,
            last_refreshed_at=get_current_time(),
        )
        db.session.add(source)
        source.last_result = _import_feed(source, feed, today, venues).model_dump(mode="json")


def _import_feed(
    source: ImportSource, feed: FeedTemplate, today: date, venues: Mapping[str, Venue]
) -> RefreshResult:
    # This feed is trusted, so it is parsed without the delay of a child process.
    request = ParseRequest(text=render_feed(feed, today).decode(), window=get_date_window())
    calendar = parse_calendars(request)
    context = build_feed_context(source)
    templates_by_title = {template.title: template for template in feed.events}
    for entry in calendar.entries:
        template = templates_by_title[entry.values.title]
        if template.listed_times:
            template.start_time, template.end_time = template.listed_times
            _add_earlier_import(context, entry, build_event(template, today, venues))
    return RefreshResult(counts=reconcile_calendar(context, calendar).counts, error_message=None)


def _add_earlier_import(context: ImportContext, entry: SourceEntry, event: Event) -> None:
    """Store `event` as the result of importing `entry` when it still had the times of `event`."""
    event.source = EventSource.IMPORT
    times = {"starts_at": event.starts_at, "ends_at": event.ends_at}
    earlier_values = context.mapper.map_values(entry.values.model_copy(update=times))
    record_values = build_record_values(context, earlier_values)
    db.session.add(
        ImportRecord(source_key=entry.source_key, calendar_id=uuid4(), event=event, **record_values)
    )
