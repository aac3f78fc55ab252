from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from saygist.analysis.books import RecommendedBook
from saygist.camel_model import CamelModel
from saygist.schemas.jobs import PENDING_JOB_STATUSES, JobError, JobStatus
from saygist.schemas.programs import ProgramStep
from saygist.schemas.topics import Topic

GoalText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=5, max_length=200)]


class GoalInput(CamelModel):
    id: UUID
    text: GoalText


class ProgramDraft(CamelModel):
    title: str
    steps: list[ProgramStep]
    books: list[RecommendedBook]
    topics: list[Topic] = Field(description="The steps that are not built-in topics")


class Goal(CamelModel):
    id: UUID
    text: str
    status: JobStatus
    program: ProgramDraft | None
    nearest_subjects: list[str] = Field(description="Set with the error `goal_not_covered`")
    error: JobError | None

    @property
    def is_pending(self) -> bool:
        return self.status in PENDING_JOB_STATUSES
