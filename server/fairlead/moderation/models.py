from datetime import date, datetime, time
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference
from fairlead.core.money import Currency, RateUnit


class Block(Base):
    __tablename__ = "block"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UserReference] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]
