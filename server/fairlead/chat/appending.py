"""Appends a message to a conversation. The lock on the conversation serializes its sequence numbers."""

from dataclasses import dataclass, fields
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, bindparam, false, func, select, update
from sqlalchemy.dialects.postgresql import insert
from uuid_utils.compat import uuid7

from fairlead.chat.models import Conversation, Message, MessageKind
from fairlead.chat.participants import PEER_ID, has_participants
from fairlead.chat.schemas import ChatMessage, MessageEvent
from fairlead.core.parameters import NOW, VIEWER_ID
from fairlead.core.unit_of_work import UnitOfWork


@dataclass(frozen=True)
class NewMessage:
    kind: MessageKind
    sender_id: UUID | None
    body: str = ""
    client_id: str | None = None
    contract_id: UUID | None = None
    offer_version: int | None = None
    system_code: str | None = None


def bind_message_column(column_name: str) -> BindParameter[Any]:
    """The prefix is needed because an UPDATE reserves the names of Conversation's columns."""
    return bindparam(f"message_{column_name}", type_=Message.__table__.c[column_name].type)


LOCKED_CONVERSATION = (
    select(Conversation.id, Conversation.last_sequence)
    .where(has_participants(VIEWER_ID, PEER_ID))
    .with_for_update(key_share=True)
    .cte("locked_conversation")
)
MESSAGE_VALUES = {
    "id": bind_message_column("id"),
    "conversation_id": LOCKED_CONVERSATION.c.id,
    "sequence": LOCKED_CONVERSATION.c.last_sequence + 1,
    "sent_at": NOW,
    "removed": false(),
    **{field.name: bind_message_column(field.name) for field in fields(NewMessage)},
}
INSERTED_MESSAGE = (
    insert(Message)
    .from_select(list(MESSAGE_VALUES), select(*MESSAGE_VALUES.values()))
    .on_conflict_do_nothing(index_elements=["sender_id", "client_id"])
    .returning(Message)
    .cte("inserted_message")
)
# Locks, inserts and updates in one round trip. It returns no row without a conversation, or for a duplicate.
APPEND_MESSAGE = (
    update(Conversation)
    .where(Conversation.id == INSERTED_MESSAGE.c.conversation_id)
    .values(
        last_sequence=INSERTED_MESSAGE.c.sequence,
        last_message_at=INSERTED_MESSAGE.c.sent_at,
        contract_id=func.coalesce(INSERTED_MESSAGE.c.contract_id, Conversation.contract_id),
    )
    .returning(*INSERTED_MESSAGE.c)
    .execution_options(dml_strategy="core_only")
)


async def create_conversation_if_missing(uow: UnitOfWork, first_user_id: UUID, second_user_id: UUID) -> None:
    await uow.session.execute(
        insert(Conversation)
        .values(first_user_id=first_user_id, second_user_id=second_user_id, last_message_at=uow.now)
        .on_conflict_do_nothing()
    )


async def append_message(
    uow: UnitOfWork, participant_ids: tuple[UUID, UUID], new_message: NewMessage
) -> MessageEvent | None:
    """Store and emit `new_message`, despite any block. Return None for a repeated client id."""
    first_user_id, second_user_id = sorted(participant_ids)
    parameters = {
        "viewer_id": first_user_id,
        "peer_id": second_user_id,
        "now": uow.now,
        "message_id": uuid7(),
        **{f"message_{name}": value for name, value in vars(new_message).items()},
    }
    row = (await uow.session.execute(APPEND_MESSAGE, parameters)).one_or_none()
    if row is None:
        await create_conversation_if_missing(uow, first_user_id, second_user_id)
        row = (await uow.session.execute(APPEND_MESSAGE, parameters)).one_or_none()
    if row is None:
        return None

    event = MessageEvent(
        conversation_id=row.conversation_id,
        participant_ids=[first_user_id, second_user_id],
        message=ChatMessage.model_validate(row._asdict()),
    )
    uow.emit_event(participant_ids, "message:new", event)
    return event
