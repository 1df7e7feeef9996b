"""The production entry point of the Celery worker and beat."""

from sprava.production import create_production_app
from sprava.tasks.celery_app import configure_worker

celery = configure_worker(create_production_app())
