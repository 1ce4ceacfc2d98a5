from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference


class CredentialState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    EXPIRED = "expired"


class Credential(Base):
    __tablename__ = "credential"
    __table_args__ = (Index(None, "state", "submitted_at", "id"), Index(None, "state", "expiry"))

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    type: Mapped[str]
    file_id: Mapped[UUID] = mapped_column(ForeignKey("stored_file.id"), index=True)
    expiry: Mapped[date | None]
    state: Mapped[CredentialState]
    reviewer_note: Mapped[str | None]
    submitted_at: Mapped[datetime]
    reviewed_at: Mapped[datetime | None]
    # Incremented when the holder's name changes, so that a decision on the former name is refused.
    version: Mapped[int] = mapped_column(default=1)
    # The approved credential that this renewal replaces once it is approved itself.
    replaces_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("credential.id", ondelete="SET NULL"), unique=True
    )
    pinned: Mapped[bool] = mapped_column(default=False)
    expiry_notice_at: Mapped[datetime | None]

    def covers_date(self, day: date) -> bool:
        """A credential is valid through its expiry date."""
        return self.expiry is None or self.expiry >= day

    def is_verified_on(self, day: date) -> bool:
        return self.state == CredentialState.APPROVED and self.covers_date(day)
