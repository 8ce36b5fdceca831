"""Reads published guides."""

from sqlalchemy import select

from tidings.core.database import db
from tidings.guides.models import Guide
from tidings.guides.schemas import PublicGuideList


def list_public_guides() -> PublicGuideList:
    statement = select(Guide).where(Guide.published).order_by(Guide.updated_at.desc(), Guide.id)
    return PublicGuideList.model_validate(db.session.scalars(statement).all())
