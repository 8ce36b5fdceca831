"""The editor account of the development database."""

from tidings.auth.operations import create_editor, find_editor
from tidings.core.database import db

TEST_EDITOR_EMAIL = "editor@example.com"
TEST_EDITOR_PASSWORD = "harbor-lights-2027"


def ensure_test_editor() -> None:
    """Create the test editor unless it exists. An existing one keeps its password."""
    if find_editor(TEST_EDITOR_EMAIL) is None:
        create_editor(TEST_EDITOR_EMAIL, TEST_EDITOR_PASSWORD)
        db.session.commit()
