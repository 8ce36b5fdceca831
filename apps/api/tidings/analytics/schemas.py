from datetime import date

from tidings.analytics.models import AnalyticsEventName, AnalyticsScreen
from tidings.core.schemas import RequestSchema, ResponseSchema


class AnalyticsEvent(RequestSchema):
    name: AnalyticsEventName
    screen: AnalyticsScreen


class UsageCounts(ResponseSchema):
    screen_view: int
    filter_used: int
    visit_tap: int


class DayUsage(ResponseSchema):
    day: date
    counts: UsageCounts


class ScreenUsage(ResponseSchema):
    screen: AnalyticsScreen
    counts: UsageCounts


class UsageReport(ResponseSchema):
    """`days` has every day, oldest first; `screens` has the used ones, most viewed first."""

    totals: UsageCounts
    days: list[DayUsage]
    screens: list[ScreenUsage]
