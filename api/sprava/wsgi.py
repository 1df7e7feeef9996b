"""The production entry point of gunicorn."""

from sprava.app import create_app
from sprava.core.settings import Settings
from sprava.integrations.registry import create_production_integrations

app = create_app(Settings(), create_production_integrations())
