from sqlalchemy.orm import Mapped, mapped_column

from tidings.core.models import Record


class Editor(Record):
    __tablename__ = "editors"

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # Incrementing token_version revokes every access token issued before.
    token_version: Mapped[int] = mapped_column(default=0)
