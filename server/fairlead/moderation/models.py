from datetime import datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, UserReference


class Block(Base):
    __tablename__ = "block"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UserReference] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]
