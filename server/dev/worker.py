"""The development entry point for the Celery worker and scheduler."""

from dev.wsgi import app
from fanlight.tasks.registry import create_celery

celery = create_celery(app)
celery.conf.beat_scheduler = "celery.beat:Scheduler"
