from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from saygist.clock import get_current_time
from saygist.database.accounts import UserRow
from saygist.database.connections import SyncDatabase
from saygist.errors import NotFoundError
from saygist.schemas.users import User
from saygist.services.context import Context
from saygist.services.ownership import lock_user


async def apply_purchase(context: Context, user_id: UUID, receipt: str) -> User:
    expires_at = await context.services.purchase_verifier.verify_receipt(user_id, receipt)
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        user.extend_pro(expires_at)
    return User.model_validate(user)


def grant_pro(database: SyncDatabase, email: str, day_count: int) -> datetime:
    """Adds `day_count` days to the remaining subscription and returns the new expiry."""
    with database.begin() as db:
        user = db.scalar(select(UserRow).where(UserRow.email == email).with_for_update())
        if user is None:
            raise NotFoundError(f"No account has the address {email}.")
        now = get_current_time()
        expires_at = max(now, user.pro_expires_at or now) + timedelta(days=day_count)
        user.extend_pro(expires_at)
    return expires_at
