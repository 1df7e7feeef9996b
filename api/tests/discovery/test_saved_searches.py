from functools import partial

import pytest

from sprava.models.saved_search import SavedSearch
from sprava.services import saved_searches as saved_search_service
from tests.factories.saved_searches import SavedSearchFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error, get_item_ids
from tests.support.concurrency import run_concurrently
from tests.support.queries import count_rows
from tests.support.search import get_ids

PATH = "/me/saved-searches"


def test_saved_search_returns_its_filters():
    body = {
        "listingType": "equipment",
        "query": "Намет",
        "category": "outdoor",
        "city": "Львів",
        "priceMin": 99.5,
        "priceMax": 500,
        "startDate": "2035-06-10",
        "endDate": "2035-06-12",
    }

    response = create_client(UserFactory()).post(PATH, json=body)

    assert response.status_code == 201
    assert response.json.items() >= {**body, "active": True}.items()


def test_list_has_the_searches_of_the_user_newest_first():
    user = UserFactory()
    older_search, newer_search = SavedSearchFactory.create_batch(2, user=user)
    SavedSearchFactory()

    assert get_item_ids(create_client(user).get(PATH)) == get_ids(newer_search, older_search)


def test_saving_an_equal_search_activates_the_existing_one():
    user = UserFactory()
    saved_search = SavedSearchFactory(user=user, active=False)

    response = create_client(user).post(PATH, json={"listingType": "order", "query": " "})

    assert (response.json["id"], saved_search.active) == (str(saved_search.id), True)


def test_concurrent_equal_searches_are_saved_once():
    save_search = partial(create_client(UserFactory()).post, PATH, json={"listingType": "order"})

    run_concurrently([save_search] * 5)

    assert count_rows(SavedSearch) == 1


def test_search_can_be_deactivated():
    user = UserFactory()
    saved_search = SavedSearchFactory(user=user)

    create_client(user).patch(f"{PATH}/{saved_search.id}", json={"active": False})

    assert saved_search.active is False


def test_search_can_be_deleted():
    user = UserFactory()
    saved_search = SavedSearchFactory(user=user)

    response = create_client(user).delete(f"{PATH}/{saved_search.id}")

    assert (response.status_code, count_rows(SavedSearch)) == (204, 0)


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_search_of_another_user_is_not_found(method):
    url = f"{PATH}/{SavedSearchFactory().id}"

    response = create_client(UserFactory()).open(url, method=method, json={"active": False})

    assert get_error(response) == (404, "not_found")


def test_search_over_the_limit_is_refused(monkeypatch):
    monkeypatch.setattr(saved_search_service, "MAX_SAVED_SEARCH_COUNT", 1)
    user = UserFactory()
    SavedSearchFactory(user=user)

    response = create_client(user).post(PATH, json={"listingType": "event"})

    assert get_error(response) == (409, "limit_reached")


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ({"listingType": "event", "priceMax": 0}, "priceMax"),
        ({"listingType": "order", "isOpportunity": True}, "isOpportunity"),
        ({"listingType": "service", "startDate": "2035-06-10"}, "startDate"),
        ({"listingType": "order", "category": "camera"}, "category"),
        ({"listingType": "equipment", "category": "music"}, "category"),
        ({"listingType": "order", "priceMin": 500, "priceMax": 300}, "priceMin"),
    ],
)
def test_invalid_filter_names_its_field(body, field):
    response = create_client(UserFactory()).post(PATH, json=body)

    assert (response.status_code, list(response.json["fields"])) == (422, [field])
