"""Each function creates one resource and returns its path parameters and its parties by name."""

from sprava.core.clock import get_current_date, get_current_time
from sprava.models.booking import BookingStatus
from sprava.models.order import OrderStatus
from sprava.models.project import ProjectStatus
from tests.factories.chat import ConversationFactory, MessageFactory
from tests.factories.equipment import BookingFactory, DowntimeFactory, EquipmentFactory
from tests.factories.events import ApplicationFactory, EventFactory
from tests.factories.favorites import FavoriteFactory
from tests.factories.notifications import NotificationFactory
from tests.factories.orders import OfferFactory, OrderFactory, ProjectFactory
from tests.factories.safety import BlockFactory, ReportFactory
from tests.factories.saved_searches import SavedSearchFactory
from tests.factories.services import ServiceFactory
from tests.factories.users import UserFactory
from tests.support import reports
from tests.support.stored_photos import send_photo_message, upload_photo


def create_user(**fields):
    user = UserFactory(**fields)
    return {"userId": user.id, "user": user}


def create_suspended_user():
    return create_user(suspended_at=get_current_time(), suspension_reason="Spam")


def create_upload():
    owner = UserFactory()
    return {"fileName": upload_photo(owner), "owner": owner}


def create_service():
    service = ServiceFactory()
    return {"serviceId": service.id, "owner": service.owner}


def create_order(**fields):
    order = OrderFactory(**fields)
    return {"orderId": order.id, "listingId": order.id, "owner": order.owner}


def create_private_order(**fields):
    target = UserFactory()
    return {**create_order(target_performer=target, **fields), "target": target}


def create_draft_order():
    return create_private_order(status=OrderStatus.DRAFT)


def create_offer():
    offer = OfferFactory()
    parties = {"client": offer.client, "performer": offer.performer}
    return {"offerId": offer.id, "orderId": offer.order_id, **parties}


def create_project(**fields):
    project = ProjectFactory(date=get_current_date(), **fields)
    return {"projectId": project.id, "client": project.client, "performer": project.performer}


def create_done_project():
    return create_project(status=ProjectStatus.DONE_PENDING)


def create_completed_project():
    return create_project(status=ProjectStatus.COMPLETED, completed_at=get_current_time())


def create_event():
    event = EventFactory()
    return {"eventId": event.id, "organizer": event.owner}


def create_application():
    application = ApplicationFactory()
    parties = {"organizer": application.organizer, "applicant": application.applicant}
    return {"applicationId": application.id, "eventId": application.event_id, **parties}


def create_equipment():
    equipment = EquipmentFactory()
    return {"equipmentId": equipment.id, "owner": equipment.owner}


def create_downtime():
    downtime = DowntimeFactory()
    equipment = downtime.equipment
    return {"downtimeId": downtime.id, "equipmentId": equipment.id, "owner": equipment.owner}


def create_booking(**fields):
    booking = BookingFactory(**fields)
    return {"bookingId": booking.id, "owner": booking.owner, "renter": booking.renter}


def create_approved_booking():
    return create_booking(status=BookingStatus.APPROVED)


def create_started_booking():
    return create_booking(status=BookingStatus.APPROVED, start_date=get_current_date())


def create_returned_booking():
    return create_booking(status=BookingStatus.RETURNED)


def create_conversation():
    sender, recipient = UserFactory.create_batch(2)
    message = MessageFactory(sender=sender, recipient=recipient)
    return {"conversationId": message.conversation_id, "sender": sender, "recipient": recipient}


def create_photo_message():
    sender, recipient = UserFactory.create_batch(2)
    message = send_photo_message(ConversationFactory(users=[sender, recipient]), sender)
    return {"messageId": message.id, "sender": sender, "recipient": recipient}


def create_notification():
    return {"owner": NotificationFactory().user}


def create_favorite():
    owner = UserFactory()
    return {"listingId": FavoriteFactory(user=owner).listing_id, "owner": owner}


def create_saved_search():
    owner = UserFactory()
    return {"savedSearchId": SavedSearchFactory(user=owner).id, "owner": owner}


def create_block():
    block = BlockFactory()
    return {"userId": block.blocked_id, "blocker": block.blocker}


def create_report():
    return _describe_report(ReportFactory())


def create_photo_report():
    author = UserFactory()
    author.avatar = upload_photo(author)
    report = reports.create_report("user", author, UserFactory())
    return {**_describe_report(report), "photoIndex": 0}


def _describe_report(report):
    return {"reportId": report.id, "reporter": report.reporter, "author": report.author}
