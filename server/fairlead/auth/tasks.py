from sqlalchemy import delete

from fairlead.auth.models import AuthSession, SignInCode
from fairlead.auth.sessions import SESSION_IDLE_TIMEOUT
from fairlead.core.runtime import Runtime
from fairlead.core.scheduling import Task
from fairlead.core.unit_of_work import begin_unit_of_work


async def delete_expired_codes_and_sessions(runtime: Runtime) -> None:
    async with begin_unit_of_work(runtime) as uow:
        await uow.session.execute(delete(SignInCode).where(SignInCode.expires_at < uow.now))
        await uow.session.execute(
            delete(AuthSession).where(AuthSession.last_used_at < uow.now - SESSION_IDLE_TIMEOUT)
        )


NIGHTLY_TASKS: list[Task] = [delete_expired_codes_and_sessions]
