from uuid import uuid4

import pytest

from sprava.core.clock import get_current_time
from sprava.core.i18n import Language
from sprava.models.notification_preferences import NotificationPreferences
from sprava.services.unsubscribe import build_unsubscribe_url
from tests.factories.users import UserFactory
from tests.support.api_client import create_client
from tests.support.queries import count_rows


def is_subscribed(user):
    return create_client(user).get("/me/notification-preferences").json["email"]


def test_unsubscribe_link_asks_in_language_of_user():
    response = create_client().get(build_unsubscribe_url(UserFactory(language=Language.UK)))

    assert "Відписатися від листів?" in response.text


def test_opening_unsubscribe_link_changes_nothing():
    user = UserFactory()

    create_client().get(build_unsubscribe_url(user))

    assert is_subscribed(user)


@pytest.mark.parametrize(
    "content_type", ["application/x-www-form-urlencoded", "multipart/form-data"]
)
def test_one_click_request_unsubscribes(content_type):
    user = UserFactory()

    create_client().post(
        build_unsubscribe_url(user),
        data={"List-Unsubscribe": "One-Click"},
        content_type=content_type,
    )

    assert not is_subscribed(user)


def test_repeated_unsubscribe_succeeds():
    url = build_unsubscribe_url(UserFactory())
    create_client().post(url)

    assert "You are unsubscribed" in create_client().post(url).text


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize("signature", ["0" * 64, "підпис"])
def test_wrong_signature_gets_error_page(method, signature):
    response = create_client().open(f"/unsubscribe/{UserFactory().id}/{signature}", method=method)

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_signature_is_valid_for_one_user_only():
    user, other_user = UserFactory.create_batch(2)

    create_client().post(build_unsubscribe_url(user).replace(str(user.id), str(other_user.id)))

    assert is_subscribed(other_user)


def test_unsubscribing_deleted_user_stores_nothing():
    url = build_unsubscribe_url(UserFactory(deleted_at=get_current_time()))

    response = create_client().post(url)

    assert (response.status_code, count_rows(NotificationPreferences)) == (200, 0)


@pytest.mark.parametrize("path_template", ["help", "offers/{}", "events/{}/applications"])
def test_open_page_holds_deep_link(path_template):
    link_path = path_template.format(uuid4())

    assert f'href="sprava://{link_path}"' in create_client().get(f"/open/{link_path}").text


def test_open_page_rejects_truncated_path():
    assert create_client().get("/open/offers/1234").status_code == 404
