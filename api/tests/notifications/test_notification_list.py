from decimal import Decimal

import pytest

from sprava.core.clock import get_current_time
from sprava.core.i18n import Language
from sprava.models.notification import NotificationKind
from sprava.models.report import ReportTargetType
from tests.factories.notifications import NotificationFactory
from tests.factories.orders import OrderFactory
from tests.factories.safety import BlockFactory, ReportFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error, get_item_ids


def list_items(user):
    return create_client(user).get("/notifications?limit=100").json["items"]


def get_unread_count(user):
    return create_client(user).get("/notifications/unread-count").json["unreadCount"]


def mark_read(user, **body):
    return create_client(user).post("/notifications/mark-read", json=body)


def test_item_describes_its_subject():
    notification = NotificationFactory(
        kind=NotificationKind.OFFER_RECEIVED, amount=Decimal(12000), listing__title="Wedding"
    )

    assert list_items(notification.user) == [
        {
            "id": str(notification.id),
            "kind": "offer_received",
            "title": "New offer: ₴12,000",
            "body": "Wedding",
            "link": f"sprava://orders/{notification.listing_id}",
            "isRead": False,
            "createdAt": round(notification.created_at.timestamp() * 1000),
        }
    ]


def test_existing_item_follows_language_change():
    user = NotificationFactory(kind=NotificationKind.OFFER_RECEIVED, amount=Decimal(12000)).user

    create_client(user).patch("/me", json={"language": "uk"})

    assert list_items(user)[0]["title"] == "Нова пропозиція: 12\xa0000\xa0₴"


@pytest.mark.parametrize("language", Language)
def test_every_kind_has_distinct_title(language):
    user, order = UserFactory(language=language), OrderFactory()
    notifications = [
        NotificationFactory(user=user, listing=order, kind=kind) for kind in NotificationKind
    ]

    assert len({item["title"] for item in list_items(user)}) == len(notifications)


def test_removed_content_without_listing_has_explanatory_body():
    notification = NotificationFactory(
        kind=NotificationKind.CONTENT_REMOVED, listing=None, link_path="help"
    )

    assert list_items(notification.user)[0]["body"] == "It broke the rules of Sprava"


def test_pages_run_from_newest_to_oldest():
    user = UserFactory()
    older, newer = NotificationFactory.create_batch(2, user=user)
    client = create_client(user)

    first_page = client.get("/notifications?limit=1")
    second_page = client.get(f"/notifications?cursor={first_page.json['nextCursor']}")

    assert get_item_ids(first_page) + get_item_ids(second_page) == [str(newer.id), str(older.id)]


def test_list_omits_notifications_of_other_users():
    NotificationFactory()

    assert list_items(UserFactory()) == []


def test_list_omits_listing_of_blocked_user():
    notification = NotificationFactory()
    BlockFactory(blocker=notification.user, blocked=notification.listing.owner)

    assert list_items(notification.user) == []


def test_list_omits_reported_listing():
    notification = NotificationFactory()
    ReportFactory(
        reporter=notification.user,
        target_type=ReportTargetType.ORDER,
        target_id=notification.listing_id,
    )

    assert list_items(notification.user) == []


def test_list_keeps_project_with_blocked_user():
    notification = NotificationFactory(kind=NotificationKind.PROJECT_CANCELLED)
    BlockFactory(blocker=notification.user, blocked=notification.listing.owner)

    assert len(list_items(notification.user)) == 1


@pytest.mark.parametrize(
    ("kind", "expected_count"),
    [(NotificationKind.SAVED_SEARCH_MATCHED, 0), (NotificationKind.OFFER_DECLINED, 1)],
)
def test_deleted_listing_hides_only_invitations(kind, expected_count):
    notification = NotificationFactory(kind=kind, listing__deleted_at=get_current_time())

    assert len(list_items(notification.user)) == expected_count


def test_unread_count_omits_read_notifications():
    user = NotificationFactory().user
    NotificationFactory(user=user, read_at=get_current_time())

    assert get_unread_count(user) == 1


def test_unread_count_omits_hidden_notifications():
    notification = NotificationFactory()
    BlockFactory(blocker=notification.listing.owner, blocked=notification.user)

    assert get_unread_count(notification.user) == 0


def test_mark_read_changes_only_given_ids():
    user = UserFactory()
    older, _newer = NotificationFactory.create_batch(2, user=user)

    mark_read(user, ids=[older.id])

    assert [item["isRead"] for item in list_items(user)] == [False, True]


def test_mark_read_without_ids_changes_all():
    user = UserFactory()
    NotificationFactory.create_batch(2, user=user)

    assert mark_read(user).json == {"unreadCount": 0}


def test_mark_read_with_empty_ids_changes_nothing():
    assert mark_read(NotificationFactory().user, ids=[]).json == {"unreadCount": 1}


def test_mark_read_ignores_notification_of_other_user():
    notification = NotificationFactory()

    mark_read(UserFactory(), ids=[notification.id])

    assert notification.read_at is None


def test_mark_read_changes_only_given_link_path():
    user = UserFactory()
    older, _newer = NotificationFactory.create_batch(2, user=user)

    mark_read(user, linkPath=older.link_path)

    assert [item["isRead"] for item in list_items(user)] == [False, True]


@pytest.mark.parametrize(
    ("kind", "expected_unread_count"),
    [(NotificationKind.OFFER_RECEIVED, 0), (NotificationKind.OFFER_DECLINED, 1)],
)
def test_mark_read_of_order_covers_only_received_offers(kind, expected_unread_count):
    notification = NotificationFactory(kind=kind, link_path="offers/1")

    response = mark_read(notification.user, linkPath=notification.listing.link_path)

    assert response.json == {"unreadCount": expected_unread_count}


def test_mark_read_rejects_malformed_id():
    assert get_error(mark_read(UserFactory(), ids=["1"])) == (422, "invalid_input")
