from apiflask import APIBlueprint
from flask import Response

from tidings.core.response_cache import serve_cached_json
from tidings.guides.operations import list_public_guides
from tidings.guides.schemas import PublicGuideList

blueprint = APIBlueprint("guides", __name__)


@blueprint.get("/guides")
@blueprint.output(PublicGuideList)
def list_guides() -> Response:
    """List the published guides with their places, most recently updated first."""
    return serve_cached_json(list_public_guides)
