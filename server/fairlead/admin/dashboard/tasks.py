from fairlead.admin.dashboard.service import replace_stale_snapshot
from fairlead.core.runtime import Runtime
from fairlead.core.scheduling import Task
from fairlead.core.unit_of_work import begin_unit_of_work


async def update_dashboard_snapshot(runtime: Runtime) -> None:
    async with begin_unit_of_work(runtime) as uow:
        await replace_stale_snapshot(uow)


FREQUENT_TASKS: list[Task] = [update_dashboard_snapshot]
