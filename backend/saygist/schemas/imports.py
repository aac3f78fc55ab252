from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from saygist.analysis.imports.contracts import Classification, ImportProposal
from saygist.camel_model import CamelModel
from saygist.schemas.fields import LanguageTag, Timestamp, Title
from saygist.schemas.jobs import JobError
from saygist.schemas.memorization_tests import MAX_ITEM_COUNT, MemorizationTest
from saygist.schemas.programs import MAX_STEP_COUNT, Program
from saygist.schemas.topics import Topic

MAX_UPLOAD_BYTES = 60 * 1024 * 1024
MAX_DEVICE_TEXT_LENGTH = 20_000
MAX_NOTES_LENGTH = 500_000

ItemText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=5000)]


class ImportKind(StrEnum):
    PHOTOS = "photos"
    PDF = "pdf"


class ImportStatus(StrEnum):
    ANALYZING = "analyzing"
    READY = "ready"
    FAILED = "failed"
    ACCEPTED = "accepted"


class ImportFields(CamelModel):
    """The text fields of the multipart upload."""

    id: UUID
    device_texts: list[Annotated[str, Field(max_length=MAX_DEVICE_TEXT_LENGTH)]]


class ImportSummary(CamelModel):
    id: UUID
    kind: ImportKind
    status: ImportStatus
    title: str | None
    classification: Classification | None
    file_count: int
    page_count: int = Field(description="0 for a PDF that has not been opened yet")
    error: JobError | None
    created_at: Timestamp


class Import(ImportSummary):
    finished_page_count: int
    unreadable_page_numbers: list[int]
    extracted_text: str | None
    proposal: ImportProposal | None = Field(
        description="After a failed rebuild this is the previous proposal, which can be accepted"
    )

    @property
    def is_pending(self) -> bool:
        return self.status is ImportStatus.ANALYZING


class ImportRebuild(CamelModel):
    """A null `classification` lets the analyzer choose. A null `text` keeps the stored text."""

    classification: Classification | None = None
    text: str | None = Field(default=None, min_length=1, max_length=MAX_NOTES_LENGTH)


class EditedItem(CamelModel):
    q: ItemText
    a: ItemText


class EditedStep(CamelModel):
    topic_index: int = Field(ge=0, description="An index into the proposal's `topics`")
    title: Title


class ImportEdits(CamelModel):
    """An absent or null field takes the proposal's value."""

    title: Title | None = None
    items: list[EditedItem] | None = Field(default=None, min_length=1, max_length=MAX_ITEM_COUNT)
    steps: list[EditedStep] | None = Field(default=None, min_length=1, max_length=MAX_STEP_COUNT)
    question_language: LanguageTag | None = None
    answer_language: LanguageTag | None = None


class AcceptedImport(CamelModel):
    """What the import added to the plan."""

    program: Program | None
    topics: list[Topic]
    test: MemorizationTest | None
