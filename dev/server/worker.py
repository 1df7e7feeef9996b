"""The development entry point of the Celery worker and beat."""

from dev.server.wsgi import app
from sprava.tasks.celery_app import configure_worker

celery = configure_worker(app)
