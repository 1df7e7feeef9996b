from datetime import timedelta

import pytest

from sprava.core.clock import get_current_time
from sprava.services import search_statements
from tests.factories.events import EventFactory
from tests.factories.orders import OrderFactory
from tests.factories.services import ServiceFactory
from tests.support.search import fetch_all_ids, get_ids, search_ids


@pytest.fixture(params=[3, search_statements.WINDOW_SIZE])
def window_size(request, monkeypatch):
    """Runs a test with a window that is smaller, and one that is larger, than its data."""
    monkeypatch.setattr(search_statements, "WINDOW_SIZE", request.param)
    search_statements.build_page_statement.cache_clear()
    yield
    search_statements.build_page_statement.cache_clear()


def test_default_order_is_newest_first():
    older_service, newer_service = ServiceFactory.create_batch(2)

    assert search_ids("/services") == get_ids(newer_service, older_service)


@pytest.mark.parametrize("query", ["", "концерт"])
def test_events_are_listed_soonest_first(query):
    now = get_current_time()
    second_event = EventFactory(title="Концерт", starts_at=now + timedelta(days=2))
    first_event = EventFactory(title="Концерт", starts_at=now + timedelta(days=1))
    third_event = EventFactory(title="Концерт", starts_at=now + timedelta(days=3))

    item_ids = fetch_all_ids("/events", query=query, limit=1)

    assert item_ids == get_ids(first_event, second_event, third_event)


@pytest.mark.usefixtures("window_size")
@pytest.mark.parametrize("limit", [1, 2, 3, 4, 20])
def test_best_match_lists_title_matches_first_and_each_group_newest_first(limit):
    title_matches = ServiceFactory.create_batch(4, title="Фотограф")
    ServiceFactory.create_batch(3, title="Ведучий")
    description_matches = ServiceFactory.create_batch(3, description="Працюю з фотографом")

    item_ids = fetch_all_ids("/services", query="фотограф", limit=limit)

    assert item_ids == get_ids(*reversed(title_matches), *reversed(description_matches))


def test_newest_order_ignores_where_the_query_matches():
    title_match = ServiceFactory(title="Фотограф")
    description_match = ServiceFactory(description="Фотограф")

    item_ids = search_ids("/services", query="фотограф", sort="newest")

    assert item_ids == get_ids(description_match, title_match)


@pytest.mark.parametrize(
    ("sort", "expected_prices"), [("price_asc", [99.5, 500, 0]), ("price_desc", [500, 99.5, 0])]
)
def test_price_order_lists_negotiable_services_last(sort, expected_prices):
    services_by_price = {price: ServiceFactory(price=price) for price in (500, 0, 99.5)}

    item_ids = fetch_all_ids("/services", sort=sort, limit=1)

    assert item_ids == get_ids(*map(services_by_price.get, expected_prices))


def test_price_order_uses_the_budget_bound_that_an_order_has():
    negotiable_order = OrderFactory()
    order_from_500 = OrderFactory(budget_min=500)
    order_up_to_100 = OrderFactory(budget_max=100)

    item_ids = search_ids("/orders", sort="price_asc")

    assert item_ids == get_ids(order_up_to_100, order_from_500, negotiable_order)


@pytest.mark.usefixtures("window_size")
@pytest.mark.parametrize("sort", ["newest", "price_asc", "price_desc"])
def test_paging_returns_listings_with_equal_sort_values_once(sort):
    services = ServiceFactory.create_batch(5, title="Фотограф", created_at=get_current_time())

    item_ids = fetch_all_ids("/services", query="фотограф", sort=sort, limit=2)

    assert sorted(item_ids) == sorted(get_ids(*services))


@pytest.mark.usefixtures("window_size")
@pytest.mark.parametrize("query", ["", "фотограф"])
def test_paging_neither_repeats_nor_skips_while_listings_are_added(query):
    services = ServiceFactory.create_batch(5, title="Фотограф")

    item_ids = fetch_all_ids(
        "/services", query=query, limit=2, after_each_page=lambda: ServiceFactory(title="Фотограф")
    )

    assert item_ids == get_ids(*reversed(services))
