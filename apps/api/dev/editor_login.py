"""The editor account of the development database."""

import json

from dev.settings import API_DIRECTORY
from tidings.auth.operations import create_editor, find_editor
from tidings.core.database import db

# The app's dev entry imports the same file.
TEST_LOGIN: dict[str, str] = json.loads((API_DIRECTORY / "dev" / "test_login.json").read_bytes())
TEST_EDITOR_EMAIL = TEST_LOGIN["email"]
TEST_EDITOR_PASSWORD = TEST_LOGIN["password"]


def ensure_test_editor() -> None:
    """Create the test editor unless it exists. An existing one keeps its password."""
    if find_editor(TEST_EDITOR_EMAIL) is None:
        create_editor(TEST_EDITOR_EMAIL, TEST_EDITOR_PASSWORD)
        db.session.commit()
