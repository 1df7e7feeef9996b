import pytest

from sprava.models.notification import NotificationKind
from sprava.models.offer import OfferStatus
from sprava.models.project import ProjectStatus
from sprava.models.report import ReportTargetType
from tests.factories.orders import OfferFactory, ProjectFactory
from tests.factories.safety import ReportFactory
from tests.factories.services import ServiceFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client
from tests.support.reports import (
    can_read_target,
    create_report,
    create_target,
    decide_report,
)
from tests.support.stored_photos import upload_photo


@pytest.mark.parametrize("target_type", ReportTargetType)
def test_removal_hides_content_even_from_author(target_type):
    reporter = UserFactory()
    target = create_target(target_type, reporter)
    report = create_report(target_type, target, reporter)
    assert can_read_target(target_type, target, report.author)

    decide_report(report, "remove-content")

    assert not can_read_target(target_type, target, report.author)


@pytest.mark.parametrize("target_type", ReportTargetType)
def test_removal_notifies_author(target_type):
    reporter = UserFactory()
    report = create_report(target_type, create_target(target_type, reporter), reporter)

    decide_report(report, "remove-content")

    newest_notification = create_client(report.author).get("/notifications").json["items"][0]
    assert newest_notification["kind"] == NotificationKind.CONTENT_REMOVED


@pytest.mark.parametrize("target_type", ReportTargetType)
def test_content_of_deleted_author_can_be_removed(target_type):
    reporter = UserFactory()
    report = create_report(target_type, create_target(target_type, reporter), reporter)
    create_client(report.author).delete("/me")

    assert decide_report(report, "remove-content").status_code == 200


def test_removal_of_listing_deletes_its_photo():
    owner = UserFactory()
    file_name = upload_photo(owner)
    service = ServiceFactory(owner=owner, photos=[file_name])

    decide_report(create_report("service", service, UserFactory()), "remove-content")

    assert create_client().get(f"/media/{file_name}").status_code == 404


def test_removed_photo_leaves_other_listings_of_author():
    author = UserFactory(avatar="removed.jpg")
    service = ServiceFactory(owner=author, photos=["removed.jpg", "other.jpg"])

    decide_report(ReportFactory(author=author), "remove-content")

    assert service.photos == ["other.jpg"]


def test_removal_of_order_declines_pending_offer():
    offer = OfferFactory()

    decide_report(create_report("order", offer.order, UserFactory()), "remove-content")

    assert offer.status is OfferStatus.DECLINED


def test_removal_of_order_keeps_active_project():
    project = ProjectFactory()

    decide_report(create_report("order", project.order, UserFactory()), "remove-content")

    assert (project.order.is_deleted, project.status) == (True, ProjectStatus.ACTIVE)


def test_removal_deletes_reported_photo_instead_of_its_replacement():
    owner = UserFactory()
    reported_name, replacement_name = upload_photo(owner), upload_photo(owner)
    service = ServiceFactory(owner=owner, photos=[reported_name])
    report = create_report("service", service, UserFactory())
    service.photos = [replacement_name]

    decide_report(report, "remove-content")

    assert create_client().get(f"/media/{reported_name}").status_code == 404
    assert create_client().get(f"/media/{replacement_name}").status_code == 200


def test_removal_replaces_title_for_other_party():
    offer = OfferFactory(order__owner__language="en")

    decide_report(create_report("order", offer.order, UserFactory()), "remove-content")

    [item] = create_client(offer.performer).get("/me/offers").json["items"]
    assert item["order"]["title"] == "Removed by a moderator"


def test_removal_notification_names_original_title():
    service = ServiceFactory(title="Original title")

    decide_report(create_report("service", service, UserFactory()), "remove-content")

    [notification] = create_client(service.owner).get("/notifications").json["items"]
    assert notification["body"] == "Original title"
