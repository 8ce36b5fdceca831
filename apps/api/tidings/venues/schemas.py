from datetime import datetime
from uuid import UUID

from pydantic import RootModel

from tidings.core.schemas import ResponseSchema
from tidings.core.towns import Town


class PublicVenue(ResponseSchema):
    id: UUID
    name: str
    town: Town
    address: str | None
    lat: float | None
    lng: float | None
    aliases: list[str]
    updated_at: datetime


class PublicVenueList(RootModel[list[PublicVenue]]):
    pass
