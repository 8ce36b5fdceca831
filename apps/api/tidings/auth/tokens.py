"""Issues and verifies editors' bearer tokens."""

from datetime import timedelta
from uuid import UUID

from apiflask import HTTPTokenAuth
from flask import Flask
from flask_jwt_extended import JWTManager, create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import InvalidTokenError, Key

from tidings.auth.models import Editor
from tidings.core.database import db

TOKEN_LIFETIME = timedelta(days=30)

editor_auth = HTTPTokenAuth()


def init_tokens(app: Flask, secret_key: str) -> None:
    app.config["JWT_ACCESS_TOKEN_EXPIRES"] = TOKEN_LIFETIME
    app.config["JWT_SECRET_KEY"] = Key.from_secret(secret_key, "HS256")
    JWTManager(app)
    editor_auth.verify_token(_authenticate_token)


def issue_access_token(editor: Editor) -> str:
    token: str = create_access_token(
        str(editor.id), additional_claims={"version": editor.token_version}
    )
    return token


def get_current_editor() -> Editor:
    """Return the signed-in editor. The route must be protected by `editor_auth`."""
    editor = editor_auth.current_user
    assert isinstance(editor, Editor)
    return editor


def _authenticate_token(token: str) -> Editor | None:
    try:
        claims = decode_token(token)
    except (InvalidTokenError, JWTExtendedException):
        return None
    editor = db.session.get(Editor, UUID(claims["sub"]))
    return editor if editor and editor.token_version == claims["version"] else None
