from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tidings.core.models import Model, Record


class Editor(Record):
    __tablename__ = "editors"

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # Incrementing token_version revokes every access token issued before.
    token_version: Mapped[int] = mapped_column(default=0)


class PasswordReset(Model):
    """An editor's most recent request for a reset code."""

    __tablename__ = "password_resets"

    editor_id: Mapped[UUID] = mapped_column(
        ForeignKey("editors.id", ondelete="CASCADE"), primary_key=True
    )
    expires_at: Mapped[datetime]
    # None until a task generates and mails the code.
    code_hash: Mapped[str | None]
    attempt_count: Mapped[int]

    editor: Mapped[Editor] = relationship()
