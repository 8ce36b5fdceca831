from datetime import date
from uuid import UUID

from pydantic import RootModel

from tidings.core.schemas import RequestSchema, ResponseSchema
from tidings.sponsors.models import SponsorSlot


class SponsorQuery(RequestSchema):
    slot: SponsorSlot | None = None


class PublicSponsor(ResponseSchema):
    id: UUID
    name: str
    banner_url: str
    link_url: str
    active_from: date
    active_to: date
    slot: SponsorSlot


class PublicSponsorList(RootModel[list[PublicSponsor]]):
    pass
