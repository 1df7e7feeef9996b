"""Input at and past the limits. Each API process runs under API_MEMORY_LIMIT_BYTES."""

import re
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from pathlib import Path

import limits
import pytest
import requests
from PIL import ExifTags, Image

from sprava.core import limits as rate_limits
from sprava.services.image_conversion import (
    INPUT_FORMATS,
    MAX_INPUT_MEGAPIXELS,
    MAX_MEGAPIXELS_BY_FORMAT,
)
from tests.authorization import bodies
from tests.faults.deployment import API_PORTS
from tests.faults.traffic import CONNECTION_ERRORS, connect_socket
from tests.faults.users import User
from tests.support.media import encode_image
from tests.support.socket_client import RECEIVE_TIMEOUT_SECONDS

MEGABYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
# The mode and encoder options with which each format takes the most memory to decode.
ENCODINGS = {
    "JPEG": ("CMYK", {"progressive": True}),
    "PNG": ("RGBA", {"compress_level": 1}),
    "GIF": ("P", {"transparency": 0}),
    "WEBP": ("RGBA", {"lossless": True, "method": 0}),
    "AVIF": ("RGBA", {"speed": 10, "subsampling": "4:4:4"}),
    "HEIF": ("RGBA", {"enc_params": {"preset": "ultrafast"}}),
}


@pytest.fixture
def user(deployment):
    return User(deployment)


@pytest.fixture
def socket(user):
    with closing(connect_socket(user, API_PORTS[0])) as client:
        yield client


@pytest.fixture
def report_response(request, deployment, report_measurement):
    """A function that reports a response's latency and the workers' peak memory in this test."""
    worker_directories = [
        Path(f"/proc/{instance.list_child_pids()[0]}") for instance in deployment.api_instances
    ]
    for directory in worker_directories:
        # Resets VmHWM, the peak resident set size.
        (directory / "clear_refs").write_text("5")

    def report_latency_and_memory(response):
        statuses = "".join((directory / "status").read_text() for directory in worker_directories)
        peak_kilobytes = max(map(int, re.findall(r"VmHWM:\s+(\d+)", statuses)))
        milliseconds = response.elapsed.total_seconds() * 1000
        report_measurement(
            f"{request.node.name}: {milliseconds:.0f} ms, {peak_kilobytes // 1024} MB"
        )

    return report_latency_and_memory


def emit_events(socket, payload, *, count):
    """Return the acknowledgement of the last of `count` events."""
    packet_ids = [socket.emit_event("message:send", payload) for _ in range(count)]
    return socket.wait_for_acknowledgement(packet_ids[-1])


@pytest.mark.parametrize(
    ("character", "count", "expected_code"),
    [
        (" ", 10 * MEGABYTE, "payload_too_large"),
        (" ", 100 * MEGABYTE, "payload_too_large"),
        ("[", 100_000, "malformed_request"),
    ],
    ids=["10 MB", "100 MB", "100,000 levels"],
)
def test_excessive_json_is_refused(user, report_response, character, count, expected_code):
    response = user.send_request("POST", "/orders", data=character * count, headers=JSON_HEADERS)

    report_response(response)
    assert response.json()["code"] == expected_code


def test_oversized_body_is_refused_without_nginx(report_response):
    url = f"http://127.0.0.1:{API_PORTS[0]}/auth/code"

    response = requests.post(url, data=bytes(11 * MEGABYTE), headers=JSON_HEADERS, timeout=60)

    report_response(response)
    assert response.status_code == 413


@pytest.mark.parametrize("image_format", INPUT_FORMATS)
def test_concurrent_largest_images_are_accepted(user, report_response, image_format):
    megapixels = MAX_MEGAPIXELS_BY_FORMAT.get(image_format, MAX_INPUT_MEGAPIXELS)
    mode, options = ENCODINGS[image_format]
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    image = Image.new(mode, (5000, megapixels * 200))
    files = {"file": encode_image(image, image_format, exif=exif.tobytes(), **options)}

    with ThreadPoolExecutor() as executor:
        responses = list(
            executor.map(lambda _: user.send_request("POST", "/media", files=files), range(4))
        )

    report_response(max(responses, key=lambda response: response.elapsed))
    assert {response.status_code for response in responses} == {201}


def test_image_of_400_megapixels_is_refused(user, report_response):
    content = encode_image(Image.new("1", (20_000, 20_000)), "PNG")

    response = user.send_request("POST", "/media", files={"file": content})

    report_response(response)
    assert response.json()["code"] == "invalid_image"


@pytest.mark.parametrize(
    ("rate_limit", "path", "options"),
    [
        (rate_limits.LISTING_RATE_LIMIT, "/orders", {"json": bodies.ORDER}),
        (rate_limits.PROPOSAL_RATE_LIMIT, f"/orders/{UNKNOWN_ID}/offers", {"json": bodies.OFFER}),
        (
            rate_limits.REPORT_RATE_LIMIT,
            "/reports",
            {"json": {"targetType": "user", "targetId": UNKNOWN_ID, **bodies.REASON}},
        ),
        (rate_limits.UPLOAD_RATE_LIMIT, "/media", {"files": {"file": b"text"}}),
    ],
    ids=["listings", "offers", "reports", "uploads"],
)
def test_instances_share_one_rate_limit(user, report_response, rate_limit, path, options):
    request_count = limits.parse(rate_limit).amount + 1

    responses = [user.send_request("POST", path, **options) for _ in range(request_count)]

    report_response(responses[-1])
    assert [response for response in responses if response.status_code == 429] == responses[-1:]


def test_messages_past_rate_limit_are_refused(socket):
    event_count = limits.parse(rate_limits.MESSAGE_RATE_LIMIT).amount + 1

    assert emit_events(socket, {}, count=event_count)["error"]["code"] == "rate_limited"


@pytest.mark.parametrize(
    ("frame_bytes", "frame_count"), [(50 * MEGABYTE, 1), (100_000, 100)], ids=["size", "rate"]
)
def test_frames_past_limit_close_socket(socket, frame_bytes, frame_count):
    with suppress(*CONNECTION_ERRORS):
        emit_events(socket, "a" * frame_bytes, count=frame_count)
    socket.websocket.thread.join(RECEIVE_TIMEOUT_SECONDS)

    assert not socket.websocket.connected
