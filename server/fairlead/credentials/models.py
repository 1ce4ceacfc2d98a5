from datetime import date, datetime, time
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference
from fairlead.core.money import Currency, RateUnit


class CredentialState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    EXPIRED = "expired"


class Credential(Base):
    __tablename__ = "credential"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    type: Mapped[str]
    file_id: Mapped[UUID] = mapped_column(ForeignKey("stored_file.id"), index=True)
    expiry: Mapped[date | None]
    state: Mapped[CredentialState]
    reviewer_note: Mapped[str | None]
    submitted_at: Mapped[datetime]
    reviewed_at: Mapped[datetime | None]
