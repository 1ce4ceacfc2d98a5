from typing import Any

from sqlalchemy import ColumnElement, Double, case, func, type_coerce

EARTH_RADIUS_KM = 6371.0


def build_distance_km(from_lat: Any, from_lng: Any, to_lat: Any, to_lng: Any) -> ColumnElement[float]:
    """Return the SQL haversine distance between two points in degrees; null if a coordinate is null."""
    lat_term = func.power(func.sind((to_lat - from_lat) * 0.5), 2)
    lng_term = func.power(func.sind((to_lng - from_lng) * 0.5), 2)
    haversine = type_coerce(lat_term + func.cosd(from_lat) * func.cosd(to_lat) * lng_term, Double)
    # Rounding can push the haversine above 1, outside the domain of asin. least() ignores nulls.
    distance_km = func.asin(func.sqrt(func.least(haversine, 1.0)), type_=Double) * (2 * EARTH_RADIUS_KM)
    return case((type_coerce(to_lat - from_lat, Double).is_not(None), distance_km))
