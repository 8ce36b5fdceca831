"""The editor account of the development database."""

from sqlalchemy import select
from werkzeug.security import generate_password_hash

from tidings.auth.models import Editor
from tidings.core.database import db

TEST_EDITOR_EMAIL = "editor@example.com"
TEST_EDITOR_PASSWORD = "harbor-lights-2027"


def ensure_test_editor() -> None:
    """Create the test editor unless it exists. An existing one keeps its password."""
    if db.session.scalar(select(Editor).filter_by(email=TEST_EDITOR_EMAIL)) is None:
        password_hash = generate_password_hash(TEST_EDITOR_PASSWORD)
        db.session.add(Editor(email=TEST_EDITOR_EMAIL, password_hash=password_hash))
        db.session.commit()
