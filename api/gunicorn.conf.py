"""Production configuration of gunicorn. WEB_CONCURRENCY sets the worker count.

The master process imports this file, so it must import no module that gevent has to patch first.
"""

import gc
import socket
from contextlib import suppress
from typing import Any

import gevent
from gunicorn.config import Config
from gunicorn.glogging import Logger
from gunicorn.http.message import Request
from gunicorn.workers.base import Worker

from sprava.core.limits import MAX_BODY_BYTES
from sprava.core.logs import JsonFormatter

DISCARD_TIMEOUT_SECONDS = 5
DISCARD_CHUNK_BYTES = 256 * 1024


class JsonLogger(Logger):
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        for handler in self.error_log.handlers:
            handler.setFormatter(JsonFormatter())


wsgi_app = "sprava.wsgi:app"
worker_class = "gevent"
# Each open WebSocket counts as one connection.
worker_connections = 10_000
# Preloading imports psycopg before gevent patches the process, so queries would block the worker.
preload_app = False
logger_class = JsonLogger
# All instances of one user would share the default path of the control socket.
control_socket_disable = True


def post_worker_init(worker: Worker) -> None:
    # A collection pauses every socket of the worker, so skip start-up objects and run it rarely.
    gc.freeze()
    gc.set_threshold(50_000)
    gevent.spawn(_close_websockets_on_shutdown, worker)


def pre_request(_worker: Worker, request: Request) -> None:
    """To reuse a connection, gunicorn drains an unread body without yielding to other requests."""
    if _has_large_body(request):
        request.force_close()


def post_request(_worker: Worker, request: Request, environ: dict[str, Any]) -> None:
    if _has_large_body(request) and "gunicorn.socket" in environ:
        _discard_unread_data(environ["gunicorn.socket"])


def _close_websockets_on_shutdown(worker: Worker) -> None:
    """A WebSocket counts as a running request, so it would hold the worker until it is killed."""
    while worker.alive:
        gevent.sleep(1)
    # The worker accepts connections for up to one more second.
    while True:
        worker.wsgi.extensions["socketio"].server.manager.close_transports()
        gevent.sleep(1)


def _has_large_body(request: Request) -> bool:
    headers = dict(request.headers)
    return "TRANSFER-ENCODING" in headers or int(headers.get("CONTENT-LENGTH", 0)) > MAX_BODY_BYTES


def _discard_unread_data(client_socket: socket.socket) -> None:
    """Closing a socket with unread data resets the connection, which loses the response."""
    with suppress(OSError), gevent.Timeout(DISCARD_TIMEOUT_SECONDS, exception=False):
        client_socket.shutdown(socket.SHUT_WR)
        while client_socket.recv(DISCARD_CHUNK_BYTES):
            gevent.sleep(0.001)
