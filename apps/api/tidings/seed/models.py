from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tidings.core.models import Model


class SeededRecord(Model):
    """The id of a loaded seed entry. It outlives the record, so a deleted one is not reloaded."""

    __tablename__ = "seeded_records"

    id: Mapped[UUID] = mapped_column(primary_key=True)
