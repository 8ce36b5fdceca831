"""Requests for a reset code, and their redemption."""

from datetime import timedelta

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert

from tidings.auth.models import Editor, PasswordReset
from tidings.auth.operations import verify_secret
from tidings.core.database import db
from tidings.core.island_time import get_current_time

RESET_LIFETIME_MINUTES = 30
MAX_ATTEMPT_COUNT = 5


def request_password_reset(email: str) -> None:
    """Replace any earlier request for `email`. An unknown address runs the same statement."""
    expires_at = get_current_time() + timedelta(minutes=RESET_LIFETIME_MINUTES)
    new_row = select(Editor.id, literal(expires_at), literal(0)).where(Editor.email == email)
    db.session.execute(
        insert(PasswordReset)
        .from_select(["editor_id", "expires_at", "attempt_count"], new_row)
        .on_conflict_do_update(
            index_elements=[PasswordReset.editor_id],
            set_={"expires_at": expires_at, "attempt_count": 0, "code_hash": None},
        )
    )


def authenticate_reset_code(email: str, code: str) -> Editor | None:
    """Return the editor if `code` is valid. Counts an attempt, so commit after a failure too."""
    # The row lock keeps concurrent requests from exceeding the attempts or reusing the code.
    reset = db.session.scalar(
        select(PasswordReset)
        .join(PasswordReset.editor)
        .where(
            Editor.email == email,
            PasswordReset.expires_at > get_current_time(),
            PasswordReset.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .with_for_update(of=PasswordReset)
    )
    is_valid = verify_secret(reset.code_hash if reset else None, code)
    if reset is None:
        return None
    reset.attempt_count += 1
    return reset.editor if is_valid else None
