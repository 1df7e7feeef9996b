import pytest

from tests.factories.equipment import DowntimeFactory, EquipmentFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error, get_item_ids
from tests.support.rental import (
    build_dates,
    build_json_dates,
    create_approved_booking,
    get_available_quantities,
)

DOWNTIME_BODY = {**build_json_dates(10, 12), "quantity": 2, "note": "Заміна дуг"}


def post_downtime(equipment, **fields):
    client = create_client(equipment.owner)
    return client.post(f"/equipment/{equipment.id}/downtimes", json=DOWNTIME_BODY | fields)


def delete_downtime(downtime, *, equipment, user):
    return create_client(user).delete(f"/equipment/{equipment.id}/downtimes/{downtime.id}")


def test_create_downtime_returns_its_fields():
    assert post_downtime(EquipmentFactory(quantity=2)).json.items() >= DOWNTIME_BODY.items()


def test_downtime_reduces_availability():
    equipment = EquipmentFactory(quantity=3)

    post_downtime(equipment)

    assert get_available_quantities(equipment, 9, 13) == [3, 1, 1, 1, 3]


def test_downtime_cannot_take_booked_units():
    booking = create_approved_booking(12, 14, equipment__quantity=2)

    response = post_downtime(booking.equipment)

    assert get_error(response) == (409, "equipment_unavailable")
    assert response.json["message"] == "Only 1 unit left on June 12, 2027."


@pytest.mark.parametrize(
    ("field", "value"),
    [("startDate", "2027-05-31"), ("endDate", "2027-06-09"), ("quantity", 0), ("note", "a" * 201)],
)
def test_create_downtime_names_invalid_field(field, value):
    assert list(post_downtime(EquipmentFactory(), **{field: value}).json["fields"]) == [field]


def test_list_holds_unfinished_downtimes_soonest_first():
    equipment = EquipmentFactory()
    future_downtime = DowntimeFactory(equipment=equipment, **build_dates(10, 12))
    current_downtime = DowntimeFactory(equipment=equipment, **build_dates(1, 1))
    DowntimeFactory(equipment=equipment, **build_dates(-2, 0))
    DowntimeFactory(equipment__owner=equipment.owner)

    response = create_client(equipment.owner).get(f"/equipment/{equipment.id}/downtimes")

    assert get_item_ids(response) == [str(current_downtime.id), str(future_downtime.id)]


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_only_owner_lists_and_creates_downtimes(method):
    path = f"/equipment/{EquipmentFactory().id}/downtimes"

    response = create_client(UserFactory()).open(path, method=method, json=DOWNTIME_BODY)

    assert get_error(response) == (403, "forbidden")


def test_delete_downtime_frees_units():
    equipment = EquipmentFactory()
    downtime = DowntimeFactory(equipment=equipment, **build_dates(10, 10))

    delete_downtime(downtime, equipment=equipment, user=equipment.owner)

    assert get_available_quantities(equipment, 10, 10) == [1]


def test_only_owner_deletes_downtime():
    downtime = DowntimeFactory()

    response = delete_downtime(downtime, equipment=downtime.equipment, user=UserFactory())

    assert get_error(response) == (403, "forbidden")


def test_downtime_of_other_equipment_is_not_found():
    equipment = EquipmentFactory()

    response = delete_downtime(DowntimeFactory(), equipment=equipment, user=equipment.owner)

    assert response.status_code == 404
