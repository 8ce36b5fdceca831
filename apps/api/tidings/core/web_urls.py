"""Validates web addresses as people type them."""

import re

from pydantic import HttpUrl, ValidationError

MAX_URL_LENGTH = 2000
# The pattern has no dot, so that "example.com:8080" is a host and a port.
SCHEME_PATTERN = re.compile(r"[A-Za-z][A-Za-z0-9+-]*:")
WEB_URL_PATTERN = re.compile(r"https?://[^\s/\\]\S*")
INVALID_URL_MESSAGE = "Enter a web address, like https://example.com."


def normalize_web_url(text: str) -> str:
    """Return `text` with a lowercase http(s) scheme, which defaults to https."""
    scheme = SCHEME_PATTERN.match(text)
    url = scheme[0].lower() + text[scheme.end() :] if scheme else f"https://{text}"
    if len(url) > MAX_URL_LENGTH:
        raise ValueError("This web address is too long.")
    try:
        parsed_url = HttpUrl(url)
    except ValidationError as error:
        raise ValueError(INVALID_URL_MESSAGE) from error

    # With "https://" in front, a single word or an email address also parses as a URL.
    is_single_word = not scheme and "." not in (parsed_url.host or "").strip(".")
    if is_single_word or parsed_url.username or not WEB_URL_PATTERN.fullmatch(url):
        raise ValueError(INVALID_URL_MESSAGE)
    return url
