import math
from typing import Any

from sqlalchemy import bindparam, func, select

from fairlead.catalog.models import Location
from fairlead.core.database import is_among
from fairlead.core.geo import EARTH_RADIUS_KM
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.profiles.coordinates import ORIGIN_DISTANCE_KM, Coordinates
from fairlead.search.conditions import Condition

SELECT_NEARBY_LOCATION_IDS = select(func.array_agg(Location.id)).where(
    # The latitude band spares most locations the trigonometry.
    Location.lat.between(bindparam("min_lat"), bindparam("max_lat")),
    bindparam("radius_km") >= ORIGIN_DISTANCE_KM,
)


async def load_radius_conditions(
    uow: UnitOfWork, location_id_column: Any, *, origin: Coordinates, radius_km: int | None
) -> list[Condition]:
    """Return no condition without `radius_km`, or for an `origin` without coordinates.

    The ids are loaded first, because PostgreSQL can tell a hub from a quiet port only by a literal id.
    """
    if not radius_km or origin.lat is None:
        return []
    band_degrees = math.degrees(radius_km / EARTH_RADIUS_KM)
    location_ids = await uow.session.scalar(
        SELECT_NEARBY_LOCATION_IDS,
        {
            **origin.build_parameters(),
            "min_lat": origin.lat - band_degrees,
            "max_lat": origin.lat + band_degrees,
            "radius_km": radius_km,
        },
    )
    return [is_among(location_id_column, location_ids or [])]
