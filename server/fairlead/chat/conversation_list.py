"""Reads a page of the conversation list in one statement."""

from collections.abc import Collection
from datetime import datetime
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, bindparam, exists, func, or_, select, true, tuple_
from sqlalchemy.orm import Bundle, aliased

from fairlead.chat.models import Conversation, Message
from fairlead.chat.participants import build_peer_id, has_participant, is_unread_by
from fairlead.chat.schemas import ChatMessage, ConversationFilter, ConversationSummary
from fairlead.contracts.models import OFFER_STATES, Contract, ContractState
from fairlead.core.pagination import Page, PageRequest, decode_cursor, encode_cursor
from fairlead.core.parameters import NOW, VIEWER_ID
from fairlead.core.text import match_search_text
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.moderation.visibility import is_visible_to
from fairlead.organizations.models import Organization, OrganizationManager
from fairlead.profiles.models import Profile
from fairlead.profiles.summaries import build_user_summary, list_summary_columns

CONTRACT_STATES = set(ContractState) - {*OFFER_STATES, ContractState.DECLINED, ContractState.CANCELLED}

CONVERSATION_PEER_ID = build_peer_id(VIEWER_ID)
TIMESTAMP = Conversation.last_message_at.type
IS_AFTER_CURSOR = tuple_(Conversation.last_message_at, Conversation.id) < tuple_(
    bindparam("cursor_time", type_=TIMESTAMP), bindparam("cursor_id", type_=Conversation.id.type)
)
CONTRACT_COLUMNS: Bundle[Any] = Bundle(
    "contract",
    Contract.id,
    Contract.state,
    Contract.cancel_reason,
    Contract.version,
    Contract.rate_minor,
    Contract.rate_unit,
    Contract.currency,
    Contract.start_date,
    Contract.end_date,
    Organization.name.label("organization_name"),
)


def has_contract_in(states: Collection[ContractState]) -> ColumnElement[bool]:
    return exists().where(
        Contract.state.in_(states),
        or_(Contract.employer_id == VIEWER_ID, Contract.crew_id == VIEWER_ID),
        CONVERSATION_PEER_ID.in_([Contract.employer_id, Contract.crew_id]),
    )


FILTER_CONDITIONS = {
    ConversationFilter.ALL: true(),
    ConversationFilter.UNREAD: exists().where(is_unread_by(VIEWER_ID)),
    ConversationFilter.OFFERS: has_contract_in(OFFER_STATES),
    ConversationFilter.CONTRACTS: has_contract_in(CONTRACT_STATES),
}


def match_peer_or_organization(query: str) -> ColumnElement[bool]:
    matches_organization = match_search_text(Organization.search_text, query)
    return or_(
        exists().where(
            Profile.user_id == CONVERSATION_PEER_ID, match_search_text(Profile.search_text, query)
        ),
        select(Organization.id)
        .join(OrganizationManager)
        .where(OrganizationManager.user_id == CONVERSATION_PEER_ID, matches_organization)
        .exists(),
        select(Organization.id)
        .join(Contract)
        .where(Contract.id == Conversation.contract_id, matches_organization)
        .exists(),
    )


@lru_cache(maxsize=32)
def build_page_statement(
    conversation_filter: ConversationFilter, query: str, has_cursor: bool
) -> Select[*tuple[Any, ...]]:
    """The subquery applies the limit first, so the joins run once per returned row."""
    unread_count = select(func.count()).select_from(Message).where(is_unread_by(VIEWER_ID)).scalar_subquery()
    page = (
        select(Conversation, CONVERSATION_PEER_ID.label("peer_id"), unread_count.label("unread_count"))
        .where(
            has_participant(VIEWER_ID),
            Conversation.last_sequence > 0,
            is_visible_to(CONVERSATION_PEER_ID, VIEWER_ID),
            FILTER_CONDITIONS[conversation_filter],
            match_peer_or_organization(query) if query else true(),
            IS_AFTER_CURSOR if has_cursor else true(),
        )
        .order_by(Conversation.last_message_at.desc(), Conversation.id.desc())
        .limit(bindparam("row_limit"))
        .subquery()
    )
    message = aliased(Message)
    return (
        select(
            page.c.id,
            page.c.last_message_at,
            page.c.unread_count,
            Bundle("peer", *list_summary_columns(NOW)),
            Bundle("last_message", *(getattr(message, name) for name in ChatMessage.model_fields)),
            CONTRACT_COLUMNS,
        )
        .join_from(page, Profile, Profile.user_id == page.c.peer_id)
        .join(message, (message.conversation_id == page.c.id) & (message.sequence == page.c.last_sequence))
        .outerjoin(Contract, Contract.id == page.c.contract_id)
        .outerjoin(Organization, Organization.id == Contract.organization_id)
        .order_by(page.c.last_message_at.desc(), page.c.id.desc())
    )


def build_conversation_summary(row: Row[*tuple[Any, ...]]) -> ConversationSummary:
    return ConversationSummary(
        id=row.id,
        peer=build_user_summary(row.peer),
        last_message=row.last_message._asdict(),
        unread_count=row.unread_count,
        contract=row.contract._asdict() if row.contract.id else None,
    )


async def list_conversations(
    uow: UnitOfWork,
    *,
    viewer_id: UUID,
    conversation_filter: ConversationFilter,
    query: str,
    page: PageRequest,
) -> Page[ConversationSummary]:
    parameters = {"viewer_id": viewer_id, "now": uow.now, "row_limit": page.limit + 1}
    if page.cursor:
        parameters["cursor_time"], parameters["cursor_id"] = decode_cursor(page.cursor, [datetime, UUID])
    statement = build_page_statement(conversation_filter, query, bool(page.cursor))
    rows = (await uow.session.execute(statement, parameters)).all()

    page_rows = rows[: page.limit]
    has_next_page = len(rows) > page.limit
    return Page[ConversationSummary](
        items=[build_conversation_summary(row) for row in page_rows],
        next_cursor=encode_cursor([page_rows[-1].last_message_at, page_rows[-1].id])
        if has_next_page
        else None,
    )
