from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base


class FeatureSnapshot(Base):
    """The features of an application when it was made, before its outcome could change them."""

    __tablename__ = "feature_snapshot"

    application_id: Mapped[UUID] = mapped_column(
        ForeignKey("application.id", ondelete="CASCADE"), primary_key=True
    )
    features: Mapped[dict[str, Any]]
    created_at: Mapped[datetime] = mapped_column(index=True)


class ModelFit(Base):
    """One night's refit. The results are null if there was too little data."""

    __tablename__ = "model_fit"

    fit_date: Mapped[date] = mapped_column(primary_key=True)
    weights: Mapped[dict[str, Any] | None]
    # ROC AUC on the held-out period, for `weights` and for the weights that were in use.
    fitted_auc: Mapped[float | None]
    current_auc: Mapped[float | None]
    adopted_at: Mapped[datetime | None]
