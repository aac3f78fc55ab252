from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from saygist.routes.dependencies import AppContext, TokenUserId
from saygist.routes.error_responses import declare_errors
from saygist.schemas.goals import Goal, GoalInput
from saygist.services import goals

router = APIRouter(prefix="/goals", tags=["goals"], responses=declare_errors(401, 404))


@router.post("", responses=declare_errors(409, 429))
async def create_goal(context: AppContext, user_id: TokenUserId, body: GoalInput) -> Goal:
    """Idempotent for one `id` and `text`. Retries a failed goal, and waits a few seconds."""
    return await goals.create_goal(context, user_id, body)


@router.get("/{goalId}")
async def get_goal(
    context: AppContext, user_id: TokenUserId, goal_id: Annotated[UUID, Path(alias="goalId")]
) -> Goal:
    return await goals.get_goal(context, user_id, goal_id)
