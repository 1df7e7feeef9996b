import pytest

from sprava.core.clock import get_current_time
from tests.factories.chat import ConversationFactory, MessageFactory, report_message
from tests.factories.orders import OrderFactory
from tests.factories.safety import BlockFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error, get_item_ids
from tests.support.chat import get_unread_count
from tests.support.reports import post_report


def list_conversations(viewer, **query):
    return create_client(viewer).get("/conversations", query_string=query)


def get_conversation(viewer, conversation):
    return create_client(viewer).get(f"/conversations/{conversation.id}")


def test_conversation_without_messages_is_not_listed(conversation, recipient):
    assert get_item_ids(list_conversations(recipient)) == []


def test_conversations_of_other_users_are_not_listed():
    MessageFactory()

    assert get_item_ids(list_conversations(UserFactory())) == []


def test_new_message_moves_conversation_to_top(conversation, sender, recipient):
    MessageFactory(conversation=conversation, sender=sender)
    other_message = MessageFactory(recipient=recipient)
    MessageFactory(conversation=conversation, sender=sender)

    expected_ids = [str(conversation.id), str(other_message.conversation_id)]
    assert get_item_ids(list_conversations(recipient)) == expected_ids


def test_cursor_continues_conversation_list(recipient):
    oldest_message, *_ = MessageFactory.create_batch(3, recipient=recipient)
    cursor = list_conversations(recipient, limit=2).json["nextCursor"]

    response = list_conversations(recipient, cursor=cursor)

    assert get_item_ids(response) == [str(oldest_message.conversation_id)]


def test_list_item_equals_conversation_detail(recipient):
    message = MessageFactory(recipient=recipient)

    expected_items = [get_conversation(recipient, message.conversation).json]
    assert list_conversations(recipient).json["items"] == expected_items


def test_each_conversation_carries_own_last_message(conversation, sender, recipient):
    MessageFactory(conversation=conversation, sender=sender, text="First")
    MessageFactory(conversation=conversation, sender=recipient, text="Second")
    MessageFactory(recipient=recipient, text="Third")

    items = list_conversations(recipient).json["items"]

    assert [item["lastMessage"]["text"] for item in items] == ["Third", "Second"]


def test_last_message_skips_reported_message(conversation, sender, recipient):
    MessageFactory(conversation=conversation, sender=sender, text="Hello")
    report_message(MessageFactory(conversation=conversation, sender=sender), recipient)

    assert get_conversation(recipient, conversation).json["lastMessage"]["text"] == "Hello"


def test_unread_count_excludes_own_messages(conversation, sender, recipient):
    MessageFactory.create_batch(2, conversation=conversation, sender=sender)
    MessageFactory(conversation=conversation, sender=recipient)

    assert get_conversation(recipient, conversation).json["unreadCount"] == 2


def test_unread_count_excludes_reported_message(recipient):
    report_message(MessageFactory(recipient=recipient), recipient)

    assert get_unread_count(recipient) == 0


def test_unread_count_excludes_removed_message(recipient):
    MessageFactory(recipient=recipient, removed_at=get_current_time())

    assert get_unread_count(recipient) == 0


def test_total_unread_count_spans_conversations(conversation, sender, recipient):
    MessageFactory.create_batch(3, conversation=conversation, sender=sender)
    MessageFactory(recipient=recipient)

    assert get_unread_count(recipient) == 4


def test_conversation_carries_both_read_sequences(conversation, sender, recipient):
    conversation.get_participant(sender).read_sequence = 1
    conversation.get_participant(recipient).read_sequence = 2

    body = get_conversation(sender, conversation).json

    assert (body["readSequence"], body["participantReadSequence"]) == (1, 2)


def test_context_outlives_listing(sender, recipient):
    order = OrderFactory(owner=recipient, title="Фотограф", deleted_at=get_current_time())
    conversation = ConversationFactory(users=[sender, recipient], context=order)

    context = get_conversation(sender, conversation).json["context"]

    assert (context["title"], context["isDeleted"]) == ("Фотограф", True)


def test_active_participant_has_no_send_restriction(conversation, sender):
    assert get_conversation(sender, conversation).json["sendRestriction"] is None


@pytest.mark.parametrize(
    ("column", "expected_restriction"), [("deleted_at", "deleted"), ("suspended_at", "unavailable")]
)
def test_inactive_participant_restricts_sending(sender, column, expected_restriction):
    conversation = ConversationFactory(users=[sender, UserFactory(**{column: get_current_time()})])

    assert get_conversation(sender, conversation).json["sendRestriction"] == expected_restriction


def test_blocker_sees_own_block(conversation, sender, recipient):
    BlockFactory(blocker=sender, blocked=recipient)

    assert get_conversation(sender, conversation).json["sendRestriction"] == "blocked"


def test_blocked_user_is_not_told_about_block(conversation, sender, recipient):
    BlockFactory(blocker=recipient, blocked=sender)

    assert get_conversation(sender, conversation).json["sendRestriction"] == "unavailable"


def test_non_participant_cannot_get_conversation(conversation):
    assert get_error(get_conversation(UserFactory(), conversation)) == (404, "not_found")


def test_reported_context_is_hidden_from_reporter(sender, recipient):
    order = OrderFactory(owner=sender)
    conversation = ConversationFactory(users=[sender, recipient], context=order)
    MessageFactory(conversation=conversation, sender=sender)

    post_report("order", order, recipient)

    assert list_conversations(recipient).json["items"][0]["context"] is None
