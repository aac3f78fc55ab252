from functools import partial
from uuid import UUID

import sqlalchemy as sa

from saygist.database.accounts import UserRow
from saygist.database.plan import GoalRow
from saygist.errors import ConflictError, DeletedError, NotFoundError, UnauthorizedError
from saygist.schemas.goals import Goal, GoalInput
from saygist.schemas.jobs import JobKind
from saygist.services import jobs
from saygist.services.context import Context

# Returns no row for a deleted user, and null columns for an unused goal id.
SELECT_GOAL = (
    sa.select(GoalRow.id, GoalRow.user_id, GoalRow.text, GoalRow.job_status.label("status"))
    .add_columns(GoalRow.program, GoalRow.nearest_subjects, GoalRow.error)
    .outerjoin_from(UserRow, GoalRow, GoalRow.id == sa.bindparam("goal_id"))
    .where(UserRow.id == sa.bindparam("user_id"))
)


async def get_goal(context: Context, user_id: UUID, goal_id: UUID) -> Goal:
    async with context.database.engine.connect() as connection:
        result = await connection.execute(SELECT_GOAL, {"user_id": user_id, "goal_id": goal_id})
    row = result.first()
    if row is None:
        raise UnauthorizedError
    if row.user_id != user_id:
        raise NotFoundError
    return Goal.model_validate(row._asdict())


async def _start_goal(context: Context, user_id: UUID, request: GoalInput) -> bool:
    try:
        is_started = await jobs.start_job(
            context, JobKind.GOAL, user_id, request.id, text=request.text, nearest_subjects=[]
        )
    except DeletedError as error:  # A goal's only parent is its user.
        raise UnauthorizedError from error
    if not is_started and (await get_goal(context, user_id, request.id)).text != request.text:
        raise ConflictError("That goal was already sent with different words.")
    return is_started


async def create_goal(context: Context, user_id: UUID, request: GoalInput) -> Goal:
    return await jobs.wait_for_job(
        context,
        request.id,
        partial(get_goal, context, user_id, request.id),
        context.settings.plan_job_wait_seconds,
        start=partial(_start_goal, context, user_id, request),
    )
