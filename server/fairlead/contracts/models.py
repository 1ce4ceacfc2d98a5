from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference
from fairlead.core.money import Currency, RateUnit, split_amount


class ContractState(StrEnum):
    PROPOSED = "proposed"
    COUNTERED = "countered"
    DECLINED = "declined"
    ACCEPTED = "accepted"
    FUNDED = "funded"
    IN_PROGRESS = "in_progress"
    SUBMITTED = "submitted"
    COMPLETED = "completed"
    DISPUTED = "disputed"
    REFUNDED = "refunded"
    CANCELLED = "cancelled"


# The latest offer awaits an answer.
OFFER_STATES = (ContractState.PROPOSED, ContractState.COUNTERED)
# A contract in one of these states occupies the crew member's dates, if it has `blocks_dates`.
BOOKED_STATES = (ContractState.ACCEPTED, ContractState.FUNDED, ContractState.IN_PROGRESS)
# The amount is in escrow and undisputed.
FUNDED_STATES = (ContractState.FUNDED, ContractState.IN_PROGRESS, ContractState.SUBMITTED)
UNSETTLED_STATES = (*FUNDED_STATES, ContractState.DISPUTED)
RENEWABLE_STATES = (*FUNDED_STATES, ContractState.COMPLETED)


class ContractAction(StrEnum):
    PROPOSE = "propose"
    COUNTER = "counter"
    ACCEPT = "accept"
    DECLINE = "decline"
    WITHDRAW = "withdraw"
    EXPIRE = "expire"
    FUND = "fund"
    CANCEL = "cancel"
    START = "start"
    SUBMIT = "submit"
    CONFIRM = "confirm"
    DISPUTE = "dispute"
    RELEASE = "release"
    REFUND = "refund"


class Actor(StrEnum):
    EMPLOYER = "employer"
    CREW = "crew"
    STAFF = "staff"
    # Acts when a deadline passes.
    SYSTEM = "system"


class CancelReason(StrEnum):
    WITHDRAWN = "withdrawn"
    EXPIRED = "expired"
    NOT_FUNDED = "not_funded"
    BY_EMPLOYER = "by_employer"
    BY_CREW = "by_crew"


class DisputeCause(StrEnum):
    BY_EMPLOYER = "by_employer"
    BY_CREW = "by_crew"
    ABANDONED = "abandoned"
    SUSPENSION = "suspension"


class TermColumns:
    """The columns that an offer proposes, and that a contract copies from its latest offer."""

    start_date: Mapped[date]
    # Inclusive.
    end_date: Mapped[date]
    rate_minor: Mapped[int]
    rate_unit: Mapped[RateUnit]
    quantity: Mapped[int]
    currency: Mapped[Currency]
    employer_covers_fee: Mapped[bool]
    amount_minor: Mapped[int]
    terms: Mapped[str]

    @property
    def fee_minor(self) -> int:
        return split_amount(self.amount_minor).fee_minor

    @property
    def payout_minor(self) -> int:
        return split_amount(self.amount_minor).payout_minor


class Contract(TermColumns, Base):
    __tablename__ = "contract"
    __table_args__ = (
        CheckConstraint("employer_id <> crew_id", name="distinct_parties"),
        CheckConstraint("start_date <= end_date", name="date_order"),
        CheckConstraint("amount_minor > 0", name="positive_amount"),
        UniqueConstraint("employer_id", "crew_id", "client_id"),
        Index(
            "uq_contract_open_offer",
            "job_id",
            "crew_id",
            unique=True,
            postgresql_where=text("state IN ('proposed', 'countered')"),
        ),
        Index(
            "ix_contract_booked_dates",
            "crew_id",
            "start_date",
            "end_date",
            postgresql_where=text("state IN ('accepted', 'funded', 'in_progress') AND blocks_dates"),
        ),
    )

    id: Mapped[PrimaryKey]
    # The idempotency key of the request that proposed the contract.
    client_id: Mapped[UUID]
    employer_id: Mapped[UserReference]
    crew_id: Mapped[UserReference] = mapped_column(index=True)
    job_id: Mapped[UUID | None] = mapped_column(ForeignKey("job.id"), index=True)
    organization_id: Mapped[UUID | None] = mapped_column(ForeignKey("organization.id"), index=True)
    # Set on a renewal.
    previous_contract_id: Mapped[UUID | None] = mapped_column(ForeignKey("contract.id"), index=True)
    title: Mapped[str]
    time_zone: Mapped[str]
    # False for part-time work.
    blocks_dates: Mapped[bool]

    state: Mapped[ContractState]
    # The version and author of the latest offer.
    version: Mapped[int]
    offer_author_id: Mapped[UserReference]
    holds_position: Mapped[bool] = mapped_column(default=False)
    cancel_reason: Mapped[CancelReason | None]

    # When the timer of the current state fires, and when its next reminder is due.
    deadline_at: Mapped[datetime | None] = mapped_column(index=True)
    reminder_at: Mapped[datetime | None] = mapped_column(index=True)
    renewal_reminder_at: Mapped[datetime | None] = mapped_column(index=True)

    created_at: Mapped[datetime]
    state_changed_at: Mapped[datetime]
    funded_at: Mapped[datetime | None]
    submitted_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]

    @property
    def party_ids(self) -> tuple[UUID, UUID]:
        return self.employer_id, self.crew_id

    @property
    def is_renewal(self) -> bool:
        return self.previous_contract_id is not None

    def get_actor(self, party_id: UUID) -> Actor:
        return {self.employer_id: Actor.EMPLOYER, self.crew_id: Actor.CREW}[party_id]

    def get_party_id(self, actor: Actor | None) -> UUID | None:
        """Return None unless `actor` is the employer or the crew member."""
        return next((party_id for party_id in self.party_ids if self.get_actor(party_id) is actor), None)

    def get_other_party_id(self, party_id: UUID) -> UUID:
        return self.crew_id if party_id == self.employer_id else self.employer_id


class Offer(TermColumns, Base):
    __tablename__ = "offer"
    __table_args__ = (UniqueConstraint("contract_id", "version"),)

    id: Mapped[PrimaryKey]
    contract_id: Mapped[UUID] = mapped_column(ForeignKey("contract.id"))
    version: Mapped[int]
    author_id: Mapped[UserReference]
    created_at: Mapped[datetime]


class ContractEvent(Base):
    """One applied transition. A contract's events are its timeline."""

    __tablename__ = "contract_event"

    # Sequential, so it orders events even when the clocks of two server processes differ.
    id: Mapped[int] = mapped_column(primary_key=True)
    contract_id: Mapped[UUID] = mapped_column(ForeignKey("contract.id"), index=True)
    action: Mapped[ContractAction]
    actor: Mapped[Actor]
    # The contract's state and version after the transition.
    state: Mapped[ContractState]
    version: Mapped[int]
    created_at: Mapped[datetime]


class Dispute(Base):
    """A contract has at most one, since both resolutions are final."""

    __tablename__ = "dispute"
    __table_args__ = (Index(None, "opened_at", "contract_id"),)

    contract_id: Mapped[UUID] = mapped_column(ForeignKey("contract.id"), primary_key=True)
    cause: Mapped[DisputeCause]
    opened_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
    # Written by staff and shown to both parties.
    resolution_note: Mapped[str | None]


class DisputeStatement(Base):
    """One party's account of a dispute: the reason for opening it, or the reply."""

    __tablename__ = "dispute_statement"

    contract_id: Mapped[UUID] = mapped_column(ForeignKey("dispute.contract_id"), primary_key=True)
    author_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    text: Mapped[str]
    created_at: Mapped[datetime]
