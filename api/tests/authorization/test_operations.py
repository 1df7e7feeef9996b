import json

import pytest

from sprava.routes.framework.openapi import OPENAPI_PATH
from tests.authorization.rules import RULES


def test_every_operation_has_a_rule():
    paths = json.loads(OPENAPI_PATH.read_bytes())["paths"]
    operations = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert {rule.operation for rule in RULES} == operations


@pytest.mark.parametrize(
    ("rule", "actor", "expected_status"),
    [
        pytest.param(rule, actor, status, id=f"{rule.operation} as {actor}")
        for rule in RULES
        for actor, status in rule.statuses_by_actor.items()
    ],
)
def test_actor_gets_expected_status(rule, actor, expected_status):
    assert rule.send_request(actor).status_code == expected_status
