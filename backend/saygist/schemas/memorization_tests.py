from uuid import UUID

from pydantic import Field

from saygist.analysis.imports.contracts import QuestionAnswerPair
from saygist.camel_model import CamelModel
from saygist.schemas.fields import LanguageTag, Timestamp, Title

MAX_ITEM_COUNT = 5000


class MemorizationTest(CamelModel):
    id: UUID
    import_id: UUID
    title: str
    items: list[QuestionAnswerPair]
    is_reversible: bool
    question_language: str | None
    answer_language: str | None
    created_at: Timestamp
    updated_at: Timestamp


class MemorizationTestUpdate(CamelModel):
    """An absent or null field keeps its value. The later `updatedAt` wins; it defaults to now."""

    title: Title | None = None
    question_language: LanguageTag | None = None
    answer_language: LanguageTag | None = None
    updated_at: Timestamp | None = None


class ItemResult(CamelModel):
    item_index: int = Field(ge=0, lt=MAX_ITEM_COUNT)
    is_correct: bool


class TestAttemptInput(CamelModel):
    finished_at: Timestamp
    is_reversed: bool
    results: list[ItemResult] = Field(max_length=MAX_ITEM_COUNT)


class TestAttempt(TestAttemptInput):
    id: UUID
    test_id: UUID
