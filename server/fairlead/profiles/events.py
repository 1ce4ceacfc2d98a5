from fairlead.auth.sessions import Viewer
from fairlead.auth.sockets import SocketEvent
from fairlead.core.schemas import ApiModel
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.profiles.presence import record_heartbeat


async def handle_heartbeat(uow: UnitOfWork, viewer: Viewer, payload: ApiModel) -> None:
    await record_heartbeat(uow, viewer.id)


SOCKET_EVENTS = [SocketEvent("presence:heartbeat", ApiModel, handle_heartbeat)]
