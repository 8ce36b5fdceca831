from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from tidings.core.models import Model, Record, build_enum_type
from tidings.core.statuses import ReviewStatus, ScheduleStatus
from tidings.core.towns import Town
from tidings.events.models import Event


class ScheduleItem(Model):
    __tablename__ = "schedule_items"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    weekend_id: Mapped[UUID] = mapped_column(
        ForeignKey("weekends.id", ondelete="CASCADE"), index=True
    )
    day: Mapped[date]
    # Island time as "HH:MM".
    time: Mapped[str | None]
    title: Mapped[str]
    place: Mapped[str | None]
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="SET NULL"), index=True
    )
    # Equal to event_id while that event is approved, otherwise null.
    public_event_id: Mapped[UUID | None] = column_property(
        select(Event.id)
        .where(Event.id == event_id, Event.status == ReviewStatus.APPROVED)
        .correlate_except(Event)
        .scalar_subquery()
    )


class Weekend(Record):
    __tablename__ = "weekends"

    title: Mapped[str]
    start_date: Mapped[date]
    # Inclusive.
    end_date: Mapped[date]
    town: Mapped[Town | None] = mapped_column(build_enum_type(Town))
    description: Mapped[str] = mapped_column(default="")
    url: Mapped[str | None]
    cover_url: Mapped[str | None]
    illustration_key: Mapped[str]
    featured: Mapped[bool] = mapped_column(default=False)
    feature_order: Mapped[int] = mapped_column(default=0)
    status: Mapped[ReviewStatus] = mapped_column(build_enum_type(ReviewStatus))
    # True for a seeded weekend whose dates are extrapolated from previous years.
    has_projected_dates: Mapped[bool] = mapped_column(default=False)
    schedule_status: Mapped[ScheduleStatus] = mapped_column(
        build_enum_type(ScheduleStatus), default=ScheduleStatus.SCHEDULED
    )
    schedule_status_note: Mapped[str | None]
    sponsor_id: Mapped[UUID | None] = mapped_column(ForeignKey("sponsors.id", ondelete="SET NULL"))

    schedule: Mapped[list[ScheduleItem]] = relationship(
        cascade="all, delete-orphan",
        lazy="selectin",
        order_by=(ScheduleItem.day, ScheduleItem.time.nulls_first(), ScheduleItem.title),
    )
