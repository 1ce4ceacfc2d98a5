from dataclasses import dataclass
from typing import Any
from uuid import UUID

from limits import RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter

from fairlead.core.errors import RateLimitedError
from fairlead.core.redis import create_redis_pool


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window_minutes: int


def create_redis_storage(redis_url: str) -> RedisStorage:
    # limits documents connection_pool, but annotates its options as scalars.
    pool: Any = create_redis_pool(redis_url)
    return RedisStorage("async+redis://", implementation="redispy", connection_pool=pool)


class RateLimiter:
    """Counts in this process, or across processes when `redis_url` is set."""

    def __init__(self, redis_url: str | None) -> None:
        self.storage = create_redis_storage(redis_url) if redis_url else MemoryStorage()
        self._strategy = FixedWindowRateLimiter(self.storage)

    async def enforce_limit(self, limit: RateLimit, key: str | UUID) -> None:
        """Count one use by `key`, and raise RateLimitedError when it exceeds `limit`."""
        window = RateLimitItemPerMinute(limit.max_count, limit.window_minutes)
        if not await self._strategy.hit(window, limit.name, str(key)):
            raise RateLimitedError(
                f"{limit.name} is limited to {limit.max_count} per {limit.window_minutes} minutes"
            )
