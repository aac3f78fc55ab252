"""Removes what a crash can leave behind: files without a row, and expired sign-in codes."""

import time
from pathlib import Path
from uuid import UUID

import sqlalchemy as sa
import structlog
from sqlalchemy.orm import Session

from saygist.clock import get_current_time
from saygist.database.accounts import SignInCodeRow, UserRow
from saygist.database.plan import ImportRow
from saygist.database.practice import PracticeSessionRow
from saygist.services.files import FileStore, remove_path
from saygist.services.worker.context import WorkerContext

logger = structlog.get_logger()


def _find_unreferenced_paths(db: Session, files: FileStore, user_id: UUID) -> list[Path]:
    user_directory = files.get_user_directory(user_id)
    if db.get(UserRow, user_id) is None:
        return [user_directory]
    session_ids = db.scalars(
        sa.select(PracticeSessionRow.id).where(
            PracticeSessionRow.user_id == user_id,
            PracticeSessionRow.recording_media_type.is_not(None),
        )
    )
    import_ids = db.scalars(sa.select(ImportRow.id).where(ImportRow.user_id == user_id))
    referenced_paths = {
        *(files.get_recording_path(user_id, session_id) for session_id in session_ids),
        *(files.get_import_directory(user_id, import_id) for import_id in import_ids),
    }
    return [path for path in user_directory.glob("*/*") if path not in referenced_paths]


def _remove_if_older(path: Path, modified_before: float) -> None:
    try:
        if path.stat().st_mtime < modified_before:
            remove_path(path)
            logger.info("orphan_removed", path=str(path))
    except FileNotFoundError:
        logger.debug("orphan_already_removed", path=str(path))
    except OSError as error:  # One path must not stop the sweep.
        logger.error("file_removal_failed", path=str(path), error=repr(error))


def sweep_orphans(context: WorkerContext) -> None:
    """Keeps a path that is newer than one interval, because its upload may be in progress."""
    modified_before = time.time() - context.settings.sweep_interval_seconds
    for path in context.files.staging_directory.glob("*"):
        _remove_if_older(path, modified_before)
    with context.database.autocommit() as db:
        db.execute(sa.delete(SignInCodeRow).where(SignInCodeRow.expires_at < get_current_time()))
        for user_directory in context.files.users_directory.glob("*-*-*-*-*"):
            for path in _find_unreferenced_paths(db, context.files, UUID(user_directory.name)):
                _remove_if_older(path, modified_before)
