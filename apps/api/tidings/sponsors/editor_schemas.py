from datetime import date, datetime

from pydantic import ValidationInfo, field_validator

from tidings.core.concurrency import VersionedInput
from tidings.core.fields import IslandDate, Name, WebUrl, validate_date_order
from tidings.core.paging import Page
from tidings.sponsors.models import SponsorSlot
from tidings.sponsors.schemas import PublicSponsor


class SponsorInput(VersionedInput):
    name: Name
    banner_url: WebUrl
    link_url: WebUrl
    active_from: IslandDate
    active_to: IslandDate
    slot: SponsorSlot

    @field_validator("active_to")
    @classmethod
    def validate_active_to(cls, active_to: date, info: ValidationInfo) -> date:
        return validate_date_order(info.data.get("active_from"), active_to)


class EditorSponsor(PublicSponsor):
    updated_at: datetime


class EditorSponsorPage(Page[EditorSponsor]):
    pass
