"""Checks every operation in openapi.json. One that is not listed here must require a token."""

import json
import re
from datetime import timedelta
from uuid import uuid4

import jwt
import pytest

from dev.settings import API_DIRECTORY
from tidings.auth.operations import revoke_tokens
from tidings.core.database import db

PUBLIC_OPERATIONS = {
    "GET /config",
    "GET /events",
    "GET /events/{id}",
    "GET /guides",
    "GET /health",
    "GET /holidays",
    "GET /imports/template.csv",
    "GET /sponsors",
    "GET /submissions/{id}",
    "GET /uploads/{id}.webp",
    "GET /venues",
    "GET /weekends",
    "POST /analytics",
    "POST /auth/login",
    "POST /auth/reset-code",
    "POST /auth/reset-password",
    "POST /submissions",
}
# Views from these packages serve public pages and files, not the JSON API.
UNDOCUMENTED_PACKAGES = ("tidings.sharing.", "apiflask.", "flask.", "dev.")

OPENAPI_PATHS = json.loads((API_DIRECTORY / "openapi.json").read_bytes())["paths"]
ALL_OPERATIONS = {
    f"{method.upper()} {path}" for path, path_item in OPENAPI_PATHS.items() for method in path_item
}
EDITOR_OPERATIONS = sorted(ALL_OPERATIONS - PUBLIC_OPERATIONS)


def is_refused(client, operation, token):
    method, path = re.sub(r"\{\w+\}", str(uuid4()), operation).split()
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return client.open(path, method=method, headers=headers).status_code == 401


def find_unprotected_operations(client, token):
    return [
        operation for operation in EDITOR_OPERATIONS if not is_refused(client, operation, token)
    ]


def test_refuses_a_missing_token(client):
    assert find_unprotected_operations(client, None) == []


@pytest.mark.parametrize("malformed_token", ["undefined", "a.b.c", "token=1", "café"])
def test_refuses_a_malformed_token(client, malformed_token):
    assert find_unprotected_operations(client, malformed_token) == []


def test_refuses_a_token_signed_with_another_key(client, token):
    claims = jwt.decode(token, options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.from_secret("x" * 32, "HS256"))

    assert find_unprotected_operations(client, forged_token) == []


def test_refuses_an_expired_token(client, token, clock):
    clock.shift(timedelta(days=30, seconds=1))

    assert find_unprotected_operations(client, token) == []


def test_refuses_a_revoked_token(client, editor, token):
    revoke_tokens(editor)
    db.session.commit()

    assert find_unprotected_operations(client, token) == []


@pytest.mark.parametrize("operation", EDITOR_OPERATIONS)
def test_accepts_a_valid_token(client, token, operation):
    assert not is_refused(client, operation, token)


def test_openapi_file_lists_every_api_route(app):
    operations = {
        method + " " + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if not app.view_functions[rule.endpoint].__module__.startswith(UNDOCUMENTED_PACKAGES)
    }

    assert operations == ALL_OPERATIONS
