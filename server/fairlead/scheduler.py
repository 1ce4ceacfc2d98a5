"""Runs the features' idempotent tasks. Any number of processes can run the scheduler at once."""

import asyncio
from collections.abc import AsyncIterator, Iterable
from contextlib import AsyncExitStack, asynccontextmanager
from datetime import UTC, datetime

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from fairlead.admin.dashboard import tasks as dashboard
from fairlead.auth import tasks as auth
from fairlead.contracts import tasks as contracts
from fairlead.core.runtime import Runtime
from fairlead.core.scheduling import Task
from fairlead.credentials import tasks as credentials
from fairlead.escrow import tasks as escrow
from fairlead.moderation import tasks as moderation
from fairlead.notifications import tasks as notifications
from fairlead.profiles import tasks as profiles
from fairlead.recommendations import tasks as recommendations
from fairlead.saved import tasks as saved

logger = structlog.get_logger()

NIGHTLY_HOUR_UTC = 2
SHUTDOWN_TIMEOUT_SECONDS = 10

# The tasks of a group run in order. Groups run independently, so a slow mail server delays no money timer.
FREQUENT_TASK_GROUPS = [
    [*auth.FREQUENT_TASKS, *escrow.FREQUENT_TASKS, *contracts.FREQUENT_TASKS],
    saved.FREQUENT_TASKS,
    notifications.FREQUENT_TASKS,
    [*profiles.FREQUENT_TASKS, *dashboard.FREQUENT_TASKS],
]
FREQUENT_TASKS = [task for tasks in FREQUENT_TASK_GROUPS for task in tasks]
NIGHTLY_TASKS = [
    *auth.NIGHTLY_TASKS,
    *credentials.NIGHTLY_TASKS,
    *escrow.NIGHTLY_TASKS,
    *moderation.NIGHTLY_TASKS,
    *recommendations.NIGHTLY_TASKS,
]


async def run_tasks(runtime: Runtime, tasks: Iterable[Task]) -> None:
    for task in tasks:
        try:
            async with runtime.task_locks[task]:
                await task(runtime)
        except Exception:
            logger.exception("scheduled task failed", task=task.__name__)


@asynccontextmanager
async def pause_tasks(runtime: Runtime) -> AsyncIterator[None]:
    """Wait for the running tasks, and let none start until the block ends."""
    async with AsyncExitStack() as locks:
        for task in dict.fromkeys([*FREQUENT_TASKS, *NIGHTLY_TASKS]):
            await locks.enter_async_context(runtime.task_locks[task])
        yield


def create_scheduler(runtime: Runtime, *, interval_seconds: float) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for tasks in FREQUENT_TASK_GROUPS:
        scheduler.add_job(run_tasks, "interval", args=[runtime, tasks], seconds=interval_seconds)
    # The nightly tasks also run at start-up, in case the server was down at the scheduled hour.
    scheduler.add_job(
        run_tasks,
        "cron",
        args=[runtime, NIGHTLY_TASKS],
        hour=NIGHTLY_HOUR_UTC,
        next_run_time=datetime.now(UTC),
    )
    return scheduler


async def stop_scheduler(runtime: Runtime, scheduler: AsyncIOScheduler) -> None:
    """Wait for the running tasks, then cancel any that remain: the next run resumes their work."""
    scheduler.pause()
    try:
        async with asyncio.timeout(SHUTDOWN_TIMEOUT_SECONDS), pause_tasks(runtime):
            logger.info("scheduled tasks finished")
    except TimeoutError:
        logger.warning("scheduled tasks cancelled")
    scheduler.shutdown()
