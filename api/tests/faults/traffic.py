"""Streams of writes from one user to another, retried under the same key as the app does."""

import itertools
import time
from collections import defaultdict
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager, suppress
from dataclasses import dataclass
from functools import partial
from threading import Event
from uuid import uuid4

from simple_websocket.errors import SimpleWebsocketError

from tests.authorization import bodies
from tests.faults.deployment import API_PORTS
from tests.faults.processes import wait_until
from tests.faults.users import User, generate_email
from tests.support.media import generate_image_file
from tests.support.socket_client import SocketClient

RETRY_DELAY_SECONDS = 0.4
CONNECTION_ERRORS = (OSError, SimpleWebsocketError)
SOCKET_CLOSED = "socket_closed"


@dataclass(frozen=True)
class Attempt:
    protocol: str
    start_time: float
    end_time: float
    error_code: str | None


@contextmanager
def repeat_in_threads(intervals_by_function):
    is_stopped = Event()

    def repeat_function(function, interval_seconds):
        while not is_stopped.wait(interval_seconds):
            function()

    with ThreadPoolExecutor(len(intervals_by_function)) as executor:
        futures = [
            executor.submit(repeat_function, *item) for item in intervals_by_function.items()
        ]
        try:
            yield
        finally:
            is_stopped.set()
    for future in futures:
        future.result()


def connect_socket(user, port):
    client = SocketClient(port, {"token": user.token})
    if client.connect_error:
        client.close()
        raise ConnectionRefusedError(client.connect_error)
    return client


class Traffic:
    def __init__(self, deployment):
        self.sender, self.recipient = User(deployment), User(deployment)
        self.attempts = []
        self.acknowledged_ids = defaultdict(list)
        self.code_emails = []
        self.received_message_ids = {port: set() for port in API_PORTS}
        self._equipment_id = self.recipient.post_json("/equipment", bodies.EQUIPMENT)["id"]
        conversation = self.sender.post_json("/conversations", {"participantId": self.recipient.id})
        self._conversation_id = conversation["id"]
        self._ports = itertools.cycle(API_PORTS)
        self._sender_socket = connect_socket(self.sender, next(self._ports))
        self._is_listening = False

    @contextmanager
    def run_writes(self):
        intervals_by_function = {
            self.send_message: 0.25,
            self._send_offer: 0.4,
            self._request_booking: 0.25,
            self._upload_photo: 0.5,
            self._request_code: 1,
        }
        with repeat_in_threads(intervals_by_function):
            yield

    @contextmanager
    def run_listeners(self):
        """Keep one device of the recipient connected to each API instance."""
        self._is_listening = True
        listeners = [partial(self._receive_messages, port) for port in API_PORTS]
        with repeat_in_threads(dict.fromkeys(listeners, RETRY_DELAY_SECONDS)):
            try:
                yield
            finally:
                self._is_listening = False
                # Ends the listeners' wait for their next event.
                self.send_message()
                self._sender_socket.close()

    def send_message(self):
        payload = {
            "conversationId": self._conversation_id,
            "text": "Confidential text",
            "clientMessageId": str(uuid4()),
        }
        message = self._retry_until_acknowledged(partial(self._emit_message, payload), "socket")
        self.acknowledged_ids["messages"].append(message["id"])

    def _emit_message(self, payload):
        try:
            if not self._sender_socket.websocket.connected:
                self._sender_socket = connect_socket(self.sender, next(self._ports))
            packet_id = self._sender_socket.emit_event("message:send", payload)
            acknowledgement = self._sender_socket.wait_for_acknowledgement(packet_id)
        except CONNECTION_ERRORS:
            return {"code": SOCKET_CLOSED}
        return acknowledgement.get("error") or acknowledgement["message"]

    def _send_offer(self):
        order = self._post(self.recipient, "/orders", json=bodies.ORDER)
        self.acknowledged_ids["orders"].append(order["id"])
        offer = self._post(self.sender, f"/orders/{order['id']}/offers", json=bodies.OFFER)
        self.acknowledged_ids["offers"].append(offer["id"])

    def _request_booking(self):
        path = f"/equipment/{self._equipment_id}/bookings"
        booking = self._post(self.sender, path, json=bodies.BOOKING)
        self.acknowledged_ids["bookings"].append(booking["id"])

    def _upload_photo(self):
        upload = self._post(self.sender, "/media", files={"file": generate_image_file()})
        self.acknowledged_ids["uploads"].append(upload["url"].rpartition("/")[2])

    def _request_code(self):
        """A code request has no idempotency key, so each attempt uses a new address."""

        def send_request():
            body = {"email": generate_email()}
            return body | self.sender.send_request("POST", "/auth/code", json=body).json()

        self.code_emails.append(self._retry_until_acknowledged(send_request)["email"])

    def _post(self, user, path, **options):
        key = str(uuid4())
        return self._retry_until_acknowledged(
            lambda: user.send_request("POST", path, idempotency_key=key, **options).json()
        )

    def _retry_until_acknowledged(self, send_write, protocol="HTTP"):
        def attempt_write():
            start_time = time.monotonic()
            result = send_write()
            self.attempts.append(
                Attempt(protocol, start_time, time.monotonic(), result.get("code"))
            )
            if "code" not in result:
                return result
            time.sleep(RETRY_DELAY_SECONDS)
            return None

        return wait_until(attempt_write)

    def _receive_messages(self, port):
        """Fetch the history on connecting only, so that a silently dropped event stays missing."""
        with suppress(*CONNECTION_ERRORS), closing(connect_socket(self.recipient, port)) as client:
            self.received_message_ids[port].update(self._fetch_message_ids())
            while self._is_listening:
                self.received_message_ids[port].add(client.wait_for_event("message:new")["id"])

    def _fetch_message_ids(self, cursor=None):
        path = f"/conversations/{self._conversation_id}/messages"
        response = self.recipient.send_request("GET", path, params={"limit": 100, "cursor": cursor})
        response.raise_for_status()
        page = response.json()
        yield from (message["id"] for message in page["items"])
        if page["nextCursor"]:
            yield from self._fetch_message_ids(page["nextCursor"])
