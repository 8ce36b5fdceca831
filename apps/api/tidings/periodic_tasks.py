"""Every task that runs on a schedule.

A run that falls due during an outage is dropped, so each task finds its work in the database and
daily work is checked hourly.
"""

from datetime import timedelta

from tidings.auth.tasks import send_reset_codes
from tidings.core.jobs import PeriodicTask
from tidings.imports.sources.tasks import refresh_due_feeds
from tidings.review.tasks import send_review_reminders
from tidings.submissions.tasks import (
    erase_expired_contacts,
    erase_expired_rate_limit_keys,
    send_decision_mails,
)

PERIODIC_TASKS = [
    PeriodicTask(refresh_due_feeds, timedelta(minutes=15)),
    PeriodicTask(send_reset_codes, timedelta(minutes=1)),
    PeriodicTask(send_decision_mails, timedelta(minutes=1)),
    PeriodicTask(send_review_reminders, timedelta(hours=1)),
    PeriodicTask(erase_expired_contacts, timedelta(hours=1)),
    PeriodicTask(erase_expired_rate_limit_keys, timedelta(hours=1)),
]
