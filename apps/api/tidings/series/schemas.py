from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from tidings.core.fields import IslandDate
from tidings.core.schemas import RequestSchema, ResponseSchema
from tidings.events.editor_schemas import EditorEvent, EventInput

MAX_OCCURRENCE_COUNT = 366


def _sort_unique_dates(dates: list[date]) -> list[date]:
    return sorted(set(dates))


OccurrenceDates = Annotated[
    list[IslandDate],
    Field(min_length=1, max_length=MAX_OCCURRENCE_COUNT),
    AfterValidator(_sort_unique_dates),
]


class SeriesInput(RequestSchema):
    """To change a series, `event.updatedAt` is the series' `updatedAt`."""

    event: EventInput
    occurrence_dates: OccurrenceDates


class EditorSeries(ResponseSchema):
    id: UUID
    events: list[EditorEvent]
    reference_event: EditorEvent = Field(
        description="A save copies to every date only the fields that differ from this event."
    )
    updated_at: datetime
