import re

import pytest

from sprava.core.clock import get_current_time
from sprava.tasks.outbox import sweep_outbox
from tests.factories.users import UserFactory
from tests.support.api_client import create_client

EMAIL = "maria@example.com"


def request_code(email=EMAIL, language="en"):
    return create_client().post(f"/account-deletion?language={language}", data={"email": email})


def confirm_deletion(code):
    return create_client().post(
        "/account-deletion/confirmation", data={"email": EMAIL, "code": code}
    )


@pytest.fixture
def user():
    return UserFactory(email=EMAIL)


@pytest.fixture
def read_code(mail_sender):
    def read_newest_code():
        sweep_outbox()
        return re.search(r"\d{6}", mail_sender.messages[-1].text)[0]

    return read_newest_code


@pytest.fixture
def code(read_code):
    request_code()
    return read_code()


def test_form_keeps_language_in_its_action():
    response = create_client().get("/account-deletion?language=uk")

    assert 'action="/account-deletion?language=uk"' in response.text


def test_correct_code_deletes_account(user, code):
    response = confirm_deletion(code)

    assert "Your account is deleted" in response.text
    assert user.is_deleted


def test_address_is_trimmed_and_lower_cased(user, read_code):
    request_code(" Maria@Example.COM ")

    confirm_deletion(read_code())

    assert user.is_deleted


def test_suspended_user_can_delete_account(code):
    user = UserFactory(email=EMAIL, suspended_at=get_current_time(), suspension_reason="Spam")

    confirm_deletion(code)

    assert user.is_deleted


def test_address_can_register_again_as_new_user(user, code, read_code):
    confirm_deletion(code)
    create_client().post("/auth/code", json={"email": EMAIL})

    response = create_client().post("/auth/verify", json={"email": EMAIL, "code": read_code()})

    assert response.json["user"]["id"] != str(user.id)


def test_incorrect_code_uses_an_attempt(user, code):
    incorrect_code = f"{(int(code) + 1) % 1_000_000:06d}"
    confirm_deletion(incorrect_code)

    response = confirm_deletion(incorrect_code)

    assert "3 attempts left" in response.text
    assert not user.is_deleted


def test_sign_in_code_does_not_delete_account(user, read_code):
    create_client().post("/auth/code", json={"email": EMAIL})

    response = confirm_deletion(read_code())

    assert (response.status_code, user.is_deleted) == (400, False)


def test_deletion_code_does_not_sign_in(code):
    response = create_client().post("/auth/verify", json={"email": EMAIL, "code": code})

    assert response.status_code == 400


def test_malformed_code_is_explained():
    assert "Enter the six digits from the email." in confirm_deletion("12ab").text


@pytest.mark.usefixtures("user")
def test_known_and_unknown_addresses_get_same_page():
    unknown_page = request_code("other@example.com").text

    assert request_code().text == unknown_page.replace("other@example.com", EMAIL)


def test_owner_of_unknown_address_is_told_after_correct_code(code):
    assert "There is nothing to delete" in confirm_deletion(code).text


def test_invalid_address_is_shown_again_escaped():
    response = request_code('"><b>maria')

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;b&gt;maria"' in response.text


def test_code_mail_follows_page_language(mail_sender):
    request_code(language="uk")
    sweep_outbox()

    assert "видалення акаунта" in mail_sender.messages[0].subject


def test_early_resend_still_shows_code_field():
    request_code()

    response = request_code()

    assert response.status_code == 429
    assert 'name="code"' in response.text


def test_ip_rate_limit_is_shown_as_page():
    responses = [request_code("invalid") for _ in range(101)]

    assert (responses[-1].status_code, responses[-1].mimetype) == (429, "text/html")
