from saygist.camel_model import CamelModel
from saygist.errors import ErrorCode


class ErrorResponse(CamelModel):
    code: ErrorCode
    message: str


class EmailCodeRequiredResponse(ErrorResponse):
    """`email` is the address in the ID token, or null when the token has none."""

    email: str | None
