"""The development entry point of gunicorn and Celery."""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIEnvironment

from flask_cors import CORS

from dev.server import routes
from dev.server.integrations import create_development_integrations
from sprava.app import create_app
from sprava.core.settings import Settings

app = create_app(Settings(), create_development_integrations())
app.register_blueprint(routes.blueprint)
celery = app.extensions["celery"]

# The browser preview runs on another origin than the API.
CORS(app, max_age=3600)


def serve_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
    """Serve `app`, letting the browser preview pass the Socket.IO server's origin check."""
    if environ["PATH_INFO"].startswith("/socket.io"):
        environ.pop("HTTP_ORIGIN", None)
    return app(environ, start_response)
