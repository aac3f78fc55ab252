from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from saygist.analysis.scoring.contracts import InDepthScore
from saygist.camel_model import CamelModel
from saygist.content.models import Category, Difficulty
from saygist.schemas.fields import Percentage, Timestamp, Title, TopicId
from saygist.schemas.jobs import PENDING_JOB_STATUSES, JobStatus

PASSING_SCORE = 60
MAX_TRANSCRIPT_LENGTH = 10_000
MAX_DURATION_SECONDS = 600
MAX_RECORDING_BYTES = 16 * 1024 * 1024

Terms = Annotated[list[Annotated[str, Field(max_length=500)]], Field(max_length=100)]


class SessionState(StrEnum):
    SUBMITTED = "submitted"
    SCORED = "scored"
    FAILED = "failed"


class KeywordScore(CamelModel):
    score: Percentage
    covered: Terms
    missed: Terms


class PracticeSessionBase(CamelModel):
    topic_id: TopicId
    topic_title: Title
    category: Category
    difficulty: Difficulty
    is_review: bool
    state: SessionState
    submitted_at: Timestamp
    local_date: date
    timezone: str = Field(max_length=64)


class PracticeSessionInput(PracticeSessionBase):
    study_started_at: Timestamp
    study_seconds: int = Field(ge=0, le=2_000_000_000)
    attempts: int = Field(ge=0, le=100)
    duration_sec: float = Field(ge=0, le=MAX_DURATION_SECONDS)
    long_pause_count: int = Field(ge=0, le=1000)
    transcript: str = Field(max_length=MAX_TRANSCRIPT_LENGTH)
    keyword_score: KeywordScore | None


class PracticeSession(PracticeSessionInput):
    id: UUID
    is_passed: bool
    has_recording: bool
    score_status: JobStatus | None
    in_depth_score: InDepthScore | None

    @property
    def is_pending(self) -> bool:
        return self.score_status in PENDING_JOB_STATUSES


class InDepthSummary(CamelModel):
    overall: int
    informativeness: int
    accuracy: int
    structure: int
    delivery: int


class PracticeSessionSummary(PracticeSessionBase):
    id: UUID
    is_passed: bool
    keyword_score: int | None
    in_depth: InDepthSummary | None


class Transcription(CamelModel):
    transcript: str = Field(description="Empty when the recording has no words")
