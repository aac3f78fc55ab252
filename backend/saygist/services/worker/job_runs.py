"""The worker's side of a job: claim its row, keep its heartbeat, and write its outcome."""

import threading
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache
from typing import Generic, TypeVar
from uuid import UUID

import sqlalchemy as sa
import structlog
from celery.exceptions import SoftTimeLimitExceeded

from saygist.analysis.errors import AnalysisError
from saygist.database.accounts import select_locked_user
from saygist.database.base import JobRow, OwnedRow
from saygist.errors import ErrorCode
from saygist.schemas.jobs import JobError, JobStatus
from saygist.services.worker.context import WorkerContext

HEARTBEATS_PER_STALE_PERIOD = 4
TIMEOUT_ERROR = JobError(code="timeout", message="That took too long. Please try again.")
INTERNAL_ERROR = JobError(
    code=ErrorCode.INTERNAL_ERROR, message="Something went wrong on our side. Please try again."
)

# A claim that a database crash loses leaves the row queued, which recovery sends again.
SKIP_COMMIT_FLUSH = sa.text("set_config('synchronous_commit', 'off', true) = 'off'")

JobT = TypeVar("JobT", bound=JobRow)

logger = structlog.get_logger()


class RunCancelledError(Exception):
    """The job's row was deleted or queued again after this run claimed it."""


def is_current_run(model: type[JobRow]) -> sa.ColumnElement[bool]:
    """Takes its parameters from `JobRun.key`."""
    return sa.and_(model.id == sa.bindparam("job_id"), model.run_id == sa.bindparam("job_run_id"))


@cache
def _build_update_statement(model: type[JobRow]) -> sa.Update:
    """Sets the columns that its parameters name."""
    return sa.update(model).where(is_current_run(model))


@cache
def _build_claim_statement(model: type[JobRow]) -> sa.Executable:
    return (
        sa.update(model)
        .where(model.id == sa.bindparam("job_id"), model.job_status == JobStatus.QUEUED)
        .where(SKIP_COMMIT_FLUSH)
        .values(
            job_status=JobStatus.RUNNING,
            run_id=sa.func.gen_random_uuid(),
            run_count=model.run_count + 1,
            heartbeat_at=sa.func.now(),
        )
        .returning(*model.__table__.columns)
    )


@dataclass(frozen=True)
class JobRun(Generic[JobT]):
    """`job` is the row as it was claimed. A write raises `RunCancelledError` or is published."""

    context: WorkerContext
    job: JobT

    @property
    def key(self) -> dict[str, object]:
        return {"job_id": self.job.id, "job_run_id": self.job.run_id}

    def write(self, statement: sa.Update, **parameters: object) -> None:
        """`statement` must change a row only when `is_current_run` holds."""
        with self.context.database.engine.connect() as connection:
            if connection.execute(statement, self.key | parameters).rowcount == 0:
                raise RunCancelledError
        self.context.publish_job_event(self.job.id)

    def update(self, **values: object) -> None:
        self.write(_build_update_statement(type(self.job)), **values)

    def finish(self, **values: object) -> None:
        self.update(job_status=JobStatus.READY, **values)

    def finish_with_rows(self, new_rows: Sequence[OwnedRow], **values: object) -> None:
        """Like `finish`, and inserts `new_rows` in the same transaction."""
        parameters = {**self.key, "job_status": JobStatus.READY, **values}
        with self.context.database.begin() as db:
            db.execute(select_locked_user(self.job.user_id))
            statement = _build_update_statement(type(self.job))
            if db.connection().execute(statement, parameters).rowcount == 0:
                raise RunCancelledError
            db.add_all(new_rows)
        self.context.publish_job_event(self.job.id)

    def fail(self, error: JobError, **values: object) -> None:
        self.update(job_status=JobStatus.FAILED, error=error, **values)

    @contextmanager
    def keep_heartbeat(self) -> Iterator[None]:
        is_stopped = threading.Event()
        self.context.heartbeat_executor.submit(self._write_heartbeats, is_stopped)
        try:
            yield
        finally:
            is_stopped.set()

    def _write_heartbeats(self, is_stopped: threading.Event) -> None:
        interval_seconds = self.context.settings.job_stale_seconds / HEARTBEATS_PER_STALE_PERIOD
        statement = _build_update_statement(type(self.job))
        while not is_stopped.wait(interval_seconds):
            try:
                with self.context.database.engine.connect() as connection:
                    connection.execute(statement.values(heartbeat_at=sa.func.now()), self.key)
            except sa.exc.OperationalError as error:
                logger.warning("heartbeat_failed", error=repr(error))


def _execute_run(run: JobRun[JobT], execute: Callable[[JobRun[JobT]], None]) -> None:
    try:
        with run.keep_heartbeat():
            execute(run)
    except AnalysisError as error:
        logger.warning("job_failed", code=error.code)
        run.fail(JobError(code=error.code, message=error.message))
    except SoftTimeLimitExceeded:
        logger.warning("job_failed", code=TIMEOUT_ERROR.code)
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
    """Does nothing unless the row is queued. `execute` must write a final status."""
    with context.database.engine.connect() as connection:
        row = connection.execute(_build_claim_statement(model), {"job_id": job_id}).first()
    if row is None:
        return
    job = model(**row._asdict())
    with structlog.contextvars.bound_contextvars(
        job_table=model.__tablename__, job_id=str(job_id), user_id=str(job.user_id)
    ):
        try:
            _execute_run(JobRun(context, job), execute)
        except RunCancelledError:
            logger.info("job_cancelled")
