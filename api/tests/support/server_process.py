import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO

from sprava.core.settings import Settings
from tests.support.environment import API_DIRECTORY


def build_environment(settings: Settings) -> dict[str, str]:
    values = settings.model_dump(mode="json", exclude_none=True)
    return {
        **os.environ,
        **{name.upper(): str(value) for name, value in values.items()},
        "SECRET_KEY": settings.secret_key.get_secret_value(),
    }


@contextmanager
def run_server_process(settings: Settings, *, log_file: IO[bytes] | None = None) -> Iterator[int]:
    """Run the production entry point in one gunicorn worker, and yield its port."""
    # Binding here lets a client connect at once and wait in the backlog for the worker.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = [f"--bind=fd://{listener.fileno()}", "--workers=1", "--graceful-timeout=0"]
        with subprocess.Popen(
            [sys.executable, "-m", "gunicorn", "--no-control-socket", *options],
            cwd=API_DIRECTORY,
            env=build_environment(settings),
            stderr=log_file,
            pass_fds=[listener.fileno()],
        ) as process:
            try:
                yield listener.getsockname()[1]
            finally:
                process.terminate()


@contextmanager
def reserve_closed_port() -> Iterator[int]:
    """Yield a loopback port that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]
