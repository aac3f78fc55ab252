"""The connections and implementations that the API's services use."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

import kombu.exceptions
import sqlalchemy as sa
from redis import ConnectionError as RedisConnectionError
from redis import RedisError
from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from saygist.database.connections import AsyncDatabase
from saygist.services.files import FileStore
from saygist.services.id_tokens import IdTokenVerifier
from saygist.services.job_events import JobEvents
from saygist.services.job_queue import REDIS_OPTIONS, JobQueue
from saygist.services.purchases import PurchaseVerifier
from saygist.services.rate_limits import RateLimiter
from saygist.settings import Settings

REDIS_POOL_TIMEOUT_SECONDS = 2
CANCELLATION_INTERVAL_SECONDS = 0.1

# Failures of PostgreSQL, Redis, the network or the file directory, which a retry can resolve.
INFRASTRUCTURE_ERRORS: tuple[type[Exception], ...] = (
    sa.exc.OperationalError,
    sa.exc.InterfaceError,
    sa.exc.TimeoutError,
    kombu.exceptions.OperationalError,
    RedisError,
    OSError,
)


@dataclass(frozen=True)
class ApiServices:
    """What an entry point chooses."""

    purchase_verifier: PurchaseVerifier
    is_transcription_available: bool


@dataclass(frozen=True)
class Context:
    settings: Settings
    services: ApiServices
    database: AsyncDatabase
    redis: Redis
    files: FileStore
    rate_limiter: RateLimiter
    job_queue: JobQueue
    job_events: JobEvents
    id_token_verifier: IdTokenVerifier

    async def check_dependencies(self) -> None:
        async with self.database.autocommit() as db:
            await db.execute(sa.select(1))
        await self.redis.ping()
        async with self.files.create_staging_directory():
            pass


async def _cancel_task(task: asyncio.Task[None]) -> None:
    """Repeats the cancellation, which `asyncio.wait_for` in redis-py can discard on Python 3.11."""
    while task.cancel():
        await asyncio.wait([task], timeout=CANCELLATION_INTERVAL_SECONDS)


@asynccontextmanager
async def open_context(settings: Settings, services: ApiServices) -> AsyncIterator[Context]:
    redis = Redis.from_pool(
        BlockingConnectionPool.from_url(
            settings.redis_url,
            timeout=REDIS_POOL_TIMEOUT_SECONDS,
            # The retry replaces a pooled connection that a restart of Redis has closed.
            retry=Retry(NoBackoff(), retries=1, supported_errors=(RedisConnectionError,)),
            **REDIS_OPTIONS,
        )
    )
    context = Context(
        settings=settings,
        services=services,
        database=AsyncDatabase(settings),
        redis=redis,
        files=FileStore(settings.file_directory),
        rate_limiter=RateLimiter(settings, redis),
        job_queue=JobQueue(settings),
        job_events=JobEvents(settings, redis),
        id_token_verifier=IdTokenVerifier(settings.identity_providers),
    )
    listener = asyncio.create_task(context.job_events.listen())
    try:
        yield context
    finally:
        await _cancel_task(listener)
        await redis.aclose()
        await context.database.engine.dispose()
