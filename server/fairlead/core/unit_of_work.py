from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from fairlead.core.rate_limits import RateLimit
from fairlead.core.runtime import Runtime
from fairlead.core.schemas import ApiModel

logger = structlog.get_logger()

Callback = Callable[[], Awaitable[object]]


class UnitOfWork:
    """One database transaction, its timestamp, and the side effects that depend on its outcome."""

    def __init__(self, runtime: Runtime, session: AsyncSession) -> None:
        self.runtime = runtime
        self.session = session
        self.now = runtime.clock.now()
        self.commit_callbacks: list[Callback] = []
        self.rollback_callbacks: list[Callback] = []

    def run_after_commit(self, callback: Callback) -> None:
        self.commit_callbacks.append(callback)

    def run_after_rollback(self, callback: Callback) -> None:
        self.rollback_callbacks.append(callback)

    def emit_event(self, user_ids: Iterable[UUID], event: str, payload: ApiModel) -> None:
        """Send the socket `event` to every device of `user_ids` after the commit."""
        realtime = self.runtime.providers.realtime
        self.run_after_commit(
            partial(realtime.emit_event, list(user_ids), event, payload.model_dump(mode="json"))
        )

    async def enforce_rate_limit(self, limit: RateLimit, key: str | UUID) -> None:
        await self.runtime.rate_limiter.enforce_limit(limit, key)


async def run_callbacks(callbacks: list[Callback]) -> None:
    """Log a failed callback and continue: it cannot change the transaction's outcome."""
    for callback in callbacks:
        try:
            await callback()
        except Exception:
            logger.exception("transaction callback failed")


@asynccontextmanager
async def begin_unit_of_work(runtime: Runtime) -> AsyncIterator[UnitOfWork]:
    """Commit when the block ends, or roll back when it raises."""
    async with runtime.create_session() as session:
        uow = UnitOfWork(runtime, session)
        try:
            yield uow
        except Exception:
            await run_callbacks(uow.rollback_callbacks)
            raise
        await session.commit()
    await run_callbacks(uow.commit_callbacks)
