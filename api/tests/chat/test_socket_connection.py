from contextlib import closing
from datetime import timedelta
from http.client import HTTPConnection

import pytest
from simple_websocket import ConnectionClosed
from sqlalchemy import text

from sprava.core.clock import get_current_time
from sprava.core.limits import MAX_BODY_BYTES
from sprava.realtime.client_manager import NAMESPACE
from sprava.realtime.rooms import get_auth_session_room
from sprava.services.auth_sessions import issue_token, revoke_all_auth_sessions, revoke_auth_session
from tests.factories.users import AuthSessionFactory
from tests.support.server_process import reserve_closed_port, run_server_process

UPGRADE_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Version": "13",
    "Sec-WebSocket-Key": "AAAAAAAAAAAAAAAAAAAAAA==",
}


@pytest.fixture
def auth_session(sender):
    return AuthSessionFactory(user=sender)


@pytest.fixture
def client_manager(app):
    return app.extensions["socketio"].server.manager


@pytest.fixture
def socket_id(client_manager, auth_session):
    """A socket of `auth_session` that is registered in the test's own process."""
    socket_id = client_manager.connect(str(auth_session.id), NAMESPACE)
    client_manager.enter_room(socket_id, NAMESPACE, get_auth_session_room(auth_session.id))
    yield socket_id
    client_manager.basic_disconnect(socket_id, NAMESPACE)


def request_handshake(port, headers, transport="websocket"):
    with closing(HTTPConnection("127.0.0.1", port)) as connection:
        connection.request("GET", f"/socket.io/?EIO=4&transport={transport}", headers=headers)
        return connection.getresponse()


@pytest.mark.parametrize(
    "auth", [None, {}, ["token"], {"token": ""}, {"token": 5}, {"token": "a.b.c"}], ids=str
)
def test_connection_without_valid_token_is_refused(connect_socket, auth):
    assert connect_socket(auth=auth).connect_error == "unauthenticated"


def test_expired_token_cannot_connect(connect_socket):
    token = issue_token(AuthSessionFactory(expires_at=get_current_time() - timedelta(seconds=1)))

    assert connect_socket(auth={"token": token}).connect_error == "unauthenticated"


def test_revoked_token_cannot_connect(session, connect_socket, auth_session):
    token = issue_token(auth_session)
    revoke_auth_session(session, auth_session.id)
    session.commit()

    assert connect_socket(auth={"token": token}).connect_error == "unauthenticated"


def test_connection_is_refused_while_database_is_down(settings, connect_socket, sender):
    with reserve_closed_port() as closed_port:
        database_url = f"postgresql://127.0.0.1:{closed_port}/sprava"
        with run_server_process(settings.model_copy(update={"database_url": database_url})) as port:
            client = connect_socket(sender, port=port)

    assert client.connect_error == "service_unavailable"


def test_revocation_in_other_process_disconnects_all_devices(session, connect_socket, sender):
    phone, tablet = connect_socket(sender), connect_socket(sender)

    revoke_all_auth_sessions(session, sender)
    session.commit()

    assert all([phone.wait_for_disconnection(), tablet.wait_for_disconnection()])


def test_sign_out_keeps_other_device_connected(
    session, connect_socket, conversation, sender, auth_session
):
    phone, tablet = (
        connect_socket(auth={"token": issue_token(auth_session)}),
        connect_socket(sender),
    )

    revoke_auth_session(session, auth_session.id)
    session.commit()
    phone.wait_for_disconnection()

    assert "message" in tablet.send_message(conversation)


def test_event_after_session_expiry_is_refused(connect_socket, conversation, auth_session):
    client = connect_socket(auth={"token": issue_token(auth_session)})
    auth_session.expires_at = get_current_time()

    assert client.send_message(conversation)["error"]["code"] == "unauthenticated"


def test_socket_receives_nothing_after_failed_authentication(
    connect_socket, conversation, recipient, auth_session
):
    client = connect_socket(auth={"token": issue_token(auth_session)})
    auth_session.expires_at = get_current_time()
    client.send_typing(conversation)

    connect_socket(recipient).send_message(conversation)

    assert client.get_events("message:new") == []


def test_sweep_disconnects_expired_session(session, client_manager, auth_session, socket_id):
    auth_session.expires_at = get_current_time()
    session.commit()

    client_manager.disconnect_invalid_auth_sessions()

    assert not client_manager.is_connected(socket_id, NAMESPACE)


def test_sweep_disconnects_session_whose_revocation_was_not_published(
    session, client_manager, auth_session, socket_id
):
    session.delete(auth_session)
    session.commit()

    client_manager.disconnect_invalid_auth_sessions()

    assert not client_manager.is_connected(socket_id, NAMESPACE)


def test_sweep_keeps_valid_session(client_manager, socket_id):
    client_manager.disconnect_invalid_auth_sessions()

    assert client_manager.is_connected(socket_id, NAMESPACE)


def test_idle_socket_holds_no_transaction(session, connect_socket, conversation, sender):
    connect_socket(sender).send_typing(conversation)

    statement = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND state = 'idle in transaction'"
    )
    assert session.scalar(statement) == 0


def test_oversized_frame_closes_socket(connect_socket, conversation, sender):
    client = connect_socket(sender)

    with pytest.raises(ConnectionClosed):
        client.send_message(conversation, "a" * MAX_BODY_BYTES)


def test_long_polling_is_refused(server_port):
    assert request_handshake(server_port, {}, transport="polling").status == 400


@pytest.mark.parametrize(
    ("origin", "expected_status"), [("http://localhost", 101), ("https://example.com", 400)]
)
def test_only_public_url_is_allowed_origin(server_port, origin, expected_status):
    response = request_handshake(server_port, {**UPGRADE_HEADERS, "Origin": origin})

    assert response.status == expected_status


def test_compression_is_not_negotiated(server_port):
    headers = {**UPGRADE_HEADERS, "Sec-WebSocket-Extensions": "permessage-deflate"}

    response = request_handshake(server_port, headers)

    assert (response.status, response.getheader("Sec-WebSocket-Extensions")) == (101, None)
