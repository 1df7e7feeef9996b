import asyncio
import ssl
from contextlib import ExitStack

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from sprava.integrations import mail
from sprava.integrations.mail import MailMessage, MailRejectedError, SmtpMailSender
from tests.support.certificates import create_certificate
from tests.support.server_process import reserve_closed_port
from tests.support.smtp_server import RecordingHandler, start_smtp_server

MAIL = MailMessage(recipient="maria@example.com", subject="Ваш код", text="Text", html="Text")


class DisconnectingHandler(RecordingHandler):
    async def handle_QUIT(self, server, _session, _envelope):  # noqa: N802
        server.transport.abort()
        return "221 Bye"


class UnresponsiveHandler(RecordingHandler):
    async def handle_MAIL(self, *_arguments):  # noqa: N802
        await asyncio.Event().wait()


class RejectingHandler(RecordingHandler):
    async def handle_RCPT(self, *_arguments):  # noqa: N802
        return "550 No such user"


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"sprava", b"password"), handled=False)


@pytest.fixture(scope="module")
def certificate(tmp_path_factory):
    return create_certificate(tmp_path_factory.mktemp("tls"))


@pytest.fixture
def start_server(app, settings, certificate, monkeypatch):
    """A function that starts a trusted server, which requires STARTTLS and a password."""
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(*certificate)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate[0]))
    with reserve_closed_port() as port:
        credentials = {"mail_username": "sprava", "mail_password": SecretStr("password")}
        changes = {"mail_port": port, "mail_use_tls": True, **credentials}
    monkeypatch.setitem(app.extensions, "settings", settings.model_copy(update=changes))

    with ExitStack() as exit_stack:

        def start_with_handler(handler):
            controller = start_smtp_server(
                handler,
                port,
                tls_context=tls_context,
                require_starttls=True,
                auth_required=True,
                authenticator=check_credentials,
            )
            exit_stack.callback(controller.stop)
            return handler

        yield start_with_handler


def test_mail_arrives_over_authenticated_tls(start_server):
    handler = start_server(RecordingHandler())

    SmtpMailSender().send_mail(MAIL)

    assert [message["Subject"] for message in handler.messages] == ["Ваш код"]


def test_message_id_has_public_host_name(start_server):
    handler = start_server(RecordingHandler())

    SmtpMailSender().send_mail(MAIL)

    assert handler.messages[0]["Message-ID"].endswith("@localhost>")


def test_untrusted_certificate_is_refused(start_server, monkeypatch):
    start_server(RecordingHandler())
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ssl.SSLCertVerificationError):
        SmtpMailSender().send_mail(MAIL)


def test_unresponsive_server_times_out(start_server, monkeypatch):
    start_server(UnresponsiveHandler())
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.5)

    with pytest.raises(OSError, match="timed out"):
        SmtpMailSender().send_mail(MAIL)


def test_disconnection_after_acceptance_counts_as_delivery(start_server):
    handler = start_server(DisconnectingHandler())

    SmtpMailSender().send_mail(MAIL)

    assert len(handler.messages) == 1


def test_refused_recipient_is_not_an_outage(start_server):
    start_server(RejectingHandler())

    with pytest.raises(MailRejectedError):
        SmtpMailSender().send_mail(MAIL)
