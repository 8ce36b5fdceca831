from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tidings.core.models import Model, Record, build_enum_type
from tidings.core.towns import Town


class GuideCategory(StrEnum):
    FIRST_VISIT = "firstVisit"
    ITINERARY = "itinerary"
    WEDDING = "wedding"
    KIDS = "kids"
    RAINY_DAY = "rainyDay"


class Season(StrEnum):
    WINTER = "winter"
    SPRING = "spring"
    SUMMER = "summer"
    FALL = "fall"


class GuidePlace(Model):
    __tablename__ = "guide_places"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    guide_id: Mapped[UUID] = mapped_column(ForeignKey("guides.id", ondelete="CASCADE"), index=True)
    sort_index: Mapped[int]
    name: Mapped[str]
    town: Mapped[Town | None] = mapped_column(build_enum_type(Town))
    url: Mapped[str | None]
    phone: Mapped[str | None]


class Guide(Record):
    __tablename__ = "guides"

    title: Mapped[str]
    category: Mapped[GuideCategory] = mapped_column(build_enum_type(GuideCategory))
    seasons: Mapped[list[Season]] = mapped_column(ARRAY(build_enum_type(Season)))
    body_markdown: Mapped[str]
    author_name: Mapped[str | None]
    cover_url: Mapped[str | None]
    illustration_key: Mapped[str]
    published: Mapped[bool] = mapped_column(default=False)

    places: Mapped[list[GuidePlace]] = relationship(
        cascade="all, delete-orphan", lazy="selectin", order_by=GuidePlace.sort_index
    )
