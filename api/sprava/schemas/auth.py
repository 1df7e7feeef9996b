from sprava.schemas.base import RequestSchema, ResponseSchema
from sprava.schemas.request_fields import Email, OneTimeCode
from sprava.schemas.users import AccountResponse


class CodeRequest(RequestSchema):
    email: Email


class CodeSentResponse(ResponseSchema):
    resend_after_seconds: int


class SignInRequest(RequestSchema):
    email: Email
    code: OneTimeCode


class SignInResponse(ResponseSchema):
    token: str
    user: AccountResponse
