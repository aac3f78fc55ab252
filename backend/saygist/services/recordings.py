from collections.abc import AsyncIterable
from uuid import UUID

from saygist.database.practice import PracticeSessionRow
from saygist.errors import NotFoundError, RecordingUnreadableError
from saygist.schemas.sessions import MAX_RECORDING_BYTES
from saygist.services.context import Context
from saygist.services.files import StoredFile, move_path, write_file
from saygist.services.media_types import AUDIO_MEDIA_TYPES, detect_media_type
from saygist.services.ownership import get_owned_row, lock_user


async def save_recording(
    context: Context, user_id: UUID, session_id: UUID, chunks: AsyncIterable[bytes]
) -> None:
    async with context.database.autocommit() as db:
        await get_owned_row(db, PracticeSessionRow, user_id, session_id)
    await context.rate_limiter.consume_daily_quota(
        "recording", user_id, context.settings.daily_recording_quota
    )
    async with context.files.create_staging_directory() as directory:
        staged_path = directory / "recording"
        header = await write_file(staged_path, chunks, MAX_RECORDING_BYTES)
        media_type = detect_media_type(header, AUDIO_MEDIA_TYPES)
        if media_type not in AUDIO_MEDIA_TYPES:
            raise RecordingUnreadableError
        async with context.database.begin() as db:
            await lock_user(db, user_id)
            session = await get_owned_row(db, PracticeSessionRow, user_id, session_id)
            await move_path(staged_path, context.files.get_recording_path(user_id, session_id))
            session.recording_media_type = media_type


async def get_recording(context: Context, user_id: UUID, session_id: UUID) -> StoredFile:
    async with context.database.autocommit() as db:
        session = await get_owned_row(db, PracticeSessionRow, user_id, session_id)
    if session.recording_media_type is None:
        raise NotFoundError("This session has no recording.")
    path = context.files.get_recording_path(user_id, session_id)
    return StoredFile(path, session.recording_media_type)
