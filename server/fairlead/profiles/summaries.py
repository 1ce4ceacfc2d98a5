from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, any_, select

from fairlead.core.parameters import IDS, NOW
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.files.schemas import build_photo_url
from fairlead.profiles.models import Presence, Profile
from fairlead.profiles.schemas import UserSummary

ONLINE_WINDOW = timedelta(minutes=5)


def select_present_user_ids(now: datetime | ColumnElement[datetime]) -> Select[UUID]:
    """Select the users whose last heartbeat is within ONLINE_WINDOW."""
    return select(Presence.user_id).where(Presence.last_seen_at >= now - ONLINE_WINDOW)


def is_online(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """Return the condition that a Profile has its toggle on and a recent heartbeat."""
    heartbeat = select_present_user_ids(now).where(Presence.user_id == Profile.user_id)
    return and_(Profile.online, heartbeat.exists())


def list_summary_columns(now: datetime | ColumnElement[datetime]) -> list[Any]:
    """Return the columns that `build_user_summary` reads, for a statement that already joins Profile."""
    return [
        Profile.user_id,
        Profile.name,
        Profile.photo_id,
        Profile.roles,
        Profile.verified,
        Profile.level,
        Profile.rating_tenths,
        Profile.rating_count,
        is_online(now).label("online"),
    ]


def build_user_summary(row: Row[*tuple[Any, ...]]) -> UserSummary:
    return UserSummary(
        id=row.user_id,
        name=row.name,
        photo_url=build_photo_url(row.photo_id),
        roles=row.roles,
        verified=row.verified,
        online=row.online,
        level=row.level,
        rating_avg=row.rating_tenths / 10 if row.rating_count else None,
        rating_count=row.rating_count,
    )


SELECT_USER_SUMMARIES = select(*list_summary_columns(NOW)).where(Profile.user_id == any_(IDS))


async def load_user_summaries(uow: UnitOfWork, user_ids: Iterable[UUID]) -> dict[UUID, UserSummary]:
    """Load the summaries of `user_ids` in one query. The caller has checked their visibility."""
    rows = await uow.session.execute(SELECT_USER_SUMMARIES, {"ids": list(user_ids), "now": uow.now})
    return {row.user_id: build_user_summary(row) for row in rows}
