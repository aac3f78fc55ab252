from uuid import UUID

from sqlalchemy import delete

from saygist.database.accounts import SignInCodeRow, UserRow
from saygist.database.practice import PracticeSessionRow
from saygist.errors import UnauthorizedError
from saygist.schemas.users import MAX_SKIPPED_DATE_COUNT, User, UserUpdate
from saygist.services.context import Context
from saygist.services.ownership import delete_rows, lock_user


async def get_user(context: Context, user_id: UUID) -> UserRow:
    async with context.database.autocommit() as db:
        user = await db.get(UserRow, user_id)
    if user is None:
        raise UnauthorizedError
    return user


async def update_user(context: Context, user_id: UUID, update: UserUpdate) -> User:
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        user.timezone = update.timezone or user.timezone
        user.reminder_time = update.reminder_time or user.reminder_time
        if update.reminders_on is not None:
            user.reminders_on = update.reminders_on
        skipped_dates = sorted({*user.skipped_dates, *(update.skipped_dates or [])})
        user.skipped_dates = skipped_dates[-MAX_SKIPPED_DATE_COUNT:]
    return User.model_validate(user)


async def delete_history(context: Context, user_id: UUID) -> None:
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        user.history_deletion_count += 1
        user.skipped_dates = []
        session_ids = await delete_rows(db, user, PracticeSessionRow)
    await context.files.discard_paths(
        [context.files.get_recording_path(user_id, session_id) for session_id in session_ids]
    )


async def delete_user(context: Context, user_id: UUID) -> None:
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        await db.execute(delete(SignInCodeRow).where(SignInCodeRow.email == user.email))
        await db.delete(user)
    await context.files.discard_paths([context.files.get_user_directory(user_id)])
