from apiflask import APIBlueprint
from flask import Response

from tidings.core.response_cache import serve_cached_json
from tidings.venues.operations import list_public_venues
from tidings.venues.schemas import PublicVenueList

blueprint = APIBlueprint("venues", __name__)


@blueprint.get("/venues")
@blueprint.output(PublicVenueList)
def list_venues() -> Response:
    """List the venues by name."""
    return serve_cached_json(list_public_venues)
