from apiflask import APIBlueprint
from flask import Response

from tidings.core.response_cache import serve_cached_json
from tidings.holidays.operations import list_public_holidays
from tidings.holidays.schemas import HolidayList, HolidayQuery

blueprint = APIBlueprint("holidays", __name__)


@blueprint.get("/holidays")
@blueprint.input(HolidayQuery, location="query", arg_name="query")
@blueprint.output(HolidayList)
def list_holidays(query: HolidayQuery) -> Response:
    """List the public holidays of a year."""
    return serve_cached_json(lambda: list_public_holidays(query.year), parameters=query)
