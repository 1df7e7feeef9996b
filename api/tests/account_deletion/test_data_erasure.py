from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import inspect, text

from sprava.core.clock import get_current_time
from sprava.core.database import get_engine, get_session
from sprava.models.outbox import OutboxEntry
from sprava.tasks.digests import send_digests
from sprava.tasks.media import complete_image_deletions
from sprava.tasks.outbox import sweep_outbox
from tests.factories.chat import MessageFactory
from tests.factories.equipment import BookingFactory, DowntimeFactory, EquipmentFactory
from tests.factories.events import ApplicationFactory, EventFactory
from tests.factories.favorites import FavoriteFactory
from tests.factories.notifications import DeviceFactory, NotificationPreferencesFactory
from tests.factories.orders import OrderFactory, ProjectFactory
from tests.factories.reviews import ReviewFactory
from tests.factories.safety import BlockFactory, ReportFactory
from tests.factories.saved_searches import SavedSearchFactory
from tests.factories.services import ServiceFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client
from tests.support.media import list_stored_files
from tests.support.queries import count_rows
from tests.support.reports import create_report
from tests.support.stored_photos import send_photo_message, upload_photo

EMAIL = "mailbox@private.example.com"
FIRST_NAME, LAST_NAME = "Остап", "Zhuravchuk"
SIGNATURE = f"From {FIRST_NAME} {LAST_NAME}, {EMAIL}"


def find_columns_containing(*values):
    """Return `table.column` for every column of the database that holds one of `values`."""
    statement = "SELECT field.* FROM {} AS source, jsonb_each_text(to_jsonb(source)) AS field"
    return {
        f"{table_name}.{column_name}"
        for table_name in inspect(get_engine()).get_table_names()
        for column_name, content in get_session().execute(text(statement.format(table_name)))
        if any(value.casefold() in str(content).casefold() for value in values)
    }


def post_idempotently(user, path, body):
    response = create_client(user).post(path, json=body, headers={"Idempotency-Key": str(uuid4())})
    assert response.status_code == 201


def create_listings(user):
    content = {
        "owner": user,
        "title": SIGNATURE,
        "description": SIGNATURE,
        "photos": user.portfolio,
    }
    ServiceFactory(**content, deleted_at=get_current_time())
    EventFactory(**content, venue=SIGNATURE, roles_wanted=[LAST_NAME], cancel_reason=SIGNATURE)
    equipment = EquipmentFactory(**content)
    DowntimeFactory(equipment=equipment, note=SIGNATURE)
    BookingFactory(equipment=equipment)
    post_idempotently(UserFactory(), f"/orders/{OrderFactory(**content).id}/offers", {"price": 1})


def create_responses(user):
    cancellation = {"status": "cancelled", "cancelled_by_id": user.id, "cancel_reason": SIGNATURE}
    post_idempotently(
        user, f"/orders/{OrderFactory().id}/offers", {"price": 1, "message": SIGNATURE}
    )
    ApplicationFactory(applicant=user, note=SIGNATURE)
    ProjectFactory(performer=user, **cancellation)
    BookingFactory(renter=user, **cancellation)
    ReviewFactory(author=user, text=SIGNATURE)
    ReviewFactory(subject=user, text=f"Thank you, {FIRST_NAME}")
    ReportFactory(reporter=user, reason=SIGNATURE)


def create_conversation(user):
    other_user = UserFactory()
    conversation = MessageFactory(sender=user, recipient=other_user, text=SIGNATURE).conversation
    post_idempotently(other_user, "/conversations", {"participantId": str(user.id)})
    send_photo_message(conversation, user)


def create_settings(user):
    DeviceFactory(user=user)
    NotificationPreferencesFactory(user=user)
    FavoriteFactory(user=user)
    SavedSearchFactory(user=user, query=SIGNATURE)
    BlockFactory(blocker=user)
    BlockFactory(blocked=user)


@pytest.fixture
def initial_media_files():
    return list_stored_files()


@pytest.fixture
def user(initial_media_files, time_machine):
    """A user who has used every feature, with pushes, digests and a code still queued."""
    user = UserFactory(
        email=EMAIL, display_name=f"{FIRST_NAME} {LAST_NAME}", bio=SIGNATURE, skills=[LAST_NAME]
    )
    user.avatar, user.portfolio = upload_photo(user), [upload_photo(user)]
    create_listings(user)
    create_responses(user)
    create_conversation(user)
    create_settings(user)
    time_machine.move_to(get_current_time() + timedelta(minutes=16))
    send_digests()
    create_client().post("/auth/code", json={"email": EMAIL})
    return user


def test_name_and_address_remain_only_in_messages_and_report_snapshots(user):
    create_report("user", user, UserFactory())

    create_client(user).delete("/me")

    assert find_columns_containing(EMAIL, FIRST_NAME, LAST_NAME) == {
        "messages.text",
        "reports.snapshot_author_name",
        "reports.snapshot_text",
    }


def test_no_table_references_photos(user):
    file_names = [user.avatar, *user.portfolio]

    create_client(user).delete("/me")
    complete_image_deletions()

    assert find_columns_containing(*file_names) == set()


def test_no_media_file_remains(user, initial_media_files):
    create_client(user).delete("/me")

    assert list_stored_files() == initial_media_files


def test_user_id_remains_only_in_records_shared_with_others(user):
    create_client(user).delete("/me")
    sweep_outbox()

    assert {name.partition(".")[0] for name in find_columns_containing(str(user.id))} == {
        "applications",
        "bookings",
        "conversations",
        "listings",
        "messages",
        "offers",
        "participants",
        "projects",
        "reports",
        "reviews",
        "users",
    }


def test_photo_of_other_user_remains():
    file_name = upload_photo(UserFactory())

    create_client(UserFactory()).delete("/me")

    assert create_client().get(f"/media/{file_name}").status_code == 200


def test_queued_code_of_other_user_remains():
    create_client().post("/auth/code", json={"email": "other@example.com"})

    create_client(UserFactory(display_name="Sprava")).delete("/me")

    assert count_rows(OutboxEntry) == 1


@pytest.mark.parametrize(
    ("display_name", "title", "expected_title"),
    [
        ("Олена К.", "Фотограф ОЛЕНА", "Фотограф …"),
        ("Мар’яна Лис", "Торти Мар’яна", "Торти …"),
        ("Ян", "Ян на Янтарній", "… на Янтарній"),
        ("A+ (Kyiv)", "Sound by A+ (Kyiv)", "Sound by …"),
        ("Maria", "Wedding photos", "Wedding photos"),
    ],
)
def test_listing_title_loses_name_of_owner(display_name, title, expected_title):
    service = ServiceFactory(title=title, owner__display_name=display_name)

    create_client(service.owner).delete("/me")

    assert service.title == expected_title


def test_title_that_consists_of_name_becomes_category_name():
    owner = UserFactory(display_name="Stage Speakers Rental", language="en")
    booking = BookingFactory(
        equipment__owner=owner, equipment__title="Stage speakers", equipment__category="sound"
    )

    create_client(owner).delete("/me")

    assert booking.equipment_name == "Sound"
