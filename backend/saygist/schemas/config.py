from enum import StrEnum

from pydantic import Field

from saygist.camel_model import CamelModel


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class OidcResponseType(StrEnum):
    CODE = "code"
    CODE_ID_TOKEN = "code id_token"


class IdentityProvider(CamelModel):
    id: str
    name: str
    issuer: str
    client_id: str
    scopes: list[str] = ["openid", "email"]
    response_type: OidcResponseType = Field(
        default=OidcResponseType.CODE,
        description="With `code id_token` the redirect carries the ID token: skip the exchange",
    )
    redirect_uri: str | None = Field(default=None, description="Null means the app's own scheme")
    platform: Platform | None = Field(default=None, description="Null means every platform")


class ServerConfig(CamelModel):
    is_transcription_available: bool
    uses_language_model: bool
    identity_providers: list[IdentityProvider]
