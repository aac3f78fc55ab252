from enum import StrEnum
from uuid import UUID

from pydantic import Field

from saygist.analysis.books import BookSource, RecommendedBook
from saygist.camel_model import CamelModel
from saygist.schemas.fields import Timestamp, Title, TopicId

MAX_STEP_COUNT = 100


class ProgramOrigin(StrEnum):
    GOAL = "goal"
    IMPORT = "import"


class ProgramStep(CamelModel):
    topic_id: TopicId
    title: Title


class RecommendedBookInput(CamelModel):
    title: str = Field(max_length=2000)
    author: str = Field(max_length=2000)
    note: str = Field(max_length=2000)
    source: BookSource


class ProgramInput(CamelModel):
    title: Title
    origin: ProgramOrigin
    steps: list[ProgramStep] = Field(min_length=1, max_length=MAX_STEP_COUNT)
    books: list[RecommendedBookInput] = Field(max_length=100)
    created_at: Timestamp
    updated_at: Timestamp


class Program(CamelModel):
    id: UUID
    title: str
    origin: ProgramOrigin
    import_id: UUID | None
    steps: list[ProgramStep]
    books: list[RecommendedBook]
    created_at: Timestamp
    updated_at: Timestamp
