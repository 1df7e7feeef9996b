from io import BytesIO

from PIL import Image

from sprava.core.settings import get_settings
from tests.factories.users import UserFactory
from tests.support.api_client import create_client


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def generate_image_file(image_format="JPEG", *, size=(64, 48), color="red", **options):
    return encode_image(Image.new("RGB", size, color), image_format, **options)


def upload_file(content, *, client=None, file_name="photo.jpg", **request_options):
    client = client or create_client(UserFactory())
    return client.post("/media", data={"file": (BytesIO(content), file_name)}, **request_options)


def download_file(url, **request_options):
    return create_client().get(url, buffered=True, **request_options)


def download_image(url):
    return Image.open(BytesIO(download_file(url).data))


def list_stored_files():
    return {path for path in get_settings().media_directory.rglob("*") if path.is_file()}
