from sprava.core.database import get_session
from sprava.models.report import Report
from tests.factories.chat import MessageFactory
from tests.factories.equipment import EquipmentFactory
from tests.factories.events import ApplicationFactory, EventFactory
from tests.factories.orders import OfferFactory, OrderFactory
from tests.factories.reviews import ReviewFactory
from tests.factories.services import ServiceFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client

TARGET_TEXT = "Objectionable text"

_TARGET_FACTORIES = {
    "user": lambda _viewer: UserFactory(bio=TARGET_TEXT),
    "service": lambda _viewer: ServiceFactory(description=TARGET_TEXT),
    "order": lambda _viewer: OrderFactory(description=TARGET_TEXT),
    "event": lambda _viewer: EventFactory(description=TARGET_TEXT),
    "equipment": lambda _viewer: EquipmentFactory(description=TARGET_TEXT),
    "offer": lambda viewer: OfferFactory(order__owner=viewer, message=TARGET_TEXT),
    "application": lambda viewer: ApplicationFactory(event__owner=viewer, note=TARGET_TEXT),
    "message": lambda viewer: MessageFactory(recipient=viewer, text=TARGET_TEXT),
    "review": lambda _viewer: ReviewFactory(text=TARGET_TEXT),
}

_TARGET_PATHS = {
    "user": "/users/{0.id}",
    "service": "/services/{0.id}",
    "order": "/orders/{0.id}",
    "event": "/events/{0.id}",
    "equipment": "/equipment/{0.id}",
    "offer": "/offers/{0.id}",
    "application": "/events/{0.event_id}/applications",
    "message": "/conversations/{0.conversation_id}/messages",
    "review": "/users/{0.subject_id}/reviews",
}


def create_target(target_type, viewer):
    """Create another user's content that shows TARGET_TEXT to `viewer`."""
    return _TARGET_FACTORIES[target_type](viewer)


def can_read_target(target_type, target, viewer):
    return TARGET_TEXT in create_client(viewer).get(_TARGET_PATHS[target_type].format(target)).text


def post_report(target_type, target, reporter, reason="Spam"):
    return create_client(reporter).post(
        "/reports", json={"targetType": target_type, "targetId": str(target.id), "reason": reason}
    )


def create_report(target_type, target, reporter):
    response = post_report(target_type, target, reporter)
    return get_session().get_one(Report, response.json["id"])


def create_moderator_client():
    return create_client(UserFactory(is_moderator=True))


def decide_report(report, action, reason="Fraud"):
    return create_moderator_client().post(
        f"/moderation/reports/{report.id}/{action}", json={"reason": reason}
    )
