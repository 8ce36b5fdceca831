"""Finds listed records that resemble pending ones."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from rapidfuzz import fuzz, process
from rapidfuzz.utils import default_process
from sqlalchemy import and_, or_, select

from tidings.core.database import db
from tidings.core.statuses import ReviewStatus
from tidings.core.towns import Town
from tidings.events.editor_schemas import EditorEvent
from tidings.events.models import Event
from tidings.review.schemas import PossibleDuplicate
from tidings.weekends.models import Weekend

# Out of 100. Word order is ignored, and a title whose words all occur in the other scores 100.
MIN_TITLE_SIMILARITY = 85


class ListedEvent(NamedTuple):
    id: UUID
    title: str
    starts_at: datetime
    first_date: date
    last_date: date
    town: Town
    place: str


@dataclass
class DayIndex:
    """The listed events of one island date."""

    by_title: dict[str, ListedEvent] = field(default_factory=dict)
    by_venue_and_time: dict[tuple[Town, str, datetime], ListedEvent] = field(default_factory=dict)

    def add_event(self, event: ListedEvent) -> None:
        self.by_title[default_process(event.title)] = event
        self.by_venue_and_time[_get_venue_and_time(event)] = event

    def find_match(self, event: EditorEvent) -> ListedEvent | None:
        if similar_title := _find_similar_title(event.title, list(self.by_title)):
            return self.by_title[similar_title]
        # All-day events all start at midnight, which says nothing about their time.
        return None if event.all_day else self.by_venue_and_time.get(_get_venue_and_time(event))


def find_event_duplicates(events: Sequence[EditorEvent]) -> dict[UUID, PossibleDuplicate]:
    """Map event ids to a listed event with a similar title that day, or the same venue and time."""
    if not events:
        return {}
    day_indexes = _index_listed_events({event.first_date for event in events})
    return {
        event.id: PossibleDuplicate(id=match.id, title=match.title, day=event.first_date)
        for event in events
        if (match := day_indexes[event.first_date].find_match(event))
    }


def find_weekend_duplicate(
    weekend: Weekend, listed_weekends: Sequence[Weekend]
) -> PossibleDuplicate | None:
    """Return a listed weekend that overlaps `weekend` and has a similar title."""
    overlapping_by_title = {
        default_process(listed.title): listed
        for listed in listed_weekends
        if listed.start_date <= weekend.end_date and listed.end_date >= weekend.start_date
    }
    similar_title = _find_similar_title(weekend.title, list(overlapping_by_title))
    if not similar_title:
        return None
    match = overlapping_by_title[similar_title]
    first_shared_date = max(match.start_date, weekend.start_date)
    return PossibleDuplicate(id=match.id, title=match.title, day=first_shared_date)


def _index_listed_events(days: set[date]) -> defaultdict[date, DayIndex]:
    is_multi_day_in_range = and_(
        Event.first_date < Event.last_date,
        Event.first_date <= max(days),
        Event.last_date >= min(days),
    )
    statement = select(*(Event.__table__.c[name] for name in ListedEvent._fields)).where(
        Event.status == ReviewStatus.APPROVED,
        or_(Event.first_date.in_(days), is_multi_day_in_range),
    )
    day_indexes: defaultdict[date, DayIndex] = defaultdict(DayIndex)
    for event in map(ListedEvent._make, db.session.execute(statement).all()):
        day_indexes[event.first_date].add_event(event)
        if event.first_date < event.last_date:
            for day in days:
                if event.first_date < day <= event.last_date:
                    day_indexes[day].add_event(event)
    return day_indexes


def _find_similar_title(title: str, normalized_titles: list[str]) -> str | None:
    match = process.extractOne(
        default_process(title),
        normalized_titles,
        scorer=fuzz.token_set_ratio,
        score_cutoff=MIN_TITLE_SIMILARITY,
    )
    return match[0] if match else None


def _get_venue_and_time(event: ListedEvent | EditorEvent) -> tuple[Town, str, datetime]:
    return event.town, default_process(event.place).removeprefix("the "), event.starts_at
