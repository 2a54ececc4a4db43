"""The production entry point for the Celery worker and scheduler."""

from fanlight.tasks.registry import create_celery
from fanlight.wsgi import app

celery = create_celery(app)
