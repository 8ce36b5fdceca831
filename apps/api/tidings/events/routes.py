from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from tidings.core.response_cache import serve_cached_chunks, serve_cached_json
from tidings.events.operations import get_public_event, render_public_events
from tidings.events.schemas import EventQuery, PublicEvent, PublicEventList

blueprint = APIBlueprint("events", __name__)


@blueprint.get("/events")
@blueprint.input(EventQuery, location="query", arg_name="query")
@blueprint.output(PublicEventList)
def list_events(query: EventQuery) -> Response:
    """List the approved events that overlap a range of island dates."""
    return serve_cached_chunks(lambda: render_public_events(query), "application/json", query)


@blueprint.get("/events/<uuid:id>")
@blueprint.output(PublicEvent)
def get_event(id: UUID) -> Response:
    """Get one approved event."""
    return serve_cached_json(lambda: get_public_event(id))
