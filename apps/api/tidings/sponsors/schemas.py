from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import RootModel

from tidings.core.fields import NORMALIZE_OPTIONAL_TEXT
from tidings.core.schemas import RequestSchema, ResponseSchema
from tidings.sponsors.models import SponsorSlot


class SponsorQuery(RequestSchema):
    slot: Annotated[SponsorSlot | None, NORMALIZE_OPTIONAL_TEXT] = None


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
