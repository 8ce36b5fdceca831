"""Every task that runs on a schedule.

A run that falls due during an outage is dropped, so each task finds its work in the database and
daily work is checked hourly.
"""

from datetime import timedelta

from tidings.auth.tasks import send_reset_codes
from tidings.core.jobs import PeriodicTask

PERIODIC_TASKS = [
    PeriodicTask(send_reset_codes, timedelta(minutes=1)),
]
