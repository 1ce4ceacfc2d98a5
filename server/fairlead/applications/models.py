from datetime import date, datetime, time
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference
from fairlead.core.money import Currency, RateUnit


class ApplicationState(StrEnum):
    APPLIED = "applied"
    OFFERED = "offered"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class Application(Base):
    __tablename__ = "application"
    __table_args__ = (UniqueConstraint("job_id", "crew_id"),)

    id: Mapped[PrimaryKey]
    job_id: Mapped[UUID] = mapped_column(ForeignKey("job.id"))
    crew_id: Mapped[UserReference] = mapped_column(index=True)
    note: Mapped[str]
    state: Mapped[ApplicationState]
    created_at: Mapped[datetime]
    viewed_at: Mapped[datetime | None]
