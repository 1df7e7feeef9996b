from datetime import timedelta

import pytest
import time_machine

from sprava.core.clock import get_current_time
from sprava.integrations.mail import MailMessage
from sprava.models.outbox import OutboxEntry
from sprava.services.outbox import enqueue_mail
from sprava.tasks.outbox import sweep_outbox
from tests.support.queries import count_rows

MESSAGE = MailMessage(recipient="maria@example.com", subject="Subject", text="Text", html="Text")


@pytest.fixture(autouse=True)
def uncommitted_mail(session):
    enqueue_mail(session, MESSAGE, user_id=None, lifetime=timedelta(minutes=10))


def test_commit_enqueues_delivery_task(session, redis):
    session.commit()

    assert redis.llen("celery") == 1


def test_rollback_enqueues_nothing(session, redis):
    session.rollback()
    session.commit()

    assert redis.llen("celery") == 0


def test_repeated_sweep_sends_once(mail_sender):
    sweep_outbox()
    sweep_outbox()

    assert mail_sender.messages == [MESSAGE]


def test_failed_delivery_is_retried(mail_sender):
    mail_sender.error = ConnectionRefusedError()
    sweep_outbox()
    mail_sender.error = None

    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        sweep_outbox()

    assert mail_sender.messages == [MESSAGE]


def test_expired_entry_is_erased_unsent(mail_sender):
    with time_machine.travel(get_current_time() + timedelta(minutes=10)):
        sweep_outbox()

    assert (mail_sender.messages, count_rows(OutboxEntry)) == ([], 0)
