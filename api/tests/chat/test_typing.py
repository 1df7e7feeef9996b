from tests.factories.safety import BlockFactory
from tests.factories.users import UserFactory


def test_typing_reaches_other_participant(connect_socket, conversation, sender, recipient):
    recipient_client = connect_socket(recipient)

    connect_socket(sender).send_typing(conversation)

    expected_events = [{"conversationId": str(conversation.id)}]
    assert recipient_client.get_events("conversation:typing") == expected_events


def test_typing_does_not_reach_own_devices(connect_socket, conversation, sender):
    tablet = connect_socket(sender)

    connect_socket(sender).send_typing(conversation)

    assert tablet.get_events("conversation:typing") == []


def test_typing_of_blocked_user_is_not_relayed(connect_socket, conversation, sender, recipient):
    BlockFactory(blocker=recipient, blocked=sender)
    recipient_client = connect_socket(recipient)

    connect_socket(sender).send_typing(conversation)

    assert recipient_client.get_events("conversation:typing") == []


def test_non_participant_cannot_send_typing(connect_socket, conversation):
    assert connect_socket(UserFactory()).send_typing(conversation)["error"]["code"] == "not_found"
