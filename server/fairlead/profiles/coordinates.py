"""The point from which the distances in a response are measured."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Double, bindparam, literal, select

from fairlead.catalog.models import Location
from fairlead.core.geo import build_distance_km
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.profiles.models import Profile

# For a statement that is built once. `Coordinates.build_parameters` supplies the origin.
ORIGIN_DISTANCE_KM = build_distance_km(
    bindparam("origin_lat", type_=Double), bindparam("origin_lng", type_=Double), Location.lat, Location.lng
)
SELECT_USER_COORDINATES = (
    select(Location.lat, Location.lng)
    .join(Profile, Profile.search_location_id == Location.id)
    .where(Profile.user_id == bindparam("user_id"))
)


@dataclass(frozen=True)
class Coordinates:
    """Both values are None for a free-text location."""

    lat: float | None
    lng: float | None

    def build_parameters(self) -> dict[str, float | None]:
        return {"origin_lat": self.lat, "origin_lng": self.lng}


async def load_user_coordinates(uow: UnitOfWork, user_id: UUID) -> Coordinates:
    """Return the coordinates of the user's current port, or else of the home port."""
    result = await uow.session.execute(SELECT_USER_COORDINATES, {"user_id": user_id})
    return Coordinates(*result.one())


def build_location_distance_km(origin: Coordinates) -> ColumnElement[float]:
    """Return the SQL distance from `origin` to a Location; null if either has no coordinates."""
    return build_distance_km(
        literal(origin.lat, Double), literal(origin.lng, Double), Location.lat, Location.lng
    )


def round_distance_km(distance_km: float | None) -> int | None:
    """Responses carry whole kilometers, so that distances cannot locate a person."""
    return None if distance_km is None else round(distance_km)
