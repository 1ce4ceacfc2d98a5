from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference


class AuditEntry(Base):
    """One staff action or document view."""

    __tablename__ = "audit_entry"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[PrimaryKey]
    staff_id: Mapped[UserReference]
    action: Mapped[str]
    target_id: Mapped[UUID | None]
    # The user whom the action concerns.
    subject_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"), index=True)
    note: Mapped[str]
    created_at: Mapped[datetime]
