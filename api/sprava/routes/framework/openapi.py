"""Builds the OpenAPI document. Run as a module, it writes `openapi.json`."""

import json
import re
from collections.abc import Callable
from pathlib import Path
from typing import Any

from flask import Flask
from pydantic import BaseModel, Field
from pydantic.alias_generators import to_camel
from pydantic.json_schema import JsonSchemaMode, models_json_schema
from spectree import Response, SecurityScheme, SpecTree
from spectree.models import SecureType, SecuritySchemeData

from sprava.routes.framework.contract import EndpointContract, contracts_by_view
from sprava.routes.framework.idempotency import IDEMPOTENCY_HEADER, MAX_KEY_LENGTH
from sprava.routes.framework.registration import register_blueprints
from sprava.routes.framework.request_context import Access
from sprava.schemas.base import RequestSchema
from sprava.schemas.errors import ErrorResponse
from sprava.schemas.socket_payloads import SOCKET_PAYLOAD_SCHEMAS

OPENAPI_PATH = Path(__file__).parents[3] / "openapi.json"


class IdempotencyHeaders(BaseModel):
    key: str = Field(default="", alias=IDEMPOTENCY_HEADER, max_length=MAX_KEY_LENGTH)


def build_openapi_document() -> dict[str, Any]:
    spectree = _create_spectree()
    app = Flask(__name__, static_folder=None)
    register_blueprints(app)
    for endpoint, view in app.view_functions.items():
        if view in contracts_by_view:
            app.view_functions[endpoint] = _describe_view(spectree, view, contracts_by_view[view])
    with app.app_context():
        document: dict[str, Any] = spectree.spec

    _convert_path_parameters_to_camel_case(document)
    document["components"]["schemas"].update(_build_socket_payload_schemas())
    return document


def _create_spectree() -> SpecTree:
    bearer_scheme = SecuritySchemeData(type=SecureType.HTTP, scheme="bearer")
    return SpecTree(
        "flask",
        title="Sprava API",
        version="1.1.0",
        mode="strict",
        annotations=False,
        validation_error_model=ErrorResponse,
        naming_strategy=lambda model: model.__name__,
        nested_naming_strategy=lambda _parent_name, name: name,
        security_schemes=[SecurityScheme(name="bearer", data=bearer_scheme)],
    )


def _describe_view(spectree: SpecTree, view: Callable[..., Any], contract: EndpointContract) -> Any:
    response_schema = contract.return_type if issubclass(contract.return_type, BaseModel) else None
    schemas_by_status = {
        contract.success_status: response_schema,
        **dict.fromkeys(_list_error_statuses(contract), ErrorResponse),
    }
    return spectree.validate(
        operation_id=to_camel(view.__name__),
        tags=[view.__module__.rpartition(".")[2]],
        security=None if contract.access is Access.PUBLIC else {"bearer": []},
        query=contract.query_schema,
        json=contract.body_schema,
        form=contract.form_schema,
        headers=IdempotencyHeaders if contract.is_idempotent else None,
        resp=Response(**{f"HTTP_{status}": schema for status, schema in schemas_by_status.items()}),
    )(view)


def _list_error_statuses(contract: EndpointContract) -> list[int]:
    statuses = {*contract.error_statuses, 503}
    if contract.access is not Access.PUBLIC:
        statuses |= {401, 403}
    if contract.body_schema or contract.form_schema:
        statuses |= {400, 413, 415}
    if contract.is_rate_limited:
        statuses.add(429)
    return sorted(statuses)


def _convert_path_parameters_to_camel_case(document: dict[str, Any]) -> None:
    document["paths"] = {
        re.sub(r"(?<={)\w+", lambda match: to_camel(match[0]), path): operations
        for path, operations in document["paths"].items()
    }
    for operations in document["paths"].values():
        for operation in operations.values():
            for parameter in operation["parameters"]:
                if parameter["in"] == "path":
                    parameter["name"] = to_camel(parameter["name"])


def _build_socket_payload_schemas() -> Any:
    schemas_with_mode: list[tuple[type[BaseModel], JsonSchemaMode]] = [
        (schema, "validation" if issubclass(schema, RequestSchema) else "serialization")
        for schema in SOCKET_PAYLOAD_SCHEMAS
    ]
    _, json_schema = models_json_schema(
        schemas_with_mode, ref_template="#/components/schemas/{model}"
    )
    return json_schema["$defs"]


if __name__ == "__main__":
    content = json.dumps(build_openapi_document(), indent=2, ensure_ascii=False, sort_keys=True)
    OPENAPI_PATH.write_text(f"{content}\n", encoding="utf-8")
