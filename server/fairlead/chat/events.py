from fairlead.auth.sessions import Viewer
from fairlead.auth.sockets import SocketEvent
from fairlead.chat import service
from fairlead.chat.schemas import ChatMessage, MessageInput
from fairlead.core.unit_of_work import UnitOfWork


async def send_message(uow: UnitOfWork, viewer: Viewer, payload: MessageInput) -> ChatMessage:
    return await service.send_message(uow, sender_id=viewer.id, details=payload)


SOCKET_EVENTS = [SocketEvent("message:send", MessageInput, send_message)]
