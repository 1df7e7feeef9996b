import logging
from urllib.parse import urlsplit

from flask import Flask
from flask_socketio import SocketIO

from sprava.core.limits import MAX_BODY_BYTES
from sprava.core.settings import Settings
from sprava.realtime.broadcasts import connect_broadcast_signals
from sprava.realtime.chat_events import register_chat_events
from sprava.realtime.client_manager import ClientManager
from sprava.realtime.event_handling import accept_connection
from sprava.realtime.rate_limits import register_event_rate_limiter
from sprava.realtime.transport import limit_websocket_memory

library_logger = logging.getLogger("socketio")
# At lower levels the libraries log each packet, including tokens and chat text.
library_logger.setLevel(logging.ERROR)


def register_socket_server(app: Flask, settings: Settings) -> None:
    """Serve Socket.IO from `app`. A process that accepts no socket only publishes to Redis."""
    public_url = urlsplit(settings.public_url)
    socket_server = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        logger=library_logger,
        engineio_logger=library_logger,
        client_manager=ClientManager(app, settings.redis_url),
        # HTTP long polling would need sticky sessions.
        transports=["websocket"],
        # Concurrent handlers would store one client's messages out of order.
        async_handlers=False,
        max_http_buffer_size=MAX_BODY_BYTES,
        # React Native sends the API's own address as the Origin header.
        cors_allowed_origins=[f"{public_url.scheme}://{public_url.netloc}"],
    )
    app.wsgi_app = limit_websocket_memory(app.wsgi_app)  # type: ignore[method-assign,assignment]

    socket_server.on_event("connect", accept_connection)
    register_chat_events(socket_server)
    register_event_rate_limiter(app, settings)
    connect_broadcast_signals()
