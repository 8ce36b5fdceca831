from datetime import date
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from tidings.core.models import Record, build_enum_type


class SponsorSlot(StrEnum):
    WEEKENDS = "weekends"
    EVENTS = "events"
    GUIDES = "guides"


class Sponsor(Record):
    __tablename__ = "sponsors"

    name: Mapped[str]
    banner_url: Mapped[str]
    link_url: Mapped[str]
    # Inclusive island dates.
    active_from: Mapped[date]
    active_to: Mapped[date]
    slot: Mapped[SponsorSlot] = mapped_column(build_enum_type(SponsorSlot))
