from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response

from tidings.core.content_revision import read_content_revision
from tidings.core.response_cache import serve_cached_json
from tidings.system.operations import build_app_config
from tidings.system.schemas import AppConfig

blueprint = APIBlueprint("system", __name__)


@blueprint.get("/config")
@blueprint.output(AppConfig)
def get_config() -> Response:
    """Get the settings that can change without an app release."""
    return serve_cached_json(build_app_config)


@blueprint.get("/health")
@blueprint.output({}, status_code=204)
def check_health() -> Response:
    """Return 204 if the database answers, otherwise 503."""
    read_content_revision()
    return Response(status=HTTPStatus.NO_CONTENT, headers={"Cache-Control": "no-store"})
