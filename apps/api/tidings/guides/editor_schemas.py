from typing import Annotated

from pydantic import Field, field_validator

from tidings.core.concurrency import VersionedInput
from tidings.core.fields import (
    DEFAULT_ILLUSTRATION_KEY,
    NORMALIZE_TEXT,
    IllustrationKey,
    Name,
    OptionalPhone,
    OptionalShortText,
    OptionalWebUrl,
    Title,
)
from tidings.core.paging import Page
from tidings.core.schemas import RequestSchema
from tidings.core.towns import Town
from tidings.guides.models import GuideCategory, Season
from tidings.guides.schemas import PublicGuide

MAX_BODY_LENGTH = 30_000
MAX_PLACE_COUNT = 100


class GuidePlaceInput(RequestSchema):
    name: Name
    town: Town | None = None
    url: OptionalWebUrl = None
    phone: OptionalPhone = None


class GuideInput(VersionedInput):
    """A guide as an editor saves it, with all its places in display order."""

    title: Title
    category: GuideCategory
    seasons: list[Season] = Field(default=[])
    body_markdown: Annotated[str, Field(max_length=MAX_BODY_LENGTH), NORMALIZE_TEXT]
    author_name: OptionalShortText = None
    cover_url: OptionalWebUrl = None
    illustration_key: IllustrationKey = DEFAULT_ILLUSTRATION_KEY
    published: bool = False
    places: list[GuidePlaceInput] = Field(default=[], max_length=MAX_PLACE_COUNT)

    @field_validator("seasons")
    @classmethod
    def sort_unique_seasons(cls, seasons: list[Season]) -> list[Season]:
        return [season for season in Season if season in seasons]


class EditorGuide(PublicGuide):
    published: bool


class EditorGuidePage(Page[EditorGuide]):
    pass
