"""The development entry point of gunicorn."""

import logging
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask_cors import CORS

from dev.server import routes
from dev.server.integrations import create_development_integrations
from sprava.app import create_app
from sprava.core.settings import Settings
from sprava.integrations import push


def _allow_any_socket_origin(wsgi_app: WSGIApplication) -> WSGIApplication:
    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if environ["PATH_INFO"].startswith("/socket.io"):
            environ.pop("HTTP_ORIGIN", None)
        return wsgi_app(environ, start_response)

    return handle_request


logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(name)s: %(message)s")
push.logger.setLevel(logging.INFO)

app = create_app(Settings(), create_development_integrations())
app.register_blueprint(routes.blueprint)

# The browser preview runs on another origin than the API.
CORS(app, max_age=3600)
app.wsgi_app = _allow_any_socket_origin(app.wsgi_app)  # type: ignore[method-assign,assignment]
