"""Photos that are stored through the API, with their files."""

from io import BytesIO

from sprava.core.database import get_session
from sprava.models.message import Message
from tests.support.api_client import create_client
from tests.support.media import generate_image_file


def build_photo_form():
    return {"file": (BytesIO(generate_image_file()), "photo.jpg")}


def upload_photo(owner):
    """Return the `Upload.file_name` of a new photo of `owner`."""
    response = create_client(owner).post("/media", data=build_photo_form())
    return response.json["url"].rpartition("/")[2]


def send_photo_message(conversation, sender):
    response = create_client(sender).post(
        f"/conversations/{conversation.id}/photos", data=build_photo_form()
    )
    return get_session().get_one(Message, response.json["id"])
