"""Runs the features' idempotent tasks. Any number of processes can run the scheduler at once."""

from collections.abc import Iterable
from datetime import UTC, datetime

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from fairlead.auth import tasks as auth
from fairlead.contracts import tasks as contracts
from fairlead.core.runtime import Runtime
from fairlead.core.scheduling import Task
from fairlead.credentials import tasks as credentials
from fairlead.escrow import tasks as escrow
from fairlead.notifications import tasks as notifications
from fairlead.recommendations import tasks as recommendations
from fairlead.saved import tasks as saved

logger = structlog.get_logger()

NIGHTLY_HOUR_UTC = 2

# Escrow follows contracts, whose timers create transactions. Notices go out last.
FREQUENT_TASKS = [
    *contracts.FREQUENT_TASKS,
    *saved.FREQUENT_TASKS,
    *escrow.FREQUENT_TASKS,
    *notifications.FREQUENT_TASKS,
]
NIGHTLY_TASKS = [
    *auth.NIGHTLY_TASKS,
    *credentials.NIGHTLY_TASKS,
    *escrow.NIGHTLY_TASKS,
    *recommendations.NIGHTLY_TASKS,
]


async def run_tasks(runtime: Runtime, tasks: Iterable[Task]) -> None:
    for task in tasks:
        try:
            async with runtime.task_lock:
                await task(runtime)
        except Exception:
            logger.exception("scheduled task failed", task=task.__name__)


def create_scheduler(runtime: Runtime, *, interval_seconds: int) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    scheduler.add_job(run_tasks, "interval", args=[runtime, FREQUENT_TASKS], seconds=interval_seconds)
    # The nightly tasks also run at start-up, in case the server was down at the scheduled hour.
    scheduler.add_job(
        run_tasks,
        "cron",
        args=[runtime, NIGHTLY_TASKS],
        hour=NIGHTLY_HOUR_UTC,
        next_run_time=datetime.now(UTC),
    )
    return scheduler
