from functools import partial
from uuid import uuid4

import pytest

from sprava.core.clock import get_current_time
from sprava.models.favorite import Favorite
from sprava.models.order import OrderStatus
from sprava.services import favorites as favorite_service
from tests.factories.equipment import EquipmentFactory
from tests.factories.events import EventFactory
from tests.factories.favorites import FavoriteFactory
from tests.factories.orders import OrderFactory
from tests.factories.safety import BlockFactory
from tests.factories.services import ServiceFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error, get_item_ids
from tests.support.concurrency import count_statuses, run_concurrently
from tests.support.queries import count_rows
from tests.support.search import get_ids
from tests.support.statements import count_statements


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def client(user):
    return create_client(user)


def fetch_favorite_ids(client):
    return client.get("/me/favorite-ids").json["listingIds"]


@pytest.mark.parametrize("factory", [ServiceFactory, OrderFactory, EventFactory, EquipmentFactory])
def test_favorite_is_listed_with_all_fields_of_its_detail(client, factory):
    listing = factory()

    client.put(f"/me/favorites/{listing.id}")

    assert client.get("/me/favorites").json["items"] == [client.get(f"/{listing.link_path}").json]


def test_favorites_are_listed_last_added_first(client, user):
    event, service = EventFactory(), ServiceFactory()
    FavoriteFactory(user=user, listing=service)
    FavoriteFactory(user=user, listing=event)

    assert get_item_ids(client.get("/me/favorites")) == get_ids(event, service)


def test_favorite_ids_belong_to_the_user(client, user):
    favorite = FavoriteFactory(user=user)
    FavoriteFactory()

    assert fetch_favorite_ids(client) == [str(favorite.listing_id)]


def test_concurrent_additions_store_one_favorite(client):
    add_favorite = partial(client.put, f"/me/favorites/{ServiceFactory().id}")

    responses = run_concurrently([add_favorite] * 5)

    assert (count_statuses(responses), count_rows(Favorite)) == ({204: 5}, 1)


def test_removal_keeps_the_favorites_of_other_users(client, user):
    service = ServiceFactory()
    FavoriteFactory(user=user, listing=service)
    FavoriteFactory(listing=service)

    client.delete(f"/me/favorites/{service.id}")

    assert (fetch_favorite_ids(client), count_rows(Favorite)) == ([], 1)


def test_removing_a_missing_favorite_succeeds(client):
    assert client.delete(f"/me/favorites/{uuid4()}").status_code == 204


def test_draft_of_another_user_cannot_be_added(client):
    draft = OrderFactory(status=OrderStatus.DRAFT)

    assert get_error(client.put(f"/me/favorites/{draft.id}")) == (404, "not_found")


def test_paused_listing_stays_in_favorites(client, user):
    service = ServiceFactory(active=False)
    FavoriteFactory(user=user, listing=service)

    assert get_item_ids(client.get("/me/favorites")) == get_ids(service)


def test_deleted_listing_leaves_favorites(client, user):
    FavoriteFactory(user=user, listing=ServiceFactory(deleted_at=get_current_time()))

    assert (get_item_ids(client.get("/me/favorites")), fetch_favorite_ids(client)) == ([], [])


def test_listing_of_a_blocking_user_leaves_favorites(client, user):
    service = ServiceFactory()
    FavoriteFactory(user=user, listing=service)
    BlockFactory(blocker=service.owner, blocked=user)

    assert (get_item_ids(client.get("/me/favorites")), fetch_favorite_ids(client)) == ([], [])


def test_addition_over_the_limit_is_refused(client, user, monkeypatch):
    monkeypatch.setattr(favorite_service, "MAX_FAVORITE_COUNT", 1)
    FavoriteFactory(user=user)

    response = client.put(f"/me/favorites/{ServiceFactory().id}")

    assert get_error(response) == (409, "limit_reached")


def test_deleted_listing_does_not_count_toward_the_limit(client, user, monkeypatch):
    monkeypatch.setattr(favorite_service, "MAX_FAVORITE_COUNT", 1)
    FavoriteFactory(user=user, listing=ServiceFactory(deleted_at=get_current_time()))

    assert client.put(f"/me/favorites/{ServiceFactory().id}").status_code == 204


@pytest.mark.parametrize("factory", [ServiceFactory, OrderFactory, EventFactory, EquipmentFactory])
def test_statement_count_does_not_depend_on_the_favorites(client, user, factory):
    list_favorites = partial(client.get, "/me/favorites")
    expected_count = count_statements(list_favorites)

    FavoriteFactory(user=user, listing=factory())

    assert count_statements(list_favorites) == expected_count
