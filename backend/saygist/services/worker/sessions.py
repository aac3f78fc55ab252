"""Transcribes and scores a stored session."""

from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Session

from saygist.analysis.errors import AnalysisError
from saygist.analysis.scoring.contracts import Explanation, ScoringTopic
from saygist.content.library import load_topics_by_id
from saygist.database.accounts import UserRow
from saygist.database.plan import TopicRow
from saygist.database.practice import (
    PracticeSessionRow,
    ScoreJobRow,
    SessionJobRow,
    TranscriptionJobRow,
)
from saygist.schemas.jobs import JobStatus
from saygist.schemas.sessions import MAX_TRANSCRIPT_LENGTH, PASSING_SCORE, InDepthSummary
from saygist.services.worker.context import WorkerContext
from saygist.services.worker.job_runs import JobRun, RunCancelledError, is_current_run

SELECT_SESSION = sa.select(PracticeSessionRow).where(PracticeSessionRow.id == sa.bindparam("id"))


def _build_finish_statement(model: type[SessionJobRow]) -> sa.Update:
    """Locks the user, finishes the job and updates its session, in this order and atomically."""
    owner = (
        sa.update(UserRow)
        .where(UserRow.id == sa.bindparam("owner_id"))
        .values(revision=UserRow.revision + 1)
        .returning(UserRow.id, UserRow.revision)
        .cte("owner")
    )
    job = (
        sa.update(model)
        .where(is_current_run(model), model.user_id == owner.c.id)
        .values(job_status=JobStatus.READY)
        .returning(model.id, owner.c.revision)
        .cte("job")
    )
    new_transcript = sa.bindparam("new_transcript", type_=PracticeSessionRow.transcript.type)
    return (
        sa.update(PracticeSessionRow)
        .where(PracticeSessionRow.id == job.c.id)
        .values(
            revision=job.c.revision,
            transcript=sa.case(
                (PracticeSessionRow.transcript == "", new_transcript),
                else_=PracticeSessionRow.transcript,
            ),
        )
    )


FINISH_TRANSCRIPTION = _build_finish_statement(TranscriptionJobRow)
FINISH_SCORE = _build_finish_statement(ScoreJobRow).values(
    is_passed=PracticeSessionRow.is_passed | sa.bindparam("is_passing_score"),
    in_depth_score=sa.bindparam("score"),
    in_depth_summary=sa.bindparam("summary"),
)


def _load_session(context: WorkerContext, session_id: UUID) -> PracticeSessionRow:
    with context.database.autocommit() as db:
        session = db.scalar(SELECT_SESSION, {"id": session_id})
    if session is None:
        raise RunCancelledError
    return session


def _find_user_topic(db: Session, session: PracticeSessionRow) -> TopicRow | None:
    return db.scalar(
        sa.select(TopicRow).where(
            TopicRow.user_id == session.user_id, sa.cast(TopicRow.id, sa.Text) == session.topic_id
        )
    )


def _load_topic(context: WorkerContext, session: PracticeSessionRow) -> ScoringTopic:
    if library_topic := load_topics_by_id().get(session.topic_id):
        return ScoringTopic.model_validate(library_topic)
    with context.database.autocommit() as db:
        user_topic = _find_user_topic(db, session)
    if user_topic is None:
        raise AnalysisError("topic_not_found", "This topic no longer exists.")
    return ScoringTopic.model_validate(user_topic.content)


def _get_transcript(context: WorkerContext, session: PracticeSessionRow) -> str:
    if session.transcript:
        return session.transcript
    if context.engines.transcriber is None:
        raise AnalysisError("transcription_unavailable", "We can’t transcribe recordings.")
    path = context.files.get_recording_path(session.user_id, session.id)
    return context.engines.transcriber.transcribe_recording(path)[:MAX_TRANSCRIPT_LENGTH]


def transcribe_session(run: JobRun[TranscriptionJobRow]) -> None:
    transcript = _get_transcript(run.context, _load_session(run.context, run.job.id))
    run.write(FINISH_TRANSCRIPTION, owner_id=run.job.user_id, new_transcript=transcript)


def score_session(run: JobRun[ScoreJobRow]) -> None:
    session = _load_session(run.context, run.job.id)
    topic = _load_topic(run.context, session)
    explanation = Explanation(
        transcript=_get_transcript(run.context, session),
        duration_sec=session.duration_sec,
        long_pause_count=session.long_pause_count,
    )
    if not explanation.transcript.strip():
        raise AnalysisError("no_words", "We couldn’t hear any words in that recording.")
    score = run.context.engines.scorer.score_explanation(topic, explanation)
    run.write(
        FINISH_SCORE,
        owner_id=run.job.user_id,
        new_transcript=explanation.transcript,
        is_passing_score=score.overall >= PASSING_SCORE,
        score=score,
        summary=InDepthSummary.model_validate(score),
    )
