"""Selects the keys of a feed page. The cost depends on the viewer's sources, not on the table sizes."""

from datetime import timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Double,
    Integer,
    Select,
    Uuid,
    bindparam,
    exists,
    func,
    literal,
    or_,
    select,
    true,
    tuple_,
    union_all,
)

from fairlead.catalog.models import Location
from fairlead.communities.models import Membership
from fairlead.core.geo import build_distance_km
from fairlead.core.parameters import NOW, VIEWER_ID
from fairlead.feed.models import Post
from fairlead.jobs.models import Job, is_job_listed
from fairlead.moderation.visibility import is_visible_to
from fairlead.network.models import Follow
from fairlead.network.queries import select_connected_ids
from fairlead.profiles.models import Profile
from fairlead.rewards.models import UserBadge

NEARBY_RADIUS_KM = 100
KM_PER_DEGREE_OF_LATITUDE = 111
MAX_JOB_AGE = timedelta(days=30)

BEFORE_TIME = bindparam("before_time", type_=DateTime(timezone=True))
BEFORE_ID = bindparam("before_id", type_=Uuid())
LAT = bindparam("lat", type_=Double[float]())
LNG = bindparam("lng", type_=Double[float]())
# A literal limit lets PostgreSQL reuse one plan for every viewer.
ROW_LIMIT = bindparam("row_limit", type_=Integer(), literal_execute=True)


def select_newest(
    kind: str, index_columns: tuple[Any, Any, Any], source_id: Any, *conditions: ColumnElement[bool]
) -> Select[*tuple[Any, ...]]:
    """Select (kind, time, id) rows that include the ROW_LIMIT newest of all values of `source_id`.

    `index_columns` are the source, time and id columns of an index. The first pass reads one entry per
    source. The second reads the ROW_LIMIT sources with the newest entries; no other can reach the page.
    """
    source_column, time_column, id_column = index_columns
    entries = (
        select(time_column.label("time"), id_column.label("id"))
        .where(tuple_(time_column, id_column) < tuple_(BEFORE_TIME, BEFORE_ID), *conditions)
        .order_by(time_column.desc(), id_column.desc())
    )
    first_entry = entries.where(source_column == source_id).limit(literal(1, literal_execute=True)).lateral()
    newest_sources = (
        select(source_id.label("id"))
        .join_from(source_id.table, first_entry, true())
        .order_by(first_entry.c.time.desc(), first_entry.c.id.desc())
        .limit(ROW_LIMIT)
        .subquery()
    )
    rows = entries.where(source_column == newest_sources.c.id).limit(ROW_LIMIT).lateral()
    return select(literal(kind).label("kind"), rows.c.time, rows.c.id).join_from(newest_sources, rows, true())


def select_nearby_location_ids() -> Select[int]:
    # The latitude test is cheap, and spares most locations the haversine.
    return select(Location.id).where(
        func.abs(Location.lat - LAT) <= NEARBY_RADIUS_KM / KM_PER_DEGREE_OF_LATITUDE,
        build_distance_km(LAT, LNG, Location.lat, Location.lng) <= NEARBY_RADIUS_KM,
    )


def build_keys_statement() -> Select[*tuple[Any, ...]]:
    connected_id = select_connected_ids(VIEWER_ID).subquery().c.user_id
    connections = select(connected_id).where(is_visible_to(connected_id, VIEWER_ID)).cte("connections")
    authors = union_all(select(connections.c.user_id), select(VIEWER_ID)).subquery()
    memberships = select(Membership.community_id).where(Membership.user_id == VIEWER_ID).subquery()
    follows = select(Follow.organization_id).where(Follow.user_id == VIEWER_ID).subquery()
    locations = select_nearby_location_ids().subquery()
    job_conditions = [
        is_job_listed(NOW),
        Job.published_at > NOW - MAX_JOB_AGE,
        Job.employer_id != VIEWER_ID,
        is_visible_to(Job.employer_id, VIEWER_ID),
    ]
    post_key, job_key = (Post.created_at, Post.id), (Job.published_at, Job.id)

    keys = union_all(
        select_newest("post", (Post.author_id, *post_key), authors.c.user_id, Post.community_id.is_(None)),
        select_newest(
            "post",
            (Post.community_id, *post_key),
            memberships.c.community_id,
            is_visible_to(Post.author_id, VIEWER_ID),
        ),
        select_newest("badge", (UserBadge.user_id, UserBadge.earned_at, UserBadge.id), connections.c.user_id),
        select_newest("job", (Job.location_id, *job_key), locations.c.id, *job_conditions),
        select_newest("job", (Job.organization_id, *job_key), follows.c.organization_id, *job_conditions),
    ).subquery()
    # A job can be both nearby and from a followed organization.
    return select(keys).distinct().order_by(keys.c.time.desc(), keys.c.id.desc()).limit(ROW_LIMIT)


KEYS_STATEMENT = build_keys_statement()
VIEWER_STATEMENT = (
    select(
        Location.lat,
        Location.lng,
        or_(
            select_connected_ids(VIEWER_ID).exists(),
            exists().where(Membership.user_id == VIEWER_ID),
            exists().where(Follow.user_id == VIEWER_ID),
            exists().where(Post.author_id == VIEWER_ID),
        ).label("has_sources"),
    )
    .join_from(Profile, Location, Profile.search_location_id == Location.id)
    .where(Profile.user_id == VIEWER_ID)
)
