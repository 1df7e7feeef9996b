from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta
from threading import Event

import pytest

from sprava.integrations.mail import MailMessage
from sprava.models.outbox import OutboxChannel, OutboxEntry
from sprava.services.outbox import enqueue_mail
from sprava.tasks.outbox import sweep_outbox
from tests.factories.notifications import DeviceFactory
from tests.factories.users import UserFactory
from tests.support.concurrency import run_concurrently
from tests.support.notifications import advance_time, send_notification

MAIL = MailMessage(recipient="maria@example.com", subject="Subject", text="Text", html="Text")
TIMEOUT_SECONDS = 10


@pytest.fixture
def user():
    user = UserFactory()
    DeviceFactory(user=user, token="phone")
    return user


@pytest.fixture
def sweep_task(app):
    """The sweep as a worker runs it, with a session of its own."""
    return app.extensions["celery"].tasks["outbox.sweep"]


@pytest.fixture
def hanging_mails(session, sweep_task, mail_sender):
    """Hold one worker inside `send_mail`, and yield the messages that entered it."""
    messages, has_entered, is_released = [], Event(), Event()

    def wait_for_release(message):
        messages.append(message)
        has_entered.set()
        is_released.wait(TIMEOUT_SECONDS)

    mail_sender.send_mail = wait_for_release
    enqueue_mail(session, MAIL, user_id=None)
    session.commit()
    with ThreadPoolExecutor(1) as executor:
        executor.submit(sweep_task)
        has_entered.wait(TIMEOUT_SECONDS)
        yield messages
        is_released.set()


@pytest.mark.usefixtures("hanging_mails")
def test_push_is_delivered_while_smtp_hangs(user, push_sender):
    send_notification(user)

    sweep_outbox()

    assert len(push_sender.messages) == 1


def test_hanging_smtp_occupies_one_worker(session, hanging_mails):
    enqueue_mail(session, MAIL, user_id=None)

    sweep_outbox()

    assert len(hanging_mails) == 1


def test_malformed_push_does_not_block_later_push(session, user, push_sender):
    session.add(OutboxEntry(channel=OutboxChannel.PUSH, user_id=user.id, payload={}))
    send_notification(user)

    sweep_outbox()

    assert len(push_sender.messages) == 1


def test_malformed_mail_does_not_block_later_mail(session, mail_sender):
    session.add(OutboxEntry(channel=OutboxChannel.MAIL, payload={}))
    session.commit()
    enqueue_mail(session, MAIL, user_id=None)

    sweep_outbox()

    assert mail_sender.messages == [MAIL]


def test_retry_reaches_only_device_that_failed(user, push_sender):
    def record_push_then_fail(message):
        push_sender.send_mail(message)
        push_sender.error = ConnectionResetError()

    push_sender.send_push = record_push_then_fail
    DeviceFactory(user=user, token="tablet")
    send_notification(user)
    sweep_outbox()
    push_sender.error = None

    with advance_time(minutes=1):
        sweep_outbox()

    assert [message.device_token for message in push_sender.messages] == ["phone", "tablet"]


def test_failure_log_omits_exception_message(session, mail_sender, caplog):
    mail_sender.error = OSError(f"Refused {MAIL.recipient}")
    enqueue_mail(session, MAIL, user_id=None)

    sweep_outbox()

    assert "OSError" in caplog.text
    assert MAIL.recipient not in caplog.text


def test_concurrent_sweeps_push_once(user, sweep_task, push_sender):
    send_notification(user)

    run_concurrently([sweep_task] * 4)

    assert len(push_sender.messages) == 1


def test_short_lived_mail_is_sent_before_backlog(session, mail_sender):
    code_mail = replace(MAIL, subject="Code")
    enqueue_mail(session, MAIL, user_id=None)
    enqueue_mail(session, code_mail, user_id=None, lifetime=timedelta(minutes=10))

    sweep_outbox()

    assert mail_sender.messages == [code_mail, MAIL]
