from redis.asyncio import BlockingConnectionPool

POOL_TIMEOUT_SECONDS = 5


def create_redis_pool(redis_url: str) -> BlockingConnectionPool:
    """Return a pool that queues a burst of callers. The default pool fails them."""
    return BlockingConnectionPool.from_url(redis_url, timeout=POOL_TIMEOUT_SECONDS)
