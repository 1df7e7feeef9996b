from flask import Flask
from sqlalchemy.orm import configure_mappers
from werkzeug.middleware.proxy_fix import ProxyFix

from sprava import cli
from sprava.core.database import close_session, create_database_engine
from sprava.core.limits import MAX_BODY_BYTES
from sprava.core.modules import import_submodules
from sprava.core.settings import Settings
from sprava.integrations.mail import register_mail
from sprava.integrations.registry import Integrations
from sprava.realtime.server import register_socket_server
from sprava.routes.framework.error_handlers import register_error_handlers
from sprava.routes.framework.rate_limits import register_rate_limiter
from sprava.routes.framework.registration import register_blueprints
from sprava.routes.framework.request_log import register_request_log
from sprava.tasks.celery_app import create_celery_app


def create_app(settings: Settings, integrations: Integrations) -> Flask:
    import_submodules("sprava.models")
    # SQLAlchemy would otherwise do this during the first request.
    configure_mappers()

    app = Flask("sprava", static_folder=None)
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.extensions["settings"] = settings
    app.extensions["integrations"] = integrations
    app.extensions["database_engine"] = create_database_engine(
        settings.database_url, pool_size=settings.database_pool_size
    )
    app.extensions["celery"] = create_celery_app(app, settings)
    app.teardown_appcontext(close_session)

    register_request_log(app)
    register_mail(app, settings)
    register_rate_limiter(app, settings)
    register_error_handlers(app)
    register_blueprints(app)
    register_socket_server(app, settings)
    app.register_blueprint(cli.blueprint)

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
