import pytest

from sprava.services.messages import remove_message
from tests.factories.chat import MessageFactory, report_message
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error


@pytest.fixture
def messages(conversation, sender):
    return MessageFactory.create_batch(5, conversation=conversation, sender=sender)


def list_messages(viewer, conversation, **query):
    path = f"/conversations/{conversation.id}/messages"
    return create_client(viewer).get(path, query_string=query)


def get_sequences(response):
    return [item["sequence"] for item in response.json["items"]]


@pytest.mark.parametrize(
    ("query", "expected_sequences"),
    [
        ({}, [1, 2, 3, 4, 5]),
        ({"limit": 2}, [4, 5]),
        ({"after": 2}, [3, 4, 5]),
        ({"after": 0, "limit": 2}, [1, 2]),
        ({"after": 5}, []),
        ({"before": 4, "limit": 2}, [2, 3]),
        ({"before": 1}, []),
        ({"after": 1, "before": 4}, [2, 3]),
    ],
    ids=str,
)
def test_query_selects_sequence_range(conversation, recipient, messages, query, expected_sequences):
    assert get_sequences(list_messages(recipient, conversation, **query)) == expected_sequences


@pytest.mark.parametrize(("query", "expected_sequences"), [({}, [1, 2]), ({"after": 0}, [4, 5])])
def test_cursor_continues_in_query_direction(
    conversation, recipient, messages, query, expected_sequences
):
    cursor = list_messages(recipient, conversation, limit=3, **query).json["nextCursor"]

    response = list_messages(recipient, conversation, cursor=cursor, **query)

    assert get_sequences(response) == expected_sequences


@pytest.mark.parametrize("after", ["-1", "abc", "1799503276000"])
def test_invalid_sequence_names_parameter(conversation, recipient, after):
    assert list(list_messages(recipient, conversation, after=after).json["fields"]) == ["after"]


def test_non_participant_cannot_list_messages(conversation, messages):
    assert get_error(list_messages(UserFactory(), conversation)) == (404, "not_found")


def test_read_by_follows_read_sequence(conversation, sender, recipient, messages):
    conversation.get_participant(recipient).read_sequence = 4

    items = list_messages(sender, conversation, after=3).json["items"]

    expected_readers = [{str(sender.id), str(recipient.id)}, {str(sender.id)}]
    assert [set(item["readBy"]) for item in items] == expected_readers


def test_reported_message_has_no_content_for_reporter(conversation, recipient, messages):
    report_message(messages[0], recipient)

    item = list_messages(recipient, conversation).json["items"][0]

    assert (item["isHidden"], item["text"]) == (True, "")


def test_reported_message_leaves_no_sequence_gap(conversation, recipient, messages):
    report_message(messages[2], recipient)

    assert get_sequences(list_messages(recipient, conversation)) == [1, 2, 3, 4, 5]


def test_reported_message_stays_visible_to_sender(conversation, sender, recipient, messages):
    report_message(messages[0], recipient)

    item = list_messages(sender, conversation).json["items"][0]

    assert (item["isHidden"], item["text"]) == (False, messages[0].text)


def test_removed_message_is_hidden_from_sender(session, conversation, sender, messages):
    remove_message(session, messages[0])

    item = list_messages(sender, conversation).json["items"][0]

    assert (item["isHidden"], item["text"]) == (True, "")
