"""Limits are counted in Redis, so they hold across API processes."""

from uuid import UUID

from limits import RateLimitItemPerDay, RateLimitItemPerHour
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import Redis

from saygist.errors import QuotaExceededError, RateLimitedError
from saygist.settings import Settings


class RateLimiter:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        storage = RedisStorage(
            "redis://",  # The pool holds the address.
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:limits",
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]
        )
        self._limiter = FixedWindowRateLimiter(storage)

    async def consume_hourly_limit(self, name: str, key: str, limit: int) -> None:
        if not await self._limiter.hit(RateLimitItemPerHour(limit), name, key):
            raise RateLimitedError

    async def consume_daily_quota(self, name: str, key: UUID | str, quota: int) -> None:
        if not await self._limiter.hit(RateLimitItemPerDay(quota), name, str(key)):
            raise QuotaExceededError

    async def refund_limits(self, name: str, key: str, hourly_limit: int, daily_quota: int) -> None:
        for item in (RateLimitItemPerHour(hourly_limit), RateLimitItemPerDay(daily_quota)):
            await self._limiter.hit(item, name, key, cost=-1)
