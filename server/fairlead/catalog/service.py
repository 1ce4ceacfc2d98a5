from functools import cache
from typing import Any

from babel.numbers import get_currency_precision
from sqlalchemy import Double, Text, column, select, values
from sqlalchemy.dialects.postgresql import insert

from fairlead.catalog.entries import LICENSES, PORTS, ROLES, Port
from fairlead.catalog.models import Location
from fairlead.catalog.schemas import Catalog, CurrencyEntry, LocationInput
from fairlead.core.geo import build_distance_km
from fairlead.core.money import Currency
from fairlead.core.text import normalize_text
from fairlead.core.unit_of_work import UnitOfWork

PORT_MATCH_RADIUS_KM = 10


@cache
def get_catalog() -> Catalog:
    return Catalog(
        roles=list(ROLES.values()),
        licenses=list(LICENSES.values()),
        ports=list(PORTS.values()),
        currencies=[CurrencyEntry(code=code, exponent=get_currency_precision(code)) for code in Currency],
    )


def find_port_by_name(name: str) -> Port | None:
    """Return the only port whose name, synonym, or name and country equals `name`."""
    normalized_name = normalize_text(name)
    ports = [
        port
        for port in PORTS.values()
        if normalized_name in map(normalize_text, [port.name, f"{port.name} {port.country}", *port.synonyms])
    ]
    return ports[0] if len(ports) == 1 else None


def build_port_values(port: Port) -> dict[str, Any]:
    return {
        "key": f"port:{port.code}",
        "name": port.name,
        "port_code": port.code,
        "country": port.country,
        "lat": port.lat,
        "lng": port.lng,
        "time_zone": port.time_zone,
    }


async def build_point_values(uow: UnitOfWork, lat: float, lng: float) -> dict[str, Any]:
    """Use the nearest port, or round the coordinates, so that distances cannot locate a person."""
    ports = values(column("code", Text), column("lat", Double), column("lng", Double), name="port").data(
        [(port.code, port.lat, port.lng) for port in PORTS.values()]
    )
    distance_km = build_distance_km(lat, lng, ports.c.lat, ports.c.lng).label("distance_km")
    result = await uow.session.execute(select(ports.c.code, distance_km).order_by(distance_km).limit(1))
    nearest = result.one()
    port = PORTS[nearest.code]
    if nearest.distance_km <= PORT_MATCH_RADIUS_KM:
        return build_port_values(port)
    lat, lng = round(lat, 1), round(lng, 1)
    return {"key": f"point:{lat}:{lng}", "name": f"Near {port.name}", "lat": lat, "lng": lng}


def build_text_values(name: str) -> dict[str, Any]:
    port = find_port_by_name(name)
    return build_port_values(port) if port else {"key": f"text:{name}", "name": name}


async def resolve_location(uow: UnitOfWork, location: LocationInput) -> Location:
    """Return the row for `location`, inserting it on first use."""
    if location.port_code:
        row_values = build_port_values(PORTS[location.port_code])
    elif location.lat is not None and location.lng is not None:
        row_values = await build_point_values(uow, location.lat, location.lng)
    else:
        row_values = build_text_values(location.name or "")
    await uow.session.execute(insert(Location).values(row_values).on_conflict_do_nothing())
    return (await uow.session.scalars(select(Location).where(Location.key == row_values["key"]))).one()
