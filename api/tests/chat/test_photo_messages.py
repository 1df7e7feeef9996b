from functools import partial
from io import BytesIO

import pytest
from PIL import Image

from sprava.integrations.media_storage import MediaDirectory, get_directory_path, get_file_path
from sprava.models.message import Message
from sprava.services.message_photos import erase_sent_photos
from sprava.services.messages import remove_message
from tests.factories.chat import MessageFactory, report_message
from tests.factories.safety import BlockFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error
from tests.support.concurrency import run_concurrently
from tests.support.media import generate_image_file


def send_photo(client, conversation, content=None):
    content = content or generate_image_file("PNG", size=(40, 30))
    form = {"file": (BytesIO(content), "фото.png"), "clientMessageId": "first"}
    return client.post(f"/conversations/{conversation.id}/photos", data=form)


def download_photo(viewer, message):
    return create_client(viewer).get(f"/messages/{message.id}/photo", buffered=True)


def count_private_files():
    return len(list(get_directory_path(MediaDirectory.PRIVATE).glob("*")))


@pytest.fixture
def message(session, conversation, sender):
    return session.get(Message, send_photo(create_client(sender), conversation).json["id"])


def test_photo_message_carries_dimensions(conversation, sender):
    body = send_photo(create_client(sender), conversation).json

    assert (body["photoWidth"], body["photoHeight"]) == (40, 30)


def test_photo_message_reaches_socket_of_recipient(connect_socket, conversation, sender, recipient):
    recipient_client = connect_socket(recipient)

    response = send_photo(create_client(sender), conversation)

    assert recipient_client.wait_for_event("message:new") == response.json


def test_recipient_downloads_photo_from_its_url(conversation, sender, recipient):
    photo_url = send_photo(create_client(sender), conversation).json["photoUrl"]

    response = create_client(recipient).get(photo_url)

    assert (response.mimetype, Image.open(BytesIO(response.data)).size) == ("image/jpeg", (40, 30))


def test_photo_is_excluded_from_shared_caches(message, sender):
    assert download_photo(sender, message).headers["Cache-Control"] == "private, no-cache"


def test_photo_requires_token(message):
    assert get_error(download_photo(None, message)) == (401, "unauthenticated")


@pytest.mark.parametrize("is_moderator", [False, True])
def test_non_participant_cannot_download_photo(message, is_moderator):
    assert download_photo(UserFactory(is_moderator=is_moderator), message).status_code == 404


def test_photo_is_not_served_as_public_media(message):
    assert create_client().get(f"/media/{message.photo}").status_code == 404


def test_text_message_has_no_photo(sender):
    assert download_photo(sender, MessageFactory(sender=sender)).status_code == 404


def test_reporter_cannot_download_photo(message, recipient):
    report_message(message, recipient)

    assert download_photo(recipient, message).status_code == 404


def test_reported_photo_has_no_url_for_reporter(message, recipient):
    report_message(message, recipient)

    response = create_client(recipient).get(f"/conversations/{message.conversation_id}/messages")

    assert response.json["items"][0]["photoUrl"] is None


def test_concurrent_retries_get_same_message(conversation, sender):
    responses = run_concurrently([partial(send_photo, create_client(sender), conversation)] * 5)

    assert len({response.json["id"] for response in responses}) == 1


def test_retry_stores_no_second_file(message, conversation, sender):
    initial_file_count = count_private_files()

    send_photo(create_client(sender), conversation)

    assert count_private_files() == initial_file_count


def test_photo_of_blocked_user_is_not_stored(conversation, sender, recipient):
    BlockFactory(blocker=recipient, blocked=sender)
    initial_file_count = count_private_files()

    response = send_photo(create_client(sender), conversation)

    assert (response.status_code, count_private_files()) == (409, initial_file_count)


def test_non_participant_cannot_send_photo(conversation):
    assert send_photo(create_client(UserFactory()), conversation).status_code == 404


def test_file_that_is_not_image_is_refused(conversation, sender):
    response = send_photo(create_client(sender), conversation, b"plain text")

    assert get_error(response) == (422, "invalid_image")


def test_remove_message_deletes_photo_file(session, message):
    path = get_file_path(MediaDirectory.PRIVATE, message.photo)

    remove_message(session, message)
    session.commit()

    assert not path.exists()


def test_erase_sent_photos_hides_only_photos_of_sender(session, message, sender, recipient):
    text_message = MessageFactory(conversation=message.conversation, sender=sender)
    other_photo = MessageFactory(conversation=message.conversation, sender=recipient, photo="a.jpg")

    erase_sent_photos(session, sender)

    assert [item.is_hidden for item in (message, text_message, other_photo)] == [True, False, False]
