"""Writes the Profile columns whose values the credentials, rewards and reviews features compute."""

from datetime import date
from uuid import UUID

from fairlead.core.unit_of_work import UnitOfWork
from fairlead.profiles.models import Profile


async def lock_profile(uow: UnitOfWork, user_id: UUID) -> Profile:
    await uow.session.flush()
    return await uow.session.get_one(
        Profile, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def set_verified(profile: Profile, *, verified: bool) -> None:
    profile.verified = verified


def set_xp(profile: Profile, *, xp: int, level: int) -> None:
    profile.xp = xp
    profile.level = level


def set_streak(profile: Profile, *, streak_days: int, last_active_date: date, time_zone: str) -> None:
    profile.streak_days = streak_days
    profile.last_active_date = last_active_date
    profile.time_zone = time_zone


def set_rating(profile: Profile, *, rating_tenths: int, rating_count: int) -> None:
    profile.rating_tenths = rating_tenths
    profile.rating_count = rating_count
