import factory

from sprava.models.block import Block
from sprava.models.report import Report, ReportTargetType
from tests.factories.base import ModelFactory
from tests.factories.users import UserFactory


class BlockFactory(ModelFactory):
    class Meta:
        model = Block

    blocker = factory.SubFactory(UserFactory)
    blocked = factory.SubFactory(UserFactory)


class ReportFactory(ModelFactory):
    """An open report of the profile of `author`."""

    class Meta:
        model = Report

    reporter = factory.SubFactory(UserFactory)
    author = factory.SubFactory(UserFactory)
    target_type = ReportTargetType.USER
    target_id = factory.SelfAttribute("author.id")
    reason = "Spam"
    snapshot_author_name = factory.SelfAttribute("author.display_name")
    snapshot_text = ""
