from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from saygist.database.accounts import DeletionRow, UserRow
from saygist.database.practice import PracticeSessionRow, ScoreJobRow
from saygist.errors import DeletedError, NotFoundError, UnauthorizedError
from saygist.schemas.changes import DeletionKind
from saygist.schemas.sessions import (
    PASSING_SCORE,
    PracticeSession,
    PracticeSessionInput,
    SessionState,
)
from saygist.services.context import Context
from saygist.services.ownership import find_owned_row, lock_user

INPUT_COLUMN_NAMES = ["id", "user_id", "is_passed", *PracticeSessionInput.model_fields]


def _build_insert_statement() -> sa.Executable:
    """Locks the user, allocates a revision and inserts a new session, in one round trip.

    It inserts nothing when the user is absent or the id is used or deleted. The statement cannot
    see a tombstone that commits while it waits for the lock, so it also inserts nothing when
    `history_deletion_count` of the locked row differs from the value in its snapshot.
    """
    columns = PracticeSessionRow.__table__.c
    parameters = {
        name: sa.bindparam(f"new_{name}", type_=columns[name].type) for name in INPUT_COLUMN_NAMES
    }
    snapshot = UserRow.__table__.alias("snapshot")
    snapshot_count = sa.select(snapshot.c.history_deletion_count).where(
        snapshot.c.id == parameters["user_id"]
    )
    has_tombstone = sa.exists().where(
        DeletionRow.user_id == parameters["user_id"],
        DeletionRow.kind == DeletionKind.SESSION,
        DeletionRow.id == parameters["id"],
    )
    owner = (
        sa.update(UserRow)
        .where(
            UserRow.id == parameters["user_id"],
            UserRow.history_deletion_count == snapshot_count.scalar_subquery(),
            ~has_tombstone,
        )
        .values(revision=UserRow.revision + 1)
        .returning(UserRow.revision)
        .cte("owner")
    )
    return (
        insert(PracticeSessionRow)
        .from_select([*parameters, "revision"], sa.select(*parameters.values(), owner.c.revision))
        .on_conflict_do_nothing()
        .execution_options(preserve_rowcount=True)
    )


INSERT_STATEMENT = _build_insert_statement()


async def save_session(
    context: Context, user_id: UUID, session_id: UUID, session: PracticeSessionInput
) -> None:
    is_passed = session.keyword_score is not None and session.keyword_score.score >= PASSING_SCORE
    values = {**vars(session), "id": session_id, "user_id": user_id, "is_passed": is_passed}
    async with context.database.engine.connect() as connection:
        parameters = {f"new_{name}": value for name, value in values.items()}
        if (await connection.execute(INSERT_STATEMENT, parameters)).rowcount:
            return

    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        row = await find_owned_row(db, PracticeSessionRow, user_id, session_id)
        if row is None:
            db.add(PracticeSessionRow(**values, revision=user.allocate_revision()))
        elif row.state is SessionState.SUBMITTED and session.state is not SessionState.SUBMITTED:
            row.state = session.state
            row.transcript = session.transcript or row.transcript
            row.keyword_score = session.keyword_score
            row.is_passed = row.is_passed or is_passed
            row.revision = user.allocate_revision()


HAS_RECORDING = PracticeSessionRow.recording_media_type.is_not(None).label("has_recording")
SCORE_STATUS = ScoreJobRow.job_status.label("score_status")


def select_owned_session(*columns: sa.SQLColumnExpression[Any]) -> sa.Executable:
    """Returns no row for a deleted user, and a null `id` for a session that is not the user's."""
    is_owned = PracticeSessionRow.user_id == UserRow.id
    return (
        sa.select(PracticeSessionRow.id, *columns)
        .outerjoin_from(
            UserRow, PracticeSessionRow, is_owned & (PracticeSessionRow.id == sa.bindparam("id"))
        )
        .outerjoin(ScoreJobRow, ScoreJobRow.id == PracticeSessionRow.id)
        .where(UserRow.id == sa.bindparam("user_id"))
    )


SESSION_COLUMNS = (
    *(PracticeSessionRow.__table__.c[name] for name in PracticeSessionInput.model_fields),
    PracticeSessionRow.is_passed,
    PracticeSessionRow.in_depth_score,
    HAS_RECORDING,
    SCORE_STATUS,
)
SELECT_SESSION = select_owned_session(*SESSION_COLUMNS)


async def load_owned_session(
    context: Context, statement: sa.Executable, user_id: UUID, session_id: UUID
) -> sa.RowMapping:
    """Checks the user and reads the session in one query, built by `select_owned_session`."""
    async with context.database.engine.connect() as connection:
        result = await connection.execute(statement, {"user_id": user_id, "id": session_id})
    row = result.mappings().first()
    if row is None:
        raise UnauthorizedError
    if row["id"] is None:
        async with context.database.autocommit() as db:
            tombstone = await db.get(DeletionRow, (user_id, DeletionKind.SESSION, session_id))
        raise DeletedError if tombstone else NotFoundError
    return row


async def get_session(context: Context, user_id: UUID, session_id: UUID) -> PracticeSession:
    row = await load_owned_session(context, SELECT_SESSION, user_id, session_id)
    return PracticeSession.model_validate(dict(row))
