from sprava.schemas.base import RequestSchema
from sprava.schemas.request_fields import Reason


class CancelRequest(RequestSchema):
    reason: Reason
