from uuid import UUID

from apiflask import APIBlueprint

from tidings.auth.tokens import editor_auth
from tidings.core.content_revision import commit_public_changes
from tidings.core.records import delete_record, get_record
from tidings.events.editor_operations import search_events, upsert_event
from tidings.events.editor_schemas import (
    EditorEvent,
    EditorEventPage,
    EditorEventQuery,
    EventInput,
    EventScopeQuery,
)
from tidings.events.models import Event
from tidings.series.following import delete_event_and_following, upsert_event_and_following

blueprint = APIBlueprint("editor-events", __name__)


@blueprint.get("/editor/events")
@blueprint.auth_required(editor_auth)
@blueprint.input(EditorEventQuery, location="query", arg_name="query")
@blueprint.output(EditorEventPage)
def list_editor_events(query: EditorEventQuery) -> EditorEventPage:
    """List events of any status: upcoming ones soonest first, then past ones latest first."""
    return search_events(query)


@blueprint.get("/editor/events/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.output(EditorEvent)
def get_editor_event(id: UUID) -> Event:
    """Get one event of any status."""
    return get_record(Event, id)


@blueprint.put("/events/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.input(EventScopeQuery, location="query", arg_name="query")
@blueprint.input(EventInput, arg_name="body")
@blueprint.output(EditorEvent)
@blueprint.doc(responses=[409])
def save_event(id: UUID, query: EventScopeQuery, body: EventInput) -> Event:
    """Create or replace an event."""
    if query.scope == "following":
        event = upsert_event_and_following(id, body)
    else:
        event = upsert_event(id, body)
    commit_public_changes()
    return event


@blueprint.delete("/events/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.input(EventScopeQuery, location="query", arg_name="query")
@blueprint.output({}, status_code=204)
def delete_event(id: UUID, query: EventScopeQuery) -> None:
    """Delete an event."""
    if query.scope == "following":
        delete_event_and_following(id)
    else:
        delete_record(Event, id)
    commit_public_changes()
