import aiofiles.os
from fastapi.responses import FileResponse

from saygist.errors import NotFoundError
from saygist.services.files import StoredFile

BINARY_SCHEMA = {"type": "string", "format": "binary"}


def declare_binary_content(*media_types: str) -> dict[str, object]:
    """Builds the OpenAPI description of a binary request body or response."""
    return {"content": {media_type: {"schema": BINARY_SCHEMA} for media_type in media_types}}


async def build_file_response(stored_file: StoredFile) -> FileResponse:
    try:
        stat_result = await aiofiles.os.stat(stored_file.path)
    except FileNotFoundError as error:  # Deleted after its row was read, or absent from a backup.
        raise NotFoundError("That file is no longer stored.") from error
    return FileResponse(
        stored_file.path,
        stat_result=stat_result,
        media_type=stored_file.media_type,
        headers={"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"},
    )
