import factory

from sprava.models.conversation import Conversation, Participant
from sprava.models.message import Message
from sprava.models.report import ReportTargetType
from tests.factories.base import ModelFactory
from tests.factories.safety import ReportFactory
from tests.factories.users import UserFactory


class ConversationFactory(ModelFactory):
    """Takes the two participants as `users`."""

    class Meta:
        model = Conversation
        exclude = ("users",)

    users = factory.LazyFunction(lambda: UserFactory.create_batch(2))
    lower_user_id = factory.LazyAttribute(lambda fields: min(user.id for user in fields.users))
    higher_user_id = factory.LazyAttribute(lambda fields: max(user.id for user in fields.users))
    participants = factory.LazyAttribute(
        lambda fields: [Participant(user=user) for user in fields.users]
    )


class MessageFactory(ModelFactory):
    """Appends to `conversation`, or starts one between `sender` and `recipient`."""

    class Meta:
        model = Message
        exclude = ("recipient",)

    sender = factory.SubFactory(UserFactory)
    recipient = None
    conversation = factory.LazyAttribute(
        lambda fields: ConversationFactory(users=[fields.sender, fields.recipient or UserFactory()])
    )
    sequence = factory.LazyAttribute(lambda fields: fields.conversation.last_sequence + 1)
    text = factory.Sequence(lambda index: f"Message {index}")

    @factory.post_generation
    def update_conversation(self, _create, _extracted):
        self.conversation.last_sequence = self.sequence
        self.conversation.last_message_at = self.created_at


def report_message(message, reporter):
    return ReportFactory(
        reporter=reporter,
        author=message.sender,
        target_type=ReportTargetType.MESSAGE,
        target_id=message.id,
    )
