from uuid import UUID

from apiflask import APIBlueprint

from tidings.auth.tokens import editor_auth
from tidings.core.content_revision import commit_public_changes
from tidings.core.paging import PageQuery
from tidings.core.records import get_record
from tidings.weekends.editor_operations import (
    search_weekends,
    unlink_and_delete_weekend,
    upsert_weekend,
)
from tidings.weekends.editor_schemas import EditorWeekend, EditorWeekendPage, WeekendInput
from tidings.weekends.models import Weekend

blueprint = APIBlueprint("editor-weekends", __name__)


@blueprint.get("/editor/weekends")
@blueprint.auth_required(editor_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(EditorWeekendPage)
def list_editor_weekends(query: PageQuery) -> EditorWeekendPage:
    """List weekends of any status: upcoming ones soonest first, then past ones latest first."""
    return search_weekends(query)


@blueprint.get("/editor/weekends/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.output(EditorWeekend)
def get_editor_weekend(id: UUID) -> Weekend:
    """Get one weekend of any status."""
    return get_record(Weekend, id)


@blueprint.put("/weekends/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.input(WeekendInput, arg_name="body")
@blueprint.output(EditorWeekend)
@blueprint.doc(responses=[409])
def save_weekend(id: UUID, body: WeekendInput) -> Weekend:
    """Create or replace a weekend and its schedule."""
    weekend = upsert_weekend(id, body)
    commit_public_changes()
    return weekend


@blueprint.delete("/weekends/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.output({}, status_code=204)
def delete_weekend(id: UUID) -> None:
    """Delete a weekend and its schedule. Linked events remain."""
    unlink_and_delete_weekend(id)
    commit_public_changes()
