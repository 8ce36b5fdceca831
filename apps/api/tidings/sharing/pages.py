"""Renders the HTML of the share pages."""

import textwrap
from dataclasses import dataclass
from uuid import UUID

from flask import render_template

from tidings.core.island_time import get_current_date
from tidings.core.settings import get_settings
from tidings.events.operations import get_public_event
from tidings.sharing import formatting, urls
from tidings.sharing.covers import get_cover_path, get_event_cover_path
from tidings.sharing.markdown import render_markdown
from tidings.sharing.operations import get_public_guide, get_public_weekend
from tidings.sharing.structured_data import (
    StructuredData,
    describe_event,
    describe_guide,
    describe_weekend,
)

MAX_EXCERPT_LENGTH = 160


@dataclass(frozen=True)
class PageMetadata:
    """What a link preview or a search engine reads."""

    title: str
    description: str
    url: str
    cover_path: str
    structured_data: StructuredData

    @property
    def cover_url(self) -> str:
        return get_settings().public_url + self.cover_path

    @property
    def json_ld(self) -> StructuredData:
        return {
            "@context": "https://schema.org",
            "url": self.url,
            "image": self.cover_url,
            **self.structured_data,
        }


def render_event_page(event_id: UUID) -> bytes:
    event = get_public_event(event_id)
    weekend = get_public_weekend(event.weekend_id) if event.weekend_id else None
    dates = formatting.format_date_range(event.first_date, event.last_date)
    times = formatting.format_event_times(event)
    metadata = PageMetadata(
        title=formatting.format_title_with_status(event.title, event.schedule_status),
        description=f"{dates} · {times} · {event.place}, {formatting.format_town(event.town)}",
        url=urls.build_share_url("events", event.id),
        cover_path=get_event_cover_path(event, weekend),
        structured_data=describe_event(event),
    )
    return _render_page("sharing/event.html", metadata, event=event, weekend=weekend)


def render_weekend_page(weekend_id: UUID) -> bytes:
    weekend = get_public_weekend(weekend_id)
    dates = formatting.format_date_range(weekend.start_date, weekend.end_date)
    metadata = PageMetadata(
        title=formatting.format_title_with_status(weekend.title, weekend.schedule_status),
        description=f"{dates} · {formatting.format_town(weekend.town)}",
        url=urls.build_share_url("weekends", weekend.id),
        cover_path=get_cover_path(weekend),
        structured_data=describe_weekend(weekend),
    )
    return _render_page("sharing/weekend.html", metadata, weekend=weekend)


def render_guide_page(guide_id: UUID) -> bytes:
    guide = get_public_guide(guide_id)
    body = render_markdown(guide.body_markdown)
    metadata = PageMetadata(
        title=guide.title,
        description=textwrap.shorten(body.striptags(), MAX_EXCERPT_LENGTH, placeholder="…"),
        url=urls.build_share_url("guides", guide.id),
        cover_path=get_cover_path(guide),
        structured_data=describe_guide(guide),
    )
    return _render_page("sharing/guide.html", metadata, guide=guide, body=body)


def _render_page(template_name: str, metadata: PageMetadata, **context: object) -> bytes:
    return render_template(
        template_name,
        metadata=metadata,
        current_date=get_current_date(),
        formatting=formatting,
        urls=urls,
        **context,
    ).encode()
