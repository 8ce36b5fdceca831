from collections.abc import Mapping, Sequence
from datetime import date, timedelta

from dev.sample_data.events import build_event
from dev.sample_data.templates import ScheduleTemplate, WeekendTemplate, read_data_file
from tidings.core.database import db
from tidings.core.statuses import ReviewStatus
from tidings.events.models import Event
from tidings.seed.data_files import build_seed_id, read_weekends
from tidings.venues.models import Venue
from tidings.weekends.models import ScheduleItem, Weekend

FEATURED_WEEKEND_KEYS = [
    "agricultural-fair-2027",
    "grand-illumination-2027",
    "derby-2027",
    "christmas-in-edgartown-2027",
]
SPONSORED_WEEKEND_KEY = "agricultural-fair-2027"
WEEKEND_SPONSOR_KEY = "up-island-bakery"


def add_weekends(today: date) -> list[Weekend]:
    """Add the seeded and the invented weekends as approved. The next one is always featured."""
    invented_weekends = [
        Weekend(id=build_seed_id(key), **template.model_dump())
        for key, template in read_data_file("weekends.toml", dict[str, WeekendTemplate]).items()
    ]
    weekends = sorted(read_weekends() + invented_weekends, key=lambda weekend: weekend.start_date)
    upcoming_ids = [weekend.id for weekend in weekends if weekend.start_date >= today]
    featured_ids = {*upcoming_ids[:1], *map(build_seed_id, FEATURED_WEEKEND_KEYS)}
    for weekend in weekends:
        weekend.status = ReviewStatus.APPROVED
        weekend.has_projected_dates = False
        weekend.featured = weekend.id in featured_ids
        if weekend.id == build_seed_id(SPONSORED_WEEKEND_KEY):
            weekend.sponsor_id = build_seed_id(WEEKEND_SPONSOR_KEY)
    db.session.add_all(weekends)
    db.session.flush()
    return weekends


def add_schedules(weekends: Sequence[Weekend], venues: Mapping[str, Venue]) -> None:
    weekends_by_id = {weekend.id: weekend for weekend in weekends}
    items = []
    for key, schedule in read_data_file("schedules.toml", dict[str, ScheduleTemplate]).items():
        weekend = weekends_by_id[build_seed_id(key)]
        items += _build_unlinked_items(schedule, weekend)
        for template in schedule.events:
            event = build_event(template, weekend.start_date, venues)
            event.weekend_id = weekend.id
            db.session.add(event)
            items.append(_build_linked_item(event))
    # No ORM relationship orders these inserts, and the items reference the events.
    db.session.flush()
    db.session.add_all(items)


def _build_unlinked_items(schedule: ScheduleTemplate, weekend: Weekend) -> list[ScheduleItem]:
    return [
        ScheduleItem(
            id=build_seed_id(f"schedule-item/{weekend.id}/{index}"),
            weekend_id=weekend.id,
            day=weekend.start_date + timedelta(days=template.day_offset),
            **template.model_dump(exclude={"day_offset"}),
        )
        for index, template in enumerate(schedule.items)
    ]


def _build_linked_item(event: Event) -> ScheduleItem:
    return ScheduleItem(
        id=build_seed_id(f"schedule-item/{event.id}"),
        weekend_id=event.weekend_id,
        day=event.starts_at.date(),
        time=f"{event.starts_at:%H:%M}",
        title=event.title,
        place=event.place,
        event_id=event.id,
    )
