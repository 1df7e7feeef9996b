import re
from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from sprava.core.clock import get_current_time
from sprava.models.outbox import OutboxEntry
from sprava.tasks.outbox import sweep_outbox
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error
from tests.support.concurrency import count_statuses, run_concurrently
from tests.support.queries import count_rows

EMAIL = "maria@example.com"


def request_code(email=EMAIL, **options):
    return create_client().post("/auth/code", json={"email": email}, **options)


def verify_code(code, email=EMAIL, **options):
    return create_client().post("/auth/verify", json={"email": email, "code": code}, **options)


@pytest.fixture
def code(mail_sender):
    request_code()
    sweep_outbox()
    return re.search(r"\d{6}", mail_sender.messages[-1].text)[0]


@pytest.fixture
def incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(get_current_time())
    return time_machine


def test_correct_code_returns_working_token(code):
    token = verify_code(code).json["token"]

    response = create_client().get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == EMAIL


def test_new_user_is_not_onboarded(code):
    assert verify_code(code).json["user"]["isOnboarded"] is False


def test_address_is_trimmed_and_lower_cased(code):
    user = UserFactory(email=EMAIL)

    assert verify_code(code, " Maria@Example.COM ").json["user"]["id"] == str(user.id)


def test_code_with_space_is_accepted(code):
    assert verify_code(f"{code[:3]} {code[3:]}").status_code == 200


@pytest.mark.parametrize(
    "email", ["maria", "марія@example.com", "a@example.com\nBcc: b@example.com"]
)
def test_invalid_address_is_rejected(email):
    assert list(request_code(email).json["fields"]) == ["email"]


def test_known_and_unknown_addresses_get_same_reply():
    UserFactory(email=EMAIL)

    assert request_code().json == request_code("other@example.com").json


def test_code_is_valid_only_for_its_address(code):
    assert get_error(verify_code(code, "other@example.com")) == (400, "code_expired")


def test_code_is_valid_once(code):
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_code_expires_after_ten_minutes(code, clock):
    clock.shift(timedelta(minutes=10))

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_incorrect_code_names_remaining_attempts(incorrect_code):
    response = verify_code(incorrect_code, headers={"Accept-Language": "uk-UA"})

    assert response.json["message"] == "Код не підходить. Залишилося 4 спроби."


def test_concurrent_guesses_get_five_attempts(incorrect_code):
    guess_code = partial(
        create_client().post, "/auth/verify", json={"email": EMAIL, "code": incorrect_code}
    )

    responses = run_concurrently([guess_code] * 50)

    error_counts = Counter(response.json["code"] for response in responses)
    assert error_counts == {"code_incorrect": 5, "code_expired": 45}


def test_resend_within_a_minute_is_rate_limited():
    request_code()

    response = request_code()

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 60


def test_address_gets_five_codes_an_hour(clock):
    def request_after_resend_interval():
        clock.shift(timedelta(seconds=61))
        return request_code()

    responses = [request_after_resend_interval() for _ in range(6)]

    assert count_statuses(responses) == {200: 5, 429: 1}


def test_ip_address_gets_hundred_codes_an_hour():
    responses = [request_code(f"user{index}@example.com") for index in range(101)]

    assert count_statuses(responses) == {200: 100, 429: 1}


@pytest.mark.usefixtures("code")
def test_sent_code_is_erased_from_outbox():
    assert count_rows(OutboxEntry) == 0


def test_suspended_user_is_told_the_reason(code):
    UserFactory(email=EMAIL, suspended_at=get_current_time(), suspension_reason="Spam")

    response = verify_code(code)

    assert get_error(response) == (403, "account_suspended")
    assert "Spam" in response.json["message"]
