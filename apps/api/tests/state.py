"""Resets the application between tests."""

from tidings.core.content_revision import ContentRevision, commit_public_changes
from tidings.core.database import db
from tidings.core.models import Model
from tidings.core.rate_limits import limiter


def reset_state():
    for table in reversed(Model.metadata.sorted_tables):
        if table is not ContentRevision.__table__:
            db.session.execute(table.delete())
    commit_public_changes()
    limiter.reset()
