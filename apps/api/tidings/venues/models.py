from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from tidings.core.models import Record, build_enum_type
from tidings.core.towns import Town


class Venue(Record):
    """A known location. Events copy its fields and keep no reference to it."""

    __tablename__ = "venues"

    name: Mapped[str]
    town: Mapped[Town] = mapped_column(build_enum_type(Town))
    address: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    aliases: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
