"""Background jobs. Features define them with Celery's `shared_task`."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app
from kombu.exceptions import OperationalError


@dataclass(frozen=True)
class PeriodicTask:
    # Task is generic only in its type stubs, so the annotation must be quoted.
    task: "Task[[], None]"
    interval: timedelta


def init_jobs(
    app: Flask, celery_config: Mapping[str, object], periodic_tasks: Iterable[PeriodicTask]
) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.config_from_object(celery_config)
    celery.conf.beat_schedule = {
        entry.task.name: {"task": entry.task.name, "schedule": entry.interval}
        for entry in periodic_tasks
    }
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_task(task: "Task[..., None]", *record_ids: str) -> bool:
    """Queue `task` and return True, or return False promptly if the broker is unreachable.

    Workers log task arguments, so they must be ids and never personal data.
    """
    try:
        task.delay(*record_ids)
    except OperationalError as error:
        current_app.logger.error("Cannot enqueue %s: %s", task.name, error)
        return False
    return True
