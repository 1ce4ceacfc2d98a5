from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference


class ApplicationState(StrEnum):
    APPLIED = "applied"
    OFFERED = "offered"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


ACTIVE_STATES = (ApplicationState.APPLIED, ApplicationState.OFFERED)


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
