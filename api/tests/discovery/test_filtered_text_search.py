"""With the smaller `limit` the sort index fills the page, and with the larger the GIN index."""

import pytest

from sprava.core.clock import get_current_time
from tests.factories.equipment import DowntimeFactory, EquipmentFactory
from tests.factories.safety import BlockFactory
from tests.factories.services import ServiceFactory
from tests.support.api_client import create_client, get_item_ids
from tests.support.search import get_ids, search_ids

pytestmark = pytest.mark.parametrize("limit", [1, 20])


def create_newest_first(factory, **fields):
    return factory.create_batch(6, title="Намет", **fields)[::-1]


@pytest.mark.parametrize(
    ("stored_city", "searched_city"),
    [
        ("Київ", "kiev"),
        ("Кривий Ріг", "м. Кривий Ріг"),
        ("Кам’янець-Подільський", "Кам'янець-Подільський"),
        ("Ворохта", "смт Ворохта"),
    ],
)
def test_query_is_limited_to_city(stored_city, searched_city, limit):
    services = create_newest_first(ServiceFactory, city=stored_city)
    ServiceFactory(title=f"Намет {stored_city}", city="Львів")

    item_ids = search_ids("/services", query="намет", city=searched_city, limit=limit)

    assert item_ids == get_ids(*services[:limit])


def test_query_skips_unavailable_equipment(limit):
    items = create_newest_first(EquipmentFactory)
    downtime = DowntimeFactory(equipment__title="Намет")

    item_ids = search_ids("/equipment", query="намет", startDate=downtime.start_date, limit=limit)

    assert item_ids == get_ids(*items[:limit])


def test_query_skips_suspended_owner(limit):
    services = create_newest_first(ServiceFactory)
    ServiceFactory(title="Намет", owner__suspended_at=get_current_time())

    assert search_ids("/services", query="намет", limit=limit) == get_ids(*services[:limit])


def test_query_skips_blocked_owner(limit):
    services = create_newest_first(ServiceFactory)
    block = BlockFactory()
    ServiceFactory(title="Намет", owner=block.blocked)

    response = create_client(block.blocker).get(f"/services?query=намет&limit={limit}")

    assert get_item_ids(response) == get_ids(*services[:limit])
