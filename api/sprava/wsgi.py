"""The production entry point of gunicorn."""

from sprava.production import create_production_app

app = create_production_app()
