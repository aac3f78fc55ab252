"""The API's side of a job: queue its row, send its message, and wait for its result."""

import asyncio
import math
import time
from collections.abc import AsyncGenerator, Awaitable, Callable
from contextlib import suppress
from typing import Protocol, TypeVar
from uuid import UUID

from saygist.database.base import JobRow
from saygist.schemas.jobs import JobKind, JobStatus
from saygist.services.context import Context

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


async def watch_job(
    context: Context,
    job_id: UUID,
    load_resource: Callable[[], Awaitable[ResourceT]],
    timeout_seconds: float = math.inf,
) -> AsyncGenerator[ResourceT]:
    """Yields the resource at once and after each possible change, until the job has finished.

    No database connection is held between two reads.
    """
    deadline = time.monotonic() + timeout_seconds
    with context.job_events.subscribe(job_id) as changed:
        while True:
            changed.clear()
            resource = await load_resource()
            yield resource
            remaining_seconds = deadline - time.monotonic()
            if not resource.is_pending or remaining_seconds <= 0:
                return
            with suppress(TimeoutError):  # The next iteration reads the row in either case.
                async with asyncio.timeout(min(remaining_seconds, POLL_INTERVAL_SECONDS)):
                    await changed.wait()


async def wait_for_job(
    context: Context,
    job_id: UUID,
    load_resource: Callable[[], Awaitable[ResourceT]],
    timeout_seconds: float,
) -> ResourceT:
    """Returns the resource when its job has finished, or in its current status at the timeout."""
    updates = watch_job(context, job_id, load_resource, timeout_seconds)
    return [resource async for resource in updates][-1]
