from uuid import UUID

from apiflask import APIBlueprint

from tidings.auth.tokens import editor_auth
from tidings.core.content_revision import commit_public_changes
from tidings.core.paging import PageQuery
from tidings.core.records import delete_record, get_record
from tidings.guides.editor_operations import search_guides, upsert_guide
from tidings.guides.editor_schemas import EditorGuide, EditorGuidePage, GuideInput
from tidings.guides.models import Guide

blueprint = APIBlueprint("editor-guides", __name__)


@blueprint.get("/editor/guides")
@blueprint.auth_required(editor_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(EditorGuidePage)
def list_editor_guides(query: PageQuery) -> EditorGuidePage:
    """List published and draft guides, most recently updated first."""
    return search_guides(query)


@blueprint.get("/editor/guides/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.output(EditorGuide)
def get_editor_guide(id: UUID) -> Guide:
    """Get one published or draft guide."""
    return get_record(Guide, id)


@blueprint.put("/guides/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.input(GuideInput, arg_name="body")
@blueprint.output(EditorGuide)
@blueprint.doc(responses=[409])
def save_guide(id: UUID, body: GuideInput) -> Guide:
    """Create or replace a guide and its places."""
    guide = upsert_guide(id, body)
    commit_public_changes()
    return guide


@blueprint.delete("/guides/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.output({}, status_code=204)
def delete_guide(id: UUID) -> None:
    """Delete a guide."""
    delete_record(Guide, id)
    commit_public_changes()
