"""SQL expressions that view a Conversation from one participant's side. The other one is the peer."""

from typing import Any

from sqlalchemy import ColumnElement, Uuid, and_, bindparam, case, func, or_, type_coerce

from fairlead.chat.models import Conversation, Message
from fairlead.moderation.visibility import is_visible_to

# The counterpart of `core.parameters.VIEWER_ID`.
PEER_ID = bindparam("peer_id", type_=Uuid)


def has_participant(user_id: Any) -> ColumnElement[bool]:
    return or_(Conversation.first_user_id == user_id, Conversation.second_user_id == user_id)


def has_participants(user_id: Any, peer_id: Any) -> ColumnElement[bool]:
    user_ids = [type_coerce(user_id, Uuid), type_coerce(peer_id, Uuid)]
    return and_(
        Conversation.first_user_id == func.least(*user_ids),
        Conversation.second_user_id == func.greatest(*user_ids),
    )


def can_message(user_id: Any, peer_id: Any) -> ColumnElement[bool]:
    return and_(peer_id != user_id, is_visible_to(peer_id, user_id))


def build_peer_id(user_id: Any) -> ColumnElement[Any]:
    return case(
        (Conversation.first_user_id == user_id, Conversation.second_user_id), else_=Conversation.first_user_id
    )


def build_read_sequence(user_id: Any) -> ColumnElement[int]:
    return case(
        (Conversation.first_user_id == user_id, Conversation.first_read_sequence),
        else_=Conversation.second_read_sequence,
    )


def is_unread_by(user_id: Any) -> ColumnElement[bool]:
    """Return the condition that a Message belongs to the Conversation and `user_id` has not read it."""
    return and_(
        Message.conversation_id == Conversation.id,
        Message.sequence > build_read_sequence(user_id),
        Message.sender_id.is_distinct_from(user_id),
        # Implied by the above; it lets PostgreSQL skip the index scan for a conversation that is read.
        Conversation.last_sequence > build_read_sequence(user_id),
    )
