from sprava.schemas.base import ResponseSchema


class CalendarFileResponse(ResponseSchema):
    """`content` is a text/calendar document, to be saved as UTF-8."""

    file_name: str
    content: str
