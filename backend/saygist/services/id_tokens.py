"""Verifies OpenID Connect ID tokens against the keys of the configured issuers."""

import asyncio
import hashlib
from dataclasses import dataclass

import httpx
import jwt
import structlog

from saygist.errors import InvalidIdTokenError, UnavailableError
from saygist.schemas.config import IdentityProvider
from saygist.schemas.fields import normalize_email

ALGORITHMS = ["RS256", "ES256"]
REQUEST_TIMEOUT_SECONDS = 3
CLOCK_SKEW_SECONDS = 30

logger = structlog.get_logger()


@dataclass(frozen=True)
class Identity:
    issuer: str
    subject: str
    email: str | None
    is_email_verified: bool


def _parse_email(claim: object) -> str | None:
    try:
        return normalize_email(str(claim))
    except ValueError:
        return None


class IdTokenVerifier:
    def __init__(self, providers: list[IdentityProvider]) -> None:
        self._providers_by_id = {provider.id: provider for provider in providers}
        self._key_clients_by_issuer: dict[str, jwt.PyJWKClient] = {}

    async def verify_token(self, provider_id: str, id_token: str, nonce: str) -> Identity:
        """The token holds only the digest of `nonce`, so a leaked token cannot be replayed."""
        provider = self._providers_by_id.get(provider_id)
        if provider is None:
            raise InvalidIdTokenError
        try:
            claims = jwt.decode(
                id_token,
                await asyncio.to_thread(self._fetch_key, provider, id_token),
                ALGORITHMS,
                audience=provider.client_id,
                issuer=provider.issuer,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except (httpx.HTTPError, jwt.PyJWKClientConnectionError) as error:
            logger.error("identity_provider_unavailable", issuer=provider.issuer, error=repr(error))
            raise UnavailableError(f"We couldn’t reach {provider.name}. Try again.") from error
        except jwt.PyJWTError as error:
            raise InvalidIdTokenError from error
        if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
            raise InvalidIdTokenError
        return Identity(
            issuer=provider.issuer,
            subject=claims["sub"],
            email=_parse_email(claims.get("email", "")),
            # Apple may send this claim as a string.
            is_email_verified=claims.get("email_verified") in (True, "true"),
        )

    def _fetch_key(self, provider: IdentityProvider, id_token: str) -> jwt.PyJWK:
        if provider.issuer not in self._key_clients_by_issuer:
            discovery_url = f"{provider.issuer.rstrip('/')}/.well-known/openid-configuration"
            response = httpx.get(discovery_url, timeout=REQUEST_TIMEOUT_SECONDS).raise_for_status()
            self._key_clients_by_issuer[provider.issuer] = jwt.PyJWKClient(
                response.json()["jwks_uri"], timeout=REQUEST_TIMEOUT_SECONDS
            )
        return self._key_clients_by_issuer[provider.issuer].get_signing_key_from_jwt(id_token)
