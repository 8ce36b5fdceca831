"""Lists, saves and deletes weekends for editors."""

from uuid import UUID

from sqlalchemy import case, select

from tidings.core.concurrency import (
    apply_changes,
    check_not_deleted,
    check_version,
    find_changes,
    find_for_update,
)
from tidings.core.database import db
from tidings.core.date_window import check_max_date, check_min_date
from tidings.core.errors import FieldError
from tidings.core.island_time import get_current_date
from tidings.core.listings import check_initial_status
from tidings.core.paging import PageQuery, build_search_condition, load_page
from tidings.sponsors.models import Sponsor
from tidings.weekends.editor_schemas import EditorWeekendPage, WeekendInput
from tidings.weekends.models import Weekend
from tidings.weekends.schedule import (
    build_schedule,
    check_schedule,
    is_same_schedule,
    set_linked_events,
)


def search_weekends(query: PageQuery) -> EditorWeekendPage:
    upcoming_start = case((Weekend.end_date >= get_current_date(), Weekend.start_date))
    statement = (
        select(Weekend)
        .where(build_search_condition(query.search, Weekend.title))
        .order_by(upcoming_start.nulls_last(), Weekend.start_date.desc(), Weekend.title, Weekend.id)
    )
    return load_page(EditorWeekendPage, statement, query)


def upsert_weekend(weekend_id: UUID, body: WeekendInput) -> Weekend:
    weekend = find_for_update(Weekend, weekend_id)
    if weekend is None:
        return _create_weekend(weekend_id, body)
    if changes := _find_weekend_changes(weekend, body):
        check_version(weekend.updated_at, body.updated_at)
        _check_weekend(body, allow_past=weekend.start_date <= get_current_date())
        apply_changes(weekend, changes)
        db.session.flush()
        set_linked_events(weekend_id, body.schedule)
    return weekend


def unlink_and_delete_weekend(weekend_id: UUID) -> None:
    if weekend := find_for_update(Weekend, weekend_id):
        set_linked_events(weekend_id, [])
        db.session.delete(weekend)
        db.session.flush()


def _create_weekend(weekend_id: UUID, body: WeekendInput) -> Weekend:
    check_not_deleted(body.updated_at)
    check_initial_status(body.status, "status")
    _check_weekend(body, allow_past=False)
    weekend = Weekend(
        **body.model_dump(exclude={"schedule"}),
        id=weekend_id,
        status=body.status,
        schedule=build_schedule(body.schedule),
    )
    db.session.add(weekend)
    db.session.flush()
    set_linked_events(weekend_id, body.schedule)
    return weekend


def _find_weekend_changes(weekend: Weekend, body: WeekendInput) -> dict[str, object]:
    changes = find_changes(weekend, body.model_dump(exclude={"schedule"}))
    if not is_same_schedule(weekend.schedule, body.schedule):
        changes["schedule"] = build_schedule(body.schedule)
    if "start_date" in changes or "end_date" in changes:
        changes["has_projected_dates"] = False
    return changes


def _check_weekend(body: WeekendInput, *, allow_past: bool) -> None:
    check_max_date(body.start_date, "startDate")
    if not allow_past:
        check_min_date(body.end_date, "endDate")
    if body.sponsor_id and db.session.get(Sponsor, body.sponsor_id) is None:
        raise FieldError("sponsorId", "This sponsor no longer exists. Choose another.")
    check_schedule(body)
