from datetime import UTC, datetime

import pytest

from tests.factories.events import EventFactory
from tests.factories.safety import BlockFactory, ReportFactory
from tests.factories.services import ServiceFactory
from tests.factories.uploads import UploadFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client

PAST_TIME = datetime(2020, 1, 1, tzinfo=UTC)


def get_profile(user, viewer=None):
    return create_client(viewer or UserFactory()).get(f"/users/{user.id}")


def test_profile_shows_what_its_owner_saved():
    user = UserFactory()
    photo_url = f"http://localhost/media/{UploadFactory(owner=user).file_name}"
    fields = {
        "bio": "Wedding photographer",
        "skills": ["Weddings", "Retouching"],
        "avatarUrl": photo_url,
        "portfolio": [photo_url],
    }

    create_client(user).patch("/me", json=fields)

    assert get_profile(user).json.items() >= fields.items()


def test_profile_omits_email_address():
    user = UserFactory()

    response = get_profile(user)

    assert response.status_code == 200
    assert user.email not in response.text


def test_profile_counts_listings_by_type():
    user = UserFactory()
    ServiceFactory.create_batch(2, owner=user)
    EventFactory(owner=user)
    ServiceFactory()

    profile = get_profile(user).json

    assert (profile["serviceCount"], profile["eventCount"], profile["equipmentCount"]) == (2, 1, 0)


@pytest.mark.parametrize("fields", [{"active": False}, {"deleted_at": PAST_TIME}])
def test_service_count_excludes_unlisted_service(fields):
    assert get_profile(ServiceFactory(**fields).owner).json["serviceCount"] == 0


def test_user_can_open_own_public_profile():
    user = ServiceFactory().owner

    assert get_profile(user, viewer=user).json["serviceCount"] == 1


@pytest.mark.parametrize(
    "fields", [{"deleted_at": PAST_TIME}, {"suspended_at": PAST_TIME}, {"display_name": ""}]
)
def test_profile_of_unavailable_user_is_not_found(fields):
    assert get_profile(UserFactory(**fields)).status_code == 404


def test_profile_is_hidden_from_blocked_user():
    block = BlockFactory()

    assert get_profile(block.blocker, viewer=block.blocked).status_code == 404


def test_profile_is_hidden_from_its_reporter():
    report = ReportFactory()

    assert get_profile(report.author, viewer=report.reporter).status_code == 404


def test_avatar_must_be_own_upload():
    body = {"avatarUrl": UploadFactory().file_name}

    response = create_client(UserFactory()).patch("/me", json=body)

    assert list(response.json["fields"]) == ["avatarUrl"]


def test_portfolio_photo_must_be_own_upload():
    body = {"portfolio": [UploadFactory().file_name]}

    response = create_client(UserFactory()).patch("/me", json=body)

    assert list(response.json["fields"]) == ["portfolio.0"]
