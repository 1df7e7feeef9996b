import errno
import os
import re
from functools import partial
from io import BytesIO
from tempfile import SpooledTemporaryFile
from unittest.mock import Mock

import pytest
from PIL import ExifTags, Image
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from sprava.core.database import get_engine
from sprava.core.limits import MAX_IMAGE_BYTES
from sprava.integrations.media_storage import MediaDirectory, write_files
from sprava.models.upload import Upload
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error
from tests.support.concurrency import run_concurrently
from tests.support.media import (
    download_file,
    download_image,
    encode_image,
    generate_image_file,
    list_stored_files,
    upload_file,
)
from tests.support.queries import count_rows

DISK_FULL_ERROR = OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


class ObservedStream(BytesIO):
    """A request body that calls `on_read` whenever the server reads from it."""

    def __init__(self, content, on_read):
        super().__init__(content)
        self.on_read = on_read

    def readinto(self, buffer):
        self.on_read()
        return super().readinto(buffer)


def upload_observed_file(client, *, on_read):
    boundary, body = encode_multipart(
        {"file": FileStorage(BytesIO(generate_image_file()), "a.jpg")}
    )
    return client.post(
        "/media",
        input_stream=ObservedStream(body, on_read),
        content_type=f"multipart/form-data; boundary={boundary}",
    )


@pytest.fixture(scope="module")
def camera_photo():
    """A 4000×3000 JPEG with orientation 6 and GPS tags."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (50.0, 27.0, 0.0)}
    return generate_image_file(size=(4000, 3000), exif=exif)


@pytest.fixture
def media_url():
    return upload_file(generate_image_file(size=(1600, 1200))).json["url"]


@pytest.fixture
def full_disk(monkeypatch):
    """The disk has space for only the first file of an upload."""
    monkeypatch.setattr(os, "fsync", Mock(side_effect=[None, DISK_FULL_ERROR]))


def test_camera_photo_is_stored_upright_at_1600_pixels(camera_photo):
    assert download_image(upload_file(camera_photo).json["url"]).size == (1200, 1600)


def test_camera_photo_is_stored_without_gps_tags(camera_photo):
    assert dict(download_image(upload_file(camera_photo).json["url"]).getexif()) == {}


def test_files_with_same_name_keep_their_own_images():
    first_url = upload_file(generate_image_file(size=(10, 10)), file_name="фото.jpg").json["url"]
    second_url = upload_file(generate_image_file(size=(20, 20)), file_name="фото.jpg").json["url"]

    assert (download_image(first_url).width, download_image(second_url).width) == (10, 20)


def test_url_does_not_depend_on_client_file_name():
    response = upload_file(generate_image_file("PNG"), file_name="../page.html")

    assert re.fullmatch(r"http://localhost/media/[0-9a-f]{32}\.jpg", response.json["url"])


@pytest.mark.parametrize(
    ("suffix", "expected_size"), [(".small.webp", (480, 360)), (".medium.webp", (900, 675))]
)
def test_thumbnail_url_derives_from_media_url(media_url, suffix, expected_size):
    assert download_image(media_url.replace(".jpg", suffix)).size == expected_size


@pytest.mark.parametrize(
    ("suffix", "expected_type"), [(".jpg", "image/jpeg"), (".small.webp", "image/webp")]
)
def test_file_is_served_with_its_content_type(media_url, suffix, expected_type):
    assert download_file(media_url.replace(".jpg", suffix)).content_type == expected_type


def test_file_is_served_with_immutable_caching(media_url):
    cache_control = download_file(media_url).headers["Cache-Control"]

    assert cache_control == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("path", ["chat.jpg", "..%2Fprivate%2Fchat.jpg", "..", "%00", "a" * 300])
def test_only_public_files_are_served(path):
    write_files(MediaDirectory.PRIVATE, {"chat.jpg": generate_image_file()})

    assert download_file(f"/media/{path}").status_code == 404


def test_upload_requires_sign_in():
    assert upload_file(generate_image_file(), client=create_client()).status_code == 401


@pytest.mark.parametrize("content", [b"", b"plain text", b"<svg></svg>", b"%PDF-1.7"])
def test_non_image_is_rejected(content):
    assert get_error(upload_file(content)) == (422, "invalid_image")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "AVIF", "HEIF"])
def test_truncated_image_is_rejected(image_format):
    content = encode_image(Image.effect_noise((128, 128), sigma=50), image_format)

    assert get_error(upload_file(content[: len(content) // 2])) == (422, "invalid_image")


@pytest.mark.parametrize("size", [(10_000, 5001), (14_000, 14_000), (1, 70_000)])
def test_image_with_excessive_dimensions_is_rejected(size):
    response = upload_file(encode_image(Image.new("1", size), "PNG"))

    assert "up to 50 megapixels" in response.json["message"]


def test_webp_has_lower_pixel_limit():
    content = generate_image_file("WEBP", size=(4001, 4000), lossless=True, method=0)

    assert "up to 16 megapixels" in upload_file(content).json["message"]


def test_file_of_10_megabytes_is_accepted():
    assert upload_file(generate_image_file().ljust(MAX_IMAGE_BYTES)).status_code == 201


@pytest.mark.parametrize("byte_count", [MAX_IMAGE_BYTES + 1, 2 * MAX_IMAGE_BYTES])
def test_file_over_10_megabytes_is_rejected(byte_count):
    response = upload_file(generate_image_file().ljust(byte_count))

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("form", [{"caption": "text"}, {"file": "text"}])
def test_form_without_file_is_rejected(form):
    client = create_client(UserFactory())

    response = client.post("/media", data=form, content_type="multipart/form-data")

    assert list(response.json["fields"]) == ["file"]


def test_json_body_is_rejected():
    assert create_client(UserFactory()).post("/media", json={}).status_code == 415


def test_concurrent_requests_with_one_idempotency_key_return_one_url():
    send_request = partial(
        upload_file,
        generate_image_file(),
        client=create_client(UserFactory()),
        headers={"Idempotency-Key": "key"},
    )

    responses = run_concurrently([send_request] * 4)

    assert len({response.json["url"] for response in responses}) == 1


@pytest.mark.usefixtures("full_disk")
def test_upload_to_full_disk_answers_503():
    assert get_error(upload_file(generate_image_file())) == (503, "service_unavailable")


@pytest.mark.usefixtures("full_disk")
def test_upload_to_full_disk_stores_nothing():
    initial_files = list_stored_files()

    upload_file(generate_image_file())

    assert (list_stored_files(), count_rows(Upload)) == (initial_files, 0)


def test_upload_with_full_temporary_directory_answers_503(monkeypatch):
    monkeypatch.setattr(SpooledTemporaryFile, "write", Mock(side_effect=DISK_FULL_ERROR))

    assert get_error(upload_file(generate_image_file())) == (503, "service_unavailable")


def test_request_holds_no_database_connection_while_body_arrives():
    pool = get_engine().pool
    connection_counts = set()

    upload_observed_file(
        create_client(UserFactory()), on_read=lambda: connection_counts.add(pool.checkedout())
    )

    assert connection_counts == {0}


def test_upload_is_refused_if_user_signs_out_while_body_arrives():
    client = create_client(UserFactory())

    response = upload_observed_file(client, on_read=lambda: client.delete("/auth/session"))

    assert response.status_code == 401
