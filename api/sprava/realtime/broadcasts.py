"""Turns the services' after-commit signals into socket events, in any server process."""

from collections.abc import Sequence
from uuid import UUID

from flask import current_app
from flask_socketio import SocketIO
from pydantic import BaseModel

from sprava.models.conversation import Conversation
from sprava.models.message import Message
from sprava.models.notification import Notification
from sprava.realtime.rooms import get_auth_session_room, get_user_room
from sprava.schemas.chat import MessageResponse
from sprava.schemas.notifications import NotificationResponse
from sprava.schemas.socket_payloads import ConversationChangedEvent
from sprava.services.auth_sessions import auth_sessions_revoked
from sprava.services.conversations import conversation_changed
from sprava.services.messages import message_created, message_removed
from sprava.services.notifications import notification_created


def connect_broadcast_signals() -> None:
    message_created.connect(_broadcast_message)
    message_removed.connect(_broadcast_message_removal)
    conversation_changed.connect(_broadcast_conversation_change)
    notification_created.connect(_broadcast_notification)
    auth_sessions_revoked.connect(_disconnect_auth_sessions)


def emit_to_users(event_name: str, payload: BaseModel, user_ids: Sequence[UUID]) -> None:
    """Emit to every socket of the users in `user_ids`, which must not be empty."""
    # python-socketio sends to all clients if the list of rooms is empty.
    assert user_ids
    rooms = [get_user_room(user_id) for user_id in user_ids]
    _get_socket_server().emit(event_name, payload.model_dump(mode="json"), to=rooms)  # type: ignore[arg-type]


def _get_socket_server() -> SocketIO:
    socket_server: SocketIO = current_app.extensions["socketio"]
    return socket_server


def _broadcast_message(message: Message) -> None:
    payload = MessageResponse.model_validate(message)
    emit_to_users("message:new", payload, message.conversation.participant_ids)


def _broadcast_message_removal(message: Message) -> None:
    payload = MessageResponse.model_validate(message)
    emit_to_users("message:removed", payload, message.conversation.participant_ids)


def _broadcast_conversation_change(conversation: Conversation) -> None:
    payload = ConversationChangedEvent(conversation_id=conversation.id)
    emit_to_users("conversation:changed", payload, conversation.participant_ids)


def _broadcast_notification(notification: Notification) -> None:
    payload = NotificationResponse.build_in_language(notification, notification.user.language)
    emit_to_users("notification:new", payload, [notification.user_id])


def _disconnect_auth_sessions(auth_session_ids: Sequence[UUID]) -> None:
    for auth_session_id in auth_session_ids:
        _get_socket_server().close_room(get_auth_session_room(auth_session_id))
