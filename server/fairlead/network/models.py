from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, UserReference


class ConnectionState(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"


class Connection(Base):
    """The ids are sorted, so that requests in both directions conflict on the primary key."""

    __tablename__ = "connection"
    __table_args__ = (
        CheckConstraint("first_user_id < second_user_id", name="user_order"),
        CheckConstraint("requester_id IN (first_user_id, second_user_id)", name="requester_in_pair"),
        Index(None, "first_user_id", "state", "second_user_id"),
        Index(None, "second_user_id", "state", "first_user_id"),
    )

    first_user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    second_user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    requester_id: Mapped[UUID]
    state: Mapped[ConnectionState]
    state_changed_at: Mapped[datetime]


class Follow(Base):
    __tablename__ = "follow"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organization.id"), primary_key=True, index=True)
    created_at: Mapped[datetime]
