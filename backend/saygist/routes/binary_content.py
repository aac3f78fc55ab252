from fastapi.responses import FileResponse

from saygist.services.files import StoredFile

BINARY_SCHEMA = {"type": "string", "format": "binary"}


def declare_binary_content(*media_types: str) -> dict[str, object]:
    """Builds the OpenAPI description of a binary request body or response."""
    return {"content": {media_type: {"schema": BINARY_SCHEMA} for media_type in media_types}}


def build_file_response(stored_file: StoredFile) -> FileResponse:
    return FileResponse(
        stored_file.path,
        media_type=stored_file.media_type,
        headers={"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"},
    )
