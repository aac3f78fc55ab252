from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import FileResponse
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile

from saygist.analysis.imports.contracts import MAX_PHOTO_COUNT
from saygist.routes.binary_content import BINARY_SCHEMA, build_file_response, declare_binary_content
from saygist.routes.dependencies import AppContext, CurrentUser
from saygist.routes.error_responses import declare_errors
from saygist.schemas.imports import (
    AcceptedImport,
    Import,
    ImportEdits,
    ImportFields,
    ImportRebuild,
    ImportSummary,
)
from saygist.services import import_acceptance, import_uploads, imports
from saygist.services.files import CHUNK_BYTES
from saygist.services.media_types import DOCUMENT_MEDIA_TYPES

router = APIRouter(prefix="/imports", tags=["imports"], responses=declare_errors(401, 404))

ImportId = Annotated[UUID, Path(alias="importId")]

MAX_FORM_PART_COUNT = 3 * MAX_PHOTO_COUNT

# FastAPI parses a declared form before it authenticates, so `create_import` parses its own.
UPLOAD_SCHEMA = {
    "type": "object",
    "required": ["id", "files"],
    "properties": {
        "id": {"type": "string", "format": "uuid"},
        "files": {
            "type": "array",
            "items": BINARY_SCHEMA,
            "minItems": 1,
            "maxItems": MAX_PHOTO_COUNT,
        },
        "deviceTexts": {
            "type": "array",
            "items": {"type": "string"},
            "description": "The phone's reading of each file, in order; empty where it has none",
        },
    },
}


def _parse_fields(form: FormData) -> ImportFields:
    try:
        return ImportFields.model_validate(
            {"id": form.get("id"), "deviceTexts": form.getlist("deviceTexts")}
        )
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


async def _read_chunks(upload: UploadFile) -> AsyncIterator[bytes]:
    while chunk := await upload.read(CHUNK_BYTES):
        yield chunk


@router.post(
    "",
    responses=declare_errors(410, 429),
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}},
        }
    },
)
async def create_import(context: AppContext, user: CurrentUser, request: Request) -> Import:
    """Stores one PDF or up to 20 photos and starts the analysis. Idempotent for one `id`."""
    async with request.form(max_files=MAX_FORM_PART_COUNT, max_fields=MAX_FORM_PART_COUNT) as form:
        files = [
            _read_chunks(part) for part in form.getlist("files") if isinstance(part, UploadFile)
        ]
        return await import_uploads.create_import(context, user.id, _parse_fields(form), files)


@router.get("")
async def list_imports(context: AppContext, user: CurrentUser) -> list[ImportSummary]:
    """Returns the newest import first."""
    return await imports.list_imports(context, user.id)


@router.get("/{importId}", responses=declare_errors(410))
async def get_import(context: AppContext, user: CurrentUser, import_id: ImportId) -> Import:
    return await imports.get_import(context, user.id, import_id)


@router.get(
    "/{importId}/files/{fileIndex}",
    response_class=FileResponse,
    responses=declare_errors(410) | {200: declare_binary_content(*DOCUMENT_MEDIA_TYPES)},
)
async def get_import_file(
    context: AppContext,
    user: CurrentUser,
    import_id: ImportId,
    file_index: Annotated[int, Path(alias="fileIndex", ge=0)],
) -> FileResponse:
    return await build_file_response(
        await imports.get_file(context, user.id, import_id, file_index)
    )


@router.post("/{importId}/retry", responses=declare_errors(410, 429))
async def retry_import(context: AppContext, user: CurrentUser, import_id: ImportId) -> Import:
    """Restarts a failed import. An import in any other status is returned unchanged."""
    return await imports.retry_import(context, user.id, import_id)


@router.post("/{importId}/rebuild", responses=declare_errors(409, 410, 429))
async def rebuild_import(
    context: AppContext, user: CurrentUser, import_id: ImportId, body: ImportRebuild
) -> Import:
    """Builds a new proposal from the text without reading the pages, and waits a few seconds."""
    return await imports.rebuild_import(context, user.id, import_id, body)


@router.post("/{importId}/accept", responses=declare_errors(409, 410))
async def accept_import(
    context: AppContext, user: CurrentUser, import_id: ImportId, body: ImportEdits
) -> AcceptedImport:
    """Saves the proposal to the plan once. A repeated request returns the first result."""
    return await import_acceptance.accept_import(context, user.id, import_id, body)


@router.delete("/{importId}", status_code=204)
async def delete_import(
    context: AppContext,
    user: CurrentUser,
    import_id: ImportId,
    include_accepted: Annotated[bool, Query(alias="includeAccepted")] = False,
) -> None:
    """Idempotent. Removes the files, text and test; `includeAccepted` adds the program or topic."""
    await imports.delete_import(context, user.id, import_id, include_accepted=include_accepted)
