from enum import StrEnum
from uuid import UUID

from pydantic import Field

from saygist.camel_model import CamelModel


class JobStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    READY = "ready"
    FAILED = "failed"


PENDING_JOB_STATUSES = (JobStatus.QUEUED, JobStatus.RUNNING)


class JobKind(StrEnum):
    """Each value is also the name of the kind's Celery queue."""

    SCORE = "score"
    TRANSCRIPTION = "transcription"
    GOAL = "goal"
    IMPORT = "import"


class JobError(CamelModel):
    code: str
    message: str


class WatchRequest(CamelModel):
    """The first message of the WebSocket `/jobs/watch`."""

    token: str = Field(max_length=1000)
    kind: JobKind
    id: UUID
