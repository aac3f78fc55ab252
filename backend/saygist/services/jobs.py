"""The API's side of a job: queue its row, send its message, and wait for its result."""

import asyncio
import time
from collections.abc import AsyncGenerator, Awaitable, Callable
from contextlib import suppress
from functools import cache
from typing import Protocol, TypeVar
from uuid import UUID

import sqlalchemy as sa
from redis import RedisError
from sqlalchemy.dialects.postgresql import insert

from saygist.database.base import JobRow, build_queued_job_values
from saygist.errors import DeletedError, QuotaExceededError
from saygist.schemas.jobs import JobKind, JobStatus
from saygist.services.context import Context
from saygist.services.job_queue import JOB_MODELS

# Only a lost event makes a request wait this long before it reads the row again.
POLL_INTERVAL_SECONDS = 2


class JobResource(Protocol):
    @property
    def is_pending(self) -> bool: ...


ResourceT = TypeVar("ResourceT", bound=JobResource)


async def consume_quota(context: Context, kind: JobKind, user_id: UUID) -> None:
    quota = {
        JobKind.SCORE: context.settings.daily_score_quota,
        JobKind.TRANSCRIPTION: context.settings.daily_transcription_quota,
        JobKind.GOAL: context.settings.daily_goal_quota,
        JobKind.IMPORT: context.settings.daily_import_quota,
    }[kind]
    await context.rate_limiter.consume_daily_quota(kind, user_id, quota)


async def queue_job(context: Context, kind: JobKind, job: JobRow) -> None:
    """Consumes the owner's quota and queues the row. Call `send_job` after the commit."""
    await consume_quota(context, kind, job.user_id)
    job.reset_job()


async def send_job(context: Context, kind: JobKind, job: JobRow) -> None:
    if job.job_status is JobStatus.QUEUED:
        await asyncio.to_thread(context.job_queue.send_job, kind, job.id)


@cache
def _build_upsert_statement(kind: JobKind, column_names: tuple[str, ...]) -> sa.Executable:
    model = JOB_MODELS[kind]
    statement = insert(model)
    return statement.on_conflict_do_update(
        index_elements=[model.id],
        set_={name: statement.excluded[name] for name in column_names},
        where=(model.job_status == JobStatus.FAILED)
        & (model.user_id == statement.excluded.user_id),
    ).execution_options(preserve_rowcount=True)


async def start_job(
    context: Context, kind: JobKind, user_id: UUID, job_id: UUID, **inputs: object
) -> bool:
    """Inserts a job or queues a failed one again, and sends it. It is atomic, so it needs no lock.

    Returns False, and consumes no quota, when the job has already been started.
    """
    values = build_queued_job_values() | inputs
    statement = _build_upsert_statement(kind, tuple(values))
    try:
        async with context.database.engine.connect() as connection:
            result = await connection.execute(
                statement, values | {"id": job_id, "user_id": user_id}
            )
    except sa.exc.IntegrityError as error:  # The session or the user has been deleted.
        raise DeletedError from error
    if result.rowcount == 0:
        return False
    try:
        await consume_quota(context, kind, user_id)
    except (QuotaExceededError, RedisError):  # A refused job must not be left for recovery to run.
        await _delete_job(context, kind, job_id)
        raise
    await asyncio.to_thread(context.job_queue.send_job, kind, job_id)
    return True


async def _delete_job(context: Context, kind: JobKind, job_id: UUID) -> None:
    model = JOB_MODELS[kind]
    async with context.database.engine.connect() as connection:
        await connection.execute(sa.delete(model).where(model.id == job_id))


async def _wait_for_change(changed: asyncio.Event, timeout_seconds: float) -> None:
    with suppress(TimeoutError):  # The caller reads the row in either case.
        async with asyncio.timeout(min(timeout_seconds, POLL_INTERVAL_SECONDS)):
            await changed.wait()
    changed.clear()


async def watch_job(
    context: Context, job_id: UUID, load_resource: Callable[[], Awaitable[ResourceT]]
) -> AsyncGenerator[ResourceT]:
    """Yields the resource at once and after each possible change, until the job has finished."""
    with context.job_events.subscribe(job_id) as changed:
        while True:
            resource = await load_resource()
            yield resource
            if not resource.is_pending:
                return
            await _wait_for_change(changed, POLL_INTERVAL_SECONDS)


async def wait_for_job(
    context: Context,
    job_id: UUID,
    load_resource: Callable[[], Awaitable[ResourceT]],
    timeout_seconds: float,
    start: Callable[[], Awaitable[bool]] | None = None,
) -> ResourceT:
    """Returns the resource when its job has finished, or in its current status at the timeout.

    `start` returns whether it queued the job. It runs after the subscription, so the first
    read can wait for the worker's event. No database connection is held between two reads.
    """
    deadline = time.monotonic() + timeout_seconds
    with context.job_events.subscribe(job_id) as changed:
        if start and await start():
            await _wait_for_change(changed, timeout_seconds)
        while (resource := await load_resource()).is_pending and time.monotonic() < deadline:
            await _wait_for_change(changed, deadline - time.monotonic())
        return resource
