"""The change feed. A page holds the rows whose revision is within a window after the cursor.

The window ends at or before a revision that was already committed when the request began. A row
that changes later gets a revision beyond the window, so a later page returns it.
"""

from typing import TypeVar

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

RowT = TypeVar("RowT", SyncedRow, TopicRow, DeletionRow)
FeedModel = type[SyncedRow | DeletionRow]
FEED_MODELS: tuple[FeedModel, ...] = (
    PracticeSessionRow,
    TopicRow,
    ProgramRow,
    MemorizationTestRow,
    AttemptRow,
    DeletionRow,
)


def _is_in_page(model: FeedModel) -> sa.ColumnElement[bool]:
    return sa.and_(
        model.user_id == sa.bindparam("user_id"),
        model.revision > sa.bindparam("start"),
        model.revision <= sa.bindparam("end"),
    )


# Most pages hold only sessions, so this one query replaces five empty ones.
SELECT_TABLES_IN_PAGE = sa.select(*(sa.exists().where(_is_in_page(model)) for model in FEED_MODELS))
SELECT_SESSION_SUMMARIES = sa.select(
    *(PracticeSessionRow.__table__.c[name] for name in PracticeSessionBase.model_fields),
    PracticeSessionRow.id,
    PracticeSessionRow.is_passed,
    PracticeSessionRow.keyword_score,
    PracticeSessionRow.in_depth_summary.label("in_depth"),
).where(_is_in_page(PracticeSessionRow))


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

    page = {"user_id": user.id, "start": start, "end": end}
    async with context.database.autocommit() as db:
        flags = (await db.execute(SELECT_TABLES_IN_PAGE, page)).one()
        has_rows = dict(zip(FEED_MODELS, flags, strict=True))

        async def load_rows(model: type[RowT]) -> list[RowT]:
            if not has_rows[model]:
                return []
            return list(await db.scalars(sa.select(model).where(_is_in_page(model)), page))

        if has_rows[PracticeSessionRow]:
            summaries = await db.execute(SELECT_SESSION_SUMMARIES, page)
            changes.sessions = [_build_summary(row) for row in summaries.mappings()]
        changes.topics = [row.to_schema() for row in await load_rows(TopicRow)]
        changes.programs = [Program.model_validate(row) for row in await load_rows(ProgramRow)]
        changes.tests = [
            MemorizationTest.model_validate(row) for row in await load_rows(MemorizationTestRow)
        ]
        changes.test_attempts = [
            TestAttempt.model_validate(row) for row in await load_rows(AttemptRow)
        ]
        changes.deletions = [Deletion.model_validate(row) for row in await load_rows(DeletionRow)]
    return changes
