import signal
import ssl
import sys
import time
from contextlib import closing

import pytest

from tests.authorization import bodies
from tests.faults.deployment import API_PORTS, DATABASE_URL, NGINX_PORT, PUBLIC_URL
from tests.faults.users import User, complete_order
from tests.support.media import generate_image_file
from tests.support.socket_client import SocketClient


@pytest.fixture(scope="module")
def client(deployment):
    return User(deployment)


@pytest.fixture(scope="module")
def restored_order(deployment, client):
    """An order with a photo, after its database and media were backed up, erased and restored."""
    upload = client.send_request("POST", "/media", files={"file": generate_image_file()}).json()
    order = client.post_json("/orders", {**bodies.ORDER, "photos": [upload["url"]]})
    dump_path, archive_path = deployment.directory / "dump", deployment.directory / "media.tar"
    media_directory = deployment.media_directory
    deployment.run_command("pg_dump", "--format=custom", f"--file={dump_path}", DATABASE_URL)
    deployment.run_command("tar", "-C", media_directory, "-cf", archive_path, ".")

    for process in deployment.application_processes:
        process.stop()
    deployment.recreate_database()
    deployment.run_command("find", media_directory, "-mindepth", "1", "-delete")

    deployment.run_command("pg_restore", "--no-owner", f"--dbname={DATABASE_URL}", dump_path)
    deployment.run_command("tar", "-C", media_directory, "-xf", archive_path)
    for process in deployment.application_processes:
        process.start()
    deployment.wait_until_ready()
    return order


@pytest.fixture(params=["PostgreSQL", "Redis"])
def stopped_dependency_name(request, deployment):
    process = getattr(deployment, request.param.lower())
    process.stop()
    yield request.param
    process.start()
    deployment.wait_until_ready()


@pytest.fixture
def unresponsive_postgresql(deployment):
    deployment.postgresql.send_signal(signal.SIGSTOP)
    yield
    deployment.postgresql.send_signal(signal.SIGCONT)


def test_order_becomes_completed_project_after_restore(deployment, client, restored_order):
    project = complete_order(restored_order, client=client, performer=User(deployment))

    assert project["status"] == "completed"


def test_photo_is_served_after_restore(client, restored_order):
    response = client.send_request("GET", restored_order["photos"][0])

    assert response.headers["Content-Type"] == "image/jpeg"


def test_websocket_connects_through_nginx(deployment, client):
    ssl_context = ssl.create_default_context(cafile=deployment.certificate_path)
    socket = SocketClient(NGINX_PORT, {"token": client.token}, {"Origin": PUBLIC_URL}, ssl_context)
    socket.disconnect()

    assert socket.connect_error is None


def test_development_code_is_refused(client):
    client.post_json("/auth/code", {"email": "client@example.com"})

    response = client.send_request(
        "POST", "/auth/verify", json={"email": "client@example.com", "code": "000000"}
    )

    assert response.json()["code"] == "code_incorrect"


def test_moderator_is_appointed_from_command_line(deployment, client):
    arguments = ["--app=sprava.wsgi", "appoint-moderator", client.email]

    deployment.run_command(sys.executable, "-m", "flask", *arguments)

    assert client.send_request("GET", "/moderation/reports").status_code == 200


def test_open_websocket_does_not_delay_shutdown(deployment, client, report_measurement):
    instance = deployment.api_instances[0]
    start_time = time.monotonic()

    with closing(SocketClient(API_PORTS[0], {"token": client.token})):
        instance.stop()
    report_measurement(f"shutdown with an open WebSocket: {time.monotonic() - start_time:.1f} s")
    instance.start()
    deployment.wait_until_ready()

    shutdown_log = instance.log_path.read_text().rpartition("Handling signal: term")[2]
    assert "Worker exiting" in shutdown_log
    assert "graceful timeout" not in shutdown_log


def test_health_check_names_stopped_dependency(client, stopped_dependency_name):
    response = client.send_request("GET", "/health")

    assert response.json()["message"] == f"The server cannot reach {stopped_dependency_name}."


@pytest.mark.usefixtures("unresponsive_postgresql")
def test_request_gets_503_while_postgresql_hangs(client, report_measurement):
    response = client.send_request("GET", "/me")

    report_measurement(f"503 while PostgreSQL hangs: {response.elapsed.total_seconds():.1f} s")
    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
