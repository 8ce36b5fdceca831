"""Reads active sponsors."""

from sqlalchemy import select

from tidings.core.database import db
from tidings.core.island_time import get_current_date
from tidings.sponsors.models import Sponsor, SponsorSlot
from tidings.sponsors.schemas import PublicSponsorList


def list_active_sponsors(slot: SponsorSlot | None) -> PublicSponsorList:
    today = get_current_date()
    statement = (
        select(Sponsor)
        .where(Sponsor.active_from <= today, Sponsor.active_to >= today)
        .order_by(Sponsor.name, Sponsor.id)
    )
    if slot:
        statement = statement.where(Sponsor.slot == slot)
    return PublicSponsorList.model_validate(db.session.scalars(statement).all())
