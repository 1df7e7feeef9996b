"""Prepares the database, then runs the development processes until one exits or Ctrl-C."""

import argparse
import os
import signal
import sys
from contextlib import suppress

from redis import Redis, RedisError
from sqlalchemy.exc import DBAPIError

from dev.server import database
from dev.server.environment import apply_default_settings, get_data_directory
from dev.server.integrations import create_development_integrations
from dev.server.mail_server import create_mail_server
from dev.server.processes import EXPO_COMMAND, build_server_commands, run_processes
from sprava.app import create_app
from sprava.core.redis import REDIS_TIMEOUT_OPTIONS
from sprava.core.settings import Settings
from sprava.core.startup import load_settings


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="npm run dev --", description=__doc__)
    parser.add_argument(
        "--server-only", action="store_true", help="start no Expo and reload no code"
    )
    parser.add_argument(
        "--reset", action="store_true", help="drop the database and flush Redis first"
    )
    return parser.parse_args()


def prepare_redis(redis_url: str, *, resets_data: bool) -> None:
    try:
        with Redis.from_url(redis_url, **REDIS_TIMEOUT_OPTIONS) as redis:
            redis.ping()
            if resets_data:
                redis.flushdb()
    except RedisError as error:
        sys.exit(f"Cannot use Redis; check REDIS_URL: {error}")


def prepare_database(database_url: str, *, resets_data: bool) -> None:
    try:
        if resets_data:
            database.drop_database(database_url)
        database.create_missing_database(database_url)
    except DBAPIError as error:
        sys.exit(f"Cannot use PostgreSQL; check DATABASE_URL: {str(error.orig).splitlines()[0]}")
    database.migrate_database()


def main() -> None:
    arguments = parse_arguments()
    apply_default_settings()
    settings = load_settings(Settings)
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    get_data_directory().mkdir(parents=True, exist_ok=True)
    prepare_redis(settings.redis_url, resets_data=arguments.reset)
    prepare_database(settings.database_url, resets_data=arguments.reset)
    database.seed_empty_database(create_app(settings, create_development_integrations()))

    commands = build_server_commands(reloads_code=not arguments.server_only)
    if not arguments.server_only:
        commands.append(EXPO_COMMAND)
    create_mail_server(settings.mail_port).start()
    print(f"API: {settings.public_url}", flush=True)
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), run_processes(commands):
        _, wait_status = os.wait()
        sys.exit(os.waitstatus_to_exitcode(wait_status))


main()
