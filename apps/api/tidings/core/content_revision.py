"""The content revision: one counter that versions all public content across processes."""

from sqlalchemy import BigInteger, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Mapped, mapped_column

from tidings.core.database import db
from tidings.core.live_updates import emit_content_changed
from tidings.core.models import Model


class ContentRevision(Model):
    __tablename__ = "content_revision"

    singleton: Mapped[bool] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)


def read_content_revision() -> int:
    try:
        return _select_revision()
    except OperationalError as error:
        if not error.connection_invalidated:
            raise
        # The engine saves a round trip by not pinging, so a pooled connection can be stale.
        return _select_revision()


def _select_revision() -> int:
    with db.engines["autocommit"].connect() as connection:
        result = connection.exec_driver_sql("SELECT revision FROM content_revision")
        revision: int = result.scalar_one()
    return revision


def commit_public_changes() -> None:
    """Commit the session, invalidate every process's cached responses and notify open apps."""
    db.session.execute(update(ContentRevision).values(revision=ContentRevision.revision + 1))
    db.session.commit()
    emit_content_changed()
