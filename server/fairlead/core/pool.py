import asyncio
from typing import Any

from sqlalchemy import AsyncAdaptedQueuePool, PoolProxiedConnection
from sqlalchemy.util import await_


class FairPool(AsyncAdaptedQueuePool):
    """Hands out connections in order of arrival.

    In the base class, a new request can take a released connection before a waiting one wakes up,
    so under load some requests starve until they time out.
    """

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self._checkout_lock = asyncio.Lock()

    def connect(self) -> PoolProxiedConnection:
        await_(self._acquire_checkout_lock())
        try:
            return super().connect()
        finally:
            self._checkout_lock.release()

    async def _acquire_checkout_lock(self) -> None:
        async with asyncio.timeout(self.timeout()):
            await self._checkout_lock.acquire()
