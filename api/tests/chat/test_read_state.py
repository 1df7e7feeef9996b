from sprava.core.clock import get_current_time
from tests.factories.chat import MessageFactory
from tests.factories.users import UserFactory
from tests.support.chat import get_unread_count


def test_only_messages_after_read_sequence_are_unread(
    connect_socket, conversation, sender, recipient
):
    MessageFactory.create_batch(5, conversation=conversation, sender=sender)
    connect_socket(recipient).mark_read(conversation, 5)

    MessageFactory(conversation=conversation, sender=sender)

    assert get_unread_count(recipient) == 1


def test_read_sequence_never_decreases(connect_socket, conversation, sender, recipient):
    MessageFactory.create_batch(3, conversation=conversation, sender=sender)
    connect_socket(recipient).mark_read(conversation, 3)

    connect_socket(recipient).mark_read(conversation, 1)

    assert conversation.get_participant(recipient).read_sequence == 3


def test_read_sequence_stops_at_last_message(connect_socket, conversation, sender, recipient):
    MessageFactory(conversation=conversation, sender=sender)

    connect_socket(recipient).mark_read(conversation, 100)

    assert conversation.get_participant(recipient).read_sequence == 1


def test_sending_does_not_mark_messages_read(connect_socket, recipient):
    message = MessageFactory(recipient=recipient)

    connect_socket(recipient).send_message(message.conversation)

    assert get_unread_count(recipient) == 1


def test_message_of_deleted_user_can_be_marked_read(connect_socket, recipient):
    message = MessageFactory(sender__deleted_at=get_current_time(), recipient=recipient)

    connect_socket(recipient).mark_read(message.conversation, 1)

    assert get_unread_count(recipient) == 0


def test_read_event_reaches_sender(connect_socket, conversation, sender, recipient):
    MessageFactory(conversation=conversation, sender=sender)
    sender_client = connect_socket(sender)

    connect_socket(recipient).mark_read(conversation, 1)

    assert sender_client.get_events("message:read") == [
        {"conversationId": str(conversation.id), "userId": str(recipient.id), "sequence": 1}
    ]


def test_read_event_reaches_other_device_of_reader(connect_socket, recipient):
    message = MessageFactory(recipient=recipient)
    tablet = connect_socket(recipient)

    connect_socket(recipient).mark_read(message.conversation, 1)

    assert tablet.wait_for_event("message:read")["userId"] == str(recipient.id)


def test_non_participant_cannot_mark_read(connect_socket, conversation):
    assert connect_socket(UserFactory()).mark_read(conversation, 1)["error"]["code"] == "not_found"
