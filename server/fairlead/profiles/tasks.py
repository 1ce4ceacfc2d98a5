from fairlead.core.runtime import Runtime
from fairlead.core.scheduling import Task
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.profiles.presence import delete_expired_heartbeats


async def prune_presence(runtime: Runtime) -> None:
    async with begin_unit_of_work(runtime) as uow:
        await delete_expired_heartbeats(uow)


FREQUENT_TASKS: list[Task] = [prune_presence]
