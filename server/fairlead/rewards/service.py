"""Awards XP and badges. Each award locks the profile, and is idempotent."""

from datetime import date
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from fairlead.auth.models import User
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.notifications.models import NotificationSubject
from fairlead.notifications.service import notify_user
from fairlead.profiles.models import Profile
from fairlead.profiles.standing import lock_profile, set_xp
from fairlead.rewards.models import Celebration, UserBadge, XpEvent, XpReason
from fairlead.rewards.rules import BADGES, POINTS_BY_REASON, build_level_progress, calculate_level
from fairlead.rewards.schemas import BadgeMetric, Celebrations


async def load_badge_metrics(uow: UnitOfWork, profile: Profile) -> dict[BadgeMetric, int]:
    rows = await uow.session.execute(
        select(XpEvent.reason, func.count().label("event_count"))
        .where(XpEvent.user_id == profile.user_id)
        .group_by(XpEvent.reason)
    )
    event_counts = {row.reason: row.event_count for row in rows}
    return {
        BadgeMetric.JOBS: event_counts.get(XpReason.JOB_COMPLETE, 0),
        BadgeMetric.FIVE_STAR_REVIEWS: event_counts.get(XpReason.REVIEW_5, 0),
        BadgeMetric.PROFILE: event_counts.get(XpReason.PROFILE_COMPLETE, 0),
        BadgeMetric.REFERRALS: event_counts.get(XpReason.REFERRAL, 0),
        BadgeMetric.VERIFICATION: int(profile.verified),
        BadgeMetric.STREAK_DAYS: profile.streak_days,
        BadgeMetric.XP: profile.xp,
    }


async def award_badges(uow: UnitOfWork, user_id: UUID) -> None:
    """Award each badge whose threshold `user_id` has reached, and tell their devices to refresh."""
    profile = await lock_profile(uow, user_id)
    metrics = await load_badge_metrics(uow, profile)
    earned_codes = set(await uow.session.scalars(select(UserBadge.code).where(UserBadge.user_id == user_id)))
    for badge in BADGES.values():
        if badge.code not in earned_codes and metrics[badge.metric] >= badge.threshold:
            uow.session.add(UserBadge(user_id=user_id, code=badge.code, earned_at=uow.now))
            uow.session.add(Celebration(user_id=user_id, badge_code=badge.code))
    uow.emit_event([user_id], "rewards:update", build_level_progress(profile.xp))


async def award_xp(uow: UnitOfWork, *, user_id: UUID, reason: XpReason, source: UUID | date) -> bool:
    """Award the points of `reason` once per `source`, and any badges. Return whether this call awarded."""
    profile = await lock_profile(uow, user_id)
    points = POINTS_BY_REASON[reason]
    event_id = await uow.session.scalar(
        insert(XpEvent)
        .values(user_id=user_id, reason=reason, source=str(source), points=points, created_at=uow.now)
        .on_conflict_do_nothing()
        .returning(XpEvent.id)
    )
    if event_id is None:
        return False
    level = calculate_level(profile.xp + points)
    if level > profile.level:
        uow.session.add(Celebration(user_id=user_id, level=level))
    set_xp(profile, xp=profile.xp + points, level=level)
    await award_badges(uow, user_id)
    return True


async def award_referral(uow: UnitOfWork, referred_id: UUID) -> None:
    referrer = aliased(User)
    referrer_id = await uow.session.scalar(
        select(referrer.id)
        .join(User, User.referred_by_id == referrer.id)
        .where(User.id == referred_id, referrer.deleted_at.is_(None))
    )
    if referrer_id and await award_xp(uow, user_id=referrer_id, reason=XpReason.REFERRAL, source=referred_id):
        referred_profile = await uow.session.get_one(Profile, referred_id)
        await notify_user(
            uow,
            user_id=referrer_id,
            actor_id=referred_id,
            subject=NotificationSubject.REWARDS,
            title=f"You earned {POINTS_BY_REASON[XpReason.REFERRAL]} XP",
            body=f"{referred_profile.name} joined with your code and completed a first job.",
        )


async def award_job_completion(uow: UnitOfWork, *, crew_id: UUID, contract_id: UUID) -> None:
    """Reward `crew_id` for the contract, and their referrer if it is their first."""
    await award_xp(uow, user_id=crew_id, reason=XpReason.JOB_COMPLETE, source=contract_id)
    await award_referral(uow, crew_id)


async def claim_celebrations(uow: UnitOfWork, user_id: UUID) -> Celebrations:
    """Return the highest level and the badges that no device of `user_id` has claimed before."""
    result = await uow.session.execute(
        delete(Celebration)
        .where(Celebration.user_id == user_id)
        .returning(Celebration.level, Celebration.badge_code)
    )
    rows = result.all()
    return Celebrations(
        level=max((row.level for row in rows if row.level), default=None),
        badges=[BADGES[row.badge_code] for row in rows if row.badge_code],
    )


async def delete_user_rewards(uow: UnitOfWork, user_id: UUID) -> None:
    for model in (Celebration, UserBadge, XpEvent):
        await uow.session.execute(delete(model).where(model.user_id == user_id))
