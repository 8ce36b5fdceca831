"""Editor accounts and their passwords."""

from sqlalchemy import delete, select
from werkzeug.security import check_password_hash, generate_password_hash

from tidings.auth.models import Editor, PasswordReset
from tidings.core.database import db


def find_editor(email: str) -> Editor | None:
    return db.session.scalar(select(Editor).where(Editor.email == email))


def create_editor(email: str, password: str) -> None:
    db.session.add(Editor(email=email, password_hash=generate_password_hash(password)))
    db.session.flush()


def authenticate_editor(email: str, password: str) -> Editor | None:
    editor = find_editor(email)
    return editor if verify_secret(editor.password_hash if editor else None, password) else None


def verify_secret(secret_hash: str | None, secret: str) -> bool:
    """Check `secret` against `secret_hash`.

    A missing hash costs the same work, so the response time does not reveal which accounts exist.
    """
    if secret_hash is None:
        generate_password_hash(secret)
        return False
    return check_password_hash(secret_hash, secret)


def set_password(editor: Editor, password: str) -> None:
    """Replace the password of `editor`, which revokes their tokens and any reset code."""
    db.session.execute(delete(PasswordReset).where(PasswordReset.editor_id == editor.id))
    editor.password_hash = generate_password_hash(password)
    revoke_tokens(editor)


def revoke_tokens(editor: Editor) -> None:
    editor.token_version = Editor.token_version + 1
    db.session.flush()
