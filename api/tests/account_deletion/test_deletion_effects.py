import pytest

from sprava.core.clock import get_current_date
from sprava.models.booking import BookingStatus
from sprava.models.event import EventStatus
from sprava.models.notification import NotificationKind
from sprava.models.offer import OfferStatus
from sprava.models.order import OrderStatus
from sprava.models.project import ONGOING_PROJECT_STATUSES, ProjectStatus
from sprava.services import data_erasure
from tests.factories.chat import MessageFactory
from tests.factories.equipment import BookingFactory, EquipmentFactory
from tests.factories.events import ApplicationFactory, EventFactory
from tests.factories.orders import OfferFactory, OrderFactory, ProjectFactory
from tests.factories.reviews import ReviewFactory
from tests.factories.services import ServiceFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_item_ids
from tests.support.proposals import PROPOSAL_TYPES
from tests.support.queries import get_notification_kinds
from tests.support.stored_photos import upload_photo


@pytest.fixture
def user():
    return UserFactory()


def delete_account(user):
    assert create_client(user).delete("/me").status_code == 204


def test_deletion_revokes_every_token(user):
    other_device_client = create_client(user)

    delete_account(user)

    assert other_device_client.get("/me").status_code == 401


def test_user_can_delete_account_before_onboarding():
    user = UserFactory(display_name="", city="")

    delete_account(user)

    assert user.is_deleted


def test_deletion_removes_profile(user):
    delete_account(user)

    assert create_client(UserFactory()).get(f"/users/{user.id}").status_code == 404


@pytest.mark.parametrize(
    ("factory", "path"),
    [
        (ServiceFactory, "/services"),
        (OrderFactory, "/orders"),
        (EventFactory, "/events"),
        (EquipmentFactory, "/equipment"),
    ],
)
def test_deletion_removes_listing_from_discover(factory, path, user):
    factory(owner=user)

    delete_account(user)

    assert get_item_ids(create_client(UserFactory()).get(path)) == []


def test_message_stays_with_deleted_sender(user):
    recipient = UserFactory()
    MessageFactory(sender=user, recipient=recipient, text="Hello")

    delete_account(user)

    [conversation] = create_client(recipient).get("/conversations").json["items"]
    assert conversation["lastMessage"]["text"] == "Hello"
    assert conversation["participant"]["isDeleted"] is True


@pytest.mark.parametrize("proposal_type", PROPOSAL_TYPES, ids=str)
def test_deletion_withdraws_sent_proposal(proposal_type, user):
    proposal = proposal_type.create(user, UserFactory())

    delete_account(user)

    assert proposal.status == proposal_type.withdrawn_status


@pytest.mark.parametrize("proposal_type", PROPOSAL_TYPES, ids=str)
def test_deletion_declines_received_proposal(proposal_type, user):
    proposal = proposal_type.create(UserFactory(), user)

    delete_account(user)

    assert proposal.status == proposal_type.declined_status


@pytest.mark.parametrize("proposal_type", PROPOSAL_TYPES, ids=str)
def test_deletion_notifies_sender_of_proposal_once(proposal_type, user):
    sender = UserFactory()
    proposal_type.create(sender, user)

    delete_account(user)

    assert len(create_client(sender).get("/notifications").json["items"]) == 1


@pytest.mark.parametrize("status", ONGOING_PROJECT_STATUSES)
@pytest.mark.parametrize("party", ["client", "performer"])
def test_deletion_cancels_project_with_notification(party, status, user):
    project = ProjectFactory(status=status, **{party: user})

    delete_account(user)

    other_party = project.get_other_party(user)
    assert project.status is ProjectStatus.CANCELLED
    assert get_notification_kinds(other_party) == [NotificationKind.PROJECT_CANCELLED]


def test_deletion_of_performer_reopens_public_order(user):
    project = ProjectFactory(performer=user)

    delete_account(user)

    assert project.order.status is OrderStatus.OPEN


def test_deletion_of_performer_closes_private_order_in_progress(user):
    project = ProjectFactory(performer=user, order__target_performer=user)

    delete_account(user)

    assert project.order.status is OrderStatus.CLOSED


def test_deletion_of_performer_does_not_announce_accepted_private_order_as_declined(user):
    project = ProjectFactory(performer=user, order__target_performer=user)

    delete_account(user)

    assert get_notification_kinds(project.client) == [NotificationKind.PROJECT_CANCELLED]


def test_completed_project_stays_readable(user):
    project = ProjectFactory(client=user, status=ProjectStatus.DONE_PENDING)
    create_client(user).post(f"/projects/{project.id}/confirm")

    delete_account(user)

    body = create_client(project.performer).get(f"/projects/{project.id}").json
    assert (body["status"], body["client"]["isDeleted"]) == ("completed", True)


@pytest.mark.parametrize("party", ["renter", "equipment__owner"])
def test_deletion_cancels_future_booking_with_notification(party, user):
    booking = BookingFactory(status=BookingStatus.APPROVED, **{party: user})

    delete_account(user)

    other_party = booking.get_other_party(user)
    assert booking.status is BookingStatus.CANCELLED
    assert get_notification_kinds(other_party) == [NotificationKind.BOOKING_CANCELLED]


def test_owner_records_return_after_deletion_of_renter(user):
    booking = BookingFactory(
        renter=user, status=BookingStatus.APPROVED, start_date=get_current_date()
    )
    delete_account(user)

    response = create_client(booking.owner).post(f"/bookings/{booking.id}/return")

    assert response.json["status"] == "returned"


def test_deletion_of_owner_cancels_started_booking(user):
    booking = BookingFactory(
        equipment__owner=user, status=BookingStatus.APPROVED, start_date=get_current_date()
    )

    delete_account(user)

    assert booking.status is BookingStatus.CANCELLED


def test_deletion_cancels_future_event(user):
    event = EventFactory(owner=user)

    delete_account(user)

    assert event.status is EventStatus.CANCELLED


def test_review_by_deleted_user_keeps_only_its_rating(user):
    review = ReviewFactory(author=user, rating=2, text="Arrived late")

    delete_account(user)

    [item] = create_client(UserFactory()).get(f"/users/{review.subject_id}/reviews").json["items"]
    assert (item["rating"], item["text"]) == (2, "")


def test_failed_deletion_changes_nothing(user, monkeypatch):
    offer, file_name = OfferFactory(performer=user), upload_photo(user)
    monkeypatch.delattr(data_erasure, "erase_account")

    response = create_client(user).delete("/me")

    assert (response.status_code, offer.status) == (500, OfferStatus.PENDING)
    assert create_client().get(f"/media/{file_name}").status_code == 200


def test_summary_counts_what_deletion_ends(user):
    ServiceFactory.create_batch(2, owner=user)
    EventFactory(owner=user)
    BookingFactory(equipment__owner=user)
    BookingFactory(renter=user, status=BookingStatus.APPROVED)
    ProjectFactory(client=user)
    ProjectFactory(performer=user)
    OfferFactory.create_batch(3, performer=user)
    ApplicationFactory(applicant=user)

    assert create_client(user).get("/me/deletion-summary").json == {
        "serviceCount": 2,
        "orderCount": 1,
        "eventCount": 1,
        "equipmentCount": 1,
        "offerCount": 3,
        "applicationCount": 1,
        "projectCount": 2,
        "bookingCount": 2,
    }


def test_summary_omits_what_has_already_ended(user):
    ProjectFactory(performer=user, status=ProjectStatus.CANCELLED)
    BookingFactory(renter=user, status=BookingStatus.RETURNED)
    ApplicationFactory(applicant=user, event__ended=True)

    assert set(create_client(user).get("/me/deletion-summary").json.values()) == {0}
