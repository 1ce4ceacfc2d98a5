from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference
from fairlead.core.money import Currency
from fairlead.providers.escrow import FailureReason, TransferState


class TransactionKind(StrEnum):
    HOLD = "hold"
    RELEASE = "release"
    REFUND = "refund"
    FEE = "fee"


SETTLEMENT_KINDS = (TransactionKind.RELEASE, TransactionKind.REFUND)


def build_unique_index(name: str, condition: str) -> Index:
    """Allow one pending or succeeded row per contract among the rows that match `condition`."""
    return Index(
        f"uq_escrow_transaction_{name}",
        "contract_id",
        unique=True,
        postgresql_where=text(f"{condition} AND state <> 'failed'"),
    )


class EscrowTransaction(Base):
    """One movement of a contract's money. `id` is the idempotency key of its provider calls."""

    __tablename__ = "escrow_transaction"
    __table_args__ = (
        build_unique_index("hold", "kind = 'hold'"),
        build_unique_index("settlement", "kind IN ('release', 'refund')"),
        build_unique_index("fee", "kind = 'fee'"),
        Index(None, "state", "id"),
        Index(None, "retry_at", postgresql_where=text("retry_at IS NOT NULL")),
        CheckConstraint("amount_minor >= 0", name="amount_not_negative"),
    )

    id: Mapped[PrimaryKey]
    contract_id: Mapped[UUID] = mapped_column(ForeignKey("contract.id"), index=True)
    kind: Mapped[TransactionKind]
    state: Mapped[TransferState] = mapped_column(default=TransferState.PENDING)
    amount_minor: Mapped[int]
    currency: Mapped[Currency]
    provider_ref: Mapped[str | None]
    # The TransferInstructions of a pending hold.
    instructions: Mapped[dict[str, Any] | None]
    # Whether the latest provider call ended without a response.
    timed_out: Mapped[bool] = mapped_column(default=False)
    failure_reason: Mapped[FailureReason | None]
    attempt_number: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]
    # When a hold that is still pending is cancelled.
    expires_at: Mapped[datetime | None]
    # When the scheduler last included the pending row in a batch.
    polled_at: Mapped[datetime | None]
    # When the row succeeded or failed.
    resolved_at: Mapped[datetime | None]
    # When a failed settlement is repeated as a new row; null once that row exists.
    retry_at: Mapped[datetime | None]


class PayoutAccount(Base):
    """An account that the provider has accepted. Only the provider stores the full details."""

    __tablename__ = "payout_account"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    provider_ref: Mapped[str]
    last4: Mapped[str]
    is_iban: Mapped[bool]
    updated_at: Mapped[datetime]


class InvariantCheck(Base):
    """The result of one nightly check of the money invariant."""

    __tablename__ = "invariant_check"

    id: Mapped[PrimaryKey]
    checked_at: Mapped[datetime]
    contract_count: Mapped[int]
    violating_contract_ids: Mapped[list[str]]
