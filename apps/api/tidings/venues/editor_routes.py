from uuid import UUID

from apiflask import APIBlueprint

from tidings.auth.tokens import editor_auth
from tidings.core.content_revision import commit_public_changes
from tidings.core.paging import PageQuery
from tidings.core.records import delete_record, get_record, upsert_record
from tidings.venues.editor_operations import search_venues
from tidings.venues.editor_schemas import EditorVenuePage, VenueInput
from tidings.venues.models import Venue
from tidings.venues.schemas import PublicVenue

blueprint = APIBlueprint("editor-venues", __name__)


@blueprint.get("/editor/venues")
@blueprint.auth_required(editor_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(EditorVenuePage)
def list_editor_venues(query: PageQuery) -> EditorVenuePage:
    """List venues by name."""
    return search_venues(query)


@blueprint.get("/editor/venues/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.output(PublicVenue)
def get_editor_venue(id: UUID) -> Venue:
    """Get one venue."""
    return get_record(Venue, id)


@blueprint.put("/venues/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.input(VenueInput, arg_name="body")
@blueprint.output(PublicVenue)
@blueprint.doc(responses=[409])
def save_venue(id: UUID, body: VenueInput) -> Venue:
    """Create or replace a venue."""
    venue = upsert_record(Venue, id, body)
    commit_public_changes()
    return venue


@blueprint.delete("/venues/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.output({}, status_code=204)
def delete_venue(id: UUID) -> None:
    """Delete a venue."""
    delete_record(Venue, id)
    commit_public_changes()
