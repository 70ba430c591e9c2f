from collections.abc import Callable
from datetime import timedelta

from celery import current_app, shared_task


def schedule_job(job: Callable[[], None], *, interval: timedelta) -> None:
    """Register `job` as a Celery task that beat sends once per `interval`.

    `job` must be an idempotent scan: a run that is not started within `interval` is dropped, and
    the next run does its work.
    """
    task = shared_task(job)
    current_app.add_periodic_task(
        interval.total_seconds(), task.s(), name=task.name, expires=interval.total_seconds()
    )
