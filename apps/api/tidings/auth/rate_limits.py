"""Limits on sign-in requests. Unknown email addresses are counted like known ones."""

from http import HTTPStatus

from flask import Response, request

from tidings.auth.schemas import normalize_email
from tidings.core.rate_limits import hash_rate_limit_key, limiter

TOO_MANY_FAILURES_MESSAGE = "Too many tries. Wait 15 minutes, then try again."
TOO_MANY_CODES_MESSAGE = "You’ve asked for several codes. Use the latest, or try again in an hour."


def _hash_request_email() -> str:
    # The body is valid here, because each limit is applied below the route's `input` decorator.
    return hash_rate_limit_key(normalize_email(request.get_json(force=True)["email"]))


def _is_failure(response: Response) -> bool:
    return response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.UNPROCESSABLE_ENTITY)


limit_failures_by_client = limiter.limit(
    "30 per 15 minutes", deduct_when=_is_failure, error_message=TOO_MANY_FAILURES_MESSAGE
)
limit_failures_by_email = limiter.limit(
    "10 per 15 minutes",
    key_func=_hash_request_email,
    deduct_when=_is_failure,
    error_message=TOO_MANY_FAILURES_MESSAGE,
)
limit_codes_by_client = limiter.limit("20 per hour", error_message=TOO_MANY_CODES_MESSAGE)
limit_codes_by_email = limiter.limit(
    "3 per hour", key_func=_hash_request_email, error_message=TOO_MANY_CODES_MESSAGE
)
