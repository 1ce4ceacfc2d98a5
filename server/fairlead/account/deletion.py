"""When an account can be deleted, and what happens to its open contracts."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, exists, or_

from fairlead.account.erasure import erase_user
from fairlead.account.errors import EscrowUnsettledError
from fairlead.account.schemas import DeletionStatus
from fairlead.contracts.access import has_party, lock_contracts
from fairlead.contracts.models import (
    OFFER_STATES,
    UNSETTLED_STATES,
    Contract,
    ContractAction,
    ContractState,
)
from fairlead.contracts.service import perform_action
from fairlead.core.database import count_rows
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.models import SETTLEMENT_KINDS, EscrowTransaction, TransactionKind
from fairlead.escrow.queries import has_pending_hold
from fairlead.providers.escrow import TransferState

UNFUNDED_STATES = (*OFFER_STATES, ContractState.ACCEPTED)


def has_succeeded_transaction(*kinds: TransactionKind) -> ColumnElement[bool]:
    return exists().where(
        EscrowTransaction.contract_id == Contract.id,
        EscrowTransaction.kind.in_(kinds),
        EscrowTransaction.state == TransferState.SUCCEEDED,
    )


def is_owed_to(user_id: UUID) -> ColumnElement[bool]:
    """Return the condition that a Contract's release or refund has not reached `user_id` yet."""
    payee_id = case((Contract.state == ContractState.COMPLETED, Contract.crew_id), else_=Contract.employer_id)
    return and_(
        payee_id == user_id,
        has_succeeded_transaction(TransactionKind.HOLD),
        ~has_succeeded_transaction(*SETTLEMENT_KINDS),
    )


async def get_deletion_status(uow: UnitOfWork, *, user_id: UUID) -> DeletionStatus:
    is_unsettled = or_(
        Contract.state.in_(UNSETTLED_STATES),
        has_pending_hold(Contract.id),
        is_owed_to(user_id),
    )
    contract_count = await count_rows(uow.session, has_party(user_id), is_unsettled)
    return DeletionStatus(unsettled_contract_count=contract_count)


def get_closing_action(contract: Contract, user_id: UUID) -> ContractAction:
    if contract.state is ContractState.ACCEPTED:
        return ContractAction.CANCEL
    return ContractAction.WITHDRAW if contract.offer_author_id == user_id else ContractAction.DECLINE


async def delete_account(uow: UnitOfWork, *, user_id: UUID) -> None:
    # The locks keep these contracts from being funded between the check and their cancellation.
    unfunded_contracts = await lock_contracts(uow, has_party(user_id), Contract.state.in_(UNFUNDED_STATES))
    status = await get_deletion_status(uow, user_id=user_id)
    if status.unsettled_contract_count > 0:
        raise EscrowUnsettledError(
            f"user_id={user_id} has {status.unsettled_contract_count} unsettled contracts"
        )

    # The erasure deletes every notification that names the user, so the other parties are notified after it.
    await erase_user(uow, user_id)
    for contract in unfunded_contracts:
        await perform_action(
            uow, contract, get_closing_action(contract, user_id), contract.get_actor(user_id)
        )
