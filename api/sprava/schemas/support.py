from sprava.schemas.base import ResponseSchema


class SupportResponse(ResponseSchema):
    email: str
