"""Reads venues."""

from sqlalchemy import select

from tidings.core.database import db
from tidings.venues.models import Venue
from tidings.venues.schemas import PublicVenueList


def list_public_venues() -> PublicVenueList:
    statement = select(Venue).order_by(Venue.name, Venue.id)
    return PublicVenueList.model_validate(db.session.scalars(statement).all())
