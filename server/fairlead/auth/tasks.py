from sqlalchemy import delete, select

from fairlead.auth.models import AuthSession, SessionSocket, SignInCode
from fairlead.auth.sessions import SESSION_IDLE_TIMEOUT, delete_sessions
from fairlead.core.database import is_among
from fairlead.core.runtime import Runtime
from fairlead.core.scheduling import Task
from fairlead.core.unit_of_work import begin_unit_of_work


async def delete_expired_codes_and_sessions(runtime: Runtime) -> None:
    async with begin_unit_of_work(runtime) as uow:
        await uow.session.execute(delete(SignInCode).where(SignInCode.expires_at < uow.now))
        await delete_sessions(uow, AuthSession.last_used_at < uow.now - SESSION_IDLE_TIMEOUT)


async def disconnect_revoked_sockets(runtime: Runtime) -> None:
    """Complete the revocations of a process that stopped between its commit and the disconnection."""
    realtime = runtime.providers.realtime
    socket_ids = list(realtime.socket_ids)
    if not socket_ids:
        return
    async with begin_unit_of_work(runtime) as uow:
        valid_socket_ids = await uow.session.scalars(
            select(SessionSocket.socket_id).where(is_among(SessionSocket.socket_id, socket_ids))
        )
    await realtime.disconnect_sockets(set(socket_ids) - set(valid_socket_ids))


FREQUENT_TASKS: list[Task] = [disconnect_revoked_sockets]
NIGHTLY_TASKS: list[Task] = [delete_expired_codes_and_sessions]
