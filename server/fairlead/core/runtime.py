import asyncio
from collections import defaultdict
from contextlib import AsyncExitStack

from sqlalchemy.ext.asyncio import async_sessionmaker

from fairlead.core.clock import Clock
from fairlead.core.database import create_database_engine
from fairlead.core.rate_limits import RateLimiter
from fairlead.core.serial_executor import SerialExecutor
from fairlead.core.settings import Settings
from fairlead.providers.protocols import Providers

# A waiting upload holds a database connection, so this is about half of the default pool.
MAX_PENDING_UPLOADS = 8


class Runtime:
    """The resources that last as long as the server process."""

    def __init__(self, settings: Settings, providers: Providers, clock: Clock) -> None:
        self.settings = settings
        self.providers = providers
        self.clock = clock
        self.engine = create_database_engine(
            settings.database_url,
            pool_size=settings.database_pool_size,
            timeout_seconds=settings.database_timeout_seconds,
        )
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.rate_limiter = RateLimiter(settings.redis_url)
        # Decoding one 100-megapixel image takes up to 1 GB.
        self.upload_executor = SerialExecutor("upload", max_pending_count=MAX_PENDING_UPLOADS)
        # One lock per scheduled task, held while it runs, so that shutdown can wait for it.
        self.task_locks: defaultdict[object, asyncio.Lock] = defaultdict(asyncio.Lock)
        # Closed at shutdown, after the last request and task.
        self.exit_stack = AsyncExitStack()
        self.exit_stack.push_async_callback(self.engine.dispose)
