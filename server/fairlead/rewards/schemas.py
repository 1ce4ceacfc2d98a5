from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from fairlead.core.schemas import ApiModel, TimeZone
from fairlead.rewards.models import XpReason


class BadgeMetric(StrEnum):
    JOBS = "jobs"
    FIVE_STAR_REVIEWS = "five_star_reviews"
    VERIFICATION = "verification"
    PROFILE = "profile"
    STREAK_DAYS = "streak_days"
    REFERRALS = "referrals"
    XP = "xp"


class Badge(ApiModel):
    """Earned, for good, when the user's value of `metric` reaches `threshold`."""

    code: str
    name: str
    metric: BadgeMetric
    threshold: int


class EarnedBadge(Badge):
    earned_at: datetime


class BadgeProgress(Badge):
    earned_at: datetime | None
    progress: int


class LevelProgress(ApiModel):
    xp: int
    level: int
    level_xp: int
    next_level_xp: int


class Unlock(ApiModel):
    code: str
    level: int
    xp: int
    unlocked: bool


class StreakDay(ApiModel):
    day: date
    active: bool


class Streak(ApiModel):
    days: int
    # The last seven days in the user's time zone, today last.
    week: list[StreakDay]


class Referrals(ApiModel):
    joined_count: int
    rewarded_count: int


class Rewards(LevelProgress):
    streak: Streak
    badges: list[BadgeProgress]
    unlocks: list[Unlock]
    referrals: Referrals
    points_by_reason: dict[XpReason, int]
    has_celebrations: bool


class PublicRewards(ApiModel):
    xp: int
    level: int
    badges: list[EarnedBadge]


class XpEventSummary(ApiModel):
    id: UUID
    reason: XpReason
    points: int
    created_at: datetime


class Celebrations(ApiModel):
    level: int | None
    badges: list[Badge]


class StreakDayInput(ApiModel):
    time_zone: TimeZone
