"""The records of BankTransferEscrowProvider. They refer to the ledger only by idempotency key."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, build_trigram_index
from fairlead.core.money import Currency
from fairlead.providers.escrow import FailureReason, TransferState


class OutgoingPurpose(StrEnum):
    PAYOUT = "payout"
    REFUND = "refund"
    # Money that arrived and funded no hold.
    RETURN = "return"


class OutgoingState(StrEnum):
    # A retry, which cannot be exported until staff confirm that the previous attempt moved no money.
    IN_REVIEW = "in_review"
    QUEUED = "queued"
    EXPORTED = "exported"
    PAID = "paid"
    FAILED = "failed"


UNEXPORTED_STATES = (OutgoingState.IN_REVIEW, OutgoingState.QUEUED)


class BankAccount(Base):
    __tablename__ = "bank_account"

    id: Mapped[PrimaryKey]
    encrypted_details: Mapped[bytes]


class BankHold(Base):
    """A transfer that an employer was asked to send. `id` is the idempotency key."""

    __tablename__ = "bank_hold"
    __table_args__ = (
        Index(None, "state", "created_at", "id"),
        Index(None, "created_at", "id"),
        build_trigram_index("reference"),
    )

    id: Mapped[PrimaryKey]
    reference: Mapped[str] = mapped_column(unique=True)
    amount_minor: Mapped[int]
    currency: Mapped[Currency]
    state: Mapped[TransferState] = mapped_column(default=TransferState.PENDING)
    failure_reason: Mapped[FailureReason | None]
    created_at: Mapped[datetime]


class IncomingTransfer(Base):
    """A credit on the client account's statement."""

    __tablename__ = "incoming_transfer"
    __table_args__ = (
        Index("uq_incoming_transfer_funding", "hold_id", unique=True, postgresql_where=text("funds_hold")),
    )

    id: Mapped[PrimaryKey]
    # The bank's identifier of the statement line, so that a credit is recorded once.
    bank_transaction_id: Mapped[str] = mapped_column(unique=True)
    # Null when the credit matches no payment reference, or is an outgoing transfer that came back.
    hold_id: Mapped[UUID | None] = mapped_column(ForeignKey("bank_hold.id"), index=True)
    funds_hold: Mapped[bool]
    amount_minor: Mapped[int]
    currency: Mapped[Currency]
    encrypted_sender: Mapped[bytes]
    created_at: Mapped[datetime]


class OutgoingTransfer(Base):
    """A transfer for staff to send. The `id` of a payout or refund is the idempotency key."""

    __tablename__ = "outgoing_transfer"
    __table_args__ = (
        # The money of one credit leaves the account at most once.
        Index(
            "uq_outgoing_transfer_active",
            "incoming_transfer_id",
            unique=True,
            postgresql_where=text("state <> 'failed'"),
        ),
        Index(None, "state", "created_at", "id"),
        build_trigram_index("reference"),
    )

    id: Mapped[PrimaryKey]
    incoming_transfer_id: Mapped[UUID] = mapped_column(ForeignKey("incoming_transfer.id"), index=True)
    # The failed transfer that this one repeats.
    previous_attempt_id: Mapped[UUID | None] = mapped_column(ForeignKey("outgoing_transfer.id"))
    purpose: Mapped[OutgoingPurpose]
    state: Mapped[OutgoingState]
    amount_minor: Mapped[int]
    currency: Mapped[Currency]
    encrypted_recipient: Mapped[bytes]
    # Shown on the recipient's bank statement.
    reference: Mapped[str]
    # Shared by the transfers of one CSV file.
    export_id: Mapped[UUID | None] = mapped_column(index=True)
    # The bank's identifier of the debit on the statement, which is the evidence of one payment.
    bank_transaction_id: Mapped[str | None] = mapped_column(unique=True)
    # The credit with which the bank returned this transfer after paying it.
    return_credit_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("incoming_transfer.id", ondelete="SET NULL")
    )
    failure_note: Mapped[str | None]
    # The staff member who recorded the failure.
    failed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"), index=True)
    created_at: Mapped[datetime]
    exported_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
