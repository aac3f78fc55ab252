from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from saygist.routes.dependencies import AppContext, CurrentUser
from saygist.routes.error_responses import declare_errors
from saygist.schemas.programs import ProgramInput
from saygist.services import programs

router = APIRouter(prefix="/programs", tags=["programs"], responses=declare_errors(401, 404))

ProgramId = Annotated[UUID, Path(alias="programId")]


@router.put("/{programId}", status_code=204, responses=declare_errors(410))
async def save_program(
    context: AppContext, user: CurrentUser, program_id: ProgramId, body: ProgramInput
) -> None:
    """Idempotent. The later `updatedAt` wins."""
    await programs.save_program(context, user.id, program_id, body)


@router.delete("/{programId}", status_code=204)
async def delete_program(context: AppContext, user: CurrentUser, program_id: ProgramId) -> None:
    """Idempotent. Also deletes the user topics that are its steps."""
    await programs.delete_program(context, user.id, program_id)
