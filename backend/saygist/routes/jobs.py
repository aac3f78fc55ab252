import asyncio
from collections.abc import Awaitable, Callable
from contextlib import aclosing, suppress
from uuid import UUID

import structlog
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from saygist.errors import InvalidRequestError, ServiceError, UnavailableError
from saygist.routes.dependencies import AppContext
from saygist.routes.error_responses import STATUS_BY_CODE
from saygist.schemas.errors import ErrorResponse
from saygist.schemas.goals import Goal
from saygist.schemas.imports import Import
from saygist.schemas.jobs import JobKind, WatchRequest
from saygist.schemas.sessions import PracticeSession
from saygist.services import goals, imports, jobs, sessions, tokens, users
from saygist.services.context import INFRASTRUCTURE_ERRORS, Context

FIRST_MESSAGE_TIMEOUT_SECONDS = 10
ERROR_CLOSE_CODE_BASE = 4000

LoadResource = Callable[[Context, UUID, UUID], Awaitable[Goal | Import | PracticeSession]]
LOADERS: dict[JobKind, LoadResource] = {
    JobKind.GOAL: goals.get_goal,
    JobKind.IMPORT: imports.get_import,
    JobKind.SCORE: sessions.get_session,
}

logger = structlog.get_logger()
router = APIRouter(prefix="/jobs")


@router.websocket("/watch")
async def watch_job(websocket: WebSocket, context: AppContext) -> None:
    """Sends the job's resource at once and on each change, and closes when the job has finished.

    A failure sends the error body and closes with 4000 plus the equivalent HTTP status.
    """
    await websocket.accept()
    with suppress(WebSocketDisconnect):  # The client may close the socket at any time.
        try:
            await _send_updates(websocket, context, await _receive_request(websocket))
        except ServiceError as error:
            await _close_with_error(websocket, error)
        except INFRASTRUCTURE_ERRORS as error:
            logger.error("dependency_unavailable", error=repr(error))
            await _close_with_error(websocket, UnavailableError())


async def _receive_request(websocket: WebSocket) -> WatchRequest:
    try:
        message = await asyncio.wait_for(websocket.receive(), FIRST_MESSAGE_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        request = WatchRequest.model_validate_json(message.get("text") or "")
    except (TimeoutError, ValidationError) as error:
        raise InvalidRequestError from error
    if request.kind not in LOADERS:
        raise InvalidRequestError
    return request


async def _send_updates(websocket: WebSocket, context: Context, request: WatchRequest) -> None:
    user = await users.get_user(context, tokens.decode_token(context.settings, request.token))
    load_resource = LOADERS[request.kind]
    updates = jobs.watch_job(
        context, request.id, lambda: load_resource(context, user.id, request.id)
    )
    # The protocol has no second client message, so the next event ends the subscription.
    client_event = asyncio.create_task(websocket.receive())
    previous_resource = None
    try:
        async with aclosing(updates):
            async for resource in updates:
                if client_event.done():
                    return
                if resource != previous_resource:
                    await websocket.send_text(resource.model_dump_json())
                previous_resource = resource
        await websocket.close()
    finally:
        client_event.cancel()


async def _close_with_error(websocket: WebSocket, error: ServiceError) -> None:
    body = ErrorResponse(code=error.code, message=error.message)
    await websocket.send_text(body.model_dump_json())
    await websocket.close(ERROR_CLOSE_CODE_BASE + STATUS_BY_CODE[error.code])
