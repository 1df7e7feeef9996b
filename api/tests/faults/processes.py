import os
import signal
import socket
import subprocess
import time
from contextlib import suppress
from pathlib import Path

WAIT_TIMEOUT_SECONDS = 90


def wait_until(condition):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} is still false after {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(0.1)
    return result


def is_port_open(port):
    with socket.socket() as client_socket:
        return client_socket.connect_ex(("127.0.0.1", port)) == 0


class Process:
    """A restartable command in a process group of its own."""

    def __init__(self, command, log_path, *, stop_signal=signal.SIGTERM, **popen_options):
        self.log_path = log_path
        self._command = command
        self._stop_signal = stop_signal
        self._popen_options = popen_options
        self._popen = None

    @property
    def pid(self):
        return self._popen.pid

    def start(self):
        with self.log_path.open("ab") as log_file:
            self._popen = subprocess.Popen(
                self._command,
                stdout=subprocess.DEVNULL,
                stderr=log_file,
                start_new_session=True,
                **self._popen_options,
            )

    def stop(self):
        self._popen.send_signal(self._stop_signal)
        self._popen.wait(WAIT_TIMEOUT_SECONDS)

    def kill(self):
        self.send_signal(signal.SIGKILL)
        self._popen.wait()

    def send_signal(self, signal_number):
        """Signal the process and its children. PostgreSQL's children leave the process group."""
        if self.is_running():
            for pid in [self.pid, *self.list_child_pids()]:
                with suppress(ProcessLookupError):
                    os.kill(pid, signal_number)

    def kill_children(self):
        for pid in self.list_child_pids():
            os.kill(pid, signal.SIGKILL)

    def is_running(self):
        return self._popen.poll() is None

    def list_child_pids(self):
        children = Path(f"/proc/{self.pid}/task/{self.pid}/children").read_text()
        return [int(pid) for pid in children.split()]
