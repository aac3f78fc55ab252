from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request
from fastapi.responses import FileResponse

from saygist.routes.binary_content import build_file_response, declare_binary_content
from saygist.routes.dependencies import AppContext, CurrentUser, TokenUserId, get_context
from saygist.routes.error_responses import declare_errors
from saygist.schemas.sessions import PracticeSession, PracticeSessionInput, Transcription
from saygist.services import recordings, session_jobs, sessions
from saygist.services.media_types import AUDIO_MEDIA_TYPES

router = APIRouter(prefix="/sessions", tags=["sessions"], responses=declare_errors(401, 404, 410))

SessionId = Annotated[UUID, Path(alias="sessionId")]


@router.put("/{sessionId}", status_code=204)
async def save_session(
    request: Request, user_id: TokenUserId, session_id: SessionId, body: PracticeSessionInput
) -> None:
    """Idempotent. A stored session changes only from `submitted` to `scored` or `failed`."""
    # This is the most frequent write, and FastAPI resolves a dependency slower than a call.
    await sessions.save_session(await get_context(request), user_id, session_id, body)


@router.get("/{sessionId}")
async def get_session(
    context: AppContext, user_id: TokenUserId, session_id: SessionId
) -> PracticeSession:
    return await sessions.get_session(context, user_id, session_id)


@router.put(
    "/{sessionId}/recording",
    status_code=204,
    responses=declare_errors(429),
    openapi_extra={
        "requestBody": {"required": True, **declare_binary_content("application/octet-stream")}
    },
)
async def save_recording(
    context: AppContext, user: CurrentUser, session_id: SessionId, request: Request
) -> None:
    """Stores WAV, M4A, CAF or WebM audio of up to 16 MB. The content determines the type."""
    await recordings.save_recording(context, user.id, session_id, request.stream())


@router.get(
    "/{sessionId}/recording",
    response_class=FileResponse,
    responses={200: declare_binary_content(*AUDIO_MEDIA_TYPES)},
)
async def get_recording(
    context: AppContext, user: CurrentUser, session_id: SessionId
) -> FileResponse:
    return await build_file_response(await recordings.get_recording(context, user.id, session_id))


@router.post("/{sessionId}/transcription", responses=declare_errors(409, 429))
async def transcribe_session(
    context: AppContext, user_id: TokenUserId, session_id: SessionId
) -> Transcription:
    """Transcribes the stored recording. After a 503, repeat the request later."""
    return await session_jobs.transcribe_session(context, user_id, session_id)


@router.post("/{sessionId}/score", responses=declare_errors(403, 409, 429))
async def score_session(
    context: AppContext, user_id: TokenUserId, session_id: SessionId
) -> PracticeSession:
    """Starts or retries the in-depth score, waits for it, and returns the current status."""
    return await session_jobs.score_session(context, user_id, session_id)
