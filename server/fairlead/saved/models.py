from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference


class JobAlert(Base):
    __tablename__ = "job_alert"
    __table_args__ = (UniqueConstraint("user_id", "filters"), Index(None, "roles", postgresql_using="gin"))

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]
    # JobFilters in canonical form, so that equal searches have equal values.
    filters: Mapped[dict[str, Any]]
    # Indexed copies of parts of `filters`. The origin and the radius are null in a search of everywhere.
    roles: Mapped[list[str]]
    origin_id: Mapped[int | None] = mapped_column(ForeignKey("location.id"), index=True)
    radius_km: Mapped[int | None]
    created_at: Mapped[datetime]


class AlertQueueEntry(Base):
    """A published job that has not been matched against the alerts yet."""

    __tablename__ = "alert_queue_entry"

    id: Mapped[PrimaryKey]
    job_id: Mapped[UUID] = mapped_column(ForeignKey("job.id", ondelete="CASCADE"), unique=True)


class SavedJob(Base):
    __tablename__ = "saved_job"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    job_id: Mapped[UUID] = mapped_column(
        ForeignKey("job.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]


class ShortlistEntry(Base):
    __tablename__ = "shortlist_entry"

    owner_id: Mapped[UserReference] = mapped_column(primary_key=True)
    crew_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    note: Mapped[str]
    created_at: Mapped[datetime]
