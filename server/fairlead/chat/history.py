"""Reads one conversation. A pair that has exchanged no message yet has a header and an empty history."""

from uuid import UUID

from sqlalchemy import bindparam, exists, or_, select

from fairlead.auth.models import Mode, User
from fairlead.catalog.models import Location
from fairlead.chat.errors import ConversationUnavailableError
from fairlead.chat.models import Conversation, Message
from fairlead.chat.participants import (
    PEER_ID,
    build_peer_id,
    can_message,
    has_participant,
    has_participants,
)
from fairlead.chat.schemas import MAX_SEQUENCE, ChatMessage, ConversationDetail, ConversationPeer
from fairlead.contracts.models import Contract
from fairlead.core.errors import NotFoundError
from fairlead.core.pagination import Page
from fairlead.core.parameters import VIEWER_ID
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job
from fairlead.organizations.models import Organization
from fairlead.profiles.models import Profile
from fairlead.profiles.summaries import load_user_summaries

SELECT_MESSAGES = (
    select(*(Message.__table__.c[name] for name in ChatMessage.model_fields))
    .where(
        Message.conversation_id
        == select(Conversation.id).where(has_participants(VIEWER_ID, PEER_ID)).scalar_subquery(),
        Message.sequence < bindparam("before_sequence"),
        can_message(VIEWER_ID, PEER_ID),
    )
    .order_by(Message.sequence.desc())
    .limit(bindparam("row_limit"))
)
IS_PEER_EMPLOYER = or_(
    User.mode == Mode.EMPLOYER,
    Contract.employer_id.is_not_distinct_from(PEER_ID),
    exists().where(Job.employer_id == PEER_ID),
)
SELECT_HEADER = (
    select(
        Location.name.label("peer_port_name"),
        IS_PEER_EMPLOYER.label("peer_is_employer"),
        Conversation.contract_id,
        Organization.name.label("organization_name"),
    )
    .join_from(Profile, User)
    .join(Location, Location.id == Profile.search_location_id)
    .outerjoin(Conversation, has_participants(VIEWER_ID, PEER_ID))
    .outerjoin(Contract, Contract.id == Conversation.contract_id)
    .outerjoin(Organization, Organization.id == Contract.organization_id)
    .where(Profile.user_id == PEER_ID, can_message(VIEWER_ID, PEER_ID))
)


async def get_conversation(uow: UnitOfWork, *, viewer_id: UUID, peer_id: UUID) -> ConversationDetail:
    result = await uow.session.execute(SELECT_HEADER, {"viewer_id": viewer_id, "peer_id": peer_id})
    header = result.one_or_none()
    if header is None:
        raise ConversationUnavailableError(peer_id)
    summaries = await load_user_summaries(uow, [peer_id])
    return ConversationDetail(peer=summaries[peer_id], **header._asdict())


async def get_conversation_peer(
    uow: UnitOfWork, *, viewer_id: UUID, conversation_id: UUID
) -> ConversationPeer:
    peer_id = await uow.session.scalar(
        select(build_peer_id(viewer_id)).where(Conversation.id == conversation_id, has_participant(viewer_id))
    )
    if peer_id is None:
        raise NotFoundError(f"conversation_id={conversation_id} does not exist")
    return ConversationPeer(peer_id=peer_id)


async def list_messages(
    uow: UnitOfWork, *, viewer_id: UUID, peer_id: UUID, before_sequence: int | None, limit: int
) -> Page[ChatMessage]:
    """Return the newest messages whose sequence is below `before_sequence`, newest first."""
    rows = await uow.session.execute(
        SELECT_MESSAGES,
        {
            "viewer_id": viewer_id,
            "peer_id": peer_id,
            "before_sequence": before_sequence or MAX_SEQUENCE,
            "row_limit": limit,
        },
    )
    messages = [ChatMessage.model_validate(row._asdict()) for row in rows]
    if not messages:
        # Raises if a block, and not an empty history, is the cause.
        await get_conversation(uow, viewer_id=viewer_id, peer_id=peer_id)
    has_next_page = messages and messages[-1].sequence > 1
    return Page[ChatMessage](
        items=messages, next_cursor=str(messages[-1].sequence) if has_next_page else None
    )
