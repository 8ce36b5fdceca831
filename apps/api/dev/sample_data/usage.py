"""Invented usage counts for the days before today, highest on weekends."""

from datetime import date, timedelta
from random import Random

from sqlalchemy.dialects.postgresql import insert

from tidings.analytics.models import AnalyticsEventName, AnalyticsScreen, UsageCounter
from tidings.analytics.operations import REPORT_DAY_COUNT
from tidings.core.database import db

BASE_COUNTS = {
    (AnalyticsEventName.SCREEN_VIEW, AnalyticsScreen.EVENTS): 180,
    (AnalyticsEventName.SCREEN_VIEW, AnalyticsScreen.WEEKENDS): 140,
    (AnalyticsEventName.SCREEN_VIEW, AnalyticsScreen.EVENT_DETAIL): 110,
    (AnalyticsEventName.SCREEN_VIEW, AnalyticsScreen.GUIDES): 45,
    (AnalyticsEventName.SCREEN_VIEW, AnalyticsScreen.SEARCH): 25,
    (AnalyticsEventName.FILTER_USED, AnalyticsScreen.EVENTS): 70,
    (AnalyticsEventName.FILTER_USED, AnalyticsScreen.GUIDES): 12,
    (AnalyticsEventName.VISIT_TAP, AnalyticsScreen.EVENT_DETAIL): 24,
    (AnalyticsEventName.VISIT_TAP, AnalyticsScreen.WEEKEND_DETAIL): 10,
}
# Indexed by date.weekday(), which starts at Monday.
WEEKDAY_FACTORS = (0.7, 0.65, 0.75, 0.95, 1.35, 1.5, 1.1)


def add_usage_counters(today: date) -> None:
    generator = Random(today.toordinal())
    rows = []
    for day_offset in range(1, REPORT_DAY_COUNT):
        day = today - timedelta(days=day_offset)
        factor = WEEKDAY_FACTORS[day.weekday()] * generator.uniform(0.8, 1.2)
        rows += [
            {"day": day, "name": name, "screen": screen, "event_count": round(base_count * factor)}
            for (name, screen), base_count in BASE_COUNTS.items()
        ]
    # A database without content can already have counters.
    db.session.execute(insert(UsageCounter).on_conflict_do_nothing(), rows)
