"""Loads a contract for one of its parties. To anyone else it does not exist."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select

from fairlead.auth.models import User
from fairlead.contracts.errors import PartyUnavailableError
from fairlead.contracts.models import Contract
from fairlead.core.errors import NotFoundError
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.moderation.visibility import require_visible_user


def has_party(user_id: UUID) -> ColumnElement[bool]:
    return or_(Contract.employer_id == user_id, Contract.crew_id == user_id)


async def get_contract(uow: UnitOfWork, *, user_id: UUID, contract_id: UUID) -> Contract:
    contract = await uow.session.get(Contract, contract_id)
    if contract is None or user_id not in contract.party_ids:
        raise NotFoundError(f"contract_id={contract_id} does not exist")
    return contract


async def lock_contracts(uow: UnitOfWork, *conditions: ColumnElement[bool]) -> list[Contract]:
    """Lock the matching contracts in id order, and reload any that the session has already read."""
    contracts = await uow.session.scalars(
        select(Contract)
        .where(*conditions)
        .order_by(Contract.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return list(contracts)


async def lock_contract(uow: UnitOfWork, contract_id: UUID, *conditions: ColumnElement[bool]) -> Contract:
    contracts = await lock_contracts(uow, Contract.id == contract_id, *conditions)
    if not contracts:
        raise NotFoundError(f"contract_id={contract_id} does not exist")
    return contracts[0]


async def require_available_party(uow: UnitOfWork, *, user_id: UUID, other_party_id: UUID) -> None:
    """Refuse to negotiate across a block, or with a suspended or deleted user."""
    try:
        await require_visible_user(uow, viewer_id=user_id, user_id=other_party_id)
    except NotFoundError as error:
        raise PartyUnavailableError(f"user_id={other_party_id} is unavailable for offers") from error


async def has_suspended_party(uow: UnitOfWork, contract: Contract) -> bool:
    is_suspended = exists().where(User.id.in_(contract.party_ids), User.suspended_at.is_not(None))
    return (await uow.session.scalars(select(is_suspended))).one()
