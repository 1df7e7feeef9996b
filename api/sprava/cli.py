"""Operator commands, run with `flask --app sprava.wsgi`."""

from flask import Blueprint

blueprint = Blueprint("commands", __name__, cli_group=None)
