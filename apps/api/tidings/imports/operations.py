"""Imports an uploaded file or the content of a feed.

The parsers load on first use, so a process that imports no file saves the memory of lxml and bs4.
"""

from urllib.parse import unquote

from tidings.core.concurrency import acquire_editor_write_lock
from tidings.core.database import db
from tidings.core.fields import MAX_TITLE_LENGTH
from tidings.core.island_time import get_current_date
from tidings.core.settings import get_settings
from tidings.core.text import UNSTORABLE_CHARACTER_PATTERN
from tidings.imports.errors import SourceError
from tidings.imports.models import ImportSource
from tidings.imports.parsing.entries import DateWindow
from tidings.imports.reconciliation.mapping import EventMapper
from tidings.imports.reconciliation.reconciler import reconcile_calendar
from tidings.imports.reconciliation.records import ImportContext
from tidings.imports.schemas import ImportInput, ImportResult


def import_file(upload: ImportInput) -> ImportResult:
    from tidings.imports.parsing.files import parse_file

    mapper = EventMapper(upload.town, upload.category)
    calendar = parse_file(upload.file.read(), get_date_window(), mapper.resolve_town)
    # React Native percent-encodes the file name of a multipart upload.
    decoded_name = unquote(upload.file.filename or "Uploaded file")
    file_name = UNSTORABLE_CHARACTER_PATTERN.sub("", decoded_name)
    return reconcile_calendar(ImportContext(mapper, file_name[:MAX_TITLE_LENGTH]), calendar)


def import_feed(source: ImportSource, content: bytes) -> ImportResult:
    from tidings.imports.parsing.files import parse_icalendar

    calendar = parse_icalendar(content, get_date_window(), source.url)
    acquire_editor_write_lock()
    # The source may have been edited or deleted while its feed was fetched and parsed.
    if not db.session.get(ImportSource, source.id, populate_existing=True):
        raise SourceError("This calendar feed no longer exists.")
    return reconcile_calendar(build_feed_context(source), calendar)


def build_feed_context(source: ImportSource) -> ImportContext:
    mapper = EventMapper(source.town, source.category, source.venue)
    return ImportContext(mapper, source.name, source.id)


def get_date_window() -> DateWindow:
    return DateWindow(first_date=get_current_date(), last_date=get_settings().max_event_date)
