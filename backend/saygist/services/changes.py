"""The change feed. A page holds the rows whose revision is within a window after the cursor.

The window ends at or before a revision that was already committed when the request began. A row
that changes later gets a revision beyond the window, so a later page returns it.
"""

import sqlalchemy as sa

from saygist.database.accounts import DeletionRow, UserRow
from saygist.database.base import SyncedRow
from saygist.database.plan import AttemptRow, MemorizationTestRow, ProgramRow, TopicRow
from saygist.database.practice import PracticeSessionRow
from saygist.schemas.changes import Changes, Deletion
from saygist.schemas.memorization_tests import MemorizationTest, TestAttempt
from saygist.schemas.programs import Program
from saygist.schemas.sessions import PracticeSessionBase, PracticeSessionSummary
from saygist.schemas.users import User
from saygist.services.context import Context

REVISIONS_PER_PAGE = 500

SELECT_SESSION_SUMMARIES = sa.select(
    *(PracticeSessionRow.__table__.c[name] for name in PracticeSessionBase.model_fields),
    PracticeSessionRow.id,
    PracticeSessionRow.is_passed,
    PracticeSessionRow.keyword_score,
    PracticeSessionRow.in_depth_summary.label("in_depth"),
)


def _build_summary(row: sa.RowMapping) -> PracticeSessionSummary:
    keyword_score = row["keyword_score"] and row["keyword_score"].score
    return PracticeSessionSummary.model_validate({**row, "keyword_score": keyword_score})


async def get_changes(context: Context, user: UserRow, cursor: int) -> Changes:
    # A cursor is ahead of the user's revision only after a restore from a backup.
    start = cursor if cursor <= user.revision else 0
    end = min(start + REVISIONS_PER_PAGE, user.revision)
    changes = Changes(user=User.model_validate(user), cursor=end, has_more=end < user.revision)
    if start == end:
        return changes

    def is_in_page(model: type[SyncedRow | DeletionRow]) -> sa.ColumnElement[bool]:
        return sa.and_(model.user_id == user.id, model.revision > start, model.revision <= end)

    async with context.database.autocommit() as db:

        async def load_rows(model: type[SyncedRow | DeletionRow]) -> list[object]:
            return list(await db.scalars(sa.select(model).where(is_in_page(model))))

        summaries = await db.execute(SELECT_SESSION_SUMMARIES.where(is_in_page(PracticeSessionRow)))
        topics = await db.scalars(sa.select(TopicRow).where(is_in_page(TopicRow)))
        changes.sessions = [_build_summary(row) for row in summaries.mappings()]
        changes.topics = [row.to_schema() for row in topics]
        changes.programs = [Program.model_validate(row) for row in await load_rows(ProgramRow)]
        changes.tests = [
            MemorizationTest.model_validate(row) for row in await load_rows(MemorizationTestRow)
        ]
        changes.test_attempts = [
            TestAttempt.model_validate(row) for row in await load_rows(AttemptRow)
        ]
        changes.deletions = [Deletion.model_validate(row) for row in await load_rows(DeletionRow)]
    return changes
