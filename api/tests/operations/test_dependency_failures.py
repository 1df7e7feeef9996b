from unittest.mock import Mock

from redis import TimeoutError as RedisTimeoutError
from sqlalchemy import func, select

from sprava.core.database import get_engine
from sprava.core.redis import try_redis_call
from sprava.integrations.mail import MailMessage, MailRejectedError
from sprava.services.outbox import enqueue_mail
from sprava.tasks.outbox import sweep_outbox
from tests.support.notifications import advance_time

MAIL = MailMessage(recipient="maria@example.com", subject="Subject", text="Text", html="Text")


def fail_deliveries_for_one_hour(mail_sender, error):
    mail_sender.error = error
    for minutes in range(0, 61, 6):
        with advance_time(minutes=minutes):
            sweep_outbox()
    mail_sender.error = None


def test_pool_replaces_terminated_connection(session):
    session.connection()
    with get_engine().connect() as connection:
        backend_id = connection.scalar(select(func.pg_backend_pid()))
    session.execute(select(func.pg_terminate_backend(backend_id, 5000)))

    with get_engine().connect() as connection:
        assert connection.scalar(select(1)) == 1


def test_redis_calls_are_skipped_after_failure():
    try_redis_call(Mock(side_effect=RedisTimeoutError))

    assert try_redis_call(lambda: "reply") is None


def test_next_request_calls_redis_again(app):
    try_redis_call(Mock(side_effect=RedisTimeoutError))

    with app.app_context():
        assert try_redis_call(lambda: "reply") == "reply"


def test_mail_is_sent_within_seconds_after_long_outage(session, mail_sender):
    enqueue_mail(session, MAIL, user_id=None)
    fail_deliveries_for_one_hour(mail_sender, ConnectionRefusedError())

    with advance_time(hours=1, seconds=10):
        sweep_outbox()

    assert mail_sender.messages == [MAIL]


def test_retry_delay_of_rejected_mail_grows(session, mail_sender):
    enqueue_mail(session, MAIL, user_id=None)
    fail_deliveries_for_one_hour(mail_sender, MailRejectedError())

    with advance_time(hours=1, seconds=10):
        sweep_outbox()

    assert mail_sender.messages == []
