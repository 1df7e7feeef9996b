from sprava.schemas.base import ResponseSchema


class ActionCountsResponse(ResponseSchema):
    orders: int
    offers: int
    projects: int
