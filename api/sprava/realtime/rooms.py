"""Every socket is in the room of its user and in the room of its auth session."""

from uuid import UUID

AUTH_SESSION_ROOM_PREFIX = "auth-session:"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_auth_session_room(auth_session_id: UUID) -> str:
    return f"{AUTH_SESSION_ROOM_PREFIX}{auth_session_id}"
