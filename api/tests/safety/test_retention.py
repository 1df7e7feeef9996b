from datetime import timedelta

import pytest

from sprava.core.clock import get_current_time
from sprava.models.auth import AuthSession, EmailCode
from sprava.models.idempotency import IdempotencyRecord
from sprava.tasks.retention import delete_expired_records
from tests.factories.orders import OrderFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client
from tests.support.queries import count_rows

pytestmark = pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (EmailCode, timedelta(hours=1)),
        (IdempotencyRecord, timedelta(days=7)),
        (AuthSession, timedelta(days=90)),
    ],
)


@pytest.fixture(autouse=True)
def create_records(session):
    create_client().post("/auth/code", json={"email": "maria@example.com"})
    create_client(UserFactory()).post(
        f"/orders/{OrderFactory().id}/offers", json={"price": 1}, headers={"Idempotency-Key": "1"}
    )


def test_record_is_kept_during_its_lifetime(model, lifetime, time_machine):
    time_machine.move_to(get_current_time() + lifetime - timedelta(minutes=1))

    delete_expired_records()

    assert count_rows(model) == 1


def test_record_is_deleted_after_its_lifetime(model, lifetime, time_machine):
    time_machine.move_to(get_current_time() + lifetime)

    delete_expired_records()

    assert count_rows(model) == 0
