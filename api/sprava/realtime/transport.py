"""The WebSocket options that simple-websocket lacks."""

import time
from collections.abc import Iterable
from socket import socket
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from sprava.core.limits import MAX_SOCKET_BYTES_PER_MINUTE


class _RateLimitedSocket:
    """simple-websocket reads frames into an unbounded list, however slow their handlers are."""

    def __init__(self, client_socket: socket) -> None:
        self._socket = client_socket
        self._window_end_time = 0.0
        self._window_byte_count = 0

    def __getattr__(self, name: str) -> object:
        return getattr(self._socket, name)

    def recv(self, max_bytes: int) -> bytes:
        data = self._socket.recv(max_bytes)
        if time.monotonic() >= self._window_end_time:
            self._window_end_time = time.monotonic() + 60
            self._window_byte_count = 0
        self._window_byte_count += len(data)
        if self._window_byte_count > MAX_SOCKET_BYTES_PER_MINUTE:
            raise ConnectionAbortedError("client exceeded MAX_SOCKET_BYTES_PER_MINUTE")
        return data


def limit_websocket_memory(wsgi_app: WSGIApplication) -> WSGIApplication:
    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if "HTTP_UPGRADE" in environ:
            # permessage-deflate doubles the memory per socket.
            environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
            environ["gunicorn.socket"] = _RateLimitedSocket(environ["gunicorn.socket"])
        return wsgi_app(environ, start_response)

    return handle_request
