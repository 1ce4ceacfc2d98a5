from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fairlead.auth.dependencies import ViewerDep
from fairlead.chat import conversation_list, history, recipients, service
from fairlead.chat.schemas import (
    MAX_SEQUENCE,
    ChatMessage,
    ConversationDetail,
    ConversationFilter,
    ConversationPeer,
    ConversationSummary,
    ReadMark,
)
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, Page
from fairlead.core.schemas import ShortText
from fairlead.profiles.schemas import UserSummary

router = APIRouter(prefix="/conversations", tags=["chat"])


@router.get("")
async def list_conversations(
    uow: UnitOfWorkDep,
    viewer: ViewerDep,
    page: PageRequestDep,
    conversation_filter: Annotated[ConversationFilter, Query(alias="filter")] = ConversationFilter.ALL,
    query: ShortText = "",
) -> Page[ConversationSummary]:
    return await conversation_list.list_conversations(
        uow, viewer_id=viewer.id, conversation_filter=conversation_filter, query=query, page=page
    )


@router.get("/recipients")
async def list_recipients(
    uow: UnitOfWorkDep, viewer: ViewerDep, page: PageRequestDep, query: ShortText = ""
) -> Page[UserSummary]:
    return await recipients.list_recipients(uow, viewer_id=viewer.id, query=query, page=page)


@router.get("/with/{peer_id}")
async def get_conversation(uow: UnitOfWorkDep, viewer: ViewerDep, peer_id: UUID) -> ConversationDetail:
    return await history.get_conversation(uow, viewer_id=viewer.id, peer_id=peer_id)


@router.get("/with/{peer_id}/messages")
async def list_messages(
    uow: UnitOfWorkDep,
    viewer: ViewerDep,
    peer_id: UUID,
    cursor: Annotated[int | None, Query(ge=1, le=MAX_SEQUENCE)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> Page[ChatMessage]:
    """`cursor` is an exclusive upper bound on `sequence`, so a client can request any gap."""
    return await history.list_messages(
        uow, viewer_id=viewer.id, peer_id=peer_id, before_sequence=cursor, limit=limit
    )


@router.put("/with/{peer_id}/read-mark", status_code=204)
async def mark_conversation_read(
    uow: UnitOfWorkDep, viewer: ViewerDep, peer_id: UUID, body: ReadMark
) -> None:
    await service.mark_conversation_read(uow, viewer_id=viewer.id, peer_id=peer_id, sequence=body.sequence)


@router.get("/{conversation_id}")
async def get_conversation_peer(
    uow: UnitOfWorkDep, viewer: ViewerDep, conversation_id: UUID
) -> ConversationPeer:
    return await history.get_conversation_peer(uow, viewer_id=viewer.id, conversation_id=conversation_id)
