from dataclasses import dataclass
from enum import StrEnum
from uuid import uuid4

from fairlead.escrow.models import TransactionKind
from fairlead.providers.bank_details import BankDetails, validate_bank_details
from fairlead.providers.escrow import (
    FailureReason,
    PayoutAccountResult,
    TransferInstructions,
    TransferRequest,
    TransferResult,
    TransferState,
)


class EscrowMode(StrEnum):
    # The first call with a key answers pending, and the second succeeded.
    SUCCEED = "succeed"
    FAIL = "fail"
    # The money moves, and the call raises TimeoutError.
    TIMEOUT = "timeout"
    # Every transfer stays pending, and a hold has bank-transfer instructions.
    PENDING = "pending"


@dataclass
class FakeTransfer:
    kind: TransactionKind
    provider_ref: str
    hold_ref: str
    amount_minor: int
    fee_minor: int = 0
    state: TransferState = TransferState.PENDING
    failure_reason: FailureReason | None = None

    def record_failure(self, reason: FailureReason) -> None:
        self.state = TransferState.FAILED
        self.failure_reason = reason


def build_transfer(
    kind: TransactionKind, request: TransferRequest, hold_ref: str | None = None, fee_minor: int = 0
) -> FakeTransfer:
    provider_ref = f"fake_{request.idempotency_key.hex}"
    return FakeTransfer(kind, provider_ref, hold_ref or provider_ref, request.amount_minor, fee_minor)


def build_instructions(hold: FakeTransfer) -> TransferInstructions:
    return TransferInstructions(
        account_name="Fairlead Client Account",
        bank_name="Example Bank",
        iban="GB33 BUKB 2020 1555 5555 55",
        bic="BUKBGB22",
        reference=f"FL{hold.provider_ref[-8:].upper()}",
    )


class FakeEscrowProvider:
    """Keeps its own records in `transfers`, by provider reference."""

    def __init__(self) -> None:
        self.reset_state()

    def reset_state(self) -> None:
        self.mode = EscrowMode.SUCCEED
        self.transfers: dict[str, FakeTransfer] = {}

    def list_moved_amounts(self, kind: str) -> list[int]:
        """Return the amount of each succeeded transfer of `kind`, oldest first."""
        return [
            transfer.amount_minor
            for transfer in self.transfers.values()
            if transfer.kind == kind and transfer.state is TransferState.SUCCEEDED
        ]

    async def hold(self, request: TransferRequest) -> TransferResult:
        return self._advance_transfer(build_transfer(TransactionKind.HOLD, request))

    async def cancel_hold(self, request: TransferRequest) -> TransferResult:
        requested = build_transfer(TransactionKind.HOLD, request)
        hold = self.transfers.setdefault(requested.provider_ref, requested)
        if hold.state is TransferState.PENDING:
            hold.record_failure(FailureReason.EXPIRED)
        return self._build_result(hold)

    async def release(
        self, request: TransferRequest, *, hold_ref: str, fee_minor: int, payout_account_ref: str | None
    ) -> TransferResult:
        return self._advance_transfer(build_transfer(TransactionKind.RELEASE, request, hold_ref, fee_minor))

    async def refund(self, request: TransferRequest, *, hold_ref: str) -> TransferResult:
        return self._advance_transfer(build_transfer(TransactionKind.REFUND, request, hold_ref))

    async def create_payout_account(self, details: BankDetails) -> PayoutAccountResult:
        return PayoutAccountResult(f"fake_{uuid4().hex}", validate_bank_details(details).last4)

    async def delete_payout_account(self, provider_ref: str) -> None:
        """The fake stores no bank details."""

    def _has_balance_for(self, settlement: FakeTransfer) -> bool:
        is_settled = any(
            transfer.hold_ref == settlement.hold_ref
            and transfer.kind is not TransactionKind.HOLD
            and transfer.state is not TransferState.FAILED
            for transfer in self.transfers.values()
        )
        hold = self.transfers.get(settlement.hold_ref)
        if hold is None:
            # The hold was made before a restart of the development server.
            return not is_settled
        total_minor = settlement.amount_minor + settlement.fee_minor
        return not is_settled and hold.state is TransferState.SUCCEEDED and hold.amount_minor == total_minor

    def _advance_transfer(self, requested: FakeTransfer) -> TransferResult:
        is_repeated = requested.provider_ref in self.transfers
        is_new_settlement = not is_repeated and requested.kind is not TransactionKind.HOLD
        if is_new_settlement and not self._has_balance_for(requested):
            requested.record_failure(FailureReason.INSUFFICIENT_BALANCE)

        transfer = self.transfers.setdefault(requested.provider_ref, requested)
        if transfer.state is TransferState.PENDING:
            if self.mode == EscrowMode.FAIL:
                transfer.record_failure(FailureReason.DECLINED)
            elif self.mode == EscrowMode.TIMEOUT or (self.mode == EscrowMode.SUCCEED and is_repeated):
                transfer.state = TransferState.SUCCEEDED
        return self._build_result(transfer)

    def _build_result(self, transfer: FakeTransfer) -> TransferResult:
        if self.mode == EscrowMode.TIMEOUT:
            raise TimeoutError(f"no response for provider_ref={transfer.provider_ref}")
        has_instructions = (
            self.mode == EscrowMode.PENDING
            and transfer.kind is TransactionKind.HOLD
            and transfer.state is TransferState.PENDING
        )
        instructions = build_instructions(transfer) if has_instructions else None
        return TransferResult(transfer.state, transfer.provider_ref, transfer.failure_reason, instructions)
