from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import defer

from saygist.database.plan import ImportRow, MemorizationTestRow, ProgramRow, TopicRow
from saygist.errors import ConflictError, NotFoundError
from saygist.schemas.imports import Import, ImportRebuild, ImportStatus, ImportSummary
from saygist.schemas.jobs import JobKind
from saygist.services import jobs
from saygist.services.context import Context
from saygist.services.files import StoredFile
from saygist.services.ownership import delete_row, delete_rows, get_owned_row, lock_user


async def list_imports(context: Context, user_id: UUID) -> list[ImportSummary]:
    large_columns = (ImportRow.device_texts, ImportRow.extracted_text, ImportRow.proposal)
    async with context.database.autocommit() as db:
        rows = await db.scalars(
            sa.select(ImportRow)
            .options(*(defer(column) for column in large_columns))
            .where(ImportRow.user_id == user_id)
            .order_by(ImportRow.created_at.desc())
        )
        return [ImportSummary.model_validate(row) for row in rows]


async def get_import(context: Context, user_id: UUID, import_id: UUID) -> Import:
    async with context.database.autocommit() as db:
        return Import.model_validate(await get_owned_row(db, ImportRow, user_id, import_id))


async def get_file(context: Context, user_id: UUID, import_id: UUID, file_index: int) -> StoredFile:
    async with context.database.autocommit() as db:
        row = await get_owned_row(db, ImportRow, user_id, import_id)
    if file_index >= row.file_count:
        raise NotFoundError
    path = context.files.get_import_path(user_id, import_id, file_index)
    return StoredFile(path, row.media_types[file_index])


async def retry_import(context: Context, user_id: UUID, import_id: UUID) -> Import:
    async with context.database.begin() as db:
        await lock_user(db, user_id)
        row = await get_owned_row(db, ImportRow, user_id, import_id)
        if row.status is ImportStatus.FAILED:
            await jobs.queue_job(context, JobKind.IMPORT, row)
    await jobs.send_job(context, JobKind.IMPORT, row)
    return Import.model_validate(row)


async def rebuild_import(
    context: Context, user_id: UUID, import_id: UUID, rebuild: ImportRebuild
) -> Import:
    async with context.database.begin() as db:
        await lock_user(db, user_id)
        row = await get_owned_row(db, ImportRow, user_id, import_id, for_update=True)
        if row.is_accepted:
            raise ConflictError("These notes are already in your plan.")
        row.extracted_text = rebuild.text or row.extracted_text
        if row.extracted_text is None:
            raise ConflictError("We haven’t been able to read these notes yet.")
        row.requested_classification = rebuild.classification
        await jobs.queue_job(context, JobKind.IMPORT, row)
    await jobs.send_job(context, JobKind.IMPORT, row)
    return await jobs.wait_for_job(
        context,
        import_id,
        lambda: get_import(context, user_id, import_id),
        context.settings.plan_job_wait_seconds,
    )


async def delete_import(
    context: Context, user_id: UUID, import_id: UUID, *, include_accepted: bool
) -> None:
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        await delete_row(db, user, ImportRow, import_id)
        await delete_rows(db, user, MemorizationTestRow, MemorizationTestRow.import_id == import_id)
        for model in (ProgramRow, TopicRow):
            if include_accepted:
                await delete_rows(db, user, model, model.import_id == import_id)
            else:
                await db.execute(
                    sa.update(model)
                    .where(model.user_id == user_id, model.import_id == import_id)
                    .values(import_id=None, revision=user.allocate_revision())
                )
    await context.files.discard_paths([context.files.get_import_directory(user_id, import_id)])
