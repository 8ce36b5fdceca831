from collections.abc import Mapping
from datetime import date, time, timedelta
from math import ceil
from typing import get_args

from dev.sample_data.templates import EventTemplate, SeriesTemplate, Weekday, read_data_file
from tidings.core.island_time import combine_island_time
from tidings.core.statuses import ReviewStatus
from tidings.core.towns import Town
from tidings.events.models import Event, EventSource
from tidings.seed.data_files import build_seed_id
from tidings.venues.models import Venue

# This town has no event today, so its filter shows the nearby-towns card. Only series use it.
EMPTY_TOWN = Town.CHILMARK
WEEKDAYS = get_args(Weekday)


def build_event(template: EventTemplate, base_date: date, venues: Mapping[str, Venue]) -> Event:
    venue = venues[template.venue]
    start_date = base_date + timedelta(days=template.day_offset)
    end_date = start_date + timedelta(days=template.end_day_offset)
    return Event(
        id=build_seed_id(f"{template.title}/{start_date}"),
        title=template.title,
        starts_at=combine_island_time(start_date, template.start_time),
        ends_at=combine_island_time(end_date, template.end_time),
        all_day=template.start_time == template.end_time == time.min,
        town=venue.town,
        place=venue.name,
        address=venue.address,
        lat=venue.lat,
        lng=venue.lng,
        category=template.category,
        price_text=template.price_text,
        url=template.url,
        phone=template.phone,
        description=template.description,
        status=ReviewStatus.APPROVED,
        schedule_status=template.schedule_status,
        schedule_status_note=template.schedule_status_note,
        source=EventSource.EDITOR,
    )


def build_single_events(today: date, last_date: date, venues: Mapping[str, Venue]) -> list[Event]:
    templates = read_data_file("single_events.toml", dict[str, EventTemplate])
    events = [build_event(template, today, venues) for template in templates.values()]
    return [event for event in events if event.starts_at.date() <= last_date]


def build_series_events(today: date, last_date: date, venues: Mapping[str, Venue]) -> list[Event]:
    dates = [today + timedelta(days=offset) for offset in range((last_date - today).days + 1)]
    events = []
    for key, template in read_data_file("series.toml", dict[str, SeriesTemplate]).items():
        series_id = build_seed_id(f"series/{key}")
        candidate_dates = dates[1:] if venues[template.venue].town == EMPTY_TOWN else dates
        for day in candidate_dates:
            if _has_occurrence(template, day):
                event = build_event(template, day, venues)
                event.series_id = series_id
                events.append(event)
    return events


def _has_occurrence(template: SeriesTemplate, day: date) -> bool:
    return (
        WEEKDAYS[day.weekday()] in template.weekdays
        and day.month in template.months
        and ceil(day.day / 7) in template.weeks_of_month
    )
