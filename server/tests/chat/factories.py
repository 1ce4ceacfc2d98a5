from uuid import uuid4

from fairlead.chat import service
from fairlead.chat.schemas import MessageInput
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.moderation.models import Block


async def send_message(runtime, sender, recipient, body="Hello", *, client_id=None):
    details = MessageInput(recipient_id=recipient.id, client_id=client_id or str(uuid4()), body=body)
    async with begin_unit_of_work(runtime) as uow:
        return await service.send_message(uow, sender_id=sender.id, details=details)


async def create_block(runtime, blocker, blocked):
    async with begin_unit_of_work(runtime) as uow:
        uow.session.add(Block(blocker_id=blocker.id, blocked_id=blocked.id, created_at=uow.now))


async def list_message_bodies(viewer, peer, **parameters):
    page = await viewer.get_json(f"/conversations/with/{peer.id}/messages", **parameters)
    return [message["body"] for message in page["items"]]


async def list_peer_names(viewer, **parameters):
    page = await viewer.get_json("/conversations", **parameters)
    return [conversation["peer"]["name"] for conversation in page["items"]]
