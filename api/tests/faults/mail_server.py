import asyncio

from tests.support.smtp_server import RecordingHandler, start_smtp_server


class MailServer(RecordingHandler):
    def __init__(self, port):
        super().__init__()
        self.is_responsive = True
        self._port = port
        self._controller = None

    def start(self):
        self._controller = start_smtp_server(self, self._port)

    def stop(self):
        self._controller.stop()

    def list_subjects(self, recipient):
        return [message["Subject"] for message in self.messages if message["To"] == recipient]

    async def handle_MAIL(self, _server, _session, envelope, address, _options):  # noqa: N802
        while not self.is_responsive:
            await asyncio.sleep(0.1)
        envelope.mail_from = address
        return "250 OK"
