from dataclasses import dataclass, field
from typing import Annotated, Any, Generic, Self, TypeVar
from uuid import UUID

from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    ValidationInfo,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic.aliases import AliasGenerator
from pydantic_core import PydanticCustomError

from sprava.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest
from sprava.models.user import User

ItemT = TypeVar("ItemT")

# The default of a PatchSchema field: the client may omit it, and may send null only if the
# field's type allows None.
OMITTED: Any = Field(default_factory=lambda: None)


class RequestSchema(BaseModel):
    """A JSON body, query string or socket payload."""

    model_config = ConfigDict(
        alias_generator=to_camel, str_strip_whitespace=True, hide_input_in_errors=True
    )

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        """PostgreSQL cannot store U+0000 in text."""
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\0" in item for item in items):
            raise PydanticCustomError("nul_character", "value contains U+0000")
        return value

    def get_values(self) -> dict[str, Any]:
        return dict(self)


class PatchSchema(RequestSchema):
    def get_values(self) -> dict[str, Any]:
        """Return only the fields that the client sent."""
        return {name: getattr(self, name) for name in self.model_fields_set}


class PageQuery(RequestSchema):
    cursor: Annotated[str, Field(max_length=500)] | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)

    @property
    def page_request(self) -> PageRequest:
        return PageRequest(cursor=self.cursor, limit=self.limit)


@dataclass(frozen=True)
class _ResponseContext:
    viewer_id: UUID
    validated_entities: dict[tuple[object, object], object] = field(default_factory=dict)


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        serialize_by_alias=True,
        from_attributes=True,
    )

    @classmethod
    def build_for_viewer(cls, source: object, viewer: User) -> Self:
        """Validate `source`, keeping the fields that only `viewer` may see."""
        return cls.model_validate(source, context=_ResponseContext(viewer.id))


def is_viewer(user_id: UUID, info: ValidationInfo) -> bool:
    """Return whether `user_id` is the viewer passed to `build_for_viewer`."""
    return info.context is not None and user_id == info.context.viewer_id


def build_memoizing_validator() -> WrapValidator:
    """Annotate a field whose entity recurs in a response, so that it is validated only once."""
    field_key = object()

    def validate_entity(
        entity: object, handler: ValidatorFunctionWrapHandler, info: ValidationInfo
    ) -> object:
        context = info.context
        assert isinstance(context, _ResponseContext), "the schema requires build_for_viewer"
        if (field_key, entity) not in context.validated_entities:
            context.validated_entities[field_key, entity] = handler(entity)
        return context.validated_entities[field_key, entity]

    return WrapValidator(validate_entity)


class PageResponse(ResponseSchema, Generic[ItemT]):
    """Subclass it per item type: the subclass names the schema in the OpenAPI document."""

    items: list[ItemT]
    next_cursor: str | None
