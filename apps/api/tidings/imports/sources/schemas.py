import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, RootModel

from tidings.core.concurrency import VersionedInput
from tidings.core.fields import Name, WebUrl
from tidings.core.schemas import ResponseSchema
from tidings.core.towns import Town
from tidings.events.models import EventCategory
from tidings.imports.schemas import ImportCounts
from tidings.venues.schemas import PublicVenue

WEBCAL_SCHEME_PATTERN = re.compile(r"^\s*webcals?:", re.IGNORECASE)


def _replace_webcal_scheme(value: object) -> object:
    return WEBCAL_SCHEME_PATTERN.sub("https:", value) if isinstance(value, str) else value


class ImportSourceInput(VersionedInput):
    name: Name
    url: Annotated[WebUrl, BeforeValidator(_replace_webcal_scheme)] = Field(
        description="An http, https or webcal address. A webcal address is stored as https."
    )
    town: Town = Field(description="The default town. The town of `venueId` takes precedence.")
    venue_id: UUID | None = Field(default=None, description="For events without a location.")
    category: EventCategory = EventCategory.OTHER


class RefreshResult(ResponseSchema):
    """Exactly one of the two fields is null."""

    counts: ImportCounts | None
    error_message: str | None


class EditorImportSource(ResponseSchema):
    id: UUID
    name: str
    url: str
    town: Town
    venue_id: UUID | None
    venue: PublicVenue | None
    category: EventCategory
    is_refreshing: bool = Field(description="A requested refresh has not finished yet.")
    last_refreshed_at: datetime | None
    last_result: RefreshResult | None
    updated_at: datetime


class EditorImportSourceList(RootModel[list[EditorImportSource]]):
    pass
