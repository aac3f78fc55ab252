from datetime import timedelta
from uuid import UUID

import jwt

from saygist.clock import get_current_time
from saygist.errors import UnauthorizedError
from saygist.settings import Settings

ALGORITHM = "HS256"


def create_token(settings: Settings, user_id: UUID) -> str:
    expires_at = get_current_time() + timedelta(days=settings.token_lifetime_days)
    claims = {"sub": str(user_id), "exp": expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, token: str) -> UUID:
    """Returns the id of the user that `token` was issued to."""
    try:
        claims = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            [ALGORITHM],
            options={"require": ["sub", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return UUID(claims["sub"])
