from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select

from fairlead.auth.models import User
from fairlead.core.database import count_rows
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.moderation.visibility import require_visible_user
from fairlead.profiles.models import Profile
from fairlead.rewards.models import Celebration, UserBadge, XpEvent
from fairlead.rewards.rules import (
    BADGES,
    POINTS_BY_REASON,
    UNLOCK_LEVELS,
    build_level_progress,
    calculate_level_xp,
)
from fairlead.rewards.schemas import (
    BadgeMetric,
    BadgeProgress,
    EarnedBadge,
    PublicRewards,
    Referrals,
    Rewards,
    Unlock,
    XpEventSummary,
)
from fairlead.rewards.service import load_badge_metrics
from fairlead.rewards.streaks import load_streak


async def load_earned_times(uow: UnitOfWork, user_id: UUID) -> dict[str, datetime]:
    """Map the code of each badge of `user_id` to the time at which it was earned, latest first."""
    user_badges = await uow.session.scalars(
        select(UserBadge)
        .where(UserBadge.user_id == user_id)
        .order_by(UserBadge.earned_at.desc(), UserBadge.id.desc())
    )
    return {user_badge.code: user_badge.earned_at for user_badge in user_badges}


async def get_rewards(uow: UnitOfWork, user_id: UUID) -> Rewards:
    profile = await uow.session.get_one(Profile, user_id)
    metrics = await load_badge_metrics(uow, profile)
    earned_times = await load_earned_times(uow, user_id)
    joined_count = await count_rows(uow.session, User.referred_by_id == user_id)
    has_celebrations = await uow.session.scalar(select(exists().where(Celebration.user_id == user_id)))
    return Rewards(
        **dict(build_level_progress(profile.xp)),
        streak=await load_streak(uow, profile),
        badges=[
            BadgeProgress(
                **dict(badge),
                earned_at=earned_times.get(code),
                progress=badge.threshold if code in earned_times else metrics[badge.metric],
            )
            for code, badge in BADGES.items()
        ],
        unlocks=[
            Unlock(code=code, level=level, xp=calculate_level_xp(level), unlocked=profile.level >= level)
            for code, level in UNLOCK_LEVELS.items()
        ],
        referrals=Referrals(joined_count=joined_count, rewarded_count=metrics[BadgeMetric.REFERRALS]),
        points_by_reason=POINTS_BY_REASON,
        has_celebrations=has_celebrations,
    )


async def get_public_rewards(uow: UnitOfWork, *, viewer_id: UUID, user_id: UUID) -> PublicRewards:
    await require_visible_user(uow, viewer_id=viewer_id, user_id=user_id)
    profile = await uow.session.get_one(Profile, user_id)
    earned_times = await load_earned_times(uow, user_id)
    badges = [EarnedBadge(**dict(BADGES[code]), earned_at=time) for code, time in earned_times.items()]
    return PublicRewards(xp=profile.xp, level=profile.level, badges=badges)


async def list_xp_events(uow: UnitOfWork, *, user_id: UUID, page: PageRequest) -> Page[XpEventSummary]:
    rows, next_cursor = await fetch_page(
        uow.session,
        select(XpEvent).where(XpEvent.user_id == user_id),
        page,
        sort_keys=[XpEvent.created_at, XpEvent.id],
    )
    return Page(items=[XpEventSummary.model_validate(row.XpEvent) for row in rows], next_cursor=next_cursor)
