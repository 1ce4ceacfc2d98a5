from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from fairlead.banking.cipher import BankDetailsCipher
from fairlead.banking.errors import BankTransfersUnavailableError
from fairlead.banking.models import (
    UNEXPORTED_STATES,
    BankAccount,
    BankHold,
    IncomingTransfer,
    OutgoingPurpose,
    OutgoingState,
    OutgoingTransfer,
)
from fairlead.banking.references import generate_reference
from fairlead.banking.settings import BankingSettings
from fairlead.core.clock import Clock
from fairlead.core.runtime import Runtime
from fairlead.providers.bank_details import BankDetails, validate_bank_details
from fairlead.providers.escrow import (
    FailureReason,
    PayoutAccountResult,
    TransferInstructions,
    TransferRequest,
    TransferResult,
    TransferState,
)


def build_outgoing_result(transfer: OutgoingTransfer) -> TransferResult:
    if transfer.state is OutgoingState.FAILED:
        reason = FailureReason.RETURNED if transfer.return_credit_id else FailureReason.DECLINED
        return TransferResult(TransferState.FAILED, transfer.reference, reason)
    state = TransferState.SUCCEEDED if transfer.state is OutgoingState.PAID else TransferState.PENDING
    return TransferResult(state, transfer.reference)


async def withdraw_unexported_payout(session: AsyncSession, transfer_id: UUID) -> TransferResult:
    """Delete the payout unless it is exported. The next release call with an account queues it again."""
    await session.execute(
        delete(OutgoingTransfer).where(
            OutgoingTransfer.id == transfer_id, OutgoingTransfer.state.in_(UNEXPORTED_STATES)
        )
    )
    transfer = await session.get(OutgoingTransfer, transfer_id)
    if transfer is None:
        return TransferResult(TransferState.PENDING, provider_ref=None)
    return build_outgoing_result(transfer)


class BankTransferEscrowProvider:
    """An EscrowProvider on the platform's client account. A transfer is pending until staff resolve it."""

    def __init__(self, settings: BankingSettings, engine: AsyncEngine, clock: Clock) -> None:
        """`engine` must not be the app's: a request holds one of its connections while it calls here."""
        self.cipher = BankDetailsCipher(settings.bank_encryption_key, *settings.bank_fallback_keys)
        self.engine = engine
        self._settings = settings
        self._clock = clock
        self._sessions = async_sessionmaker(engine, expire_on_commit=False)

    async def hold(self, request: TransferRequest) -> TransferResult:
        async with self._sessions.begin() as session:
            hold = await self._lock_or_create_hold(session, request)
        return self._build_hold_result(hold)

    async def cancel_hold(self, request: TransferRequest) -> TransferResult:
        async with self._sessions.begin() as session:
            hold = await self._lock_or_create_hold(session, request)
            if hold.state is TransferState.PENDING:
                hold.state = TransferState.FAILED
                hold.failure_reason = FailureReason.EXPIRED
        return self._build_hold_result(hold)

    async def release(
        self, request: TransferRequest, *, hold_ref: str, fee_minor: int, payout_account_ref: str | None
    ) -> TransferResult:
        async with self._sessions.begin() as session:
            if payout_account_ref is None:
                return await withdraw_unexported_payout(session, request.idempotency_key)
            account = await session.get_one(BankAccount, UUID(payout_account_ref))
            return await self._queue_settlement(
                session, request, hold_ref, fee_minor=fee_minor, account=account
            )

    async def refund(self, request: TransferRequest, *, hold_ref: str) -> TransferResult:
        async with self._sessions.begin() as session:
            return await self._queue_settlement(session, request, hold_ref, fee_minor=0, account=None)

    async def create_payout_account(self, details: BankDetails) -> PayoutAccountResult:
        valid_details = validate_bank_details(details)
        account = BankAccount(encrypted_details=self.cipher.encrypt_details(valid_details))
        async with self._sessions.begin() as session:
            session.add(account)
        return PayoutAccountResult(provider_ref=str(account.id), last4=valid_details.last4)

    async def delete_payout_account(self, provider_ref: str) -> None:
        async with self._sessions.begin() as session:
            await session.execute(delete(BankAccount).filter_by(id=UUID(provider_ref)))

    async def _lock_or_create_hold(self, session: AsyncSession, request: TransferRequest) -> BankHold:
        await session.execute(
            insert(BankHold)
            .values(
                id=request.idempotency_key,
                reference=generate_reference(),
                amount_minor=request.amount_minor,
                currency=request.currency,
                created_at=self._clock.now(),
            )
            .on_conflict_do_nothing(index_elements=[BankHold.id])
        )
        return await session.get_one(BankHold, request.idempotency_key, with_for_update=True)

    def _build_hold_result(self, hold: BankHold) -> TransferResult:
        if hold.state is not TransferState.PENDING:
            return TransferResult(hold.state, hold.reference, hold.failure_reason)
        instructions = TransferInstructions(
            account_name=self._settings.bank_account_name,
            bank_name=self._settings.bank_name,
            iban=self._settings.bank_iban,
            bic=self._settings.bank_bic,
            reference=hold.reference,
        )
        return TransferResult(hold.state, hold.reference, instructions=instructions)

    async def _queue_settlement(
        self,
        session: AsyncSession,
        request: TransferRequest,
        hold_ref: str,
        *,
        fee_minor: int,
        account: BankAccount | None,
    ) -> TransferResult:
        """Queue a payout to `account`, or a refund to the sender when `account` is None."""
        transfer = await session.get(OutgoingTransfer, request.idempotency_key, with_for_update=True)
        if transfer is None:
            await self._insert_settlement(session, request, hold_ref, fee_minor=fee_minor, account=account)
            transfer = await session.get(OutgoingTransfer, request.idempotency_key, with_for_update=True)
        if transfer is None:
            return TransferResult(TransferState.FAILED, hold_ref, FailureReason.INSUFFICIENT_BALANCE)
        if account and transfer.state in UNEXPORTED_STATES:
            # A payout follows a change of payout account until it is exported.
            transfer.encrypted_recipient = account.encrypted_details
        return build_outgoing_result(transfer)

    async def _insert_settlement(
        self,
        session: AsyncSession,
        request: TransferRequest,
        hold_ref: str,
        *,
        fee_minor: int,
        account: BankAccount | None,
    ) -> None:
        """Insert nothing if `hold_ref` has no credit of that amount, or another transfer has its money."""
        credit = await session.scalar(
            select(IncomingTransfer)
            .filter_by(
                funds_hold=True, amount_minor=request.amount_minor + fee_minor, currency=request.currency
            )
            .join(BankHold)
            .where(BankHold.reference == hold_ref)
        )
        if credit is None:
            return

        previous_attempt_id = await session.scalar(
            select(OutgoingTransfer.id)
            .filter_by(incoming_transfer_id=credit.id, state=OutgoingState.FAILED)
            .order_by(OutgoingTransfer.id.desc())
            .limit(1)
        )
        await session.execute(
            insert(OutgoingTransfer)
            .values(
                id=request.idempotency_key,
                incoming_transfer_id=credit.id,
                previous_attempt_id=previous_attempt_id,
                state=OutgoingState.IN_REVIEW if previous_attempt_id else OutgoingState.QUEUED,
                purpose=OutgoingPurpose.PAYOUT if account else OutgoingPurpose.REFUND,
                amount_minor=request.amount_minor,
                currency=request.currency,
                encrypted_recipient=account.encrypted_details if account else credit.encrypted_sender,
                reference=generate_reference(),
                created_at=self._clock.now(),
            )
            .on_conflict_do_nothing()
        )


def get_cipher(runtime: Runtime) -> BankDetailsCipher:
    provider = runtime.providers.escrow
    if not isinstance(provider, BankTransferEscrowProvider):
        raise BankTransfersUnavailableError(f"{type(provider).__name__} does not use bank transfers")
    return provider.cipher
