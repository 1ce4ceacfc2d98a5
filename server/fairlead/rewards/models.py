from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference


class XpReason(StrEnum):
    JOB_COMPLETE = "job_complete"
    REVIEW_5 = "review_5"
    STREAK = "streak"
    REFERRAL = "referral"
    PROFILE_COMPLETE = "profile_complete"


class XpEvent(Base):
    __tablename__ = "xp_event"
    __table_args__ = (
        UniqueConstraint("user_id", "reason", "source"),
        Index(None, "user_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]
    reason: Mapped[XpReason]
    # The id of the contract, review or user that earned the points, or the date of a streak day.
    source: Mapped[str]
    points: Mapped[int]
    created_at: Mapped[datetime]


class UserBadge(Base):
    __tablename__ = "user_badge"
    __table_args__ = (UniqueConstraint("user_id", "code"), Index(None, "user_id", "earned_at", "id"))

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]
    code: Mapped[str]
    earned_at: Mapped[datetime]


class Celebration(Base):
    """A badge or a level that the app has not shown yet. The device that claims the row deletes it."""

    __tablename__ = "celebration"
    __table_args__ = (CheckConstraint("num_nonnulls(badge_code, level) = 1", name="one_subject"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    badge_code: Mapped[str | None]
    level: Mapped[int | None]
