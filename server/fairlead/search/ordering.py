"""Two statements that produce the search order: tag match, distance, level, rating, id."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    Subquery,
    any_,
    case,
    cast,
    desc,
    func,
    literal,
    or_,
    select,
    true,
    tuple_,
    union_all,
)

from fairlead.catalog.models import Location
from fairlead.core.pagination import PageRequest, decode_cursor
from fairlead.profiles.coordinates import Coordinates, build_location_distance_km
from fairlead.profiles.models import Profile
from fairlead.rewards.rules import FEATURED_LEVEL
from fairlead.search.candidates import Candidates, Tag

FEATURED_BOOST_KM = 10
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

    def build_ascending_key(self) -> ColumnElement[Any]:
        return tuple_(-self.match_count, self.distance_km, -self.level, -self.rating_tenths, self.id)


class LevelBand(NamedTuple):
    min_level: int
    max_level: int
    boost_km: int


BOOSTED_BANDS = [LevelBand(FEATURED_LEVEL, MAX_LEVEL, FEATURED_BOOST_KM), LevelBand(0, FEATURED_LEVEL - 1, 0)]
UNBOOSTED_BANDS = [LevelBand(0, MAX_LEVEL, 0)]


def decode_boundary(page: PageRequest) -> Rank | None:
    """Return the rank of the last result of the previous page."""
    return Rank(*decode_cursor(page.cursor, (int, float, int, int, UUID))) if page.cursor else None


def select_page(rank: Rank, page: PageRequest) -> RankSelect:
    """Select the ranks that follow the cursor: one more than the page holds."""
    columns = Rank(*(expression.label(name) for name, expression in rank._asdict().items()))
    statement = select(*columns).order_by(
        columns.match_count.desc(),
        columns.distance_km,
        columns.level.desc(),
        columns.rating_tenths.desc(),
        columns.id,
    )
    if boundary := decode_boundary(page):
        statement = statement.where(rank.build_ascending_key() > boundary.build_ascending_key())
    return statement.limit(page.limit + 1)


def build_match_count(tags: list[Tag]) -> ColumnElement[int]:
    match_count: ColumnElement[int] = literal(0)
    for tag in tags:
        match_count += cast(or_(*(literal(code) == any_(tag.column) for code in tag.codes)), Integer)
    return match_count


def build_sort_distance_km(origin: Coordinates) -> ColumnElement[float]:
    return func.coalesce(build_location_distance_km(origin), UNKNOWN_DISTANCE_KM).label("distance_km")


def select_by_sorting(candidates: Candidates, page: PageRequest) -> RankSelect:
    """Sort every candidate by tag match and distance, then read level and rating for the leading ones."""
    # LIMIT 1 makes each lateral subquery an index look-up, whatever the planner estimates.
    location = (
        select(build_sort_distance_km(candidates.origin))
        .where(Location.id == candidates.location_id_column)
        .limit(1)
        .lateral("candidate_location")
    )
    distance_km: ColumnElement[float] = location.c.distance_km
    if candidates.boosts_featured:
        distance_km -= case((Profile.level >= FEATURED_LEVEL, FEATURED_BOOST_KM), else_=0)
    rows = (
        select(
            build_match_count(candidates.tags).label("match_count"),
            distance_km.label("boosted_km"),
            candidates.id_column.label("id"),
            candidates.user_id_column.label("user_id"),
        )
        .join_from(candidates.model, location, true())
        .where(*candidates.conditions)
        .order_by(desc("match_count"), "boosted_km")
        .subquery("candidate")
    )
    profile = (
        select(Profile.level, Profile.rating_tenths)
        .where(Profile.user_id == rows.c.user_id)
        .limit(1)
        .lateral("candidate_profile")
    )
    rank = Rank(rows.c.match_count, rows.c.boosted_km, profile.c.level, profile.c.rating_tenths, rows.c.id)
    return select_page(rank, page).join_from(rows, profile, true())


def select_location_groups(candidates: Candidates, *, min_distance_km: float | None) -> Subquery:
    """Select each (location, level band) pair, ordered by its distance less the band's boost."""
    bands = union_all(
        *(
            select(*(literal(value).label(name) for name, value in band._asdict().items()))
            for band in (BOOSTED_BANDS if candidates.boosts_featured else UNBOOSTED_BANDS)
        )
    ).subquery("band")
    boosted_km = (build_sort_distance_km(candidates.origin) - bands.c.boost_km).label("boosted_km")
    statement = select(Location.id, bands.c.min_level, bands.c.max_level, boosted_km).join_from(
        Location, bands, true()
    )
    if min_distance_km is not None:
        statement = statement.where(boosted_km >= min_distance_km)
    return statement.order_by(boosted_km).subquery("location_group")


def select_by_location(candidates: Candidates, page: PageRequest, *, match_count: int) -> RankSelect:
    """Read the best candidates of each location group, nearest first, and stop when the page is complete.

    Every candidate must match exactly `match_count` tags.
    """
    boundary = decode_boundary(page)
    min_distance_km = boundary.distance_km if boundary and boundary.match_count == match_count else None
    groups = select_location_groups(candidates, min_distance_km=min_distance_km)
    rank = Rank(
        literal(match_count), groups.c.boosted_km, Profile.level, Profile.rating_tenths, candidates.id_column
    )
    best_select = select_page(rank, page).where(
        candidates.location_id_column == groups.c.id,
        Profile.level.between(groups.c.min_level, groups.c.max_level),
        *candidates.conditions,
    )
    if candidates.model is not Profile:
        best_select = best_select.join_from(
            candidates.model, Profile, Profile.user_id == candidates.user_id_column
        )
    best = best_select.lateral("best_candidate")
    best_rank = rank._replace(level=best.c.level, rating_tenths=best.c.rating_tenths, id=best.c.id)
    return select_page(best_rank, page).join_from(groups, best, true())
