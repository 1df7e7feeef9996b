from flask import Flask

from sprava.app import create_app
from sprava.core.logs import configure_json_logging
from sprava.core.settings import Settings
from sprava.core.startup import load_settings, require_utf8_database
from sprava.integrations.registry import create_production_integrations


def create_production_app() -> Flask:
    settings = load_settings(Settings)
    configure_json_logging(settings.log_level)
    require_utf8_database(settings.database_url)
    return create_app(settings, create_production_integrations())
