import asyncio

from sqlalchemy import select, text

from fairlead.core.unit_of_work import begin_unit_of_work
from tests.polling import TIMEOUT_SECONDS

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_blocked_connections(runtime, expected_count):
    blocked_count = 0
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while blocked_count < expected_count:
            async with runtime.engine.connect() as connection:
                blocked_count = await connection.scalar(COUNT_BLOCKED_CONNECTIONS)


async def run_race(runtime, locked_model, *operations):
    """Queue `operations`, in order, on the row locks of `locked_model`, then release those locks."""
    tasks = []
    async with begin_unit_of_work(runtime) as uow:
        await uow.session.execute(select(locked_model).with_for_update(key_share=True))
        for operation in operations:
            tasks.append(asyncio.create_task(operation))
            await wait_for_blocked_connections(runtime, len(tasks))
    return await asyncio.gather(*tasks)
