from typing import Annotated

from pydantic import AfterValidator, Field

from sprava.core.cities import normalize_city_name
from sprava.schemas.base import PageResponse, ResponseSchema
from sprava.schemas.request_fields import SINGLE_LINE

CityName = Annotated[
    str, Field(min_length=2, max_length=80), SINGLE_LINE, AfterValidator(normalize_city_name)
]


class CityResponse(ResponseSchema):
    """`ukName` is the value of `city` in every other resource."""

    uk_name: str
    en_name: str
    other_spellings: list[str]


class CityPage(PageResponse[CityResponse]):
    pass
