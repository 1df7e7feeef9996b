import pytest

from sprava.models.notification import Notification
from sprava.services import retention
from sprava.tasks.retention import delete_expired_records
from tests.factories.notifications import NotificationFactory
from tests.support.notifications import advance_time
from tests.support.queries import count_rows


@pytest.mark.parametrize(("age_days", "expected_count"), [(179, 1), (180, 0)])
def test_notification_is_kept_for_180_days(age_days, expected_count):
    NotificationFactory()

    with advance_time(days=age_days):
        delete_expired_records()

    assert count_rows(Notification) == expected_count


def test_backlog_larger_than_one_batch_is_deleted(monkeypatch):
    monkeypatch.setattr(retention, "DELETION_BATCH_SIZE", 2)
    NotificationFactory.create_batch(3)

    with advance_time(days=180):
        delete_expired_records()

    assert count_rows(Notification) == 0
