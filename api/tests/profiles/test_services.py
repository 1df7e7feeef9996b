from uuid import uuid4

import pytest

from sprava.models.service import Service
from sprava.models.user import Role
from tests.factories.orders import OrderFactory
from tests.factories.safety import BlockFactory
from tests.factories.services import ServiceFactory
from tests.factories.uploads import UploadFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error, get_item_ids
from tests.support.queries import count_rows

SERVICE_BODY = {
    "title": "Wedding photography",
    "category": "photo_video",
    "description": "Natural light, no staged poses.",
    "price": 1250.5,
    "priceUnit": "hour",
    "city": "Київ",
}


def create_service(owner, **fields):
    return create_client(owner).post("/services", json={**SERVICE_BODY, **fields})


def update_service(service, **fields):
    return create_client(service.owner).patch(f"/services/{service.id}", json=fields)


def test_created_service_is_readable_by_another_user():
    service_id = create_service(UserFactory()).json["id"]

    response = create_client(UserFactory()).get(f"/services/{service_id}")

    assert response.json.items() >= {**SERVICE_BODY, "active": True}.items()


def test_create_service_requires_performer_role():
    response = create_service(UserFactory(roles=[Role.CLIENT]))

    assert get_error(response) == (403, "role_required")


def test_create_service_accepts_zero_price():
    assert create_service(UserFactory(), price=0).json["price"] == 0


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "ab"),
        ("title", "a" * 81),
        ("category", "camera"),
        ("description", "a" * 3001),
        ("price", -1),
        ("price", 0.001),
        ("priceUnit", "week"),
        ("photos", ["photo.jpg"] * 9),
    ],
    ids=lambda value: str(value)[:12],
)
def test_create_service_rejects_invalid_field(field, value):
    response = create_service(UserFactory(), **{field: value})

    assert list(response.json["fields"]) == [field]


def test_create_service_keeps_photo_order():
    owner = UserFactory()
    uploads = UploadFactory.create_batch(3, owner=owner)
    photo_urls = [f"http://localhost/media/{upload.file_name}" for upload in uploads]

    assert create_service(owner, photos=photo_urls).json["photos"] == photo_urls


def test_create_service_names_the_photo_of_another_user():
    owner = UserFactory()
    photos = [UploadFactory(owner=owner).file_name, UploadFactory().file_name]

    assert list(create_service(owner, photos=photos).json["fields"]) == ["photos.1"]


def test_repeated_request_creates_one_service():
    client = create_client(UserFactory())

    client.post("/services", json=SERVICE_BODY, headers={"Idempotency-Key": "key"})
    client.post("/services", json=SERVICE_BODY, headers={"Idempotency-Key": "key"})

    assert count_rows(Service) == 1


def test_update_service_keeps_omitted_fields():
    service = ServiceFactory(description="Two cameras")

    update_service(service, title="Portraits")

    assert (service.title, service.description) == ("Portraits", "Two cameras")


@pytest.mark.parametrize("price", [500, 2000])
def test_update_service_sets_both_price_bounds(price):
    service = ServiceFactory(price=1000)

    update_service(service, price=price)

    assert (service.price_min, service.price_max) == (price, price)


def test_update_service_rejects_null_price():
    assert list(update_service(ServiceFactory(), price=None).json["fields"]) == ["price"]


def test_owner_without_performer_role_can_update_service():
    service = ServiceFactory(owner__roles=[Role.CLIENT])

    assert update_service(service, title="Portraits").status_code == 200


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_only_owner_can_change_service(method):
    path = f"/services/{ServiceFactory().id}"

    response = create_client(UserFactory()).open(path, method=method, json={})

    assert get_error(response) == (403, "forbidden")


def test_paused_service_leaves_discover():
    update_service(ServiceFactory(), active=False)

    assert get_item_ids(create_client(UserFactory()).get("/services")) == []


def test_resumed_service_returns_to_discover():
    service = ServiceFactory(active=False)

    update_service(service, active=True)

    assert get_item_ids(create_client(UserFactory()).get("/services")) == [str(service.id)]


def test_paused_service_stays_readable():
    service = ServiceFactory()

    update_service(service, active=False)

    assert create_client(UserFactory()).get(f"/services/{service.id}").json["active"] is False


def test_deleted_service_is_not_found():
    service = ServiceFactory()
    client = create_client(service.owner)

    client.delete(f"/services/{service.id}")

    assert client.get(f"/services/{service.id}").status_code == 404


def test_unknown_service_is_not_found():
    assert create_client(UserFactory()).get(f"/services/{uuid4()}").status_code == 404


def test_order_is_not_found_as_service():
    assert create_client(UserFactory()).get(f"/services/{OrderFactory().id}").status_code == 404


def test_service_is_hidden_from_blocked_user():
    service = ServiceFactory()
    block = BlockFactory(blocker=service.owner)

    assert create_client(block.blocked).get(f"/services/{service.id}").status_code == 404


def test_own_services_are_listed_newest_first():
    older_service = ServiceFactory(active=False)
    newer_service = ServiceFactory(owner=older_service.owner)
    ServiceFactory()

    response = create_client(older_service.owner).get("/me/services")

    assert get_item_ids(response) == [str(newer_service.id), str(older_service.id)]


def test_own_services_exclude_deleted_service():
    service = ServiceFactory()
    client = create_client(service.owner)

    client.delete(f"/services/{service.id}")

    assert get_item_ids(client.get("/me/services")) == []
