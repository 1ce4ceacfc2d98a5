import asyncio
from contextlib import AsyncExitStack

from sqlalchemy.ext.asyncio import async_sessionmaker

from fairlead.core.clock import Clock
from fairlead.core.database import create_database_engine
from fairlead.core.rate_limits import RateLimiter
from fairlead.core.settings import Settings
from fairlead.providers.protocols import Providers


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
        # Held while a scheduled task runs, so that shutdown can wait for it.
        self.task_lock = asyncio.Lock()
        # Closed at shutdown, after the last request and task.
        self.exit_stack = AsyncExitStack()
        self.exit_stack.push_async_callback(self.engine.dispose)
