from uuid import UUID

from saygist.database.plan import GoalRow
from saygist.errors import ConflictError
from saygist.schemas.goals import Goal, GoalInput
from saygist.schemas.jobs import JobKind, JobStatus
from saygist.services import jobs
from saygist.services.context import Context
from saygist.services.ownership import find_owned_row, get_owned_row, lock_user


async def create_goal(context: Context, user_id: UUID, goal: GoalInput) -> Goal:
    async with context.database.begin() as db:
        await lock_user(db, user_id)
        row = await find_owned_row(db, GoalRow, user_id, goal.id)
        if row is None or row.job_status is JobStatus.FAILED:
            row = row or GoalRow(id=goal.id, user_id=user_id)
            row.text = goal.text
            row.nearest_subjects = []
            await jobs.queue_job(context, JobKind.GOAL, row)
            db.add(row)
        elif row.text != goal.text:
            raise ConflictError("That goal was already sent with different words.")
    await jobs.send_job(context, JobKind.GOAL, row)
    return await jobs.wait_for_job(
        context,
        goal.id,
        lambda: get_goal(context, user_id, goal.id),
        context.settings.plan_job_wait_seconds,
    )


async def get_goal(context: Context, user_id: UUID, goal_id: UUID) -> Goal:
    async with context.database.autocommit() as db:
        return Goal.model_validate(await get_owned_row(db, GoalRow, user_id, goal_id))
