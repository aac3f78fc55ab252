from typing import Annotated

from pydantic import Field

from saygist.camel_model import CamelModel
from saygist.schemas.fields import Email, Timezone
from saygist.schemas.users import User

SignInCode = Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class CodeRequest(CamelModel):
    email: Email


class CodeVerification(CamelModel):
    email: Email
    code: SignInCode
    timezone: Timezone


class EmailConfirmation(CamelModel):
    email: Email
    code: SignInCode


class SocialSignIn(CamelModel):
    provider_id: str = Field(max_length=64)
    id_token: str = Field(max_length=10_000)
    nonce: str = Field(
        min_length=16,
        max_length=256,
        description="The random value whose SHA-256 hex digest the provider received as `nonce`",
    )
    timezone: Timezone
    confirmation: EmailConfirmation | None = Field(
        default=None, description="Sent after the error `email_code_required`"
    )


class AuthResult(CamelModel):
    token: str
    user: User
    is_new_user: bool
