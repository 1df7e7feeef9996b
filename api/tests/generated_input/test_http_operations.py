"""Schemathesis cases for every operation, sent by an authorized user with existing ids."""

import json

import pytest
import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from sprava.core.database import get_session
from sprava.routes.framework.openapi import OPENAPI_PATH
from tests.authorization.rule import PHOTO_FORM
from tests.authorization.rules import RULES
from tests.factories.users import UserFactory
from tests.generated_input.options import build_hypothesis_settings
from tests.support.api_client import create_client, create_token
from tests.support.media import generate_image_file

CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
RULES_BY_OPERATION = {rule.operation: rule for rule in RULES}
OPERATIONS_WITH_PATH_PARAMETERS = [name for name in RULES_BY_OPERATION if "{" in name]
OPERATIONS_WITH_QUERY_OR_BODY = [
    f"{method.upper()} {path}"
    for path, operations in json.loads(OPENAPI_PATH.read_bytes())["paths"].items()
    for method, operation in operations.items()
    if "requestBody" in operation
    or any(parameter["in"] == "query" for parameter in operation["parameters"])
]


class ValidRequest:
    """The parts of a request that succeeds on a new instance of the rule's scenario."""

    def __init__(self, rule):
        self._rule = rule
        self.reset_scenario()

    def reset_scenario(self):
        values = self._rule.scenario()
        actor = min(self._rule.statuses_by_actor, key=self._rule.statuses_by_actor.get)
        user = values.get(actor) or UserFactory(is_moderator=actor == "moderator")
        self.headers = {"Authorization": f"Bearer {create_token(user)}"}
        self.path_parameters = {
            name: str(value)
            for name, value in values.items()
            if f"{{{name}}}" in self._rule.operation
        }
        self.query = self._rule.query
        self.body = self._build_body(values)
        get_session().commit()

    def _build_body(self, values):
        body = self._rule.body
        if body is PHOTO_FORM:
            return {"file": generate_image_file()}
        return json.loads(json.dumps(body(values) if callable(body) else body, default=str))


def merge_valid_fields(generated_value, valid_fields):
    """Return a strategy that adds `valid_fields`, since a random id, date or total never fits."""
    if not valid_fields or not isinstance(generated_value, dict):
        return st.just(generated_value)
    return st.sets(st.sampled_from(sorted(valid_fields)), max_size=1).map(
        lambda generated_names: (
            generated_value
            | {name: value for name, value in valid_fields.items() if name not in generated_names}
        )
    )


def send_case(case, valid_request):
    response = case.call(session=create_client(), headers=valid_request.headers)
    if case.method != "GET" and response.status_code < 300:
        valid_request.reset_scenario()
    return response


@pytest.fixture(scope="module")
def schema(app):
    schema = schemathesis.openapi.from_path(OPENAPI_PATH)
    schema.config.generation.update(with_security_parameters=False)
    schema.app = app
    return schema


@pytest.fixture
def valid_request(operation_name):
    return ValidRequest(RULES_BY_OPERATION[operation_name])


@pytest.fixture
def operation(schema, operation_name):
    return schema.find_operation_by_label(operation_name)


@pytest.fixture
def cases(operation):
    """A strategy for requests that match the schema, and for requests that violate it."""
    return st.one_of([operation.as_strategy(mode) for mode in GenerationMode])


@pytest.mark.parametrize("operation_name", OPERATIONS_WITH_QUERY_OR_BODY)
@build_hypothesis_settings(example_count=11)
@given(data=st.data())
def test_generated_query_or_body_gets_documented_response(cases, valid_request, redis, data):
    # Resets the rate limits.
    redis.flushdb()
    case = data.draw(cases)
    case.path_parameters = valid_request.path_parameters
    case.query = data.draw(merge_valid_fields(case.query, valid_request.query))
    case.body = data.draw(merge_valid_fields(case.body, valid_request.body))

    case.validate_response(send_case(case, valid_request), checks=CHECKS)


@pytest.mark.parametrize("operation_name", OPERATIONS_WITH_PATH_PARAMETERS)
@build_hypothesis_settings(example_count=2)
@given(data=st.data())
def test_generated_path_gets_documented_response(cases, valid_request, data):
    case = data.draw(cases)

    case.validate_response(send_case(case, valid_request), checks=CHECKS)


@pytest.mark.parametrize(
    "operation_name", sorted(RULES_BY_OPERATION.keys() - OPERATIONS_WITH_QUERY_OR_BODY)
)
def test_request_without_input_gets_documented_response(operation, valid_request):
    case = operation.Case(path_parameters=valid_request.path_parameters)

    case.validate_response(send_case(case, valid_request), checks=CHECKS)
