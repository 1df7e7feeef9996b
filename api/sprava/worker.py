"""The production entry point of the Celery worker and beat."""

from sprava.app import create_app
from sprava.core.settings import Settings
from sprava.integrations.registry import create_production_integrations

celery = create_app(Settings(), create_production_integrations()).extensions["celery"]
