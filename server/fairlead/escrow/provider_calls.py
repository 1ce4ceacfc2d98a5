"""The second step of an escrow call: the provider is called outside any database transaction."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import select

from fairlead.contracts.models import Contract
from fairlead.core.runtime import Runtime
from fairlead.core.unit_of_work import UnitOfWork, begin_unit_of_work
from fairlead.escrow.models import EscrowTransaction, PayoutAccount, TransactionKind
from fairlead.escrow.service import EscrowNotFundedError, find_active_transaction
from fairlead.providers.escrow import TransferRequest, TransferResult, TransferState

logger = structlog.get_logger()

PROVIDER_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class ProviderResponse:
    contract_id: UUID
    transaction_id: UUID
    # None after a timeout, when the outcome is unknown.
    result: TransferResult | None


async def prepare_call(
    uow: UnitOfWork, transaction: EscrowTransaction
) -> Callable[[], Awaitable[TransferResult]] | None:
    """Return the provider call for `transaction`, or None for a new release that has no payout account."""
    provider = uow.runtime.providers.escrow
    request = TransferRequest(transaction.id, transaction.amount_minor, transaction.currency)
    if transaction.kind is TransactionKind.HOLD:
        # The provider decides an expiry, because the money may have arrived since the previous call.
        is_expired = transaction.expires_at is not None and transaction.expires_at <= uow.now
        return partial(provider.cancel_hold if is_expired else provider.hold, request)

    hold = await find_active_transaction(uow, transaction.contract_id, TransactionKind.HOLD)
    if hold is None or hold.provider_ref is None:
        raise EscrowNotFundedError(f"contract_id={transaction.contract_id} has no succeeded hold")
    if transaction.kind is TransactionKind.REFUND:
        return partial(provider.refund, request, hold_ref=hold.provider_ref)

    payout_account_ref = await uow.session.scalar(
        select(PayoutAccount.provider_ref)
        .join(Contract, Contract.crew_id == PayoutAccount.user_id)
        .where(Contract.id == transaction.contract_id)
    )
    if payout_account_ref is None and transaction.provider_ref is None:
        return None
    return partial(
        provider.release,
        request,
        hold_ref=hold.provider_ref,
        fee_minor=hold.amount_minor - transaction.amount_minor,
        payout_account_ref=payout_account_ref,
    )


async def call_provider(runtime: Runtime, transaction_id: UUID) -> ProviderResponse | None:
    """Return None when the row is already resolved or is waiting for bank details."""
    async with begin_unit_of_work(runtime) as uow:
        transaction = await uow.session.get_one(EscrowTransaction, transaction_id)
        is_pending = transaction.state is TransferState.PENDING
        send_request = await prepare_call(uow, transaction) if is_pending else None
    if send_request is None:
        return None

    try:
        async with asyncio.timeout(PROVIDER_TIMEOUT_SECONDS):
            result = await send_request()
    except (TimeoutError, ConnectionError):
        logger.warning("escrow provider did not respond", transaction_id=str(transaction_id))
        result = None
    return ProviderResponse(transaction.contract_id, transaction_id, result)
