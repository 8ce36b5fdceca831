"""The shapes of the TOML files in data/."""

import tomllib
from datetime import date, time
from pathlib import Path
from typing import Literal, TypeVar

from pydantic import BaseModel, ConfigDict, TypeAdapter

from tidings.core.statuses import ScheduleStatus
from tidings.core.towns import Town
from tidings.events.models import EventCategory

DATA_DIRECTORY = Path(__file__).parent / "data"

EntryT = TypeVar("EntryT")
Weekday = Literal["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"]


class Template(BaseModel):
    model_config = ConfigDict(extra="forbid")


class EventTemplate(Template):
    title: str
    # The name of a seeded venue.
    venue: str
    category: EventCategory
    # Days after the base date: today, an occurrence date, or the first day of a weekend.
    day_offset: int = 0
    # Days from the start date to the date of end_time.
    end_day_offset: int = 0
    # Both times are midnight for an all-day event.
    start_time: time = time.min
    end_time: time = time.min
    price_text: str | None = None
    url: str | None = None
    phone: str | None = None
    description: str
    schedule_status: ScheduleStatus = ScheduleStatus.SCHEDULED
    schedule_status_note: str | None = None


class SeriesTemplate(EventTemplate):
    weekdays: list[Weekday]
    months: list[int] = list(range(1, 13))
    # 1 is the first such weekday of a month.
    weeks_of_month: list[int] = [1, 2, 3, 4, 5]


class SubmissionTemplate(EventTemplate):
    contact: str | None = None


class FeedEventTemplate(EventTemplate):
    """An event in a feed, where `venue` is free text."""

    # The start and end under which the event is listed, if the feed has moved it since.
    listed_times: tuple[time, time] | None = None


class FeedTemplate(Template):
    # The defaults of the import source, which is named after the venue.
    venue: str
    category: EventCategory
    events: list[FeedEventTemplate]


class WeekendTemplate(Template):
    title: str
    start_date: date
    end_date: date
    town: Town
    illustration_key: str
    url: str
    description: str


class ScheduleItemTemplate(Template):
    day_offset: int
    time: str | None = None
    title: str
    place: str | None = None


class ScheduleTemplate(Template):
    items: list[ScheduleItemTemplate] = []
    # Each becomes an event and a schedule item that links to it.
    events: list[EventTemplate] = []


def read_data_file(file_name: str, file_type: type[dict[str, EntryT]]) -> dict[str, EntryT]:
    entries = tomllib.loads((DATA_DIRECTORY / file_name).read_text("utf-8"))
    return TypeAdapter(file_type).validate_python(entries)
