from apiflask import APIBlueprint
from flask import Response

from tidings.core.response_cache import serve_cached_json
from tidings.weekends.operations import list_public_weekends
from tidings.weekends.schemas import PublicWeekendList

blueprint = APIBlueprint("weekends", __name__)


@blueprint.get("/weekends")
@blueprint.output(PublicWeekendList)
def list_weekends() -> Response:
    """List the approved weekends that have not ended, with their schedules."""
    return serve_cached_json(list_public_weekends)
