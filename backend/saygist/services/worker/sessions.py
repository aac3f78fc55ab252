"""Transcribes and scores a stored session."""

import sqlalchemy as sa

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
from saygist.services.worker.job_runs import JobRun, RunCancelledError, is_current_run

SELECT_SESSION = sa.select(
    PracticeSessionRow.topic_id,
    PracticeSessionRow.transcript,
    PracticeSessionRow.duration_sec,
    PracticeSessionRow.long_pause_count,
).where(PracticeSessionRow.id == sa.bindparam("id"))

SessionJobRun = JobRun[ScoreJobRow] | JobRun[TranscriptionJobRow]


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


def _transcribe_recording(run: SessionJobRun) -> str:
    transcriber = run.context.engines.transcriber
    if transcriber is None:
        raise AnalysisError("transcription_unavailable", "We can’t transcribe recordings.")
    path = run.context.files.get_recording_path(run.job.user_id, run.job.id)
    return transcriber.transcribe_recording(path)[:MAX_TRANSCRIPT_LENGTH]


def _load_explanation(run: SessionJobRun) -> tuple[str, Explanation]:
    """Also returns the topic id. A session without a transcript is transcribed."""
    with run.context.database.engine.connect() as connection:
        session = connection.execute(SELECT_SESSION, {"id": run.job.id}).first()
    if session is None:
        raise RunCancelledError
    return session.topic_id, Explanation(
        transcript=session.transcript or _transcribe_recording(run),
        duration_sec=session.duration_sec,
        long_pause_count=session.long_pause_count,
    )


def _load_topic(run: SessionJobRun, topic_id: str) -> ScoringTopic:
    if library_topic := load_topics_by_id().get(topic_id):
        return ScoringTopic.model_validate(library_topic)
    with run.context.database.autocommit() as db:
        content = db.scalar(
            sa.select(TopicRow.content).where(
                TopicRow.user_id == run.job.user_id, sa.cast(TopicRow.id, sa.Text) == topic_id
            )
        )
    if content is None:
        raise AnalysisError("topic_not_found", "This topic no longer exists.")
    return ScoringTopic.model_validate(content)


def transcribe_session(run: JobRun[TranscriptionJobRow]) -> None:
    _topic_id, explanation = _load_explanation(run)
    run.write(FINISH_TRANSCRIPTION, owner_id=run.job.user_id, new_transcript=explanation.transcript)


def score_session(run: JobRun[ScoreJobRow]) -> None:
    topic_id, explanation = _load_explanation(run)
    if not explanation.transcript.strip():
        raise AnalysisError("no_words", "We couldn’t hear any words in that recording.")
    score = run.context.engines.scorer.score_explanation(_load_topic(run, topic_id), explanation)
    run.write(
        FINISH_SCORE,
        owner_id=run.job.user_id,
        new_transcript=explanation.transcript,
        is_passing_score=score.overall >= PASSING_SCORE,
        score=score,
        summary=InDepthSummary.model_validate(score),
    )
