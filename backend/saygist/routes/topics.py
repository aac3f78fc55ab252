from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from saygist.routes.dependencies import AppContext, CurrentUser
from saygist.routes.error_responses import declare_errors
from saygist.services import topics

router = APIRouter(prefix="/topics", tags=["topics"], responses=declare_errors(401, 404))


@router.delete("/{topicId}", status_code=204, responses=declare_errors(409))
async def delete_topic(
    context: AppContext, user: CurrentUser, topic_id: Annotated[UUID, Path(alias="topicId")]
) -> None:
    """Idempotent. Only a standalone topic can be deleted; a step is deleted with its program."""
    await topics.delete_topic(context, user.id, topic_id)
