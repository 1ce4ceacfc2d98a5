import pytest

from fairlead.catalog.entries import PORTS, expand_licenses
from fairlead.catalog.schemas import LocationInput
from fairlead.catalog.service import resolve_location
from fairlead.core.schemas import TIME_ZONES
from fairlead.core.unit_of_work import begin_unit_of_work


async def resolve_input(runtime, **fields):
    async with begin_unit_of_work(runtime) as uow:
        return await resolve_location(uow, LocationInput(**fields))


async def test_catalog_has_at_least_250_ports(anonymous_client):
    assert len((await anonymous_client.get_json("/catalog"))["ports"]) >= 250


def test_every_port_has_an_iana_time_zone():
    assert [port.code for port in PORTS.values() if port.time_zone not in TIME_ZONES] == []


def test_higher_license_satisfies_lower_licenses_transitively():
    assert expand_licenses(["y2"]) == {"y2", "y3", "y4"}


def test_master_200_does_not_satisfy_oow_3000():
    assert expand_licenses(["master_200"]) == {"master_200"}


@pytest.mark.parametrize("name", ["ftl", " Fort  Lauderdale", "Fort Lauderdale, United States"])
async def test_free_text_that_names_a_port_resolves_to_it(runtime, name):
    assert (await resolve_input(runtime, name=name)).port_code == "fort_lauderdale"


async def test_unknown_free_text_has_null_coordinates(runtime):
    location = await resolve_input(runtime, name="Behind the old lighthouse")

    assert (location.lat, location.lng) == (None, None)


async def test_device_coordinates_near_a_port_resolve_to_it(runtime):
    assert (await resolve_input(runtime, lat=43.5901, lng=7.1262)).port_code == "antibes"


async def test_device_coordinates_far_from_a_port_are_rounded(runtime):
    location = await resolve_input(runtime, lat=45.76404, lng=4.83566)

    assert (location.port_code, location.lat, location.lng) == (None, 45.8, 4.8)
