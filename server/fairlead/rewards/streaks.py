"""A streak counts consecutive days, in the user's time zone, on which the app was opened."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from fairlead.auth.models import User
from fairlead.core.clock import get_local_date
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.profiles.models import Profile
from fairlead.profiles.standing import lock_profile, set_streak
from fairlead.rewards.models import XpEvent, XpReason
from fairlead.rewards.schemas import Streak, StreakDay
from fairlead.rewards.service import award_xp

WEEK_DAY_COUNT = 7


async def record_streak_day(uow: UnitOfWork, *, user_id: UUID, time_zone: str) -> None:
    """Count today, once. A date that is already past, as after travel to the west, changes nothing."""
    profile = await lock_profile(uow, user_id)
    today = get_local_date(uow.now, time_zone)
    if profile.last_active_date is not None and today <= profile.last_active_date:
        return

    # Travel to the east can skip a date. The streak holds unless a day was missed in both time zones.
    earliest_today = min(today, get_local_date(uow.now, profile.time_zone))
    streak_days = profile.count_streak_days(earliest_today) + 1
    set_streak(profile, streak_days=streak_days, last_active_date=today, time_zone=time_zone)

    user = await uow.session.get_one(User, user_id)
    if today > get_local_date(user.terms_accepted_at or user.created_at, time_zone):
        await award_xp(uow, user_id=user_id, reason=XpReason.STREAK, source=today)


async def load_streak(uow: UnitOfWork, profile: Profile) -> Streak:
    today = get_local_date(uow.now, profile.time_zone)
    week = [today - timedelta(days=offset) for offset in reversed(range(WEEK_DAY_COUNT))]
    sources = await uow.session.scalars(
        select(XpEvent.source).where(
            XpEvent.user_id == profile.user_id,
            XpEvent.reason == XpReason.STREAK,
            XpEvent.source.in_([str(day) for day in week]),
        )
    )
    active_days = {date.fromisoformat(source) for source in sources}
    if last_active_date := profile.last_active_date:
        # The sign-up day belongs to a streak but has no XP event.
        active_days |= {day for day in week if 0 <= (last_active_date - day).days < profile.streak_days}
    return Streak(
        days=profile.count_streak_days(today),
        week=[StreakDay(day=day, active=day in active_days) for day in week],
    )
