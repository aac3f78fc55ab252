"""Turns the proposal of an import, with the user's edits, into a test, a topic or a program."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from saygist.analysis.imports.contracts import Classification, ImportProposal, QuestionAnswerPair
from saygist.clock import get_current_time
from saygist.content.models import TopicContent
from saygist.database.base import SyncedRow
from saygist.database.plan import ImportRow, MemorizationTestRow, ProgramRow, TopicRow
from saygist.errors import ConflictError, InvalidRequestError
from saygist.schemas.imports import AcceptedImport, EditedStep, ImportEdits
from saygist.schemas.memorization_tests import MAX_ITEM_COUNT, MemorizationTest
from saygist.schemas.programs import MAX_STEP_COUNT, Program, ProgramOrigin, ProgramStep
from saygist.services.context import Context
from saygist.services.ownership import get_owned_row, lock_user


def _build_test(import_id: UUID, proposal: ImportProposal, edits: ImportEdits) -> list[SyncedRow]:
    items = [QuestionAnswerPair.model_validate(item) for item in edits.items or proposal.items]
    if len(items) > MAX_ITEM_COUNT:
        raise InvalidRequestError(f"A test can have up to {MAX_ITEM_COUNT:,} questions.")
    now = get_current_time()
    test = MemorizationTestRow(
        id=uuid4(),
        import_id=import_id,
        title=edits.title or proposal.title,
        items=items,
        is_reversible=proposal.is_reversible,
        question_language=edits.question_language or proposal.question_language,
        answer_language=edits.answer_language or proposal.answer_language,
        created_at=now,
        updated_at=now,
    )
    return [test]


def _build_topic_row(
    import_id: UUID, content: TopicContent, title: str, program_id: UUID | None
) -> TopicRow:
    return TopicRow(
        id=uuid4(),
        import_id=import_id,
        program_id=program_id,
        is_standalone=program_id is None,
        content=content.model_copy(update={"title": title}),
    )


def _build_topic(import_id: UUID, proposal: ImportProposal, edits: ImportEdits) -> list[SyncedRow]:
    return [_build_topic_row(import_id, proposal.topics[0], edits.title or proposal.title, None)]


def _build_program(
    import_id: UUID, proposal: ImportProposal, edits: ImportEdits
) -> list[SyncedRow]:
    steps = edits.steps or [
        EditedStep(topic_index=index, title=topic.title)
        for index, topic in enumerate(proposal.topics)
    ]
    if len(steps) > MAX_STEP_COUNT:
        raise InvalidRequestError(f"A program can have up to {MAX_STEP_COUNT} steps.")
    if any(step.topic_index >= len(proposal.topics) for step in steps):
        raise InvalidRequestError("One of those steps isn’t in these notes.")
    program_id = uuid4()
    topics = [
        _build_topic_row(import_id, proposal.topics[step.topic_index], step.title, program_id)
        for step in steps
    ]
    now = get_current_time()
    program = ProgramRow(
        id=program_id,
        import_id=import_id,
        title=edits.title or proposal.title,
        origin=ProgramOrigin.IMPORT,
        steps=[ProgramStep(topic_id=str(topic.id), title=topic.content.title) for topic in topics],
        books=proposal.books,
        created_at=now,
        updated_at=now,
    )
    return [program, *topics]


ROW_BUILDERS = {
    Classification.TEST: _build_test,
    Classification.TOPIC: _build_topic,
    Classification.PROGRAM: _build_program,
}


async def accept_import(
    context: Context, user_id: UUID, import_id: UUID, edits: ImportEdits
) -> AcceptedImport:
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        row = await get_owned_row(db, ImportRow, user_id, import_id)
        if not row.is_accepted:
            if row.is_pending or row.proposal is None:
                raise ConflictError("These notes aren’t ready to save yet.")
            revision = user.allocate_revision()
            for new_row in ROW_BUILDERS[row.proposal.classification](row.id, row.proposal, edits):
                new_row.user_id = user_id
                new_row.revision = revision
                db.add(new_row)
            row.is_accepted = True
            row.title = edits.title or row.title
        return await _load_accepted(db, row)


async def _load_accepted(db: AsyncSession, row: ImportRow) -> AcceptedImport:
    origin = {"user_id": row.user_id, "import_id": row.id}
    program = await db.scalar(select(ProgramRow).filter_by(**origin))
    topics = await db.scalars(select(TopicRow).filter_by(**origin))
    test = await db.scalar(select(MemorizationTestRow).filter_by(**origin))
    return AcceptedImport(
        program=Program.model_validate(program) if program else None,
        topics=[topic.to_schema() for topic in topics],
        test=MemorizationTest.model_validate(test) if test else None,
    )
