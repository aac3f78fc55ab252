from collections.abc import AsyncIterable, Sequence
from pathlib import Path
from uuid import UUID

from saygist.analysis.imports.contracts import MAX_FILE_BYTES, MAX_PHOTO_COUNT
from saygist.database.plan import ImportRow
from saygist.errors import InvalidRequestError
from saygist.schemas.imports import Import, ImportFields, ImportKind
from saygist.schemas.jobs import JobKind
from saygist.services import jobs
from saygist.services.context import Context
from saygist.services.files import move_path, write_file
from saygist.services.media_types import DOCUMENT_MEDIA_TYPES, PDF_MEDIA_TYPE, detect_media_type
from saygist.services.ownership import find_owned_row, lock_user


async def _stage_file(path: Path, chunks: AsyncIterable[bytes]) -> str:
    """Returns the media type. The analysis reports an unsupported type, with its page number."""
    header = await write_file(path, chunks, MAX_FILE_BYTES)
    return detect_media_type(header, DOCUMENT_MEDIA_TYPES)


def _build_row(user_id: UUID, fields: ImportFields, media_types: list[str]) -> ImportRow:
    is_pdf = PDF_MEDIA_TYPE in media_types
    if is_pdf and len(media_types) > 1:
        raise InvalidRequestError("Import one PDF on its own, or photos only.")
    return ImportRow(
        id=fields.id,
        user_id=user_id,
        kind=ImportKind.PDF if is_pdf else ImportKind.PHOTOS,
        media_types=media_types,
        device_texts=fields.device_texts or [""] * len(media_types),
        page_count=0 if is_pdf else len(media_types),
    )


async def create_import(
    context: Context, user_id: UUID, fields: ImportFields, files: Sequence[AsyncIterable[bytes]]
) -> Import:
    if not 1 <= len(files) <= MAX_PHOTO_COUNT:
        raise InvalidRequestError(f"Add one PDF, or up to {MAX_PHOTO_COUNT} photos.")
    if len(fields.device_texts) not in (0, len(files)):
        raise InvalidRequestError("That request wasn’t valid (deviceTexts: one for each file).")

    async with context.files.create_staging_directory() as directory:
        media_types = [
            await _stage_file(directory / str(index), chunks) for index, chunks in enumerate(files)
        ]
        async with context.database.begin() as db:
            await lock_user(db, user_id)
            row = await find_owned_row(db, ImportRow, user_id, fields.id)
            if row is None:
                row = _build_row(user_id, fields, media_types)
                await jobs.queue_job(context, JobKind.IMPORT, row)
                db.add(row)
                await move_path(directory, context.files.get_import_directory(user_id, row.id))
    await jobs.send_job(context, JobKind.IMPORT, row)
    return Import.model_validate(row)
