from collections.abc import Callable

from celery import Celery
from flask import Flask

from fanlight.core.settings import Settings
from fanlight.tasks import jobs

# Due work is a row in PostgreSQL, so a lost Celery message only delays it until the next run.
INTERVAL_SECONDS_BY_JOB: dict[Callable[[], bool], int] = {
    jobs.deliver_pushes: 1,
    jobs.deliver_emails: 2,
    jobs.send_search_alerts: 3,
    jobs.send_viewing_reminders: 15,
    jobs.record_expiries: 60,
}
# A worker that returns after an outage skips the runs that it missed.
QUEUED_RUN_LIFETIME_SECONDS = 60


def create_celery(app: Flask) -> Celery:
    settings: Settings = app.extensions["settings"]
    celery = Celery("fanlight", broker=settings.redis_url)
    celery.conf.update(
        task_ignore_result=True,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        worker_prefetch_multiplier=1,
    )
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        _schedule_job(app, celery, job, interval_seconds)
    return celery


def _schedule_job(
    app: Flask, celery: Celery, job: Callable[[], bool], interval_seconds: int
) -> None:
    @celery.task(name=job.__name__)
    def run_job() -> None:
        with app.app_context():
            has_more_work = job()
        if has_more_work:
            # Each scheduled run starts another chain. Expiry stops them delaying other jobs.
            run_job.apply_async(expires=interval_seconds)

    celery.add_periodic_task(interval_seconds, run_job.s(), expires=QUEUED_RUN_LIFETIME_SECONDS)
