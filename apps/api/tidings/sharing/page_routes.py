"""Share pages, their calendar downloads and their error pages.

The installed app opens every link under /share/, so downloads and assets are outside that prefix.
"""

import mimetypes
from collections.abc import Callable
from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint, HTTPError
from flask import Response, current_app, render_template
from sqlalchemy import exc

from tidings.core.response_cache import serve_cached, serve_cached_chunks
from tidings.events.operations import get_public_event
from tidings.sharing.calendar_entries import CalendarEntry, build_event_entry, build_weekend_entry
from tidings.sharing.ics import CALENDAR_MIMETYPE, serialize_calendar
from tidings.sharing.operations import get_public_weekend
from tidings.sharing.pages import render_event_page, render_guide_page, render_weekend_page

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

# Python 3.11 knows these types only on a host that has /etc/mime.types.
mimetypes.add_type("image/webp", ".webp")
mimetypes.add_type("font/woff2", ".woff2")

blueprint = APIBlueprint(
    "share",
    __name__,
    enable_openapi=False,
    template_folder="templates",
    static_folder="static",
    static_url_path="/assets",
)


@blueprint.get("/share/events/<uuid:id>", strict_slashes=False)
def show_event(id: UUID) -> Response:
    return serve_cached(lambda: render_event_page(id), "text/html")


@blueprint.get("/share/weekends/<uuid:id>", strict_slashes=False)
def show_weekend(id: UUID) -> Response:
    return serve_cached(lambda: render_weekend_page(id), "text/html")


@blueprint.get("/share/guides/<uuid:id>", strict_slashes=False)
def show_guide(id: UUID) -> Response:
    return serve_cached(lambda: render_guide_page(id), "text/html")


@blueprint.get("/share/")
@blueprint.get("/share/<path:_path>")
def reject_unknown_path(_path: str = "") -> Response:
    # A blueprint's error handlers do not receive routing errors, such as a malformed id.
    raise HTTPError(HTTPStatus.NOT_FOUND)


@blueprint.get("/events/<uuid:id>.ics")
def download_event(id: UUID) -> Response:
    return _serve_download("tidings-event.ics", lambda: build_event_entry(get_public_event(id)))


@blueprint.get("/weekends/<uuid:id>.ics")
def download_weekend(id: UUID) -> Response:
    return _serve_download(
        "tidings-weekend.ics", lambda: build_weekend_entry(get_public_weekend(id))
    )


@blueprint.errorhandler(HTTPError)
def show_not_found_page(error: HTTPError) -> tuple[str, int]:
    return render_template("sharing/not_found.html"), error.status_code


@blueprint.errorhandler(exc.OperationalError)
@blueprint.errorhandler(exc.TimeoutError)
def show_unavailable_page(error: exc.SQLAlchemyError) -> tuple[str, int]:
    current_app.logger.error("Database unavailable: %s", error)
    return render_template("sharing/unavailable.html"), HTTPStatus.SERVICE_UNAVAILABLE


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    return response


def _serve_download(filename: str, load_entry: Callable[[], CalendarEntry]) -> Response:
    response = serve_cached_chunks(lambda: serialize_calendar([load_entry()]), CALENDAR_MIMETYPE)
    response.headers.set("Content-Disposition", "attachment", filename=filename)
    return response
