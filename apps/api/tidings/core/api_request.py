from http import HTTPStatus

from apiflask import HTTPError
from flask import Request


class ApiRequest(Request):
    """Parses an empty body as `{}`, so that a body with only optional fields can be omitted."""

    def on_json_loading_failed(self, e: ValueError | None) -> dict[str, object]:
        if self.get_data():
            raise HTTPError(HTTPStatus.UNPROCESSABLE_ENTITY, "The request body is not valid JSON.")
        return {}
