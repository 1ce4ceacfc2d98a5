from fairlead.auth.models import User
from fairlead.core.runtime import Runtime
from fairlead.core.scheduling import Task
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.moderation.reports import delete_resolved_reports


async def delete_reports_of_deleted_users(runtime: Runtime) -> None:
    async with begin_unit_of_work(runtime) as uow:
        await delete_resolved_reports(uow, User.deleted_at.is_not(None))


NIGHTLY_TASKS: list[Task] = [delete_reports_of_deleted_users]
