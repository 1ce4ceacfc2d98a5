from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference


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
