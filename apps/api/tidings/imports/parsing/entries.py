"""The format-independent result of parsing."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum
from functools import cached_property
from uuid import NAMESPACE_URL, UUID, uuid5

from pydantic import BaseModel, ValidationError

from tidings.core.fields import Timestamp
from tidings.core.island_time import combine_island_time, get_island_date
from tidings.core.towns import Town
from tidings.core.validation_messages import format_summary

PRIVATE_MESSAGE = "It’s a private entry."


class EntryStatus(StrEnum):
    ACTIVE = "active"
    CANCELED = "canceled"
    # No parser returns this; reconciliation sets it on an entry that its feed has dropped.
    REMOVED = "removed"


@dataclass(frozen=True)
class Timing:
    starts_at: datetime
    ends_at: datetime | None
    all_day: bool = False


class SourceValues(BaseModel):
    """One occurrence as its source states it, with normalized text. Import records store it."""

    title: str
    starts_at: Timestamp
    ends_at: Timestamp | None = None
    all_day: bool = False
    location: str = ""
    town: Town | None = None
    coordinates: tuple[float, float] | None = None
    category_names: list[str] = []
    price_text: str | None = None
    url: str | None = None
    phone: str | None = None
    description: str = ""
    status: EntryStatus = EntryStatus.ACTIVE


TownResolver = Callable[[SourceValues], Town]


class SourceEntry(BaseModel):
    # Identifies the occurrence across imports.
    key: str
    # Shared by the occurrences of a repeating event.
    series_key: str | None = None
    row_number: int | None = None
    values: SourceValues

    @cached_property
    def source_key(self) -> UUID:
        """The stored form of `key`. Read it only after parsing, when `key` is final."""
        return hash_key(self.key)


class SkippedEntry(BaseModel):
    title: str | None
    row_number: int | None = None
    reason: str


class ParsedCalendar(BaseModel):
    is_icalendar: bool = False
    entries: list[SourceEntry] = []
    skipped: list[SkippedEntry] = []
    # Kept apart so that years of history are listed after the skips that need attention.
    out_of_range: list[SkippedEntry] = []

    def make_keys_unique(self) -> None:
        """Extend the keys that several entries share, and skip entries that are repeated."""
        self._extend_shared_keys(lambda values: str(get_island_date(values.starts_at)))
        self._extend_shared_keys(
            lambda values: f"{values.starts_at.time()}|{values.title}|{values.location}"
        )
        unique_entries: dict[str, SourceEntry] = {}
        for entry in self.entries:
            if unique_entries.setdefault(entry.key, entry) is not entry:
                self.skipped.append(build_skipped_entry(entry, "This event is listed twice."))
        self.entries = list(unique_entries.values())

    def _extend_shared_keys(self, get_suffix: Callable[[SourceValues], str]) -> None:
        key_counts = Counter(entry.key for entry in self.entries)
        for entry in self.entries:
            if key_counts[entry.key] > 1:
                entry.key += f"|{get_suffix(entry.values)}"


class DateWindow(BaseModel):
    """The inclusive island dates that an import accepts."""

    first_date: date
    last_date: date

    @cached_property
    def starts_at(self) -> datetime:
        return combine_island_time(self.first_date)

    @cached_property
    def ends_at(self) -> datetime:
        return combine_island_time(self.last_date + timedelta(days=1))

    def overlaps(self, timing: Timing) -> bool:
        if timing.starts_at >= self.starts_at:
            return timing.starts_at < self.ends_at
        return timing.ends_at is not None and timing.ends_at > self.starts_at

    def describe_exclusion(self, starts_at: datetime) -> str:
        if starts_at < self.ends_at:
            return "Its date has passed."
        last_date = f"{self.last_date:%B} {self.last_date.day}, {self.last_date.year}"
        return f"It’s after {last_date}, the calendar’s last day."


def hash_key(key: str) -> UUID:
    return uuid5(NAMESPACE_URL, key)


def build_skipped_entry(entry: SourceEntry, reason: str) -> SkippedEntry:
    return SkippedEntry(title=entry.values.title, row_number=entry.row_number, reason=reason)


def describe_entry_error(error: ValueError) -> str:
    return format_summary(error.errors()[0]) if isinstance(error, ValidationError) else str(error)
