"""A worker publishes the id of each job that it changes, which wakes the requests waiting on it."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import structlog
from redis import RedisError
from redis.asyncio import Redis

from saygist.settings import Settings

RECONNECT_DELAY_SECONDS = 1
READ_TIMEOUT_SECONDS = 30

logger = structlog.get_logger()


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:job_events"


class JobEvents:
    """One Redis subscription serves every waiting request of the process."""

    def __init__(self, settings: Settings, redis: Redis) -> None:
        self._channel_name = get_channel_name(settings)
        self._redis = redis
        self._events_by_job_id: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def subscribe(self, job_id: UUID) -> Iterator[asyncio.Event]:
        event = asyncio.Event()
        events = self._events_by_job_id[str(job_id)]
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_job_id[str(job_id)]

    async def listen(self) -> None:
        while True:
            try:
                await self._dispatch_messages()
            except RedisError as error:
                logger.warning("job_events_disconnected", error=repr(error))
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_messages(self) -> None:
        async with self._redis.pubsub(ignore_subscribe_messages=True) as subscription:
            await subscription.subscribe(self._channel_name)
            while True:
                if message := await subscription.get_message(timeout=READ_TIMEOUT_SECONDS):
                    for event in self._events_by_job_id.get(message["data"].decode(), ()):
                        event.set()
