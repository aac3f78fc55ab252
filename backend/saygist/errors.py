"""Expected failures. `code` is stable, and `message` is shown to the user."""

from enum import StrEnum


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    UNAUTHORIZED = "unauthorized"
    INVALID_CODE = "invalid_code"
    INVALID_ID_TOKEN = "invalid_id_token"
    EMAIL_CODE_REQUIRED = "email_code_required"
    PRO_REQUIRED = "pro_required"
    INVALID_RECEIPT = "invalid_receipt"
    NOT_FOUND = "not_found"
    DELETED = "deleted"
    CONFLICT = "conflict"
    RECORDING_MISSING = "recording_missing"
    RECORDING_UNREADABLE = "recording_unreadable"
    TOO_LARGE = "too_large"
    RATE_LIMITED = "rate_limited"
    QUOTA_EXCEEDED = "quota_exceeded"
    TRANSCRIPTION_PENDING = "transcription_pending"
    UNAVAILABLE = "unavailable"
    INTERNAL_ERROR = "internal_error"


class ServiceError(Exception):
    code: ErrorCode
    message: str

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        super().__init__(self.message)


class InvalidRequestError(ServiceError):
    code = ErrorCode.INVALID_REQUEST
    message = "That request wasn’t valid."


class UnauthorizedError(ServiceError):
    code = ErrorCode.UNAUTHORIZED
    message = "Please sign in again."


class InvalidCodeError(ServiceError):
    code = ErrorCode.INVALID_CODE
    message = "That code is wrong or has expired. Check it, or ask for a new one."


class InvalidIdTokenError(ServiceError):
    code = ErrorCode.INVALID_ID_TOKEN
    message = "We couldn’t confirm that sign-in. Please try again."


class EmailCodeRequiredError(ServiceError):
    code = ErrorCode.EMAIL_CODE_REQUIRED
    message = "Confirm your email with a code to finish signing in."

    def __init__(self, email: str | None) -> None:
        super().__init__()
        self.email = email


class ProRequiredError(ServiceError):
    code = ErrorCode.PRO_REQUIRED
    message = "In-depth feedback is part of SayGist Pro."


class InvalidReceiptError(ServiceError):
    code = ErrorCode.INVALID_RECEIPT
    message = "We couldn’t confirm that purchase with the store."


class NotFoundError(ServiceError):
    code = ErrorCode.NOT_FOUND
    message = "We couldn’t find that."


class DeletedError(ServiceError):
    code = ErrorCode.DELETED
    message = "That has been deleted."


class ConflictError(ServiceError):
    code = ErrorCode.CONFLICT
    message = "That can’t be done right now."


class RecordingMissingError(ServiceError):
    code = ErrorCode.RECORDING_MISSING
    message = "The recording hasn’t been uploaded yet."


class RecordingUnreadableError(ServiceError):
    code = ErrorCode.RECORDING_UNREADABLE
    message = "We couldn’t play that recording. Please record it again."


class TooLargeError(ServiceError):
    code = ErrorCode.TOO_LARGE
    message = "That’s too large to send."


class RateLimitedError(ServiceError):
    code = ErrorCode.RATE_LIMITED
    message = "Too many tries. Please wait a while and try again."


class QuotaExceededError(ServiceError):
    code = ErrorCode.QUOTA_EXCEEDED
    message = "You’ve reached today’s limit for this. Please try again tomorrow."


class TranscriptionPendingError(ServiceError):
    code = ErrorCode.TRANSCRIPTION_PENDING
    message = "We’re still transcribing your recording."


class UnavailableError(ServiceError):
    code = ErrorCode.UNAVAILABLE
    message = "SayGist is unavailable right now. Please try again in a moment."
