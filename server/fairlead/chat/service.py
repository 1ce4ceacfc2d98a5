from functools import partial
from uuid import UUID

from sqlalchemy import exists, select, update

from fairlead.chat.appending import NewMessage, append_message
from fairlead.chat.errors import ConversationUnavailableError
from fairlead.chat.models import Conversation, Message, MessageKind
from fairlead.chat.participants import PEER_ID, can_message, has_participants
from fairlead.chat.schemas import ChatMessage, MessageEvent, MessageInput, ReadEvent
from fairlead.core.parameters import VIEWER_ID
from fairlead.core.rate_limits import RateLimit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.notifications.models import NotificationSubject
from fairlead.profiles.models import Profile

# High enough for an outbox that filled during days without signal.
SEND_RATE_LIMIT = RateLimit("messages per user", max_count=1500, window_minutes=10)
PREVIEW_LENGTH = 120

SELECT_PERMITTED_SENDER_NAME = select(Profile.name).where(
    Profile.user_id == VIEWER_ID,
    exists().where(Profile.user_id == PEER_ID).correlate(None),
    can_message(VIEWER_ID, PEER_ID),
)


async def send_message(uow: UnitOfWork, *, sender_id: UUID, details: MessageInput) -> ChatMessage:
    """Send a text message. A repeated `client_id` returns the message that it created the first time."""
    await uow.enforce_rate_limit(SEND_RATE_LIMIT, sender_id)
    recipient_id = details.recipient_id
    sender_name = await uow.session.scalar(
        SELECT_PERMITTED_SENDER_NAME, {"viewer_id": sender_id, "peer_id": recipient_id}
    )
    if sender_name is None:
        raise ConversationUnavailableError(recipient_id)

    new_message = NewMessage(MessageKind.TEXT, sender_id, body=details.body, client_id=details.client_id)
    event = await append_message(uow, (sender_id, recipient_id), new_message)
    if event is None:
        original = select(Message).filter_by(sender_id=sender_id, client_id=details.client_id)
        return ChatMessage.model_validate(await uow.session.scalar(original))

    data: dict[str, str | None] = {
        "subject": NotificationSubject.CONVERSATION.value,
        "subjectId": str(event.conversation_id),
    }
    uow.run_after_commit(
        partial(
            uow.runtime.providers.push.send, recipient_id, sender_name, details.body[:PREVIEW_LENGTH], data
        )
    )
    return event.message


async def post_offer_message(
    uow: UnitOfWork, *, sender_id: UUID, recipient_id: UUID, contract_id: UUID, version: int
) -> None:
    """Post the card of one offer version. The caller has checked that the two are not in a block."""
    message = NewMessage(MessageKind.OFFER, sender_id, contract_id=contract_id, offer_version=version)
    await append_message(uow, (sender_id, recipient_id), message)


async def post_system_message(
    uow: UnitOfWork,
    *,
    participant_ids: tuple[UUID, UUID],
    actor_id: UUID | None,
    contract_id: UUID,
    version: int,
    code: str,
) -> None:
    """Record a contract step, despite any block. The app translates `code`."""
    message = NewMessage(
        MessageKind.SYSTEM,
        sender_id=actor_id if actor_id in participant_ids else None,
        contract_id=contract_id,
        offer_version=version,
        system_code=code,
    )
    await append_message(uow, participant_ids, message)


async def mark_conversation_read(uow: UnitOfWork, *, viewer_id: UUID, peer_id: UUID, sequence: int) -> None:
    """Move the read mark of `viewer_id` to `sequence`: never backward, and never past the last message."""
    conversation = await uow.session.scalar(
        select(Conversation)
        .where(has_participants(viewer_id, peer_id))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if conversation is None:
        raise ConversationUnavailableError(peer_id)
    sequence = min(sequence, conversation.last_sequence)
    if viewer_id == conversation.first_user_id:
        conversation.first_read_sequence = max(conversation.first_read_sequence, sequence)
    else:
        conversation.second_read_sequence = max(conversation.second_read_sequence, sequence)
    if uow.session.is_modified(conversation):
        uow.emit_event([viewer_id], "conversation:read", ReadEvent(conversation_id=conversation.id))


async def remove_message(uow: UnitOfWork, message_id: UUID) -> None:
    """Erase the text of a message, on connected devices too."""
    message = await uow.session.get_one(Message, message_id)
    message.body = ""
    message.removed = True
    conversation = await uow.session.get_one(Conversation, message.conversation_id)
    event = MessageEvent(
        conversation_id=conversation.id,
        participant_ids=conversation.participant_ids,
        message=ChatMessage.model_validate(message),
    )
    uow.emit_event(conversation.participant_ids, "message:update", event)


async def remove_user_messages(uow: UnitOfWork, user_id: UUID) -> None:
    """Erase the text of every message that `user_id` wrote."""
    await uow.session.execute(
        update(Message)
        .where(Message.sender_id == user_id, Message.kind == MessageKind.TEXT)
        .values(body="", removed=True)
    )
