from datetime import datetime
from uuid import UUID

from pydantic import RootModel

from tidings.core.schemas import ResponseSchema
from tidings.core.towns import Town
from tidings.guides.models import GuideCategory, Season


class PublicGuidePlace(ResponseSchema):
    id: UUID
    guide_id: UUID
    name: str
    town: Town | None
    url: str | None
    phone: str | None


class PublicGuide(ResponseSchema):
    id: UUID
    title: str
    category: GuideCategory
    seasons: list[Season]
    body_markdown: str
    author_name: str | None
    cover_url: str | None
    illustration_key: str
    places: list[PublicGuidePlace]
    updated_at: datetime


class PublicGuideList(RootModel[list[PublicGuide]]):
    pass
