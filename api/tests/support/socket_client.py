import itertools
import json

from simple_websocket import Client
from socketio import packet

from sprava.core.database import get_session

RECEIVE_TIMEOUT_SECONDS = 20
ENGINE_IO_CLOSE = "1"
ENGINE_IO_PING = "2"
ENGINE_IO_PONG = "3"
ENGINE_IO_MESSAGE = "4"


class SocketClient:
    """A synchronous Socket.IO client on a real WebSocket.

    Flask-SocketIO's test client cannot be used with a message queue.
    """

    def __init__(self, port, auth, headers=None, ssl_context=None):
        scheme = "wss" if ssl_context else "ws"
        self.websocket = Client.connect(
            f"{scheme}://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket",
            headers=headers,
            ssl_context=ssl_context,
        )
        self._packet_ids = itertools.count()
        self._unclaimed_packets = []
        self._send_packet(packet.Packet(packet.CONNECT, auth))
        reply = self._wait_for_packet(
            lambda item: item.packet_type in (packet.CONNECT, packet.CONNECT_ERROR)
        )
        self.connect_error = reply.data.get("message")

    def emit_event(self, name, *arguments):
        """Emit without waiting, and return the id of the expected acknowledgement."""
        packet_id = next(self._packet_ids)
        data = json.loads(json.dumps([name, *arguments], default=str))
        self._send_packet(packet.Packet(packet.EVENT, data, id=packet_id))
        return packet_id

    def call_event(self, name, *arguments):
        """Commit the test's session, emit, and return the acknowledgement."""
        get_session().commit()
        acknowledgement = self.wait_for_acknowledgement(self.emit_event(name, *arguments))
        get_session().expire_all()
        return acknowledgement

    def send_message(self, conversation, text="Hello", **fields):
        payload = {"conversationId": conversation.id, "text": text, **fields}
        return self.call_event("message:send", payload)

    def mark_read(self, conversation, sequence):
        payload = {"conversationId": conversation.id, "sequence": sequence}
        return self.call_event("message:read", payload)

    def send_typing(self, conversation):
        return self.call_event("conversation:typing", {"conversationId": conversation.id})

    def wait_for_acknowledgement(self, packet_id):
        return self._wait_for_packet(lambda item: item.id == packet_id).data[0]

    def wait_for_event(self, name):
        return self._wait_for_packet(lambda item: _is_event(item, name)).data[1]

    def wait_for_disconnection(self):
        return self._wait_for_packet(lambda item: item.packet_type == packet.DISCONNECT)

    def get_events(self, name):
        """Return the payloads that this client's server process has emitted to it so far."""
        # The acknowledgement of any event follows all packets that were queued before it.
        self.call_event("conversation:typing")
        return [item.data[1] for item in self._unclaimed_packets if _is_event(item, name)]

    def disconnect(self):
        """Let the server close. After `close`, a TLS reader can read from a reused descriptor."""
        self.websocket.send(ENGINE_IO_CLOSE)
        self.websocket.thread.join(RECEIVE_TIMEOUT_SECONDS)

    def close(self):
        if self.websocket.connected:
            self.websocket.close()

    def _send_packet(self, outgoing_packet):
        self.websocket.send(ENGINE_IO_MESSAGE + outgoing_packet.encode())

    def _wait_for_packet(self, predicate):
        while not (match := next(filter(predicate, self._unclaimed_packets), None)):
            frame = self.websocket.receive(RECEIVE_TIMEOUT_SECONDS)
            if frame is None:
                raise TimeoutError(f"no matching packet within {RECEIVE_TIMEOUT_SECONDS} s")
            if frame == ENGINE_IO_PING:
                self.websocket.send(ENGINE_IO_PONG)
            if frame.startswith(ENGINE_IO_MESSAGE):
                self._unclaimed_packets.append(packet.Packet(encoded_packet=frame[1:]))
        self._unclaimed_packets.remove(match)
        return match


def _is_event(received_packet, name):
    return received_packet.packet_type == packet.EVENT and received_packet.data[0] == name
