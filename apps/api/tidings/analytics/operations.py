from collections import Counter
from collections.abc import Iterable
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tidings.analytics.models import AnalyticsEventName, UsageCounter
from tidings.analytics.schemas import (
    AnalyticsEvent,
    DayUsage,
    ScreenUsage,
    UsageCounts,
    UsageReport,
)
from tidings.core.database import db
from tidings.core.island_time import get_current_date

REPORT_DAY_COUNT = 30


def increment_usage_counter(event: AnalyticsEvent) -> None:
    db.session.execute(
        insert(UsageCounter)
        .values(day=get_current_date(), name=event.name, screen=event.screen, event_count=1)
        .on_conflict_do_update(
            index_elements=[UsageCounter.day, UsageCounter.name, UsageCounter.screen],
            set_={"event_count": UsageCounter.event_count + 1},
        )
    )


def build_usage_report() -> UsageReport:
    today = get_current_date()
    days = [today - timedelta(days=offset) for offset in reversed(range(REPORT_DAY_COUNT))]
    counters = db.session.scalars(select(UsageCounter).where(UsageCounter.day.in_(days))).all()

    day_usages = [
        DayUsage(day=day, counts=_sum_counters(row for row in counters if row.day == day))
        for day in days
    ]
    screen_usages = [
        ScreenUsage(
            screen=screen, counts=_sum_counters(row for row in counters if row.screen == screen)
        )
        for screen in sorted({row.screen for row in counters})
    ]
    screen_usages.sort(key=lambda usage: usage.counts.screen_view, reverse=True)
    return UsageReport(totals=_sum_counters(counters), days=day_usages, screens=screen_usages)


def _sum_counters(counters: Iterable[UsageCounter]) -> UsageCounts:
    totals: Counter[AnalyticsEventName] = Counter()
    for counter in counters:
        totals[counter.name] += counter.event_count
    return UsageCounts(
        screen_view=totals[AnalyticsEventName.SCREEN_VIEW],
        filter_used=totals[AnalyticsEventName.FILTER_USED],
        visit_tap=totals[AnalyticsEventName.VISIT_TAP],
    )
