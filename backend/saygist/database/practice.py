from datetime import date, datetime
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from saygist.analysis.scoring.contracts import InDepthScore
from saygist.content.models import Category
from saygist.database.base import (
    JobRow,
    SyncedRow,
    ValidatedJson,
    build_job_indexes,
    build_revision_index,
)
from saygist.schemas.sessions import InDepthSummary, KeywordScore, SessionState


class PracticeSessionRow(SyncedRow):
    __tablename__ = "practice_sessions"
    __table_args__ = (build_revision_index(),)

    topic_id: Mapped[str]
    topic_title: Mapped[str]
    category: Mapped[Category]
    difficulty: Mapped[int]
    is_review: Mapped[bool]
    state: Mapped[SessionState]
    study_started_at: Mapped[datetime]
    study_seconds: Mapped[int]
    submitted_at: Mapped[datetime]
    local_date: Mapped[date]
    timezone: Mapped[str]
    attempts: Mapped[int]
    duration_sec: Mapped[float]
    long_pause_count: Mapped[int]
    transcript: Mapped[str]
    keyword_score: Mapped[KeywordScore | None] = mapped_column(ValidatedJson(KeywordScore))
    is_passed: Mapped[bool]
    recording_media_type: Mapped[str | None]
    in_depth_score: Mapped[InDepthScore | None] = mapped_column(ValidatedJson(InDepthScore))
    # The change feed reads this excerpt instead of the much larger `in_depth_score`.
    in_depth_summary: Mapped[InDepthSummary | None] = mapped_column(ValidatedJson(InDepthSummary))


class SessionJobRow(JobRow):
    """A job that shares the id of its session and writes its result to that session."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("practice_sessions.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )


class ScoreJobRow(SessionJobRow):
    __tablename__ = "score_jobs"
    __table_args__ = build_job_indexes()


class TranscriptionJobRow(SessionJobRow):
    __tablename__ = "transcription_jobs"
    __table_args__ = build_job_indexes()
