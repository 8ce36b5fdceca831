from uuid import UUID

from apiflask import APIBlueprint

from tidings.auth.tokens import editor_auth
from tidings.core.content_revision import commit_public_changes
from tidings.series.operations import load_series, upsert_series
from tidings.series.schemas import EditorSeries, SeriesInput

blueprint = APIBlueprint("series", __name__)


@blueprint.get("/editor/series/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.output(EditorSeries)
def get_editor_series(id: UUID) -> EditorSeries:
    """Get every date of a series, whatever its review status."""
    return load_series(id)


@blueprint.put("/series/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.input(SeriesInput, arg_name="body")
@blueprint.output(EditorSeries)
@blueprint.doc(responses=[409])
def save_series(id: UUID, body: SeriesInput) -> EditorSeries:
    """Create or change a series: one event on each date, at the same island time."""
    upsert_series(id, body)
    commit_public_changes()
    return load_series(id)
