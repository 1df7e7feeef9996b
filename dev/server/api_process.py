"""Runs one more API process on API_PORT, beside a running development server."""

import os

from dev.server.environment import apply_default_settings
from dev.server.processes import build_server_commands

apply_default_settings()
api_command, *_celery_commands = build_server_commands(reloads_code=False)
os.execv(api_command[0], api_command)
