"""Requests the in-depth score or the transcription of a stored session."""

from uuid import UUID

from saygist.database.accounts import UserRow
from saygist.database.practice import (
    PracticeSessionRow,
    ScoreJobRow,
    SessionJobRow,
    TranscriptionJobRow,
)
from saygist.errors import (
    ErrorCode,
    NotFoundError,
    ProRequiredError,
    RecordingMissingError,
    RecordingUnreadableError,
    TranscriptionPendingError,
    UnavailableError,
)
from saygist.schemas.jobs import JobKind, JobStatus
from saygist.schemas.sessions import PracticeSession, Transcription
from saygist.services import jobs
from saygist.services.context import Context
from saygist.services.ownership import get_owned_row, lock_user
from saygist.services.sessions import get_session

TRANSCRIPTION_UNAVAILABLE_MESSAGE = "We can’t transcribe recordings right now. We’ll try again."


async def _start_job(
    context: Context, kind: JobKind, model: type[SessionJobRow], user: UserRow, session_id: UUID
) -> None:
    """Starts a new or failed job, and leaves a pending or finished one unchanged."""
    async with context.database.begin() as db:
        await lock_user(db, user.id)
        session = await get_owned_row(db, PracticeSessionRow, user.id, session_id)
        if kind is JobKind.SCORE and not user.is_pro:
            raise ProRequiredError
        if not session.transcript and not session.has_recording:
            raise RecordingMissingError
        if not session.transcript and not context.services.is_transcription_available:
            raise UnavailableError(TRANSCRIPTION_UNAVAILABLE_MESSAGE)
        job = await db.get(model, session_id)
        if job is None or job.job_status is JobStatus.FAILED:
            job = job or model(id=session_id, user_id=user.id)
            await jobs.queue_job(context, kind, job)
            db.add(job)
    await jobs.send_job(context, kind, job)


async def score_session(context: Context, user: UserRow, session_id: UUID) -> PracticeSession:
    await _start_job(context, JobKind.SCORE, ScoreJobRow, user, session_id)
    return await jobs.wait_for_job(
        context,
        session_id,
        lambda: get_session(context, user.id, session_id),
        context.settings.session_job_wait_seconds,
    )


async def transcribe_session(context: Context, user: UserRow, session_id: UUID) -> Transcription:
    if transcript := (await get_session(context, user.id, session_id)).transcript:
        return Transcription(transcript=transcript)

    async def load_job() -> TranscriptionJobRow:
        async with context.database.autocommit() as db:
            job = await db.get(TranscriptionJobRow, session_id)
        if job is None:
            raise NotFoundError
        return job

    await _start_job(context, JobKind.TRANSCRIPTION, TranscriptionJobRow, user, session_id)
    timeout_seconds = context.settings.session_job_wait_seconds
    job = await jobs.wait_for_job(context, session_id, load_job, timeout_seconds)
    if job.is_pending:
        raise TranscriptionPendingError
    if job.error and job.error.code == ErrorCode.RECORDING_UNREADABLE:
        raise RecordingUnreadableError
    if job.error:
        raise UnavailableError(TRANSCRIPTION_UNAVAILABLE_MESSAGE)
    return Transcription(transcript=(await get_session(context, user.id, session_id)).transcript)
