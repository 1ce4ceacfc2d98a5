import pytest
from sqlalchemy import Double, cast, null, select

from fairlead.core.geo import build_distance_km
from fairlead.core.unit_of_work import begin_unit_of_work


async def query_distance_km(runtime, *coordinates):
    async with begin_unit_of_work(runtime) as uow:
        return await uow.session.scalar(select(build_distance_km(*coordinates)))


@pytest.mark.parametrize(
    ("coordinates", "expected_km"),
    [((-16.8, 179.9, -16.8, -179.9), 21), ((43.5, 7.1, 43.5, 7.1), 0), ((10.0, 20.0, -10.0, -160.0), 20015)],
    ids=["across the antimeridian", "same point", "antipodes"],
)
async def test_distance(runtime, coordinates, expected_km):
    assert round(await query_distance_km(runtime, *coordinates)) == expected_km


async def test_distance_to_null_coordinates_is_null(runtime):
    assert await query_distance_km(runtime, 43.5, 7.1, cast(null(), Double), cast(null(), Double)) is None
