from sqlalchemy import Double
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base


class Location(Base):
    """An immutable port, rounded point or free text, shared by every profile and job located there."""

    __tablename__ = "location"

    id: Mapped[int] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    port_code: Mapped[str | None]
    country: Mapped[str | None]
    lat: Mapped[float | None] = mapped_column(Double)
    lng: Mapped[float | None] = mapped_column(Double)
    time_zone: Mapped[str | None]

    @property
    def has_coordinates(self) -> bool:
        return self.lat is not None
