from apiflask import APIBlueprint
from flask import Response

from tidings.core.response_cache import serve_cached_json
from tidings.sponsors.operations import list_active_sponsors
from tidings.sponsors.schemas import PublicSponsorList, SponsorQuery

blueprint = APIBlueprint("sponsors", __name__)


@blueprint.get("/sponsors")
@blueprint.input(SponsorQuery, location="query", arg_name="query")
@blueprint.output(PublicSponsorList)
def list_sponsors(query: SponsorQuery) -> Response:
    """List the sponsors that are active today."""
    return serve_cached_json(lambda: list_active_sponsors(query.slot), parameters=query)
