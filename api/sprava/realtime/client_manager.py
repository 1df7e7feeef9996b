import logging
from collections.abc import Iterator
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

from flask import Flask
from redis import Redis, RedisError
from redis import TimeoutError as RedisTimeoutError
from socketio import PubSubManager

from sprava.core.database import get_session
from sprava.core.redis import REDIS_TIMEOUT_OPTIONS, try_redis_call
from sprava.realtime.rooms import AUTH_SESSION_ROOM_PREFIX, get_auth_session_room
from sprava.services.auth_sessions import find_invalid_auth_session_ids

logger = logging.getLogger(__name__)

NAMESPACE = "/"
AUTH_SWEEP_INTERVAL_SECONDS = 30
SUBSCRIPTION_TIMEOUT_SECONDS = 2
RESUBSCRIBE_DELAY_SECONDS = 1


class ClientManager(PubSubManager):  # type: ignore[misc]
    """Fans events out through Redis, and disconnects the sockets of invalid auth sessions.

    python-socketio's RedisManager does not fit: it waits for two timeouts per event, never
    detects an unresponsive server, and takes up to 60 seconds to resubscribe.
    """

    def __init__(self, app: Flask, redis_url: str) -> None:
        # Redis channels span all databases, so the name includes the database index.
        super().__init__(channel=f"socketio{urlsplit(redis_url).path}")
        self._redis = Redis.from_url(redis_url, **REDIS_TIMEOUT_OPTIONS)
        self._app = app

    def initialize(self) -> None:
        """Start the background tasks. The server calls it on the process's first connection."""
        super().initialize()
        self.server.start_background_task(self._run_auth_sweeps)

    def basic_close_room(self, room: str, namespace: str) -> None:
        """Disconnect this process's members of `room`. `close_room` calls it in every process."""
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)

    def close_transports(self) -> None:
        """Close this process's WebSockets. Unlike after `disconnect`, the clients reconnect."""
        for transport in list(self.server.eio.sockets.values()):
            transport.close(wait=False, abort=True)

    def disconnect_invalid_auth_sessions(self) -> None:
        """Cover the sessions that expired, or were revoked while Redis was unreachable."""
        connected_ids = {
            UUID(room.removeprefix(AUTH_SESSION_ROOM_PREFIX))
            for room in self.rooms.get(NAMESPACE, ())
            if room and room.startswith(AUTH_SESSION_ROOM_PREFIX)
        }
        with self._app.app_context():
            invalid_ids = find_invalid_auth_session_ids(get_session(), connected_ids)
        for auth_session_id in invalid_ids:
            self.basic_close_room(get_auth_session_room(auth_session_id), NAMESPACE)

    def _run_auth_sweeps(self) -> None:
        while True:
            self.server.sleep(AUTH_SWEEP_INTERVAL_SECONDS)
            try:
                self.disconnect_invalid_auth_sessions()
            except Exception:
                logger.exception("Auth session sweep failed")

    def _publish(self, data: object) -> None:
        try_redis_call(lambda: self._redis.publish(self.channel, self.json.dumps(data)))

    def _listen(self) -> Iterator[bytes]:
        has_missed_events = False
        while True:
            try:
                for message in self._receive_messages():
                    if message["type"] == "message":
                        yield message["data"]
                    elif message["type"] == "subscribe" and has_missed_events:
                        # A client fetches what it missed when it reconnects.
                        self.close_transports()
            except RedisError as error:
                logger.warning("Redis subscription failed: %s", error)
                has_missed_events = True
                self.server.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _receive_messages(self) -> Iterator[dict[str, Any]]:
        """Yield the messages of one subscription, and ping Redis while there are none."""
        with self._redis.pubsub() as subscription:
            subscription.subscribe(self.channel)
            while True:
                message = subscription.get_message(timeout=SUBSCRIPTION_TIMEOUT_SECONDS)
                if message is None:
                    subscription.ping()
                    message = subscription.get_message(timeout=SUBSCRIPTION_TIMEOUT_SECONDS)
                if message is None:
                    raise RedisTimeoutError("no reply to PING")
                yield message
