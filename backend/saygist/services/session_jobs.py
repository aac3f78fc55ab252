"""Requests the in-depth score or the transcription of a stored session."""

import asyncio
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from saygist.database.accounts import UserRow
from saygist.database.base import build_queued_job_values
from saygist.database.practice import (
    ScoreJobRow,
    SessionJobRow,
    TranscriptionJobRow,
)
from saygist.errors import (
    DeletedError,
    ErrorCode,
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
from saygist.services.ownership import get_owned_row
from saygist.services.sessions import get_session

TRANSCRIPTION_UNAVAILABLE_MESSAGE = "We can’t transcribe recordings right now. We’ll try again."


def _build_queue_statement(model: type[SessionJobRow]) -> sa.Executable:
    """Inserts a job or queues a failed one again. It is atomic, so it needs no user lock."""
    statement = insert(model)
    return statement.on_conflict_do_update(
        index_elements=[model.id],
        set_={name: statement.excluded[name] for name in build_queued_job_values()},
        where=model.job_status == JobStatus.FAILED,
    )


QUEUE_STATEMENTS = {
    JobKind.SCORE: _build_queue_statement(ScoreJobRow),
    JobKind.TRANSCRIPTION: _build_queue_statement(TranscriptionJobRow),
}


async def _start_job(
    context: Context, kind: JobKind, user_id: UUID, session: PracticeSession
) -> None:
    if not session.transcript and not session.has_recording:
        raise RecordingMissingError
    if not session.transcript and not context.services.is_transcription_available:
        raise UnavailableError(TRANSCRIPTION_UNAVAILABLE_MESSAGE)
    await jobs.consume_quota(context, kind, user_id)
    values = {"id": session.id, "user_id": user_id, **build_queued_job_values()}
    try:
        async with context.database.engine.connect() as connection:
            await connection.execute(QUEUE_STATEMENTS[kind], values)
    except sa.exc.IntegrityError as error:  # The session was deleted after it was read.
        raise DeletedError from error
    await asyncio.to_thread(context.job_queue.send_job, kind, session.id)


async def score_session(context: Context, user: UserRow, session_id: UUID) -> PracticeSession:
    session = await get_session(context, user.id, session_id)
    if not user.is_pro:
        raise ProRequiredError
    if session.score_status in (None, JobStatus.FAILED):
        await _start_job(context, JobKind.SCORE, user.id, session)
    return await jobs.wait_for_job(
        context,
        session_id,
        lambda: get_session(context, user.id, session_id),
        context.settings.session_job_wait_seconds,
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
        await _start_job(context, JobKind.TRANSCRIPTION, user_id, session)
    timeout_seconds = context.settings.session_job_wait_seconds
    job = await jobs.wait_for_job(context, session_id, load_job, timeout_seconds)
    if job.is_pending:
        raise TranscriptionPendingError
    if job.error and job.error.code == ErrorCode.RECORDING_UNREADABLE:
        raise RecordingUnreadableError
    if job.error:
        raise UnavailableError(TRANSCRIPTION_UNAVAILABLE_MESSAGE)
    return Transcription(transcript=(await get_session(context, user_id, session_id)).transcript)
