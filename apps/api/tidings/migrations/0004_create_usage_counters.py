"""Create the daily usage counters."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("""
        CREATE TYPE analytics_event_name AS ENUM ('screenView', 'filterUsed', 'visitTap');
        CREATE TYPE analytics_screen AS ENUM (
            'weekends', 'weekendDetail', 'events', 'eventDetail', 'guides', 'guideDetail',
            'search', 'saved', 'more', 'submit', 'submissions', 'subscribe', 'appearance',
            'privacy', 'about'
        );

        CREATE TABLE usage_counters (
            day date,
            name analytics_event_name,
            screen analytics_screen,
            event_count bigint NOT NULL,
            PRIMARY KEY (day, name, screen)
        );
    """)
