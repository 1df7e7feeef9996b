"""The deployment of docs/deployment.md on loopback, with a PostgreSQL and a Redis of its own."""

import getpass
import json
import os
import secrets
import shutil
import signal
import subprocess
import sys
from functools import partial
from pathlib import Path

import psycopg
import requests
from redis import Redis

from tests.faults.mail_server import MailServer
from tests.faults.processes import WAIT_TIMEOUT_SECONDS, Process, is_port_open, wait_until
from tests.support.certificates import create_certificate
from tests.support.environment import API_DIRECTORY

FIRST_PORT = int(os.environ.get("FAULT_TEST_PORT", "18400"))
NGINX_PORT, POSTGRESQL_PORT, REDIS_PORT, SMTP_PORT, *API_PORTS = range(FIRST_PORT, FIRST_PORT + 6)
PUBLIC_URL = f"https://127.0.0.1:{NGINX_PORT}"
MAINTENANCE_DATABASE_URL = f"postgresql://sprava@127.0.0.1:{POSTGRESQL_PORT}/postgres"
DATABASE_URL = f"postgresql://sprava@127.0.0.1:{POSTGRESQL_PORT}/sprava"
API_MEMORY_LIMIT_BYTES = 800 * 1024 * 1024
# PostgreSQL refuses to run as root.
POSTGRESQL_USER = "nobody" if os.geteuid() == 0 else os.geteuid()
NGINX_TEMPORARY_PATHS = ("client_body", "proxy", "fastcgi", "uwsgi", "scgi")


class Deployment:
    def __init__(self, directory, exit_stack):
        self.directory = directory
        self.processes = []
        self._exit_stack = exit_stack
        self.certificate_path, _ = create_certificate(directory)
        self.media_directory = self._mount_media_disk()
        self.environment = self._build_environment()
        self.postgresql = self._start_postgresql()
        self.redis = self._start_redis()
        self.mail_server = MailServer(SMTP_PORT)
        self.mail_server.start()
        exit_stack.callback(self.mail_server.stop)

        self.recreate_database()
        self.run_command(sys.executable, "-m", "alembic", "upgrade", "head")
        self.api_instances = [self._start_api_instance(port) for port in API_PORTS]
        self.worker = self._start_celery("worker")
        self.beat = self._start_celery("beat", f"--schedule={directory}/beat-schedule")
        self._start_nginx()
        self.wait_until_ready()

    @property
    def application_processes(self):
        return [*self.api_instances, self.worker, self.beat]

    def wait_until_ready(self):
        for port in [NGINX_PORT, *API_PORTS]:
            wait_until(partial(is_port_open, port))
        for port in API_PORTS:
            url = f"http://127.0.0.1:{port}/health"
            wait_until(partial(requests.get, url, timeout=WAIT_TIMEOUT_SECONDS))

    def run_command(self, *command):
        return subprocess.check_output(command, cwd=API_DIRECTORY, env=self.environment, text=True)

    def recreate_database(self):
        with psycopg.connect(MAINTENANCE_DATABASE_URL, autocommit=True) as connection:
            connection.execute("DROP DATABASE IF EXISTS sprava")
            connection.execute("CREATE DATABASE sprava")

    def reset_rate_limits(self):
        with Redis("127.0.0.1", REDIS_PORT) as redis:
            for key in redis.scan_iter("LIMITS:*"):
                redis.delete(key)

    def fetch_values(self, query, *parameters):
        with psycopg.connect(DATABASE_URL) as connection:
            return [row[0] for row in connection.execute(query, parameters)]

    def read_log_entries(self):
        return [
            json.loads(line)
            for process in self.application_processes
            for line in process.log_path.read_text().splitlines()
        ]

    def _build_environment(self):
        return {
            "PATH": os.environ["PATH"],
            "DATABASE_URL": DATABASE_URL,
            "REDIS_URL": f"redis://127.0.0.1:{REDIS_PORT}/0",
            "SECRET_KEY": secrets.token_hex(32),
            "PUBLIC_URL": PUBLIC_URL,
            "MEDIA_DIRECTORY": str(self.media_directory),
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(SMTP_PORT),
            "MAIL_USE_TLS": "false",
            "MAIL_DEFAULT_SENDER": "Sprava <no-reply@example.com>",
            "SUPPORT_EMAIL": "support@example.com",
            "TRUSTED_PROXY_COUNT": "1",
        }

    def _start_process(self, name, command, **options):
        process = Process(command, self.directory / f"{name}.log", **options)
        process.start()
        self.processes.append(process)
        self._exit_stack.callback(process.kill)
        return process

    def _mount_media_disk(self):
        """Mount a small tmpfs in a user namespace, which needs no privileges."""
        mount_point = self.directory / "media"
        mount_point.mkdir()
        script = 'mount -t tmpfs -o size=32m tmpfs "$0" && mkdir "$0/public" && exec sleep infinity'
        command = ["unshare", "--map-root-user", "--mount", "sh", "-c", script, mount_point]
        process = self._start_process("media-disk", command)
        media_directory = Path(f"/proc/{process.pid}/root{mount_point}")
        wait_until((media_directory / "public").exists)
        return media_directory

    def _start_postgresql(self):
        program_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        data_directory = self.directory / "postgresql"
        data_directory.mkdir()
        self.directory.chmod(0o711)
        shutil.chown(data_directory, POSTGRESQL_USER)
        options = {"user": POSTGRESQL_USER, "cwd": data_directory}
        arguments = (
            "--pgdata=. --username=sprava --auth=trust --encoding=UTF8 --no-locale --no-sync"
        )
        subprocess.check_output([f"{program_directory}/initdb", *arguments.split()], **options)

        arguments = f"-D . -h 127.0.0.1 -p {POSTGRESQL_PORT} --unix_socket_directories="
        command = [f"{program_directory}/postgres", *arguments.split()]
        # SIGINT is the fast shutdown that systemd uses.
        process = self._start_process("postgresql", command, stop_signal=signal.SIGINT, **options)
        self._exit_stack.callback(process.stop)
        wait_until(lambda: "ready to accept connections" in process.log_path.read_text())
        return process

    def _start_redis(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(REDIS_PORT), "--save", ""]
        return self._start_process("redis", command, cwd=self.directory)

    def _start_api_instance(self, port):
        command = [
            *("prlimit", f"--data={API_MEMORY_LIMIT_BYTES}"),
            *(sys.executable, "-m", "gunicorn", f"--bind=127.0.0.1:{port}"),
        ]
        return self._start_process(f"api-{port}", command, cwd=API_DIRECTORY, env=self.environment)

    def _start_celery(self, name, *options):
        command = [sys.executable, "-m", "celery", "--quiet", "--app=sprava.worker", name, *options]
        return self._start_process(name, command, cwd=API_DIRECTORY, env=self.environment)

    def _start_nginx(self):
        site = (API_DIRECTORY / "deploy" / "nginx.conf").read_text()
        for production_value, test_value in {
            "127.0.0.1:8001": f"127.0.0.1:{API_PORTS[0]}",
            "127.0.0.1:8002": f"127.0.0.1:{API_PORTS[1]}",
            "listen 443": f"listen 127.0.0.1:{NGINX_PORT}",
            "/etc/sprava": self.directory,
            "/var/log/nginx": self.directory,
            "/var/lib/sprava/media": self.media_directory,
        }.items():
            site = site.replace(production_value, str(test_value))
        temporary_paths = "".join(f"{name}_temp_path {name};" for name in NGINX_TEMPORARY_PATHS)
        (self.directory / "nginx.conf").write_text(
            f"daemon off; user {getpass.getuser()}; pid nginx.pid; events {{}}"
            f"http {{ access_log off; {temporary_paths}\n{site} }}"
        )
        command = ["nginx", "-p", self.directory, "-c", "nginx.conf", "-e", "stderr"]
        # Debian keeps /usr/sbin out of the PATH of other users than root.
        return self._start_process(
            "nginx", command, env={"PATH": f"{os.environ['PATH']}:/usr/sbin"}
        )
