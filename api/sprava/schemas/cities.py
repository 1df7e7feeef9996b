from typing import Annotated

from pydantic import Field

from sprava.schemas.request_fields import SINGLE_LINE

CityName = Annotated[str, Field(min_length=2, max_length=80), SINGLE_LINE]
