from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference


class Review(Base):
    __tablename__ = "review"
    __table_args__ = (
        UniqueConstraint("contract_id", "author_id"),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars_range"),
        CheckConstraint("author_id <> subject_id", name="distinct_users"),
        Index(None, "subject_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    contract_id: Mapped[UUID] = mapped_column(ForeignKey("contract.id"))
    author_id: Mapped[UserReference] = mapped_column(index=True)
    subject_id: Mapped[UserReference]
    stars: Mapped[int]
    text: Mapped[str]
    created_at: Mapped[datetime]
    # Set by staff. The row stays, so that its author cannot review the contract again.
    removed_at: Mapped[datetime | None]


class ShownReviewPrompt(Base):
    """Records that one of the user's devices has opened the review form for the contract."""

    __tablename__ = "shown_review_prompt"

    contract_id: Mapped[UUID] = mapped_column(ForeignKey("contract.id"), primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
