from datetime import timedelta

import pytest
import time_machine

from sprava.core.clock import get_current_time
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer not.a.token", "Basic YTpi"])
def test_invalid_authorization_is_refused(authorization):
    response = create_client().get("/me", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthenticated")


def test_token_expires_after_ninety_days():
    client = create_client(UserFactory())

    with time_machine.travel(get_current_time() + timedelta(days=90)):
        assert client.get("/me").status_code == 401


def test_sign_out_revokes_only_its_own_token():
    user = UserFactory()
    signed_out_client, other_client = create_client(user), create_client(user)

    signed_out_client.delete("/auth/session")

    assert signed_out_client.get("/me").status_code == 401
    assert other_client.get("/me").status_code == 200


def test_name_and_city_complete_onboarding():
    client = create_client(UserFactory(display_name="", city=""))

    response = client.patch("/me", json={"displayName": "Maria", "city": "Львів"})

    assert response.json["isOnboarded"] is True


def test_marketplace_requires_onboarding():
    client = create_client(UserFactory(display_name="", city=""))

    assert get_error(client.get("/me/orders")) == (403, "onboarding_required")


def test_client_role_cannot_be_removed():
    response = create_client(UserFactory()).patch("/me", json={"roles": ["rental", "rental"]})

    assert response.json["roles"] == ["client", "rental"]


def test_moderator_flag_cannot_be_set_through_api():
    response = create_client(UserFactory()).patch("/me", json={"isModerator": True})

    assert response.json["isModerator"] is False


@pytest.mark.parametrize(
    ("field", "value"),
    [("displayName", "a" * 51), ("bio", "a" * 1001), ("skills", ["a"] * 21), ("language", "de")],
    ids=["long name", "long bio", "21 skills", "unknown language"],
)
def test_update_account_names_invalid_field(field, value):
    response = create_client(UserFactory()).patch("/me", json={field: value})

    assert list(response.json["fields"]) == [field]
