from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference


class Community(Base):
    __tablename__ = "community"
    __table_args__ = (
        CheckConstraint("member_count >= 0", name="member_count_range"),
        Index(None, "member_count", "id"),
    )

    id: Mapped[PrimaryKey]
    creator_id: Mapped[UserReference] = mapped_column(index=True)
    name: Mapped[str]
    # Null once staff have removed the name.
    normalized_name: Mapped[str | None] = mapped_column(unique=True)
    description: Mapped[str]
    # The number of Membership rows, stored because the directory sorts by it.
    member_count: Mapped[int] = mapped_column(default=0)
    search_text: Mapped[str]
    created_at: Mapped[datetime]


class Membership(Base):
    __tablename__ = "membership"
    __table_args__ = (Index(None, "community_id", "created_at", "user_id"),)

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    community_id: Mapped[UUID] = mapped_column(ForeignKey("community.id"), primary_key=True)
    created_at: Mapped[datetime]
