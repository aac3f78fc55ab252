"""Plain ASGI middleware: Starlette's `BaseHTTPMiddleware` adds a task to every request."""

import re
import time

import structlog
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from saygist.schemas.imports import MAX_UPLOAD_BYTES
from saygist.schemas.sessions import MAX_RECORDING_BYTES

MAX_JSON_BYTES = 256 * 1024
MAX_IMPORT_JSON_BYTES = 4 * 1024 * 1024

# The whole path must match: `/sessions/imports`, for example, reaches a JSON route.
BODY_LIMITS = {
    re.compile("/imports"): MAX_UPLOAD_BYTES,
    re.compile("/sessions/[^/]+/recording"): MAX_RECORDING_BYTES,
    re.compile("/imports/[^/]+/(rebuild|accept)"): MAX_IMPORT_JSON_BYTES,
}

logger = structlog.get_logger()


def _get_body_limit(scope: Scope) -> int:
    path = scope["path"].removeprefix(scope.get("root_path", ""))
    for pattern, limit in BODY_LIMITS.items():
        if pattern.fullmatch(path):
            return limit
    return MAX_JSON_BYTES


class BodyLimitMiddleware:
    """Refuses a body as soon as its declared or received size exceeds the limit of its path.

    FastAPI's `max_body_size` is not used, because it replies in plain text.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        limit = _get_body_limit(scope)
        declared_size = int(Headers(scope=scope).get("content-length", 0))
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            if declared_size > limit:
                raise HTTPException(413)
            message = await receive()
            received_size += len(message.get("body", b""))
            if received_size > limit:
                raise HTTPException(413)
            return message

        await self._app(scope, receive_within_limit, send)


class RequestLogMiddleware:
    """Logs the method, path, status and duration; never a header, query string or body."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        started_at = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            await send(message)
            if message["type"] == "http.response.start":
                logger.info(
                    "request",
                    method=scope["method"],
                    path=scope["path"],
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
                )

        await self._app(scope, receive, send_and_log)
