from uuid import UUID

from apiflask import APIBlueprint

from tidings.auth.tokens import editor_auth
from tidings.core.content_revision import commit_public_changes
from tidings.core.paging import PageQuery
from tidings.core.records import delete_record, get_record, upsert_record
from tidings.sponsors.editor_operations import search_sponsors
from tidings.sponsors.editor_schemas import EditorSponsor, EditorSponsorPage, SponsorInput
from tidings.sponsors.models import Sponsor

blueprint = APIBlueprint("editor-sponsors", __name__)


@blueprint.get("/editor/sponsors")
@blueprint.auth_required(editor_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(EditorSponsorPage)
def list_editor_sponsors(query: PageQuery) -> EditorSponsorPage:
    """List all sponsors by name, expired ones last."""
    return search_sponsors(query)


@blueprint.get("/editor/sponsors/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.output(EditorSponsor)
def get_editor_sponsor(id: UUID) -> Sponsor:
    """Get one sponsor, active or not."""
    return get_record(Sponsor, id)


@blueprint.put("/sponsors/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.input(SponsorInput, arg_name="body")
@blueprint.output(EditorSponsor)
@blueprint.doc(responses=[409])
def save_sponsor(id: UUID, body: SponsorInput) -> Sponsor:
    """Create or replace a sponsor."""
    sponsor = upsert_record(Sponsor, id, body)
    commit_public_changes()
    return sponsor


@blueprint.delete("/sponsors/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.output({}, status_code=204)
def delete_sponsor(id: UUID) -> None:
    """Delete a sponsor."""
    delete_record(Sponsor, id)
    commit_public_changes()
