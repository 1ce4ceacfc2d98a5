from datetime import datetime
from typing import Any

from sqlalchemy.orm import Mapped

from fairlead.core.database import Base, PrimaryKey


class DashboardSnapshot(Base):
    """The latest DashboardFigures. They aggregate whole tables, which is too slow for every page view."""

    __tablename__ = "dashboard_snapshot"

    id: Mapped[PrimaryKey]
    calculated_at: Mapped[datetime]
    figures: Mapped[dict[str, Any]]
