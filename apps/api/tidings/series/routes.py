from uuid import UUID

from apiflask import APIBlueprint

from tidings.auth.tokens import editor_auth
from tidings.core.content_revision import commit_public_changes
from tidings.series.operations import get_editor_series, upsert_series
from tidings.series.schemas import EditorSeries, SeriesInput

blueprint = APIBlueprint("series", __name__)


@blueprint.put("/series/<uuid:id>")
@blueprint.auth_required(editor_auth)
@blueprint.input(SeriesInput, arg_name="body")
@blueprint.output(EditorSeries)
@blueprint.doc(responses=[409])
def save_series(id: UUID, body: SeriesInput) -> EditorSeries:
    """Create or replace a series: one event on each date, at the same island time."""
    upsert_series(id, body)
    commit_public_changes()
    return get_editor_series(id)
