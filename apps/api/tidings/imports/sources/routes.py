from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint, EmptySchema, HTTPError

from tidings.auth.tokens import editor_auth
from tidings.core.database import db
from tidings.core.jobs import enqueue_task
from tidings.core.records import delete_record
from tidings.imports.models import ImportSource
from tidings.imports.sources.operations import (
    clear_refresh_request,
    get_source,
    list_sources,
    mark_refresh_requested,
    upsert_source,
)
from tidings.imports.sources.schemas import (
    EditorImportSource,
    EditorImportSourceList,
    ImportSourceInput,
)
from tidings.imports.sources.tasks import refresh_feed

blueprint = APIBlueprint("import-sources", __name__)


@blueprint.get("/editor/import-sources")
@blueprint.auth_required(editor_auth)
@blueprint.output(EditorImportSourceList)
def list_import_sources() -> EditorImportSourceList:
    """List the subscribed feeds by name, each with the result of its last refresh."""
    return list_sources()


@blueprint.get("/editor/import-sources/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.output(EditorImportSource)
def get_import_source(id: UUID) -> ImportSource:
    """Get one feed subscription."""
    return get_source(id)


@blueprint.put("/import-sources/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.input(ImportSourceInput, arg_name="body")
@blueprint.output(EditorImportSource)
@blueprint.doc(responses=[409])
def save_import_source(id: UUID, body: ImportSourceInput) -> ImportSource:
    """Create or replace a feed subscription. This does not fetch the feed."""
    source = upsert_source(id, body)
    db.session.commit()
    return source


@blueprint.delete("/import-sources/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_import_source(id: UUID) -> str:
    """Unsubscribe from a feed. Its events remain."""
    delete_record(ImportSource, id)
    db.session.commit()
    return ""


@blueprint.post("/import-sources/<uuid:id>/refresh")
@blueprint.auth_required(editor_auth)
@blueprint.output(EditorImportSource)
@blueprint.doc(responses=[503])
def refresh_import_source(id: UUID) -> ImportSource:
    """Start a refresh. The result appears in the list of sources once `isRefreshing` is false."""
    source = get_source(id)
    mark_refresh_requested(id)
    db.session.commit()
    if not enqueue_task(refresh_feed, str(id)):
        clear_refresh_request(id)
        db.session.commit()
        message = "Feeds can’t be refreshed right now. Try again in a few minutes."
        raise HTTPError(HTTPStatus.SERVICE_UNAVAILABLE, message)
    return source
