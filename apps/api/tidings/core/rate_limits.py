"""Rate limits, counted per client address unless a route passes its own `key_func`.

A route opts in with `@limiter.limit(rate, error_message=...)`; the app shows that message.
GET requests are never limited.
"""

import hmac
from http import HTTPStatus

from flask import Flask, request
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address

from tidings.core.redis_options import REQUEST_REDIS_OPTIONS
from tidings.core.settings import get_settings


def hash_rate_limit_key(value: str) -> str:
    """Return a keyed hash of `value`, so that Redis and the logs hold no IP or email address."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), f"rate-limit:{value}".encode(), "sha256").hexdigest()


limiter = Limiter(lambda: hash_rate_limit_key(get_remote_address()))


@limiter.request_filter
def _is_read_request() -> bool:
    """Exempt reads before the limiter resolves their limits or checks whether Redis is back."""
    return request.method == "GET"


def init_rate_limits(app: Flask, redis_url: str) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=redis_url,
        RATELIMIT_STORAGE_OPTIONS=REQUEST_REDIS_OPTIONS,
        # While Redis is down, each process counts on its own.
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        # That fallback does not cover a counter that is incremented after the response.
        RATELIMIT_SWALLOW_ERRORS=True,
    )
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, _handle_rate_limit_error)


def _handle_rate_limit_error(error: RateLimitExceeded) -> tuple[dict[str, str], int]:
    return {"message": str(error.description)}, HTTPStatus.TOO_MANY_REQUESTS
