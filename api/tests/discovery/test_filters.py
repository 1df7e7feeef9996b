from datetime import UTC, date, datetime, timedelta
from functools import partial

import pytest

from sprava.core.clock import get_current_date, get_current_time
from sprava.models.booking import BookingStatus
from sprava.models.category import WorkCategory
from sprava.models.event import EventStatus
from sprava.models.order import OrderStatus
from tests.factories.equipment import BookingFactory, DowntimeFactory, EquipmentFactory
from tests.factories.events import EventFactory
from tests.factories.orders import OrderFactory
from tests.factories.safety import BlockFactory
from tests.factories.services import ServiceFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client
from tests.support.search import get_ids, search_ids
from tests.support.statements import count_statements

for_each_listing_type = pytest.mark.parametrize(
    ("path", "factory"),
    [
        ("/services", ServiceFactory),
        ("/orders", OrderFactory),
        ("/events", EventFactory),
        ("/equipment", EquipmentFactory),
    ],
)


def test_list_has_only_listings_of_its_type():
    service = ServiceFactory()
    OrderFactory()

    assert search_ids("/services") == get_ids(service)


@pytest.mark.parametrize(
    ("path", "factory", "values"),
    [
        ("/services", ServiceFactory, {"active": False}),
        ("/services", ServiceFactory, {"deleted_at": datetime(2025, 1, 1, tzinfo=UTC)}),
        ("/services", ServiceFactory, {"owner__suspended_at": datetime(2025, 1, 1, tzinfo=UTC)}),
        ("/equipment", EquipmentFactory, {"active": False}),
        ("/events", EventFactory, {"status": EventStatus.CANCELLED}),
        ("/events", EventFactory, {"starts_at": datetime(2025, 1, 1, tzinfo=UTC)}),
        ("/orders", OrderFactory, {"status": OrderStatus.DRAFT}),
        ("/orders", OrderFactory, {"status": OrderStatus.CLOSED}),
        ("/orders", OrderFactory, {"needed_date": date(2025, 1, 1)}),
    ],
)
@pytest.mark.parametrize("query", ["", "фотограф"])
def test_unavailable_listing_is_not_listed(path, factory, values, query):
    factory(title="Фотограф", **values)

    assert search_ids(path, query=query) == []


def test_order_needed_today_is_listed():
    order = OrderFactory(needed_date=get_current_date())

    assert search_ids("/orders") == get_ids(order)


def test_event_in_progress_is_listed():
    event = EventFactory(starts_at=get_current_time() - timedelta(hours=1))

    assert search_ids("/events") == get_ids(event)


def test_repeated_search_uses_the_current_time(time_machine):
    event = EventFactory()
    search_ids("/events")

    time_machine.move_to(event.ends_at)

    assert search_ids("/events") == []


@for_each_listing_type
def test_listing_of_a_blocked_user_is_not_listed(path, factory):
    viewer = UserFactory()
    BlockFactory(blocker=viewer, blocked=factory().owner)

    assert search_ids(path, viewer=viewer) == []


@for_each_listing_type
def test_owner_filter(path, factory):
    listing, _ = factory.create_batch(2)

    assert search_ids(path, ownerId=listing.owner_id) == get_ids(listing)


@for_each_listing_type
def test_city_filter_accepts_any_spelling(path, factory):
    listing = factory(city="Київ")
    factory(city="Львів")

    assert search_ids(path, city="kiev") == get_ids(listing)


@pytest.mark.parametrize("city", ["ворохта", "ВОРОХТА", "смт Ворохта"])
def test_unknown_city_matches_without_regard_to_case(city):
    service = ServiceFactory(city="Ворохта")
    ServiceFactory(city="Верховина")

    assert search_ids("/services", city=city) == get_ids(service)


def test_filters_combine_with_the_query():
    service = ServiceFactory(title="Уроки гітари", category=WorkCategory.TUTORING)
    ServiceFactory(title="Ремонт гітари", category=WorkCategory.REPAIR)
    ServiceFactory(title="Уроки співу", category=WorkCategory.TUTORING)

    assert search_ids("/services", query="гітара", category="tutoring") == get_ids(service)


@pytest.mark.parametrize(("price", "expected_count"), [(99, 0), (100, 1), (200, 1), (201, 0)])
def test_price_range_includes_its_bounds(price, expected_count):
    ServiceFactory(price=price)

    assert len(search_ids("/services", priceMin=100, priceMax=200)) == expected_count


def test_zero_maximum_price_is_a_filter():
    EquipmentFactory(daily_price=100)

    assert search_ids("/equipment", priceMax=0) == []


@pytest.mark.parametrize(
    ("budget_min", "budget_max", "expected_count"),
    [
        (50, 99, 0),
        (50, 100, 1),
        (50, 500, 1),
        (200, 500, 1),
        (201, 500, 0),
        (None, 99, 0),
        (None, 500, 1),
        (50, None, 1),
        (201, None, 0),
        (None, None, 1),
    ],
)
def test_price_range_matches_an_overlapping_budget(budget_min, budget_max, expected_count):
    OrderFactory(budget_min=budget_min, budget_max=budget_max)

    assert len(search_ids("/orders", priceMin=100, priceMax=200)) == expected_count


@pytest.mark.parametrize(
    ("dates", "expected_count"),
    [
        ({"endDate": "2035-06-09"}, 0),
        ({"endDate": "2035-06-10"}, 1),
        ({"startDate": "2035-06-11", "endDate": "2035-06-11"}, 1),
        ({"startDate": "2035-06-12"}, 1),
        ({"startDate": "2035-06-13"}, 0),
    ],
)
def test_event_matches_the_days_that_it_covers_in_kyiv(dates, expected_count):
    # From 00:30 on June 10 until midnight at the end of June 12, Kyiv time.
    EventFactory(
        starts_at=datetime(2035, 6, 9, 21, 30, tzinfo=UTC),
        ends_at=datetime(2035, 6, 12, 21, 0, tzinfo=UTC),
    )

    assert len(search_ids("/events", **dates)) == expected_count


@pytest.mark.parametrize("is_opportunity", [True, False])
def test_opportunity_filter(is_opportunity):
    event = EventFactory(is_opportunity=is_opportunity)
    EventFactory(is_opportunity=not is_opportunity)

    assert search_ids("/events", isOpportunity=is_opportunity) == get_ids(event)


@pytest.mark.parametrize(
    ("dates", "expected_count"),
    [
        ({"startDate": "2035-06-08", "endDate": "2035-06-09"}, 1),
        ({"startDate": "2035-06-08", "endDate": "2035-06-10"}, 0),
        ({"startDate": "2035-06-09"}, 1),
        ({"startDate": "2035-06-10"}, 0),
        ({"endDate": "2035-06-10"}, 0),
        ({"endDate": "2035-06-11"}, 1),
    ],
)
def test_equipment_must_be_free_on_every_day(dates, expected_count):
    BookingFactory(start_date=date(2035, 6, 10), status=BookingStatus.APPROVED)

    assert len(search_ids("/equipment", **dates)) == expected_count


def test_equipment_with_a_remaining_unit_is_free():
    downtime = DowntimeFactory(equipment__title="Намет", equipment__quantity=2)
    DowntimeFactory(equipment__title="Намет", equipment__quantity=1)

    item_ids = search_ids("/equipment", query="намет", startDate=downtime.start_date)

    assert item_ids == get_ids(downtime.equipment)


@pytest.mark.parametrize(
    ("url", "field"),
    [
        ("/services?priceMin=500&priceMax=300", "priceMin"),
        ("/services?priceMin=-1", "priceMin"),
        ("/services?category=camera", "category"),
        ("/services?sort=soonest", "sort"),
        ("/services?cursor=abc", "cursor"),
        ("/events?sort=price_asc", "sort"),
        ("/events?startDate=2035-06-10&endDate=2035-06-09", "endDate"),
        ("/equipment?startDate=2035-06-10&endDate=2035-06-09", "endDate"),
    ],
)
def test_invalid_filter_names_its_field(url, field):
    response = create_client(UserFactory()).get(url)

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


@for_each_listing_type
@pytest.mark.parametrize("query", ["", "фотограф"])
def test_statement_count_does_not_depend_on_the_result_count(path, factory, query):
    search = partial(create_client(UserFactory()).get, path, query_string={"query": query})
    factory(title="Фотограф")
    expected_count = count_statements(search)

    factory.create_batch(5, title="Фотограф")

    assert count_statements(search) == expected_count
