from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tidings.core.island_time import get_current_time
from tidings.core.models import Record, build_enum_type
from tidings.core.statuses import ReviewStatus
from tidings.core.towns import Town
from tidings.events.models import Event, EventCategory
from tidings.venues.models import Venue

# A requested refresh that has not finished by then was lost with its worker.
REFRESH_TIMEOUT = timedelta(minutes=3)


class ImportSource(Record):
    """A subscription to an iCalendar feed, with the defaults for its events."""

    __tablename__ = "import_sources"

    name: Mapped[str]
    url: Mapped[str]
    town: Mapped[Town] = mapped_column(build_enum_type(Town))
    venue_id: Mapped[UUID | None] = mapped_column(ForeignKey("venues.id", ondelete="SET NULL"))
    category: Mapped[EventCategory] = mapped_column(build_enum_type(EventCategory))
    # A refresh writes these three without changing updated_at, the version that editors hold.
    refresh_requested_at: Mapped[datetime | None]
    last_refreshed_at: Mapped[datetime | None]
    last_result: Mapped[dict[str, object] | None] = mapped_column(JSONB)

    venue: Mapped[Venue | None] = relationship(lazy="selectin")

    @property
    def is_refreshing(self) -> bool:
        requested_at = self.refresh_requested_at
        return requested_at is not None and get_current_time() - requested_at < REFRESH_TIMEOUT


class ImportRecord(Record):
    """What a source last stated about one occurrence.

    It outlives its event, so that a deleted event is not imported again.
    """

    __tablename__ = "import_records"

    # Digests, because a UID can exceed the size limit of an index entry.
    source_key: Mapped[UUID] = mapped_column(unique=True)
    content_key: Mapped[UUID] = mapped_column(index=True)
    source_values: Mapped[dict[str, object]] = mapped_column(JSONB)
    # The file's name, or the feed's name at the time of the import.
    source_name: Mapped[str]
    source_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("import_sources.id", ondelete="SET NULL"), index=True
    )
    # Shared by the records of imports that have an entry in common. Names cannot identify a
    # calendar: every Google export is "basic.ics", and every Outlook calendar is "Calendar".
    calendar_id: Mapped[UUID] = mapped_column(index=True)
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="SET NULL"), unique=True
    )
    # The town that was assumed because the location matched no venue or town.
    assumed_town: Mapped[Town | None] = mapped_column(build_enum_type(Town))

    event: Mapped[Event | None] = relationship()


class SourceChange(StrEnum):
    CHANGED = "changed"
    CANCELED = "canceled"
    REMOVED = "removed"


class SourceUpdate(Record):
    """A change at the source that takes effect only when an editor approves it."""

    __tablename__ = "source_updates"
    __table_args__ = (
        Index(
            "ix_source_updates_pending_event_id",
            "event_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    status: Mapped[ReviewStatus] = mapped_column(build_enum_type(ReviewStatus))
    change: Mapped[SourceChange] = mapped_column(build_enum_type(SourceChange))
    # EventDetail values. Only these details of proposed_values are applied.
    details: Mapped[list[str]] = mapped_column(ARRAY(Text))
    proposed_values: Mapped[dict[str, object]] = mapped_column(JSONB)
    # The event's values before the approval, from which it is undone.
    previous_values: Mapped[dict[str, object] | None] = mapped_column(JSONB)

    event: Mapped[Event] = relationship(lazy="selectin")

    @property
    def title(self) -> str:
        return self.event.title
