"""The file directory that all API and worker processes share.

An upload is written under `staging/`, and is moved to `users/<user id>/` inside the transaction
that records it. A file is removed after its row. So a crash can leave a file without a row, which
the periodic sweep removes, but never a row without its file.
"""

import asyncio
import os
import shutil
from collections.abc import AsyncIterable, AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
import structlog

from saygist.errors import TooLargeError
from saygist.services.media_types import HEADER_BYTES

CHUNK_BYTES = 1024 * 1024
RECORDINGS_DIRECTORY_NAME = "recordings"
IMPORTS_DIRECTORY_NAME = "imports"

logger = structlog.get_logger()


@dataclass(frozen=True)
class StoredFile:
    path: Path
    media_type: str


def remove_path(path: Path) -> None:
    with suppress(FileNotFoundError):  # The path is already absent.
        if path.is_dir():
            shutil.rmtree(path)
        else:
            path.unlink()


async def write_file(path: Path, chunks: AsyncIterable[bytes], max_bytes: int) -> bytes:
    """Writes `chunks` to disk and returns the first `HEADER_BYTES` bytes."""
    header = b""
    size = 0
    async with aiofiles.open(path, "wb") as file:
        async for chunk in chunks:
            size += len(chunk)
            if size > max_bytes:
                raise TooLargeError(f"That file is over the {max_bytes // 2**20} MB limit.")
            header += chunk[: HEADER_BYTES - len(header)]
            await file.write(chunk)
        await file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())
    return header


def _replace_path(source: Path, destination: Path) -> None:
    destination.parent.mkdir(parents=True, exist_ok=True)
    if destination.is_dir():  # An orphan of an upload whose transaction did not commit.
        shutil.rmtree(destination)
    source.replace(destination)
    # The new name must reach the disk before the row that refers to it commits.
    descriptor = os.open(destination.parent, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def move_path(source: Path, destination: Path) -> None:
    await asyncio.to_thread(_replace_path, source, destination)


def _discard_paths(paths: list[Path]) -> None:
    for path in paths:
        try:
            remove_path(path)
        except OSError as error:
            logger.error("file_removal_failed", path=str(path), error=repr(error))


class FileStore:
    def __init__(self, directory: Path) -> None:
        self.staging_directory = directory / "staging"
        self.users_directory = directory / "users"

    def get_user_directory(self, user_id: UUID) -> Path:
        return self.users_directory / str(user_id)

    def get_recording_path(self, user_id: UUID, session_id: UUID) -> Path:
        return self.get_user_directory(user_id) / RECORDINGS_DIRECTORY_NAME / str(session_id)

    def get_import_directory(self, user_id: UUID, import_id: UUID) -> Path:
        return self.get_user_directory(user_id) / IMPORTS_DIRECTORY_NAME / str(import_id)

    def get_import_path(self, user_id: UUID, import_id: UUID, file_index: int) -> Path:
        return self.get_import_directory(user_id, import_id) / str(file_index)

    @asynccontextmanager
    async def create_staging_directory(self) -> AsyncIterator[Path]:
        directory = self.staging_directory / str(uuid4())
        await aiofiles.os.makedirs(directory)
        try:
            yield directory
        finally:
            await self.discard_paths([directory])

    async def discard_paths(self, paths: list[Path]) -> None:
        """Removes files that no row refers to. After a failure the periodic sweep removes them."""
        await asyncio.to_thread(_discard_paths, paths)
