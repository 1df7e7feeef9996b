from flask import Flask
from flask_socketio import SocketIO

from sprava.core.settings import Settings


def register_socket_server(app: Flask, settings: Settings) -> None:
    SocketIO(app, cors_allowed_origins=[settings.public_url])
