from datetime import timedelta
from uuid import UUID

import jwt

from saygist.clock import get_current_time
from saygist.errors import UnauthorizedError
from saygist.settings import Settings


def _get_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value())


def create_token(settings: Settings, user_id: UUID) -> str:
    expires_at = get_current_time() + timedelta(days=settings.token_lifetime_days)
    claims = {"sub": str(user_id), "exp": expires_at}
    return jwt.encode(claims, _get_key(settings))


def decode_token(settings: Settings, token: str) -> UUID:
    """Returns the id of the user that `token` was issued to."""
    try:
        claims = jwt.decode(token, _get_key(settings), options={"require": ["sub", "exp"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return UUID(claims["sub"])
