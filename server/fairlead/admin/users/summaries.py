from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select

from fairlead.admin.users.schemas import AccountSummary
from fairlead.auth.models import User
from fairlead.catalog.models import Location
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.files.schemas import build_photo_url
from fairlead.profiles.models import Profile


def select_accounts() -> Select[*tuple[Any, ...]]:
    return (
        select(
            User,
            func.coalesce(Profile.name, User.staff_name, User.email, User.phone).label("name"),
            Profile.photo_id,
            Profile.roles,
            Profile.verified,
            Location.name.label("home_port_name"),
        )
        .outerjoin_from(User, Profile)
        .outerjoin(Location, Location.id == Profile.home_location_id)
    )


def build_account_summary(row: Row[*tuple[Any, ...]]) -> AccountSummary:
    """`row` is a result of `select_accounts`."""
    user: User = row.User
    return AccountSummary(
        id=user.id,
        name=row.name,
        photo_url=build_photo_url(row.photo_id),
        email=user.email,
        phone=user.phone,
        roles=row.roles or [],
        home_port_name=row.home_port_name,
        verified=bool(row.verified),
        is_staff=user.is_staff,
        created_at=user.created_at,
        suspended_at=user.suspended_at,
        deleted_at=user.deleted_at,
    )


async def load_account_summaries(uow: UnitOfWork, user_ids: Iterable[UUID]) -> dict[UUID, AccountSummary]:
    rows = await uow.session.execute(select_accounts().where(User.id.in_(set(user_ids))))
    return {row.User.id: build_account_summary(row) for row in rows}
