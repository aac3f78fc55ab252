from uuid import UUID

from saygist.clock import get_current_time
from saygist.database.plan import AttemptRow, MemorizationTestRow
from saygist.errors import InvalidRequestError
from saygist.schemas.memorization_tests import MemorizationTestUpdate, TestAttemptInput
from saygist.services.context import Context
from saygist.services.ownership import delete_row, find_owned_row, get_owned_row, lock_user


async def update_test(
    context: Context, user_id: UUID, test_id: UUID, update: MemorizationTestUpdate
) -> None:
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        test = await get_owned_row(db, MemorizationTestRow, user_id, test_id)
        if update.updated_at is None or update.updated_at >= test.updated_at:
            test.title = update.title or test.title
            test.question_language = update.question_language or test.question_language
            test.answer_language = update.answer_language or test.answer_language
            test.updated_at = update.updated_at or max(get_current_time(), test.updated_at)
        # A losing write gets a revision too, so that its device pulls the winning version.
        test.revision = user.allocate_revision()


async def delete_test(context: Context, user_id: UUID, test_id: UUID) -> None:
    async with context.database.begin() as db:
        await delete_row(db, await lock_user(db, user_id), MemorizationTestRow, test_id)


async def save_attempt(
    context: Context, user_id: UUID, test_id: UUID, attempt_id: UUID, attempt: TestAttemptInput
) -> None:
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        test = await get_owned_row(db, MemorizationTestRow, user_id, test_id)
        if any(result.item_index >= len(test.items) for result in attempt.results):
            raise InvalidRequestError("That result is for a question that the test doesn’t have.")
        if await find_owned_row(db, AttemptRow, user_id, attempt_id) is None:
            db.add(
                AttemptRow(
                    **dict(attempt),
                    id=attempt_id,
                    user_id=user_id,
                    test_id=test_id,
                    revision=user.allocate_revision(),
                )
            )
