from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, UserReference


class DayworkInvitation(Base):
    """Records that `crew_id` was notified of the urgent job `job_id`."""

    __tablename__ = "daywork_invitation"
    __table_args__ = (Index(None, "created_at", postgresql_include=["crew_id"]),)

    job_id: Mapped[UUID] = mapped_column(ForeignKey("job.id", ondelete="CASCADE"), primary_key=True)
    crew_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]
