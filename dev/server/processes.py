import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

from dev.server.environment import API_DIRECTORY, DEV_DIRECTORY, get_api_port, get_data_directory

CELERY_COMMAND = [sys.executable, "-m", "celery", "--quiet", "--app=dev.server.worker:celery"]
EXPO_COMMAND = ["expo", "start", str(DEV_DIRECTORY)]


def build_server_commands(*, reloads_code: bool) -> list[list[str]]:
    """Return the commands of the API, the Celery worker and beat."""
    is_loopback_only = urlsplit(os.environ["PUBLIC_URL"]).hostname == "127.0.0.1"
    gunicorn_options = [
        f"--config={API_DIRECTORY / 'gunicorn.conf.py'}",
        f"--bind={'127.0.0.1' if is_loopback_only else '0.0.0.0'}:{get_api_port()}",
        "--workers=1",
        # Without a proxy, a client can reuse a connection just as the default 2 s close it.
        "--keep-alive=330",
        "--graceful-timeout=1",
        "--log-level=error",
        *(["--reload"] if reloads_code else []),
    ]
    return [
        [sys.executable, "-m", "gunicorn", *gunicorn_options, "dev.server.wsgi:app"],
        [*CELERY_COMMAND, "worker", "--pool=threads", "--concurrency=2", "--without-mingle"],
        [*CELERY_COMMAND, "beat", f"--schedule={get_data_directory() / 'beat-schedule'}"],
    ]


@contextmanager
def run_processes(commands: list[list[str]]) -> Iterator[None]:
    processes = []
    try:
        for command in commands:
            processes.append(subprocess.Popen(command))
        yield
    finally:
        for process in processes:
            process.terminate()
        for process in processes:
            process.wait()
