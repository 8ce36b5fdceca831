"""Base classes for the ORM models. CHECK constraints are defined in the migrations."""

from datetime import datetime
from enum import StrEnum
from typing import ClassVar, TypeVar
from uuid import UUID, uuid4

from pydantic.alias_generators import to_snake
from sqlalchemy import DateTime, Enum, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from tidings.core.island_time import get_current_time


class Model(DeclarativeBase):
    type_annotation_map: ClassVar = {str: Text, datetime: DateTime(timezone=True)}


class Record(Model):
    """A row with a UUID primary key and modification timestamps."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )


RecordT = TypeVar("RecordT", bound=Record)


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Map `enum_class` to the PostgreSQL enum type that has its name in snake case."""
    return Enum(
        enum_class,
        name=to_snake(enum_class.__name__),
        values_callable=lambda members: [member.value for member in members],
    )
