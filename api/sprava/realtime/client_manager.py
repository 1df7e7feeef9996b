import logging
from urllib.parse import urlsplit
from uuid import UUID

from flask import Flask
from socketio import RedisManager

from sprava.core.database import get_session
from sprava.core.redis import REDIS_TIMEOUT_OPTIONS
from sprava.realtime.rooms import AUTH_SESSION_ROOM_PREFIX, get_auth_session_room
from sprava.services.auth_session_checks import find_invalid_auth_session_ids

logger = logging.getLogger(__name__)

NAMESPACE = "/"
AUTH_SWEEP_INTERVAL_SECONDS = 30


class ClientManager(RedisManager):  # type: ignore[misc]
    """Fans events out through Redis, and disconnects the sockets of invalid auth sessions."""

    def __init__(self, app: Flask, redis_url: str) -> None:
        # Redis channels span all databases, so the name includes the database index.
        channel = f"socketio{urlsplit(redis_url).path}"
        super().__init__(redis_url, channel=channel, redis_options=REDIS_TIMEOUT_OPTIONS)
        self._app = app

    def initialize(self) -> None:
        """Start the background tasks. The server calls it on the process's first connection."""
        super().initialize()
        self.server.start_background_task(self._run_auth_sweeps)

    def basic_close_room(self, room: str, namespace: str) -> None:
        """Disconnect this process's members of `room`. `close_room` calls it in every process."""
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)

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
