from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import FetchedValue, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tidings.core.models import Record, build_enum_type
from tidings.core.statuses import ReviewStatus, ScheduleStatus
from tidings.core.towns import Town


class EventCategory(StrEnum):
    MUSIC = "music"
    ART = "art"
    TALK = "talk"
    KIDS = "kids"
    MARKET = "market"
    OTHER = "other"


class EventSource(StrEnum):
    EDITOR = "editor"
    SUBMISSION = "submission"
    IMPORT = "import"


class Event(Record):
    __tablename__ = "events"
    __table_args__ = (Index("ix_events_status_dates", "status", "first_date", "last_date"),)

    title: Mapped[str]
    starts_at: Mapped[datetime]
    # Exclusive. An all-day event ends at the island midnight after its last day.
    ends_at: Mapped[datetime | None]
    all_day: Mapped[bool] = mapped_column(default=False)
    # The inclusive island dates that list the event. PostgreSQL generates both from the
    # timestamps; an end at or before 05:00 belongs to the previous date.
    first_date: Mapped[date] = mapped_column(
        server_default=FetchedValue(), server_onupdate=FetchedValue()
    )
    last_date: Mapped[date] = mapped_column(
        server_default=FetchedValue(), server_onupdate=FetchedValue()
    )
    town: Mapped[Town] = mapped_column(build_enum_type(Town))
    place: Mapped[str]
    address: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    category: Mapped[EventCategory] = mapped_column(build_enum_type(EventCategory))
    price_text: Mapped[str | None]
    url: Mapped[str | None]
    phone: Mapped[str | None]
    description: Mapped[str] = mapped_column(default="")
    status: Mapped[ReviewStatus] = mapped_column(build_enum_type(ReviewStatus))
    schedule_status: Mapped[ScheduleStatus] = mapped_column(
        build_enum_type(ScheduleStatus), default=ScheduleStatus.SCHEDULED
    )
    schedule_status_note: Mapped[str | None]
    source: Mapped[EventSource] = mapped_column(build_enum_type(EventSource))
    weekend_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("weekends.id", ondelete="SET NULL"), index=True
    )
    series_id: Mapped[UUID | None] = mapped_column(index=True)
