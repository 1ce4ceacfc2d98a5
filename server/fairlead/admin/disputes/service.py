from uuid import UUID

from sqlalchemy import Uuid, literal, select

from fairlead.admin.disputes.schemas import DisputeCase, DisputeQueueItem
from fairlead.audit.service import record_audit_entry
from fairlead.chat.models import Conversation, Message
from fairlead.chat.participants import has_participants
from fairlead.chat.schemas import ChatMessage
from fairlead.contracts.history import load_dispute, load_offers, load_timeline
from fairlead.contracts.models import Contract, Dispute
from fairlead.core.errors import NotFoundError
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.profiles.summaries import load_user_summaries


async def list_disputes(uow: UnitOfWork, *, is_resolved: bool, page: PageRequest) -> Page[DisputeQueueItem]:
    """Open disputes are listed oldest first, and resolved ones newest first."""
    statement = (
        select(Contract, Dispute.opened_at)
        .join(Dispute)
        .where(Dispute.resolved_at.is_not(None) if is_resolved else Dispute.resolved_at.is_(None))
    )
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[Dispute.opened_at, Contract.id], descending=is_resolved
    )
    users = await load_user_summaries(uow, (user_id for row in rows for user_id in row.Contract.party_ids))
    items = [
        DisputeQueueItem(
            id=contract.id,
            title=contract.title,
            state=contract.state,
            amount_minor=contract.amount_minor,
            currency=contract.currency,
            employer=users[contract.employer_id],
            crew=users[contract.crew_id],
            opened_at=opened_at,
        )
        for contract, opened_at, *_ in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def get_disputed_contract(uow: UnitOfWork, contract_id: UUID) -> Contract:
    """Staff can read a contract, and its parties' chat, only if it has been disputed."""
    contract = await uow.session.scalar(select(Contract).join(Dispute).where(Contract.id == contract_id))
    if contract is None:
        raise NotFoundError(f"contract_id={contract_id} has no dispute")
    return contract


async def get_dispute_case(uow: UnitOfWork, *, staff_id: UUID, contract_id: UUID) -> DisputeCase:
    contract = await get_disputed_contract(uow, contract_id)
    return DisputeCase(
        **dict(await load_dispute(uow, contract_id)),
        offer=(await load_offers(uow, contract_id))[-1],
        timeline=await load_timeline(uow, contract_id),
        is_own=staff_id in contract.party_ids,
    )


async def list_dispute_messages(
    uow: UnitOfWork, *, staff_id: UUID, contract_id: UUID, page: PageRequest
) -> Page[ChatMessage]:
    """Return the parties' chat, newest first, up to the resolution of the dispute."""
    contract = await get_disputed_contract(uow, contract_id)
    dispute = await uow.session.get_one(Dispute, contract_id)
    record_audit_entry(
        uow, staff_id=staff_id, action="dispute.view_chat", target_id=contract_id, subject_id=contract.crew_id
    )
    is_between_parties = has_participants(*(literal(party_id, Uuid) for party_id in contract.party_ids))
    statement = select(Message).join(Conversation).where(is_between_parties)
    if dispute.resolved_at:
        statement = statement.where(Message.sent_at <= dispute.resolved_at)
    rows, next_cursor = await fetch_page(uow.session, statement, page, sort_keys=[Message.sequence])
    return Page(items=[ChatMessage.model_validate(row.Message) for row in rows], next_cursor=next_cursor)
