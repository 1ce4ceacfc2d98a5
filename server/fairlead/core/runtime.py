import asyncio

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
        self.engine = create_database_engine(settings.database_url)
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.rate_limiter = RateLimiter(settings.redis_url)
        # Held while a scheduled task runs, so that shutdown can wait for it.
        self.task_lock = asyncio.Lock()
