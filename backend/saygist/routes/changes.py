from typing import Annotated

from fastapi import APIRouter, Query

from saygist.routes.dependencies import AppContext, CurrentUser
from saygist.routes.error_responses import declare_errors
from saygist.schemas.changes import Changes
from saygist.services import changes

router = APIRouter(prefix="/changes", tags=["changes"], responses=declare_errors(401))


@router.get("")
async def get_changes(
    context: AppContext, user: CurrentUser, cursor: Annotated[int, Query(ge=0)] = 0
) -> Changes:
    """Returns what changed after `cursor`. A page can be empty while `hasMore` is true."""
    return await changes.get_changes(context, user, cursor)
