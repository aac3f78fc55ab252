"""Requests the in-depth score or the transcription of a stored session."""

from functools import partial
from uuid import UUID

from saygist.database.accounts import UserRow, is_pro_active
from saygist.database.practice import PracticeSessionRow, TranscriptionJobRow
from saygist.errors import (
    ErrorCode,
    ProRequiredError,
    RecordingMissingError,
    RecordingUnreadableError,
    TranscriptionPendingError,
    UnavailableError,
)
from saygist.schemas.jobs import JobKind, JobStatus
from saygist.schemas.sessions import PracticeSession, Transcription
from saygist.services import jobs, sessions
from saygist.services.context import Context
from saygist.services.ownership import get_owned_row
from saygist.services.sessions import get_session

TRANSCRIPTION_UNAVAILABLE_MESSAGE = "We can’t transcribe recordings right now. We’ll try again."
SELECT_SCORE_PRECONDITIONS = sessions.select_owned_session(
    (PracticeSessionRow.transcript != "").label("has_transcript"),
    sessions.HAS_RECORDING,
    sessions.SCORE_STATUS,
    UserRow.pro_expires_at,
)


def _require_recording(context: Context, *, has_recording: bool) -> None:
    if not has_recording:
        raise RecordingMissingError
    if not context.services.is_transcription_available:
        raise UnavailableError(TRANSCRIPTION_UNAVAILABLE_MESSAGE)


async def _start_score(context: Context, user_id: UUID, session_id: UUID) -> bool:
    row = await sessions.load_owned_session(
        context, SELECT_SCORE_PRECONDITIONS, user_id, session_id
    )
    if not is_pro_active(row["pro_expires_at"]):
        raise ProRequiredError
    if row["score_status"] not in (None, JobStatus.FAILED):
        return False
    if not row["has_transcript"]:
        _require_recording(context, has_recording=row["has_recording"])
    return await jobs.start_job(context, JobKind.SCORE, user_id, session_id)


async def score_session(context: Context, user_id: UUID, session_id: UUID) -> PracticeSession:
    return await jobs.wait_for_job(
        context,
        session_id,
        partial(get_session, context, user_id, session_id),
        context.settings.session_job_wait_seconds,
        start=partial(_start_score, context, user_id, session_id),
    )


async def transcribe_session(context: Context, user_id: UUID, session_id: UUID) -> Transcription:
    session = await get_session(context, user_id, session_id)
    if session.transcript:
        return Transcription(transcript=session.transcript)

    async def load_job() -> TranscriptionJobRow:
        async with context.database.autocommit() as db:
            return await get_owned_row(db, TranscriptionJobRow, user_id, session_id)

    async with context.database.autocommit() as db:
        previous_job = await db.get(TranscriptionJobRow, session_id)
    if previous_job is None or previous_job.job_status is JobStatus.FAILED:
        _require_recording(context, has_recording=session.has_recording)
        await jobs.start_job(context, JobKind.TRANSCRIPTION, user_id, session_id)
    timeout_seconds = context.settings.session_job_wait_seconds
    job = await jobs.wait_for_job(context, session_id, load_job, timeout_seconds)
    if job.is_pending:
        raise TranscriptionPendingError
    if job.error and job.error.code == ErrorCode.RECORDING_UNREADABLE:
        raise RecordingUnreadableError
    if job.error:
        raise UnavailableError(TRANSCRIPTION_UNAVAILABLE_MESSAGE)
    return Transcription(transcript=(await get_session(context, user_id, session_id)).transcript)
