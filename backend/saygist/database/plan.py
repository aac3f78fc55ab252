"""Goals and imports, and the programs, topics and tests that they produce."""

from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from saygist.analysis.books import RecommendedBook
from saygist.analysis.imports.contracts import Classification, ImportProposal, QuestionAnswerPair
from saygist.clock import get_current_time
from saygist.content.models import TopicContent
from saygist.database.base import (
    JobRow,
    SyncedRow,
    ValidatedJson,
    build_job_indexes,
    build_revision_index,
)
from saygist.schemas.goals import ProgramDraft
from saygist.schemas.imports import ImportKind, ImportStatus
from saygist.schemas.jobs import JobStatus
from saygist.schemas.memorization_tests import ItemResult
from saygist.schemas.programs import ProgramOrigin, ProgramStep
from saygist.schemas.topics import Topic

# No cursor is below 0, so the change feed never returns a row with this revision.
DRAFT_REVISION = 0


class GoalRow(JobRow):
    __tablename__ = "goals"
    __table_args__ = build_job_indexes()

    text: Mapped[str]
    program: Mapped[ProgramDraft | None] = mapped_column(ValidatedJson(ProgramDraft))
    nearest_subjects: Mapped[list[str]] = mapped_column(ValidatedJson(list[str]), default=list)

    @property
    def status(self) -> JobStatus:
        return self.job_status


class ImportRow(JobRow):
    __tablename__ = "imports"
    __table_args__ = build_job_indexes()

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    kind: Mapped[ImportKind]
    media_types: Mapped[list[str]] = mapped_column(ValidatedJson(list[str]))
    device_texts: Mapped[list[str]] = mapped_column(ValidatedJson(list[str]))
    page_count: Mapped[int]
    finished_page_count: Mapped[int] = mapped_column(default=0)
    unreadable_page_numbers: Mapped[list[int]] = mapped_column(
        ValidatedJson(list[int]), default=list
    )
    extracted_text: Mapped[str | None]
    requested_classification: Mapped[Classification | None]
    proposal: Mapped[ImportProposal | None] = mapped_column(ValidatedJson(ImportProposal))
    title: Mapped[str | None]
    classification: Mapped[Classification | None]
    is_accepted: Mapped[bool] = mapped_column(default=False)

    @property
    def file_count(self) -> int:
        return len(self.media_types)

    @property
    def status(self) -> ImportStatus:
        if self.is_accepted:
            return ImportStatus.ACCEPTED
        if self.job_status is JobStatus.READY:
            return ImportStatus.READY
        if self.job_status is JobStatus.FAILED:
            return ImportStatus.FAILED
        return ImportStatus.ANALYZING


class ProgramRow(SyncedRow):
    __tablename__ = "programs"
    __table_args__ = (build_revision_index(),)

    import_id: Mapped[UUID | None]
    title: Mapped[str]
    origin: Mapped[ProgramOrigin]
    steps: Mapped[list[ProgramStep]] = mapped_column(ValidatedJson(list[ProgramStep]))
    books: Mapped[list[RecommendedBook]] = mapped_column(ValidatedJson(list[RecommendedBook]))
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class TopicRow(SyncedRow):
    """A step of a goal has `DRAFT_REVISION` until a program that contains it is saved."""

    __tablename__ = "topics"
    __table_args__ = (build_revision_index(),)

    import_id: Mapped[UUID | None]
    program_id: Mapped[UUID | None]
    is_standalone: Mapped[bool]
    content: Mapped[TopicContent] = mapped_column(ValidatedJson(TopicContent))

    def to_schema(self) -> Topic:
        return Topic(
            **dict(self.content),
            id=self.id,
            owner_id=self.user_id,
            import_id=self.import_id,
            is_standalone=self.is_standalone,
        )


class MemorizationTestRow(SyncedRow):
    __tablename__ = "memorization_tests"
    __table_args__ = (build_revision_index(),)

    import_id: Mapped[UUID]
    title: Mapped[str]
    items: Mapped[list[QuestionAnswerPair]] = mapped_column(ValidatedJson(list[QuestionAnswerPair]))
    is_reversible: Mapped[bool]
    question_language: Mapped[str | None]
    answer_language: Mapped[str | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class AttemptRow(SyncedRow):
    __tablename__ = "test_attempts"
    __table_args__ = (build_revision_index(),)

    test_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("memorization_tests.id", ondelete="CASCADE"), index=True
    )
    finished_at: Mapped[datetime]
    is_reversed: Mapped[bool]
    results: Mapped[list[ItemResult]] = mapped_column(ValidatedJson(list[ItemResult]))
