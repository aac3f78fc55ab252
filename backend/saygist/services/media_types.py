"""The type of a stored file comes from its first bytes, never from the client."""

import re
from typing import NamedTuple

HEADER_BYTES = 1024
PDF_MEDIA_TYPE = "application/pdf"
UNKNOWN_MEDIA_TYPE = "application/octet-stream"


class FileFormat(NamedTuple):
    signature: bytes
    extension: str


AUDIO_MEDIA_TYPES = {
    "audio/wav": FileFormat(rb"RIFF.{4}WAVE", "wav"),
    "audio/mp4": FileFormat(rb".{4}ftyp", "m4a"),
    "audio/x-caf": FileFormat(rb"caff", "caf"),
    "audio/webm": FileFormat(rb"\x1a\x45\xdf\xa3", "webm"),
}
DOCUMENT_MEDIA_TYPES = {
    "image/jpeg": FileFormat(rb"\xff\xd8\xff", "jpg"),
    "image/png": FileFormat(rb"\x89PNG", "png"),
    "image/webp": FileFormat(rb"RIFF.{4}WEBP", "webp"),
    "image/heic": FileFormat(rb".{4}ftyp(hei|mif)", "heic"),
    PDF_MEDIA_TYPE: FileFormat(rb".*%PDF-", "pdf"),
    UNKNOWN_MEDIA_TYPE: FileFormat(rb"", "bin"),
}


def detect_media_type(header: bytes, candidates: dict[str, FileFormat]) -> str:
    for media_type, file_format in candidates.items():
        if re.match(file_format.signature, header, re.DOTALL):
            return media_type
    return UNKNOWN_MEDIA_TYPE
