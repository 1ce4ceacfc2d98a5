"""The negotiation of a contract. Only its latest offer can be answered."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from fairlead.applications.service import mark_application_offered
from fairlead.contracts.access import lock_contracts, require_available_party
from fairlead.contracts.announcements import announce_transition
from fairlead.contracts.engagements import Engagement, resolve_engagement
from fairlead.contracts.errors import (
    OfferAlreadyOpenError,
    OfferExpiredError,
    OfferSupersededError,
    TitleRequiredError,
)
from fairlead.contracts.models import (
    OFFER_STATES,
    CancelReason,
    Contract,
    ContractAction,
    ContractState,
    Offer,
)
from fairlead.contracts.quotes import price_terms
from fairlead.contracts.schemas import CounterInput, PricedTerms, ProposalInput
from fairlead.contracts.service import apply_passed_deadline, lock_current_contract, perform_action
from fairlead.contracts.state_machine import require_transition
from fairlead.contracts.transitions import enter_state
from fairlead.core.rate_limits import RateLimit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job
from fairlead.jobs.service import require_open_job

OFFER_RATE_LIMIT = RateLimit("offers per user", max_count=200, window_minutes=60)


async def publish_offer(uow: UnitOfWork, contract: Contract, action: ContractAction) -> None:
    """Store the current terms of `contract` as a version, and announce it."""
    author_id = contract.offer_author_id
    uow.session.add(
        Offer(
            **dict(PricedTerms.model_validate(contract)),
            contract_id=contract.id,
            version=contract.version,
            author_id=author_id,
            created_at=uow.now,
        )
    )
    await announce_transition(uow, contract, action, contract.get_actor(author_id))


async def expire_overdue_offer(uow: UnitOfWork, *, job_id: UUID, crew_id: UUID) -> None:
    """An expired offer must not block a new one only because the scheduler has not run."""
    for contract in await lock_contracts(
        uow, Contract.job_id == job_id, Contract.crew_id == crew_id, Contract.state.in_(OFFER_STATES)
    ):
        await apply_passed_deadline(uow, contract)


async def insert_contract(uow: UnitOfWork, contract: Contract) -> Contract:
    """Insert and return `contract`, or return the contract that already has its `client_id`."""
    request_key = {
        "employer_id": contract.employer_id,
        "crew_id": contract.crew_id,
        "client_id": contract.client_id,
    }
    try:
        async with uow.session.begin_nested():
            uow.session.add(contract)
    except IntegrityError as error:
        duplicate = await uow.session.scalar(select(Contract).filter_by(**request_key))
        if duplicate is None:
            raise OfferAlreadyOpenError(
                f"job_id={contract.job_id} already has an open offer with crew_id={contract.crew_id}"
            ) from error
        return duplicate
    return contract


async def propose_offer(uow: UnitOfWork, *, user_id: UUID, details: ProposalInput) -> Contract:
    """Create a contract with its first offer. A repeated `client_id` returns the same contract."""
    await uow.enforce_rate_limit(OFFER_RATE_LIMIT, user_id)
    engagement = await resolve_engagement(uow, author_id=user_id, scope=details)
    if not engagement.title:
        raise TitleRequiredError("title is required for an offer without a job", field="title")
    terms = await price_terms(uow, engagement, details)
    if engagement.job_id:
        await expire_overdue_offer(uow, job_id=engagement.job_id, crew_id=engagement.crew_id)

    new_contract = Contract(
        **dict(engagement),
        **dict(terms),
        client_id=details.client_id,
        version=1,
        offer_author_id=user_id,
        created_at=uow.now,
    )
    enter_state(new_contract, ContractState.PROPOSED, uow.now)
    contract = await insert_contract(uow, new_contract)
    if contract is new_contract:
        if contract.job_id and user_id == contract.employer_id:
            await mark_application_offered(uow, job_id=contract.job_id, crew_id=contract.crew_id)
        await publish_offer(uow, contract, ContractAction.PROPOSE)
    return contract


async def lock_latest_offer(uow: UnitOfWork, *, user_id: UUID, contract_id: UUID, version: int) -> Contract:
    contract = await lock_current_contract(uow, user_id=user_id, contract_id=contract_id)
    if version != contract.version:
        raise OfferSupersededError(
            f"version={version} is not the latest version ({contract.version}) of contract_id={contract_id}"
        )
    if contract.cancel_reason is CancelReason.EXPIRED:
        raise OfferExpiredError(f"version={version} of contract_id={contract_id} has expired")
    return contract


async def counter_offer(
    uow: UnitOfWork, *, user_id: UUID, contract_id: UUID, details: CounterInput
) -> Contract:
    await uow.enforce_rate_limit(OFFER_RATE_LIMIT, user_id)
    contract = await lock_latest_offer(uow, user_id=user_id, contract_id=contract_id, version=details.version)
    to_state = require_transition(contract, ContractAction.COUNTER, contract.get_actor(user_id), uow.now)
    await require_available_party(uow, user_id=user_id, other_party_id=contract.offer_author_id)
    if contract.job_id and not contract.is_renewal:
        require_open_job(await uow.session.get_one(Job, contract.job_id))

    for column, value in await price_terms(uow, Engagement.model_validate(contract), details):
        setattr(contract, column, value)
    contract.version += 1
    contract.offer_author_id = user_id
    enter_state(contract, to_state, uow.now)
    await publish_offer(uow, contract, ContractAction.COUNTER)
    return contract


async def accept_offer(uow: UnitOfWork, *, user_id: UUID, contract_id: UUID, version: int) -> Contract:
    contract = await lock_latest_offer(uow, user_id=user_id, contract_id=contract_id, version=version)
    await require_available_party(uow, user_id=user_id, other_party_id=contract.get_other_party_id(user_id))
    await perform_action(uow, contract, ContractAction.ACCEPT, contract.get_actor(user_id))
    return contract


async def decline_offer(uow: UnitOfWork, *, user_id: UUID, contract_id: UUID, version: int) -> Contract:
    contract = await lock_latest_offer(uow, user_id=user_id, contract_id=contract_id, version=version)
    await perform_action(uow, contract, ContractAction.DECLINE, contract.get_actor(user_id))
    return contract


async def withdraw_offer(uow: UnitOfWork, *, user_id: UUID, contract_id: UUID, version: int) -> Contract:
    contract = await lock_latest_offer(uow, user_id=user_id, contract_id=contract_id, version=version)
    await perform_action(uow, contract, ContractAction.WITHDRAW, contract.get_actor(user_id))
    return contract
