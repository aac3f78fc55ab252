"""All of a user's data as a ZIP archive, which is streamed as it is written."""

import io
import zipfile
from collections.abc import Iterator, Mapping, Sequence
from pathlib import Path

import pydantic_core
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from saygist.clock import get_current_time
from saygist.database.accounts import IdentityRow, UserRow
from saygist.database.plan import (
    AttemptRow,
    GoalRow,
    ImportRow,
    MemorizationTestRow,
    ProgramRow,
    TopicRow,
)
from saygist.database.practice import PracticeSessionRow, ScoreJobRow
from saygist.schemas.goals import Goal
from saygist.schemas.imports import Import
from saygist.schemas.memorization_tests import MemorizationTest, TestAttempt
from saygist.schemas.programs import Program
from saygist.schemas.sessions import PracticeSession
from saygist.schemas.users import User
from saygist.services.context import Context
from saygist.services.files import CHUNK_BYTES
from saygist.services.media_types import AUDIO_MEDIA_TYPES, DOCUMENT_MEDIA_TYPES
from saygist.services.ownership import RowT
from saygist.services.sessions import SESSION_COLUMNS


class _OutputBuffer(io.RawIOBase):
    """An unseekable stream, so that `zipfile` never revisits bytes that have been sent."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, data: bytes) -> int:  # type: ignore[override]
        self._chunks.append(bytes(data))
        return len(data)

    def take_bytes(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


def _stream_archive(documents: Mapping[str, object], paths: Mapping[str, Path]) -> Iterator[bytes]:
    output = _OutputBuffer()
    modified_at = get_current_time().timetuple()[:6]
    with zipfile.ZipFile(output, "w") as archive:
        for name, document in documents.items():
            content = pydantic_core.to_json(document, indent=2, by_alias=True)
            archive.writestr(name, content, zipfile.ZIP_DEFLATED)
            yield output.take_bytes()
        missing_names = []
        for name, path in paths.items():
            try:
                source = path.open("rb")
            except FileNotFoundError:  # Deleted during the export, or absent from a backup.
                missing_names.append(name)
                continue
            with source, archive.open(zipfile.ZipInfo(name, modified_at), "w") as entry:
                while chunk := source.read(CHUNK_BYTES):
                    entry.write(chunk)
                    yield output.take_bytes()
        if missing_names:
            archive.writestr("missing-files.txt", "\n".join(missing_names))
    yield output.take_bytes()


async def _load_rows(db: AsyncSession, model: type[RowT], user: UserRow) -> Sequence[RowT]:
    return (await db.scalars(select(model).where(model.user_id == user.id))).all()


async def export_user_data(context: Context, user: UserRow) -> Iterator[bytes]:
    await context.rate_limiter.consume_daily_quota(
        "export", user.id, context.settings.daily_export_quota
    )
    select_sessions = (
        select(PracticeSessionRow.id, PracticeSessionRow.recording_media_type, *SESSION_COLUMNS)
        .outerjoin_from(PracticeSessionRow, ScoreJobRow)
        .where(PracticeSessionRow.user_id == user.id)
        .order_by(PracticeSessionRow.submitted_at)
    )
    async with context.database.autocommit() as db:
        sessions = (await db.execute(select_sessions)).all()
        identities = await db.scalars(select(IdentityRow).where(IdentityRow.user_id == user.id))
        goals = await _load_rows(db, GoalRow, user)
        imports = await _load_rows(db, ImportRow, user)
        programs = await _load_rows(db, ProgramRow, user)
        topics = await _load_rows(db, TopicRow, user)
        tests = await _load_rows(db, MemorizationTestRow, user)
        attempts = await _load_rows(db, AttemptRow, user)

    # Generator expressions defer the conversion to the thread that streams the archive.
    documents = {
        "account.json": User.model_validate(user),
        "sign-ins.json": [{"issuer": row.issuer, "subject": row.subject} for row in identities],
        "sessions.json": (PracticeSession.model_validate(row._asdict()) for row in sessions),
        "goals.json": (Goal.model_validate(row) for row in goals),
        "imports.json": (Import.model_validate(row) for row in imports),
        "programs.json": (Program.model_validate(row) for row in programs),
        "topics.json": (row.to_schema() for row in topics),
        "tests.json": (MemorizationTest.model_validate(row) for row in tests),
        "test-attempts.json": (TestAttempt.model_validate(row) for row in attempts),
    }
    paths = {}
    for session in sessions:
        if session.recording_media_type:
            extension = AUDIO_MEDIA_TYPES[session.recording_media_type].extension
            name = f"recordings/{session.local_date}-{session.id}.{extension}"
            paths[name] = context.files.get_recording_path(user.id, session.id)
    for row in imports:
        for index, media_type in enumerate(row.media_types):
            name = f"imports/{row.id}/{index + 1}.{DOCUMENT_MEDIA_TYPES[media_type].extension}"
            paths[name] = context.files.get_import_path(user.id, row.id, index)
    return _stream_archive(documents, paths)
