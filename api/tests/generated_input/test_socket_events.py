from contextlib import closing

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.factories.chat import ConversationFactory
from tests.factories.users import UserFactory
from tests.generated_input.options import build_hypothesis_settings

# Includes U+0000 and lone surrogates, which JSON can escape.
TEXTS = st.text(st.characters() | st.sampled_from("\0\ud83d \n"))
SCALARS = st.none() | st.booleans() | st.integers() | st.floats() | TEXTS
JSON_VALUES = st.recursive(
    SCALARS, lambda values: st.lists(values) | st.dictionaries(TEXTS, values), max_leaves=10
)
CLIENT_ERROR_CODES = {"invalid_input", "not_found"}


def generate_payloads(conversation_ids):
    fields = {
        "conversationId": conversation_ids,
        "text": TEXTS | JSON_VALUES,
        "sequence": st.integers() | JSON_VALUES,
    }
    return st.fixed_dictionaries(fields, optional={"clientMessageId": TEXTS | JSON_VALUES})


def generate_arguments(conversation):
    """Return a strategy for an event's argument list, which need not hold exactly one payload."""
    return st.one_of(
        st.tuples(generate_payloads(st.just(str(conversation.id)))),
        st.tuples(generate_payloads(st.uuids() | JSON_VALUES)),
        st.lists(JSON_VALUES, max_size=3),
    )


def get_error_code(acknowledgement):
    return acknowledgement.get("error", {}).get("code")


@pytest.fixture
def sender():
    return UserFactory()


@pytest.fixture
def conversation(sender):
    return ConversationFactory(users=[sender, UserFactory()])


@pytest.fixture
def client(connect_socket, sender):
    return connect_socket(sender)


@pytest.mark.parametrize("event_name", ["message:send", "message:read", "conversation:typing"])
@build_hypothesis_settings(example_count=100)
@given(data=st.data())
def test_event_succeeds_or_gets_client_error(client, conversation, redis, event_name, data):
    # Resets the rate limits.
    redis.flushdb()

    acknowledgement = client.call_event(event_name, *data.draw(generate_arguments(conversation)))

    assert get_error_code(acknowledgement) in {None, *CLIENT_ERROR_CODES}


@build_hypothesis_settings(example_count=50)
@given(text=st.text(st.characters(codec="utf-8", exclude_characters="\0"), max_size=1998))
def test_message_text_is_stored_unchanged(client, conversation, redis, text):
    redis.flushdb()

    acknowledgement = client.send_message(conversation, f"<{text}>")

    assert acknowledgement["message"]["text"] == f"<{text}>"


@build_hypothesis_settings(example_count=20)
@given(auth=st.dictionaries(st.just("token") | TEXTS, JSON_VALUES))
def test_generated_auth_is_refused(connect_socket, auth):
    with closing(connect_socket(auth=auth)) as client:
        assert client.connect_error == "unauthenticated"
