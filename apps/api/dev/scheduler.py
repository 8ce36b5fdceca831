"""Runs the periodic tasks in the development server, which has no Celery beat."""

import time
from threading import Thread

from flask import Flask

from tidings.core.jobs import PeriodicTask
from tidings.periodic_tasks import PERIODIC_TASKS


def start_periodic_tasks(app: Flask) -> None:
    for entry in PERIODIC_TASKS:
        Thread(target=repeat_task, args=(app, entry), daemon=True).start()


def repeat_task(app: Flask, entry: PeriodicTask) -> None:
    while True:
        try:
            entry.task()
        except Exception:
            app.logger.exception("Periodic task %s failed", entry.task.name)
        time.sleep(entry.interval.total_seconds())
