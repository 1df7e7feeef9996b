import pytest

from sprava.core.clock import get_current_time
from sprava.models.notification import Notification, NotificationKind
from sprava.models.outbox import OutboxEntry
from sprava.services.notifications import notification_created, notify_users
from sprava.tasks.outbox import sweep_outbox
from tests.factories.notifications import DeviceFactory, NotificationPreferencesFactory
from tests.factories.orders import OrderFactory
from tests.factories.safety import BlockFactory
from tests.factories.users import UserFactory
from tests.support.notifications import send_notification
from tests.support.queries import count_rows
from tests.support.statements import count_statements

KIND = NotificationKind.SAVED_SEARCH_MATCHED


@pytest.fixture
def signals():
    notifications = []
    with notification_created.connected_to(lambda sender: notifications.append(sender)):
        yield notifications


@pytest.fixture
def count_effects(signals):
    return lambda: {
        "rows": count_rows(Notification),
        "signals": len(signals),
        "pushes": count_rows(OutboxEntry),
    }


def test_repeated_deduplication_key_notifies_once(count_effects):
    user = UserFactory()

    send_notification(user, deduplication_key="key")
    send_notification(user, deduplication_key="key")

    assert count_effects() == {"rows": 1, "signals": 1, "pushes": 1}


def test_repeated_call_without_key_notifies_twice(count_effects):
    user = UserFactory()

    send_notification(user)
    send_notification(user)

    assert count_effects() == {"rows": 2, "signals": 2, "pushes": 2}


def test_rollback_notifies_nobody(session, count_effects):
    notify_users(session, [UserFactory()], KIND, link_path="help", listing=None)

    session.rollback()
    session.commit()

    assert count_effects() == {"rows": 0, "signals": 0, "pushes": 0}


def test_deleted_user_is_not_notified(count_effects):
    send_notification(UserFactory(deleted_at=get_current_time()))

    assert count_effects() == {"rows": 0, "signals": 0, "pushes": 0}


def test_listing_of_blocked_user_notifies_nobody(count_effects):
    order, user = OrderFactory(), UserFactory()
    BlockFactory(blocker=user, blocked=order.owner)

    send_notification(user, listing=order)

    assert count_effects() == {"rows": 0, "signals": 0, "pushes": 0}


def test_disabled_switch_suppresses_only_push(signals, push_sender):
    user = NotificationPreferencesFactory(offers=False).user
    DeviceFactory(user=user)

    send_notification(user)
    sweep_outbox()

    assert (count_rows(Notification), len(signals), push_sender.messages) == (1, 1, [])


def test_batch_skips_only_already_notified_recipients(session, signals):
    users = UserFactory.create_batch(3)
    send_notification(users[0], KIND, deduplication_key="key")

    notify_users(session, users, KIND, link_path="help", listing=None, deduplication_key="key")
    session.commit()

    assert [notification.user for notification in signals] == users


def test_batch_enqueues_one_delivery_task(session, redis):
    notify_users(session, UserFactory.create_batch(3), KIND, link_path="help", listing=None)
    session.commit()

    assert redis.llen("celery") == 1


def test_statement_count_is_independent_of_recipient_count(session):
    def count_batch_statements(recipient_count):
        users, order = UserFactory.create_batch(recipient_count), OrderFactory()

        def notify_and_commit():
            notify_users(session, users, KIND, link_path=order.link_path, listing=order)
            session.commit()

        return count_statements(notify_and_commit)

    assert count_batch_statements(5) == count_batch_statements(1)
