from datetime import date
from enum import StrEnum

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from tidings.core.models import Model, build_enum_type


class AnalyticsEventName(StrEnum):
    SCREEN_VIEW = "screenView"
    FILTER_USED = "filterUsed"
    VISIT_TAP = "visitTap"


class AnalyticsScreen(StrEnum):
    WEEKENDS = "weekends"
    WEEKEND_DETAIL = "weekendDetail"
    EVENTS = "events"
    EVENT_DETAIL = "eventDetail"
    GUIDES = "guides"
    GUIDE_DETAIL = "guideDetail"
    SEARCH = "search"
    SAVED = "saved"
    MORE = "more"
    SUBMIT = "submit"
    SUBMISSIONS = "submissions"
    SUBSCRIBE = "subscribe"
    APPEARANCE = "appearance"
    PRIVACY = "privacy"
    ABOUT = "about"


class UsageCounter(Model):
    """The only usage data that is stored: it has no identifier, address or time of day."""

    __tablename__ = "usage_counters"

    day: Mapped[date] = mapped_column(primary_key=True)
    name: Mapped[AnalyticsEventName] = mapped_column(
        build_enum_type(AnalyticsEventName), primary_key=True
    )
    screen: Mapped[AnalyticsScreen] = mapped_column(
        build_enum_type(AnalyticsScreen), primary_key=True
    )
    event_count: Mapped[int] = mapped_column(BigInteger)
