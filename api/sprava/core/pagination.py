"""Keyset pagination. A cursor encodes the sort key values of a page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from functools import cache
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar

from pydantic import AfterValidator, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, any_, func, tuple_
from sqlalchemy.orm import QueryableAttribute, Session

from sprava.core.errors import InvalidFieldError

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100


def _require_utc(instant: datetime) -> datetime:
    if instant.utcoffset():
        raise ValueError("instant is not in UTC")
    return instant


# Limits cursor values to those that the PostgreSQL type of their sort key can hold.
_STORABLE_TYPES: dict[type, object] = {
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    str: Annotated[str, Field(pattern=r"^[^\x00]*$")],
    Decimal: Annotated[Decimal, Field(max_digits=40)],
    datetime: Annotated[datetime, AfterValidator(_require_utc)],
}

ItemT = TypeVar("ItemT")
SortKey = ColumnElement[Any] | QueryableAttribute[Any]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def fetch_page(
    session: Session,
    statement: Select[ItemT],
    page_request: PageRequest,
    *,
    sort_keys: Sequence[SortKey],
    descending: bool,
) -> Page[ItemT]:
    """Fetch one page of `statement`. `sort_keys` must be non-null, and the last one unique."""
    if page_request.cursor:
        row_key = tuple_(*sort_keys)
        cursor_key = decode_cursor(page_request.cursor, sort_keys)
        statement = statement.where(row_key < cursor_key if descending else row_key > cursor_key)

    ordering = build_ordering(sort_keys, descending=descending)
    statement = statement.order_by(*ordering).limit(page_request.limit + 1)
    if not isinstance(sort_keys[0], QueryableAttribute):
        # A computed key has no index. Choosing the page in a subquery keeps PostgreSQL from
        # joining the eagerly loaded relationships to every row before it sorts them.
        page_ids = statement.with_only_columns(sort_keys[-1], maintain_column_froms=True)
        # Unlike with IN, the planner cannot choose to run the subquery once per row.
        page_id_array = func.array(page_ids.correlate(None).scalar_subquery())
        statement = statement.where(sort_keys[-1] == any_(page_id_array))
    rows = session.execute(statement.add_columns(*sort_keys)).all()

    page_rows = rows[: page_request.limit]
    has_next_page = len(rows) > page_request.limit
    return Page(
        items=[row[0] for row in page_rows],
        next_cursor=encode_cursor(page_rows[-1][1:]) if has_next_page else None,
    )


def build_ordering(sort_keys: Sequence[SortKey], *, descending: bool) -> list[ColumnElement[Any]]:
    return [key.desc() if descending else key.asc() for key in sort_keys]


def encode_cursor(key_values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(key_values)).decode()


def decode_cursor(cursor: str, sort_keys: Sequence[SortKey]) -> tuple[Any, ...]:
    key_types: tuple[type, ...] = tuple(key.type.python_type for key in sort_keys)
    adapter = _get_cursor_adapter(key_types)
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "validation.invalid") from error


@cache
def _get_cursor_adapter(key_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    value_types = tuple(_STORABLE_TYPES.get(key_type, key_type) for key_type in key_types)
    cursor_type: Any = GenericAlias(tuple, value_types)
    return TypeAdapter(cursor_type)
