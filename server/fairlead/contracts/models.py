from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference
from fairlead.core.money import Currency, RateUnit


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


# A contract in one of these states occupies the crew member's dates, if it has `blocks_dates`.
BOOKED_STATES = (ContractState.ACCEPTED, ContractState.FUNDED, ContractState.IN_PROGRESS)


class Contract(Base):
    """The dates and amounts are those of the latest offer."""

    __tablename__ = "contract"

    id: Mapped[PrimaryKey]
    employer_id: Mapped[UserReference] = mapped_column(index=True)
    crew_id: Mapped[UserReference] = mapped_column(index=True)
    job_id: Mapped[UUID | None] = mapped_column(ForeignKey("job.id"), index=True)
    organization_id: Mapped[UUID | None] = mapped_column(ForeignKey("organization.id"), index=True)
    title: Mapped[str]
    state: Mapped[ContractState]
    version: Mapped[int]
    start_date: Mapped[date]
    end_date: Mapped[date]
    time_zone: Mapped[str]
    # False for part-time work.
    blocks_dates: Mapped[bool]
    rate_minor: Mapped[int]
    rate_unit: Mapped[RateUnit]
    amount_minor: Mapped[int]
    currency: Mapped[Currency]
    created_at: Mapped[datetime]
    funded_at: Mapped[datetime | None]
    submitted_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
