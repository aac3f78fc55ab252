"""Converts every failure to the one error format."""

from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from saygist.errors import (
    EmailCodeRequiredError,
    ErrorCode,
    InvalidRequestError,
    NotFoundError,
    ServiceError,
    TooLargeError,
    UnavailableError,
)
from saygist.schemas.errors import EmailCodeRequiredResponse, ErrorResponse
from saygist.services.context import INFRASTRUCTURE_ERRORS

logger = structlog.get_logger()

STATUS_BY_CODE = {
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.INVALID_CODE: 401,
    ErrorCode.INVALID_ID_TOKEN: 401,
    ErrorCode.PRO_REQUIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.CONFLICT: 409,
    ErrorCode.EMAIL_CODE_REQUIRED: 409,
    ErrorCode.RECORDING_MISSING: 409,
    ErrorCode.DELETED: 410,
    ErrorCode.TOO_LARGE: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_RECEIPT: 422,
    ErrorCode.RECORDING_UNREADABLE: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.QUOTA_EXCEEDED: 429,
    ErrorCode.TRANSCRIPTION_PENDING: 503,
    ErrorCode.UNAVAILABLE: 503,
}


def declare_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Builds the `responses` argument of a route or a router."""
    return {
        status_code: {"model": ErrorResponse, "description": HTTPStatus(status_code).name}
        for status_code in status_codes
    }


def build_error_response(error: ServiceError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message)
    if isinstance(error, EmailCodeRequiredError):
        body = EmailCodeRequiredResponse(code=error.code, message=error.message, email=error.email)
    return JSONResponse(body.model_dump(), STATUS_BY_CODE[error.code])


def _describe_validation_error(error: RequestValidationError) -> str:
    first_error = error.errors()[0]
    if first_error["type"] == "value_error":
        return str(first_error["ctx"]["error"])
    field_path = ".".join(str(part) for part in first_error["loc"] if part != "body") or "body"
    return f"That request wasn’t valid ({field_path}: {first_error['msg']})."


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ServiceError)
    async def handle_service_error(_request: Request, error: ServiceError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        return build_error_response(InvalidRequestError(_describe_validation_error(error)))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
        errors_by_status = {404: NotFoundError(), 413: TooLargeError()}
        cause = errors_by_status.get(error.status_code, InvalidRequestError())
        body = ErrorResponse(code=cause.code, message=cause.message)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> Response:
        return build_error_response(InvalidRequestError("The upload was interrupted."))

    async def handle_infrastructure_error(_request: Request, error: Exception) -> Response:
        logger.error("dependency_unavailable", error=repr(error))
        return build_error_response(UnavailableError())

    for error_type in INFRASTRUCTURE_ERRORS:
        app.add_exception_handler(error_type, handle_infrastructure_error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        # Starlette re-raises the exception after this response, and Uvicorn logs it.
        message = "Something went wrong on our side. Please try again."
        body = ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message=message)
        return JSONResponse(body.model_dump(), 500)
