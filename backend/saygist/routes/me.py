from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from saygist.routes.binary_content import declare_binary_content
from saygist.routes.dependencies import AppContext, CurrentUser
from saygist.routes.error_responses import declare_errors
from saygist.schemas.users import User, UserUpdate
from saygist.services import export, users

router = APIRouter(prefix="/me", tags=["me"], responses=declare_errors(401))


@router.get("")
async def get_me(user: CurrentUser) -> User:
    return User.model_validate(user)


@router.patch("")
async def update_me(context: AppContext, user: CurrentUser, body: UserUpdate) -> User:
    return await users.update_user(context, user.id, body)


@router.delete("", status_code=204)
async def delete_me(context: AppContext, user: CurrentUser) -> None:
    """Removes every row and file of the user, which invalidates all of the user's tokens."""
    await users.delete_user(context, user.id)


@router.delete("/history", status_code=204)
async def delete_history(context: AppContext, user: CurrentUser) -> None:
    """Removes every practice session and recording."""
    await users.delete_history(context, user.id)


@router.get(
    "/export",
    response_class=StreamingResponse,
    responses=declare_errors(429) | {200: declare_binary_content("application/zip")},
)
async def export_data(context: AppContext, user: CurrentUser) -> StreamingResponse:
    return StreamingResponse(
        await export.export_user_data(context, user),
        media_type="application/zip",
        headers={"Content-Disposition": 'attachment; filename="saygist-export.zip"'},
    )
