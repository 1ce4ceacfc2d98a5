from fairlead.core.runtime import Runtime
from fairlead.core.scheduling import Task
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.recommendations.refit import refit_weights


async def refit_recommendations(runtime: Runtime) -> None:
    async with begin_unit_of_work(runtime) as uow:
        await refit_weights(uow)


NIGHTLY_TASKS: list[Task] = [refit_recommendations]
