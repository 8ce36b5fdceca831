"""Converts every error to the JSON body `{message, fieldErrors?}`."""

from http import HTTPStatus

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify
from pydantic import ValidationError
from sqlalchemy import exc
from werkzeug.exceptions import RequestEntityTooLarge

from tidings.core.schemas import ResponseSchema
from tidings.core.validation_messages import format_field_error, format_summary


class ApiError(ResponseSchema):
    message: str
    field_errors: dict[str, str] | None = None


class FieldError(HTTPError):
    """A 422 response for one field. `field_path` is its dotted, camelCase path in the request."""

    def __init__(self, field_path: str, message: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, message, detail={field_path: message})


def register_error_handlers(app: APIFlask) -> None:
    app.config["HTTP_ERROR_SCHEMA"] = ApiError.model_json_schema()
    app.config["VALIDATION_ERROR_SCHEMA"] = ApiError.model_json_schema()
    app.error_processor(_handle_http_error)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_request)
    app.register_error_handler(RecursionError, _handle_recursion_error)
    app.register_error_handler(exc.OperationalError, _handle_database_outage)
    app.register_error_handler(exc.TimeoutError, _handle_database_outage)


def _handle_http_error(error: HTTPError) -> Response:
    if isinstance(error.__cause__, ValidationError):
        body = _describe_validation_error(error.__cause__)
    else:
        body = ApiError(message=str(error.message), field_errors=error.detail or None)
    response = jsonify(body.model_dump(exclude_none=True))
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response


def _describe_validation_error(error: ValidationError) -> ApiError:
    details = error.errors()
    return ApiError(
        message=format_summary(details[0]),
        field_errors={
            ".".join(map(str, detail["loc"])): format_field_error(detail) for detail in details
        },
    )


def _handle_oversized_request(_error: RequestEntityTooLarge) -> Response:
    message = "This is too much to send at once. Shorten it and try again."
    return _handle_http_error(HTTPError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, message))


def _handle_recursion_error(_error: RecursionError) -> Response:
    # The JSON decoder recurses once per nesting level.
    message = "The request body is nested too deeply."
    return _handle_http_error(HTTPError(HTTPStatus.UNPROCESSABLE_ENTITY, message))


def _handle_database_outage(error: exc.SQLAlchemyError) -> Response:
    current_app.logger.error("Database unavailable: %s", error)
    message = "Tidings is unavailable for a moment. Try again shortly."
    return _handle_http_error(HTTPError(HTTPStatus.SERVICE_UNAVAILABLE, message))
