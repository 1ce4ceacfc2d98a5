from dataclasses import dataclass
from uuid import UUID

from limits import RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter

from fairlead.core.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window_minutes: int


class RateLimiter:
    """Counts in this process, or across processes when `redis_url` is set."""

    def __init__(self, redis_url: str | None) -> None:
        self.storage = (
            RedisStorage(f"async+{redis_url}", implementation="redispy") if redis_url else MemoryStorage()
        )
        self._strategy = FixedWindowRateLimiter(self.storage)

    async def enforce_limit(self, limit: RateLimit, key: str | UUID) -> None:
        """Count one use by `key`, and raise RateLimitedError when it exceeds `limit`."""
        window = RateLimitItemPerMinute(limit.max_count, limit.window_minutes)
        if not await self._strategy.hit(window, limit.name, str(key)):
            raise RateLimitedError(
                f"{limit.name} is limited to {limit.max_count} per {limit.window_minutes} minutes"
            )
