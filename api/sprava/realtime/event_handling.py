"""The authentication, validation and error reporting that all socket events share."""

import logging
from collections.abc import Callable
from typing import Any, get_type_hints

import flask
import limits
import sqlalchemy.exc
from flask_socketio import join_room, leave_room
from pydantic import BaseModel, ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketConnectionRefusedError

from sprava.core.database import get_session
from sprava.core.errors import ApiError, ErrorCode
from sprava.core.i18n import Language
from sprava.core.logs import assign_request_id
from sprava.models.user import User
from sprava.realtime.rate_limits import enforce_event_rate_limit
from sprava.realtime.rooms import get_auth_session_room, get_user_room
from sprava.schemas.errors import ErrorResponse, describe_api_error, describe_validation_error
from sprava.schemas.socket_payloads import ErrorAcknowledgement, SocketAuthRequest
from sprava.services.account_locks import acquire_shared_account_lock
from sprava.services.auth_sessions import Identity, authenticate_token, get_authenticated_user

logger = logging.getLogger(__name__)

EventView = Callable[[User, Any], BaseModel | None]
EventHandler = Callable[..., dict[str, Any]]


def accept_connection(auth: object) -> None:
    """Refuses with the error code as the client's `error.message`, and an ErrorResponse as data."""
    assign_request_id()
    try:
        identity = _authenticate_connection(auth)
    except Exception as error:
        response = _describe_error(error, Language.EN)
        raise SocketConnectionRefusedError(
            response.code, response.model_dump(mode="json")
        ) from error

    # Flask-SocketIO keeps `flask.session` in memory, per socket.
    flask.session.update(
        auth_session_id=identity.auth_session_id,
        user_id=identity.user.id,
        language=identity.user.language,
    )
    join_room(get_auth_session_room(identity.auth_session_id))
    join_room(get_user_room(identity.user.id))


def define_event(*, rate_limit: str) -> Callable[[EventView], EventHandler]:
    """Authenticate, validate and acknowledge around `view(user, payload)`.

    The annotation of `payload` is the event's schema. The acknowledgement is the view's result,
    an empty object for None, or an ErrorAcknowledgement.
    """
    limit = limits.parse(rate_limit)

    def decorate_view(view: EventView) -> EventHandler:
        payload_schema: type[BaseModel] = get_type_hints(view)["payload"]

        def handle_event(data: object = None, *_extra_arguments: object) -> dict[str, Any]:
            assign_request_id()
            try:
                enforce_event_rate_limit(
                    limit, operation=view.__name__, user_id=flask.session["user_id"]
                )
                result = view(_authenticate_event(), payload_schema.model_validate(data))
            except Exception as error:
                response = _describe_error(error, flask.session["language"])
                result = ErrorAcknowledgement(error=response)
            return result.model_dump(mode="json") if result else {}

        return handle_event

    return decorate_view


def _authenticate_connection(auth: object) -> Identity:
    try:
        token = SocketAuthRequest.model_validate(auth).token
    except ValidationError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED) from error
    return authenticate_token(get_session(), token)


def _authenticate_event() -> User:
    """A socket outlives its token, so every event checks the auth session."""
    session, user_id = get_session(), flask.session["user_id"]
    acquire_shared_account_lock(session, user_id)
    try:
        user = get_authenticated_user(session, flask.session["auth_session_id"])
    except ApiError:
        # The socket stays open for the acknowledgement; the auth session sweep disconnects it.
        leave_room(get_user_room(user_id))
        raise
    flask.session["language"] = user.language
    return user


def _describe_error(error: Exception, language: Language) -> ErrorResponse:
    if isinstance(error, ApiError):
        return describe_api_error(error, language)
    if isinstance(error, ValidationError):
        return describe_validation_error(error, language)
    logger.error("Socket event failed", exc_info=error)
    if isinstance(error, sqlalchemy.exc.OperationalError | sqlalchemy.exc.TimeoutError):
        return describe_api_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE), language)
    return describe_api_error(ApiError(ErrorCode.INTERNAL_ERROR), language)
