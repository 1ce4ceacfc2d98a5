from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fairlead.auth.dependencies import ViewerDep
from fairlead.contracts import disputes, offer_options, offers, queries, quotes, service
from fairlead.contracts.schemas import (
    ContractDetail,
    ContractGroup,
    ContractSummary,
    CounterInput,
    OfferAnswer,
    OfferOptions,
    ProposalInput,
    Quote,
    QuoteInput,
    StatementInput,
)
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page

router = APIRouter(tags=["contracts"])


@router.get("/offers/options")
async def get_offer_options(
    uow: UnitOfWorkDep,
    viewer: ViewerDep,
    recipient_id: Annotated[UUID, Query(alias="recipientId")],
    job_id: Annotated[UUID | None, Query(alias="jobId")] = None,
) -> OfferOptions:
    return await offer_options.get_offer_options(
        uow, user_id=viewer.id, recipient_id=recipient_id, job_id=job_id
    )


@router.post("/offers/quote")
async def quote_offer(uow: UnitOfWorkDep, viewer: ViewerDep, body: QuoteInput) -> Quote:
    return await quotes.quote_offer(uow, user_id=viewer.id, details=body)


@router.post("/offers", status_code=201)
async def propose_offer(uow: UnitOfWorkDep, viewer: ViewerDep, body: ProposalInput) -> ContractDetail:
    contract = await offers.propose_offer(uow, user_id=viewer.id, details=body)
    return await queries.build_detail(uow, contract, viewer.id)


@router.get("/contracts")
async def list_contracts(
    uow: UnitOfWorkDep, viewer: ViewerDep, page: PageRequestDep, group: ContractGroup | None = None
) -> Page[ContractSummary]:
    return await queries.list_contracts(uow, viewer_id=viewer.id, group=group, page=page)


@router.get("/contracts/{contract_id}")
async def get_contract(uow: UnitOfWorkDep, viewer: ViewerDep, contract_id: UUID) -> ContractDetail:
    return await queries.get_contract_detail(uow, viewer_id=viewer.id, contract_id=contract_id)


@router.post("/contracts/{contract_id}/counter")
async def counter_offer(
    uow: UnitOfWorkDep, viewer: ViewerDep, contract_id: UUID, body: CounterInput
) -> ContractDetail:
    contract = await offers.counter_offer(uow, user_id=viewer.id, contract_id=contract_id, details=body)
    return await queries.build_detail(uow, contract, viewer.id)


@router.post("/contracts/{contract_id}/accept")
async def accept_offer(
    uow: UnitOfWorkDep, viewer: ViewerDep, contract_id: UUID, body: OfferAnswer
) -> ContractDetail:
    contract = await offers.accept_offer(
        uow, user_id=viewer.id, contract_id=contract_id, version=body.version
    )
    return await queries.build_detail(uow, contract, viewer.id)


@router.post("/contracts/{contract_id}/decline")
async def decline_offer(
    uow: UnitOfWorkDep, viewer: ViewerDep, contract_id: UUID, body: OfferAnswer
) -> ContractDetail:
    contract = await offers.decline_offer(
        uow, user_id=viewer.id, contract_id=contract_id, version=body.version
    )
    return await queries.build_detail(uow, contract, viewer.id)


@router.post("/contracts/{contract_id}/withdraw")
async def withdraw_offer(
    uow: UnitOfWorkDep, viewer: ViewerDep, contract_id: UUID, body: OfferAnswer
) -> ContractDetail:
    contract = await offers.withdraw_offer(
        uow, user_id=viewer.id, contract_id=contract_id, version=body.version
    )
    return await queries.build_detail(uow, contract, viewer.id)


@router.post("/contracts/{contract_id}/fund")
async def fund_contract(uow: UnitOfWorkDep, viewer: ViewerDep, contract_id: UUID) -> ContractDetail:
    contract = await service.fund_contract(uow, user_id=viewer.id, contract_id=contract_id)
    return await queries.build_detail(uow, contract, viewer.id)


@router.post("/contracts/{contract_id}/cancel")
async def cancel_contract(uow: UnitOfWorkDep, viewer: ViewerDep, contract_id: UUID) -> ContractDetail:
    contract = await service.cancel_contract(uow, user_id=viewer.id, contract_id=contract_id)
    return await queries.build_detail(uow, contract, viewer.id)


@router.post("/contracts/{contract_id}/submit")
async def submit_contract(uow: UnitOfWorkDep, viewer: ViewerDep, contract_id: UUID) -> ContractDetail:
    contract = await service.submit_contract(uow, user_id=viewer.id, contract_id=contract_id)
    return await queries.build_detail(uow, contract, viewer.id)


@router.post("/contracts/{contract_id}/confirm")
async def confirm_contract(uow: UnitOfWorkDep, viewer: ViewerDep, contract_id: UUID) -> ContractDetail:
    contract = await service.confirm_contract(uow, user_id=viewer.id, contract_id=contract_id)
    return await queries.build_detail(uow, contract, viewer.id)


@router.post("/contracts/{contract_id}/dispute")
async def dispute_contract(
    uow: UnitOfWorkDep, viewer: ViewerDep, contract_id: UUID, body: StatementInput
) -> ContractDetail:
    contract = await disputes.dispute_contract(
        uow, user_id=viewer.id, contract_id=contract_id, statement=body.statement
    )
    return await queries.build_detail(uow, contract, viewer.id)


@router.post("/contracts/{contract_id}/dispute/reply")
async def reply_to_dispute(
    uow: UnitOfWorkDep, viewer: ViewerDep, contract_id: UUID, body: StatementInput
) -> ContractDetail:
    contract = await disputes.reply_to_dispute(
        uow, user_id=viewer.id, contract_id=contract_id, statement=body.statement
    )
    return await queries.build_detail(uow, contract, viewer.id)
