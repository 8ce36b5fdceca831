from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tidings.core.models import Model


class ReviewReminder(Model):
    """The island date on which an editor was last mailed about pending items."""

    __tablename__ = "review_reminders"

    editor_id: Mapped[UUID] = mapped_column(
        ForeignKey("editors.id", ondelete="CASCADE"), primary_key=True
    )
    sent_on: Mapped[date]
