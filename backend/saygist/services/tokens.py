from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt

from saygist.clock import get_current_time
from saygist.errors import UnauthorizedError
from saygist.settings import Settings

VERIFIED_TOKEN_CACHE_SIZE = 4096


def create_token(settings: Settings, user_id: UUID) -> str:
    expires_at = get_current_time() + timedelta(days=settings.token_lifetime_days)
    key = jwt.Key.from_secret(settings.secret_key.get_secret_value())
    return jwt.encode({"sub": str(user_id), "exp": expires_at}, key)


@lru_cache(VERIFIED_TOKEN_CACHE_SIZE)
def _verify_signature(secret_key: str, token: str) -> tuple[UUID, int]:
    """Returns the user id and the expiry. Cached, because a client sends requests in bursts."""
    try:
        key = jwt.Key.from_secret(secret_key)
        claims = jwt.decode(token, key, options={"require": ["sub", "exp"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return UUID(claims["sub"]), claims["exp"]


def decode_token(settings: Settings, token: str) -> UUID:
    """Returns the id of the user that `token` was issued to."""
    user_id, expiry_timestamp = _verify_signature(settings.secret_key.get_secret_value(), token)
    if expiry_timestamp <= get_current_time().timestamp():
        raise UnauthorizedError
    return user_id
