from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


class RecordingHandler:
    """An aiosmtpd handler that keeps each mail."""

    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def start_smtp_server(handler, port, **options):
    controller = Controller(
        handler, "127.0.0.1", port, server_hostname="localhost", ready_timeout=30, **options
    )
    controller.start()
    return controller
