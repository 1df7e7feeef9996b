from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from pydantic import BaseModel

from sprava.routes.framework.request_context import Access


@dataclass(frozen=True)
class EndpointContract:
    """What `define_endpoint` enforces and the OpenAPI document describes."""

    access: Access
    query_schema: type[BaseModel] | None
    body_schema: type[BaseModel] | None
    form_schema: type[BaseModel] | None
    # A response schema, NoneType, or flask.Response for a file.
    return_type: type
    success_status: int
    error_statuses: tuple[int, ...]
    is_idempotent: bool
    is_rate_limited: bool


contracts_by_view: dict[Callable[..., Any], EndpointContract] = {}
