import factory

from sprava.core.clock import get_current_time
from sprava.models.order import OrderStatus
from sprava.models.project import ProjectStatus
from sprava.models.review import PartyRole, Review
from sprava.models.review_window import REVIEW_WINDOW_DURATION
from tests.factories.base import ModelFactory
from tests.factories.orders import ProjectFactory
from tests.factories.users import UserFactory


class CompletedProjectFactory(ProjectFactory):
    status = ProjectStatus.COMPLETED
    completed_at = factory.LazyFunction(get_current_time)
    order__status = OrderStatus.CLOSED


class ReviewFactory(ModelFactory):
    """A client's published review of a performer. It does not update the subject's rating."""

    class Meta:
        model = Review
        exclude = ("project",)

    author = factory.SubFactory(UserFactory)
    subject = factory.SubFactory(UserFactory)
    subject_role = PartyRole.PERFORMER
    project = factory.SubFactory(
        CompletedProjectFactory,
        client=factory.SelfAttribute("..author"),
        performer=factory.SelfAttribute("..subject"),
    )
    project_id = factory.SelfAttribute("project.id")
    rating = 5
    text = factory.Sequence(lambda index: f"Review {index}")
    deadline = factory.LazyAttribute(
        lambda review: review.project.completed_at + REVIEW_WINDOW_DURATION
    )
    published_at = factory.LazyFunction(get_current_time)
