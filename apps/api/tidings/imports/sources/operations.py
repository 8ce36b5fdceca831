"""Saves, lists and refreshes import sources."""

from collections.abc import Callable
from http import HTTPStatus
from uuid import UUID

from apiflask import HTTPError
from flask import current_app
from sqlalchemy import select, update

from tidings.core.concurrency import acquire_editor_write_lock
from tidings.core.database import db
from tidings.core.errors import FieldError
from tidings.core.island_time import get_current_time
from tidings.core.records import upsert_record
from tidings.imports.errors import SourceError
from tidings.imports.models import ImportSource
from tidings.imports.operations import import_feed
from tidings.imports.sources.schemas import EditorImportSourceList, ImportSourceInput, RefreshResult
from tidings.venues.models import Venue

# Takes a URL and returns the response body, or raises SourceError.
FeedTransport = Callable[[str], bytes]


def list_sources() -> EditorImportSourceList:
    statement = select(ImportSource).order_by(ImportSource.name, ImportSource.id)
    return EditorImportSourceList.model_validate(db.session.scalars(statement).all())


def get_source(source_id: UUID) -> ImportSource:
    source = db.session.get(ImportSource, source_id)
    if source is None:
        raise HTTPError(HTTPStatus.NOT_FOUND, "This calendar feed no longer exists.")
    return source


def upsert_source(source_id: UUID, body: ImportSourceInput) -> ImportSource:
    acquire_editor_write_lock()
    if body.venue_id and not db.session.get(Venue, body.venue_id):
        raise FieldError("venueId", "This venue no longer exists. Choose another.")
    same_url = select(ImportSource).where(
        ImportSource.url == body.url, ImportSource.id != source_id
    )
    if other_source := db.session.scalar(same_url):
        raise FieldError("url", f"{other_source.name} already uses this address.")
    return upsert_record(ImportSource, source_id, body)


def mark_refresh_requested(source_id: UUID) -> None:
    _write_refresh_state(source_id, refresh_requested_at=get_current_time())


def clear_refresh_request(source_id: UUID) -> None:
    _write_refresh_state(source_id, refresh_requested_at=None)


def refresh_source(source: ImportSource) -> None:
    """Fetch and import the feed, and store the result. A failure changes no event."""
    fetch_feed: FeedTransport = current_app.extensions["feed_transport"]
    try:
        counts = import_feed(source, fetch_feed(source.url)).counts
        result = RefreshResult(counts=counts, error_message=None)
    except SourceError as error:
        result = RefreshResult(counts=None, error_message=str(error))
    _write_refresh_state(
        source.id,
        refresh_requested_at=None,
        last_refreshed_at=get_current_time(),
        last_result=result.model_dump(mode="json"),
    )


def _write_refresh_state(source_id: UUID, **values: object) -> None:
    # Assigning updated_at to itself suppresses its onupdate default.
    statement = update(ImportSource).where(ImportSource.id == source_id)
    db.session.execute(statement.values(updated_at=ImportSource.updated_at, **values))
