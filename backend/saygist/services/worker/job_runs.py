"""The worker's side of a job: claim its row, keep its heartbeat, and write its outcome."""

import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID, uuid4

import sqlalchemy as sa
import structlog
from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy.orm import Session

from saygist.analysis.errors import AnalysisError
from saygist.clock import get_current_time
from saygist.database.accounts import UserRow, select_locked_user
from saygist.database.base import JobRow
from saygist.errors import ErrorCode
from saygist.schemas.jobs import JobError, JobStatus
from saygist.services.worker.context import WorkerContext

HEARTBEATS_PER_STALE_PERIOD = 4
TIMEOUT_ERROR = JobError(code="timeout", message="That took too long. Please try again.")
INTERNAL_ERROR = JobError(
    code=ErrorCode.INTERNAL_ERROR, message="Something went wrong on our side. Please try again."
)

JobT = TypeVar("JobT", bound=JobRow)

logger = structlog.get_logger()


class RunCancelledError(Exception):
    """The job's row was deleted or queued again after this run claimed it."""


@dataclass(frozen=True)
class JobUpdate(Generic[JobT]):
    db: Session
    user: UserRow
    job: JobT


@dataclass(frozen=True)
class JobRun(Generic[JobT]):
    """`job` is the row as it was claimed. It is changed only through `update` and `finish`."""

    context: WorkerContext
    job: JobT

    def _is_current_run(self) -> sa.ColumnElement[bool]:
        model = type(self.job)
        return sa.and_(model.id == self.job.id, model.run_id == self.job.run_id)

    @contextmanager
    def update(self) -> Iterator[JobUpdate[JobT]]:
        """Opens a transaction that has locked the user and the job, and publishes its commit."""
        with self.context.database.begin() as db:
            user = db.scalar(select_locked_user(self.job.user_id))
            job = db.scalar(
                sa.select(type(self.job)).where(self._is_current_run()).with_for_update()
            )
            if user is None or job is None:
                raise RunCancelledError
            yield JobUpdate(db, user, job)
        self.context.publish_job_event(self.job.id)

    @contextmanager
    def finish(self, error: JobError | None = None) -> Iterator[JobUpdate[JobT]]:
        with self.update() as update:
            update.job.job_status = JobStatus.FAILED if error else JobStatus.READY
            update.job.error = error
            yield update

    def fail(self, error: JobError) -> None:
        with self.finish(error):
            logger.warning("job_failed", code=error.code)

    @contextmanager
    def keep_heartbeat(self) -> Iterator[None]:
        is_stopped = threading.Event()
        threading.Thread(target=self._write_heartbeats, args=(is_stopped,), daemon=True).start()
        try:
            yield
        finally:
            is_stopped.set()

    def _write_heartbeats(self, is_stopped: threading.Event) -> None:
        interval_seconds = self.context.settings.job_stale_seconds / HEARTBEATS_PER_STALE_PERIOD
        statement = sa.update(type(self.job)).where(self._is_current_run())
        while not is_stopped.wait(interval_seconds):
            try:
                with self.context.database.autocommit() as db:
                    db.execute(statement.values(heartbeat_at=get_current_time()))
            except sa.exc.OperationalError as error:
                logger.warning("heartbeat_failed", error=repr(error))


def _claim_job(context: WorkerContext, model: type[JobT], job_id: UUID) -> JobT | None:
    with context.database.autocommit() as db:
        return db.scalar(
            sa.update(model)
            .where(model.id == job_id, model.job_status == JobStatus.QUEUED)
            .values(
                job_status=JobStatus.RUNNING,
                run_id=uuid4(),
                run_count=model.run_count + 1,
                heartbeat_at=get_current_time(),
            )
            .returning(model)
        )


def _execute_run(run: JobRun[JobT], execute: Callable[[JobRun[JobT]], None]) -> None:
    try:
        with run.keep_heartbeat():
            execute(run)
    except AnalysisError as error:
        run.fail(JobError(code=error.code, message=error.message))
    except SoftTimeLimitExceeded:
        run.fail(TIMEOUT_ERROR)
    except (RunCancelledError, sa.exc.OperationalError):
        raise  # After a database failure the row becomes stale, and is then queued again.
    except Exception:
        logger.exception("job_crashed")
        run.fail(INTERNAL_ERROR)


def run_job(
    context: WorkerContext,
    model: type[JobT],
    job_id: UUID,
    execute: Callable[[JobRun[JobT]], None],
) -> None:
    """Does nothing unless the row is queued. `execute` must end with `JobRun.finish`."""
    job = _claim_job(context, model, job_id)
    if job is None:
        return
    with structlog.contextvars.bound_contextvars(
        job_table=model.__tablename__, job_id=str(job_id), user_id=str(job.user_id)
    ):
        try:
            _execute_run(JobRun(context, job), execute)
        except RunCancelledError:
            logger.info("job_cancelled")
