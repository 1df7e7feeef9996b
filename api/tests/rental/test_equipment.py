import pytest

from sprava.models.booking import BookingStatus
from sprava.models.listing import Visibility
from sprava.models.notification import NotificationKind
from tests.factories.equipment import DowntimeFactory, EquipmentFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error, get_item_ids
from tests.support.queries import get_notification_kinds
from tests.support.rental import build_dates, create_approved_booking, create_request

EQUIPMENT_BODY = {
    "name": "Тримісний намет",
    "category": "outdoor",
    "description": "Два шари, 3,1 кг.",
    "dailyPrice": 99.5,
    "deposit": 500,
    "quantity": 4,
    "city": "Драгобрат",
}


def post_equipment(owner, **fields):
    return create_client(owner).post("/equipment", json=EQUIPMENT_BODY | fields)


def patch_equipment(equipment, **fields):
    return create_client(equipment.owner).patch(f"/equipment/{equipment.id}", json=fields)


def delete_equipment(equipment):
    return create_client(equipment.owner).delete(f"/equipment/{equipment.id}")


def test_created_equipment_is_readable_by_other_user():
    equipment_id = post_equipment(UserFactory()).json["id"]

    response = create_client(UserFactory()).get(f"/equipment/{equipment_id}")

    assert response.json.items() >= EQUIPMENT_BODY.items()


def test_create_equipment_requires_rental_role():
    assert get_error(post_equipment(UserFactory(roles=["client"]))) == (403, "role_required")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " a "),
        ("category", "catering"),
        ("dailyPrice", 0),
        ("dailyPrice", 1.005),
        ("deposit", -1),
        ("quantity", 0),
        ("quantity", 1.5),
        ("quantity", 10_001),
    ],
)
def test_create_equipment_names_invalid_field(field, value):
    assert list(post_equipment(UserFactory(), **{field: value}).json["fields"]) == [field]


def test_create_equipment_rejects_unknown_photo():
    response = post_equipment(UserFactory(), photos=["http://localhost/media/missing.jpg"])

    assert list(response.json["fields"]) == ["photos.0"]


def test_update_equipment_keeps_omitted_fields():
    response = patch_equipment(EquipmentFactory(quantity=3), name="Generator")

    assert (response.json["name"], response.json["quantity"]) == ("Generator", 3)


def test_update_equipment_needs_no_rental_role():
    equipment = EquipmentFactory(owner__roles=["client"])

    assert patch_equipment(equipment, deposit=50).json["deposit"] == 50


def test_daily_price_sets_both_price_bounds():
    equipment = EquipmentFactory()

    patch_equipment(equipment, dailyPrice=250)

    assert (equipment.price_min, equipment.price_max) == (250, 250)


@pytest.mark.parametrize(
    ("active", "expected_visibility"), [(False, Visibility.UNLISTED), (True, Visibility.PUBLIC)]
)
def test_active_flag_sets_visibility(active, expected_visibility):
    equipment = EquipmentFactory(active=not active)

    patch_equipment(equipment, active=active)

    assert equipment.visibility is expected_visibility


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_only_owner_changes_equipment(method):
    path = f"/equipment/{EquipmentFactory().id}"

    response = create_client(UserFactory()).open(path, method=method, json={"quantity": 2})

    assert get_error(response) == (403, "forbidden")


def test_own_list_holds_paused_but_not_deleted_or_foreign_equipment():
    paused_equipment = EquipmentFactory(active=False)
    delete_equipment(EquipmentFactory(owner=paused_equipment.owner))
    EquipmentFactory()

    response = create_client(paused_equipment.owner).get("/me/equipment")

    assert get_item_ids(response) == [str(paused_equipment.id)]


def test_quantity_below_future_peak_names_first_date_and_minimum():
    equipment = EquipmentFactory(quantity=5)
    create_approved_booking(10, 12, equipment=equipment, quantity=2)
    DowntimeFactory(equipment=equipment, **build_dates(12, 14))

    response = patch_equipment(equipment, quantity=1)

    assert response.json == {
        "code": "quantity_below_reserved",
        "message": "2 units are booked or out of service on June 10, 2027. "
        "Keep the quantity at 3 or more.",
    }


def test_refused_quantity_edit_stores_nothing():
    equipment = EquipmentFactory(title="Tent", quantity=2)
    create_approved_booking(-2, 1, equipment=equipment, quantity=2)

    patch_equipment(equipment, name="Generator", quantity=1)

    assert (equipment.name, equipment.quantity) == ("Tent", 2)


def test_quantity_can_be_lowered_to_future_peak():
    equipment = EquipmentFactory(quantity=5)
    create_approved_booking(-5, 0, equipment=equipment, quantity=5)
    create_approved_booking(10, 11, equipment=equipment, quantity=2)
    create_approved_booking(12, 13, equipment=equipment, quantity=2)

    assert patch_equipment(equipment, quantity=2).json["quantity"] == 2


def test_deleted_equipment_is_not_found():
    equipment = EquipmentFactory()

    delete_equipment(equipment)

    assert create_client(equipment.owner).get(f"/equipment/{equipment.id}").status_code == 404


@pytest.mark.parametrize("days", [(10, 12), (-3, -1)], ids=["future", "overdue"])
def test_delete_equipment_with_unreturned_booking_is_refused(days):
    booking = create_approved_booking(*days)

    assert get_error(delete_equipment(booking.equipment)) == (409, "active_bookings_exist")


def test_delete_equipment_declines_requests():
    request = create_request(10, 12)

    delete_equipment(request.equipment)

    assert request.status is BookingStatus.DECLINED
    assert get_notification_kinds(request.renter) == [NotificationKind.BOOKING_DECLINED]


def test_returned_booking_outlives_deleted_equipment():
    booking = create_request(-3, -1, status=BookingStatus.RETURNED)
    delete_equipment(booking.equipment)

    response = create_client(booking.renter).get(f"/bookings/{booking.id}")

    assert (response.json["status"], response.json["equipment"]["isDeleted"]) == ("returned", True)
