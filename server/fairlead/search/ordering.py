"""Two statements that produce the search order: tag match, distance, level, rating, id.

Building a statement costs more than running it, so the parts that no filter affects are built once,
on the parameters that `build_parameters` supplies.
"""

from functools import cache
from typing import Any, NamedTuple

from sqlalchemy import (
    ARRAY,
    BigInteger,
    Double,
    Integer,
    Select,
    Subquery,
    Uuid,
    bindparam,
    case,
    column,
    func,
    literal,
    or_,
    select,
    true,
    tuple_,
    union_all,
)

from fairlead.catalog.models import Location
from fairlead.core.parameters import IDS
from fairlead.profiles.coordinates import ORIGIN_DISTANCE_KM, Coordinates
from fairlead.profiles.models import Profile
from fairlead.rewards.rules import FEATURED_LEVEL
from fairlead.search.candidates import Candidates, Source
from fairlead.search.sampling import build_match_count

# Greater than any real distance, so that a location without coordinates sorts last.
UNKNOWN_DISTANCE_KM = 100_000.0
MAX_LEVEL = 2**31 - 1

RankSelect = Select[*tuple[Any, ...]]


class Rank(NamedTuple):
    """The sort key of a result, as SQL expressions or as the values in a cursor."""

    match_count: Any
    distance_km: Any
    level: Any
    rating_tenths: Any
    id: Any

    def build_ascending_key(self) -> tuple[Any, ...]:
        return -self.match_count, self.distance_km, -self.level, -self.rating_tenths, self.id


class LevelBand(NamedTuple):
    min_level: int
    max_level: int
    boost_km: int


DISTANCE_KM = func.coalesce(ORIGIN_DISTANCE_KM, UNKNOWN_DISTANCE_KM).label("distance_km")
MATCH_COUNT = bindparam("match_count", type_=Integer)
BOUNDARY_KEY = Rank(
    bindparam("boundary_match_count", type_=BigInteger),
    bindparam("boundary_distance_km", type_=Double),
    bindparam("boundary_level", type_=BigInteger),
    bindparam("boundary_rating_tenths", type_=BigInteger),
    bindparam("boundary_id", type_=Uuid),
)


def build_parameters(origin: Coordinates, boundary: Rank, *, row_limit: int) -> dict[str, Any]:
    """Return the parameters of both statements. `boundary` is the last rank of the previous page."""
    boundary_values = zip(BOUNDARY_KEY, boundary.build_ascending_key(), strict=True)
    return {
        **origin.build_parameters(),
        **{parameter.key: value for parameter, value in boundary_values},
        "row_limit": row_limit,
    }


def select_first_ranks(rank: Rank) -> RankSelect:
    columns = Rank(*(expression.label(name) for name, expression in rank._asdict().items()))
    return (
        select(*columns)
        .order_by(
            columns.match_count.desc(),
            columns.distance_km,
            columns.level.desc(),
            columns.rating_tenths.desc(),
            columns.id,
        )
        .limit(bindparam("row_limit", type_=Integer))
    )


def select_page(rank: Rank) -> RankSelect:
    return select_first_ranks(rank).where(tuple_(*rank.build_ascending_key()) > tuple_(*BOUNDARY_KEY))


@cache
def select_by_sorting(source: Source) -> RankSelect:
    """Sort the rows in the parameters `ids` and `match_counts`."""
    sample = (
        func.unnest(IDS, bindparam("match_counts", type_=ARRAY(Integer)))
        .table_valued(column("id", Uuid), column("match_count", Integer))
        .render_derived("sample")
    )
    # LIMIT 1 makes the lateral subquery an index look-up, whatever the planner estimates.
    boost_km = case((Profile.level >= FEATURED_LEVEL, source.featured_boost_km), else_=0)
    row = (
        join_profile(
            source, select((DISTANCE_KM - boost_km).label("boosted_km"), Profile.level, Profile.rating_tenths)
        )
        .join(Location, Location.id == source.location_id_column)
        .where(source.id_column == sample.c.id)
        .limit(1)
        .lateral("candidate")
    )
    rank = Rank(sample.c.match_count, row.c.boosted_km, row.c.level, row.c.rating_tenths, sample.c.id)
    return select_page(rank).join_from(sample, row, true())


def join_profile(source: Source, statement: RankSelect) -> RankSelect:
    """Select from the source's table and from the profile whose level and rating rank its rows."""
    if source.model is Profile:
        return statement.select_from(Profile)
    return statement.join_from(source.model, Profile, Profile.user_id == source.user_id_column)


@cache
def select_location_groups(featured_boost_km: int) -> Subquery:
    """Select each (location, level band) pair that can follow the boundary, nearest first."""
    level_bands = (
        [LevelBand(FEATURED_LEVEL, MAX_LEVEL, featured_boost_km), LevelBand(0, FEATURED_LEVEL - 1, 0)]
        if featured_boost_km
        else [LevelBand(0, MAX_LEVEL, 0)]
    )
    bands = union_all(
        *(
            select(*(literal(value).label(name) for name, value in band._asdict().items()))
            for band in level_bands
        )
    ).subquery("band")
    # OFFSET 0 keeps PostgreSQL from inlining the distance, which would compute it at each use.
    locations = select(Location.id, DISTANCE_KM).offset(0).subquery("location_distance")
    boosted_km = (locations.c.distance_km - bands.c.boost_km).label("boosted_km")
    return (
        select(locations.c.id, bands.c.min_level, bands.c.max_level, boosted_km)
        .join_from(locations, bands, true())
        .where(or_(BOUNDARY_KEY.match_count < -MATCH_COUNT, boosted_km >= BOUNDARY_KEY.distance_km))
        .order_by(boosted_km)
        .subquery("location_group")
    )


def select_by_location(candidates: Candidates) -> RankSelect:
    """Rank the candidates whose match count is the parameter `match_count`.

    It reads the best candidates of each location group, nearest first, and stops when the page is complete.
    """
    source = candidates.source
    groups = select_location_groups(source.featured_boost_km)
    rank = Rank(MATCH_COUNT, groups.c.boosted_km, Profile.level, Profile.rating_tenths, source.id_column)
    best = (
        join_profile(source, select_page(rank))
        .where(
            source.location_id_column == groups.c.id,
            Profile.level.between(groups.c.min_level, groups.c.max_level),
            build_match_count(candidates) == MATCH_COUNT,
            *candidates.conditions,
        )
        .lateral("best_candidate")
    )
    best_rank = rank._replace(level=best.c.level, rating_tenths=best.c.rating_tenths, id=best.c.id)
    return select_first_ranks(best_rank).join_from(groups, best, true())
