from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.ext.asyncio import AsyncSession

from saygist.analysis.books import RecommendedBook
from saygist.database.accounts import UserRow
from saygist.database.plan import DRAFT_REVISION, ProgramRow, TopicRow
from saygist.schemas.programs import ProgramInput
from saygist.services.context import Context
from saygist.services.ownership import delete_row, delete_rows, find_owned_row, lock_user


async def save_program(
    context: Context, user_id: UUID, program_id: UUID, program: ProgramInput
) -> None:
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        row = await find_owned_row(db, ProgramRow, user_id, program_id)
        if row is None or program.updated_at > row.updated_at:
            row = row or ProgramRow(
                id=program_id, user_id=user_id, origin=program.origin, created_at=program.created_at
            )
            row.title = program.title
            row.steps = program.steps
            row.books = [RecommendedBook.model_validate(book) for book in program.books]
            row.updated_at = program.updated_at
        # A losing write gets a revision too, so that its device pulls the winning version.
        row.revision = user.allocate_revision()
        db.add(row)
        await _publish_draft_topics(db, user, row)


async def _publish_draft_topics(db: AsyncSession, user: UserRow, program: ProgramRow) -> None:
    await db.execute(
        sa.update(TopicRow)
        .where(
            TopicRow.user_id == user.id,
            TopicRow.revision == DRAFT_REVISION,
            sa.cast(TopicRow.id, sa.Text).in_([step.topic_id for step in program.steps]),
        )
        .values(program_id=program.id, revision=program.revision)
        .execution_options(synchronize_session=False)
    )


async def delete_program(context: Context, user_id: UUID, program_id: UUID) -> None:
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        await delete_row(db, user, ProgramRow, program_id)
        await delete_rows(db, user, TopicRow, TopicRow.program_id == program_id)
