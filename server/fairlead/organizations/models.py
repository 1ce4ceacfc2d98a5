from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference


class OrganizationKind(StrEnum):
    VESSEL = "vessel"
    COMPANY = "company"


class VesselType(StrEnum):
    MOTOR_YACHT = "motor_yacht"
    SAILING_YACHT = "sailing_yacht"
    CATAMARAN = "catamaran"
    EXPLORER = "explorer"
    CRUISE_SHIP = "cruise_ship"
    WORKBOAT = "workboat"
    OTHER = "other"


class Organization(Base):
    __tablename__ = "organization"
    __table_args__ = (Index(None, "name", "id"),)

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserReference] = mapped_column(index=True)
    kind: Mapped[OrganizationKind]
    name: Mapped[str]
    vessel_type: Mapped[VesselType | None]
    length_meters: Mapped[int | None]
    flag: Mapped[str] = mapped_column(default="")
    commercial: Mapped[bool] = mapped_column(default=False)
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_file.id"), index=True)
    search_text: Mapped[str]
    created_at: Mapped[datetime]


class OrganizationManager(Base):
    """A user who may name the organization in a job or a site. The owner has a row too."""

    __tablename__ = "organization_manager"

    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organization.id"), primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
