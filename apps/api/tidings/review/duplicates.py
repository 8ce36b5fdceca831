"""Finds listed records that resemble pending ones."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Date, Text, and_, func, literal, select, union_all
from sqlalchemy.orm import Mapped, aliased

from tidings.core.database import db
from tidings.core.statuses import ReviewStatus
from tidings.core.title_index import TitleIndex
from tidings.events.models import Event
from tidings.review.schemas import PossibleDuplicate
from tidings.weekends.models import Weekend

DAYS_PER_BATCH = 30


def find_event_duplicates() -> dict[UUID, PossibleDuplicate]:
    """Map pending event ids to a listed event. A title match takes precedence."""
    return _match_by_venue_and_time() | _match_by_day_and_title()


def find_weekend_duplicate(
    weekend: Weekend, listed_weekends: Sequence[Weekend]
) -> PossibleDuplicate | None:
    """Return a listed weekend that overlaps `weekend` and has a similar title."""
    candidates = [
        listed
        for listed in listed_weekends
        if listed.start_date <= weekend.end_date and listed.end_date >= weekend.start_date
    ]
    title_index = TitleIndex(candidate.title for candidate in candidates)
    index = title_index.find_similar_title(weekend.title)
    if index is None:
        return None
    match = candidates[index]
    first_shared_date = max(match.start_date, weekend.start_date)
    return PossibleDuplicate(id=match.id, title=match.title, day=first_shared_date)


def _match_by_venue_and_time() -> dict[UUID, PossibleDuplicate]:
    pending, listed = aliased(Event), aliased(Event)
    is_same_venue_and_time = and_(
        # Implied by starts_at, but only first_date is indexed.
        listed.first_date == pending.first_date,
        listed.starts_at == pending.starts_at,
        listed.town == pending.town,
        _normalize_place(listed.place) == _normalize_place(pending.place),
    )
    statement = (
        select(pending.id, listed.id, listed.title, listed.first_date)
        .join_from(pending, listed, is_same_venue_and_time)
        .where(pending.status == ReviewStatus.PENDING, listed.status == ReviewStatus.APPROVED)
        # All-day events all start at midnight, which says nothing about their time.
        .where(~pending.all_day)
    )
    return {
        pending_id: PossibleDuplicate(id=listed_id, title=title, day=day)
        for pending_id, listed_id, title, day in db.session.execute(statement)
    }


def _match_by_day_and_title() -> dict[UUID, PossibleDuplicate]:
    pending_titles = _load_pending_titles()
    duplicates = {}
    for day, ids, titles in _stream_listed_titles(list(pending_titles)):
        title_index = TitleIndex(titles)
        for pending_id, pending_title in pending_titles[day].items():
            index = title_index.find_similar_title(pending_title)
            if index is not None:
                match = PossibleDuplicate(id=UUID(ids[index]), title=titles[index], day=day)
                duplicates[pending_id] = match
    return duplicates


def _load_pending_titles() -> dict[date, dict[UUID, str]]:
    """Return the titles of the pending events, keyed by first date and then by id."""
    statement = select(Event.first_date, Event.id, Event.title).where(
        Event.status == ReviewStatus.PENDING
    )
    titles: defaultdict[date, dict[UUID, str]] = defaultdict(dict)
    for first_date, event_id, title in db.session.execute(statement):
        titles[first_date][event_id] = title
    return titles


def _stream_listed_titles(days: list[date]) -> Iterable[tuple[date, Sequence[str], Sequence[str]]]:
    """Return each of `days` that has listed events, with their ids and their titles.

    Two text arrays per day load several times faster than one row per event.
    """
    day = func.unnest(literal(days, ARRAY(Date))).column_valued("day")
    listed = select(day.label("day"), Event.id, Event.title).where(
        Event.status == ReviewStatus.APPROVED
    )
    # Equivalent to one BETWEEN, which would compare every day with every single-day event.
    rows = union_all(
        listed.where(Event.first_date == day),
        listed.where(
            Event.first_date < Event.last_date, Event.first_date < day, day <= Event.last_date
        ),
    ).subquery()
    statement = select(
        rows.c.day, func.array_agg(rows.c.id.cast(Text)), func.array_agg(rows.c.title)
    ).group_by(rows.c.day)
    return db.session.execute(statement.execution_options(yield_per=DAYS_PER_BATCH))


def _normalize_place(place: Mapped[str]) -> ColumnElement[str]:
    """Return an SQL expression for `place` in lowercase, without "the" or punctuation."""
    return func.translate(func.replace(func.lower(place), "the ", ""), "’'.,", "")
