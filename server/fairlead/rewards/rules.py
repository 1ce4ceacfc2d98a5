"""Points, levels, unlocks and badges, as data."""

from math import isqrt

from fairlead.rewards.models import XpReason
from fairlead.rewards.schemas import Badge, BadgeMetric, LevelProgress

POINTS_BY_REASON = {
    XpReason.JOB_COMPLETE: 100,
    XpReason.REVIEW_5: 50,
    XpReason.PROFILE_COMPLETE: 50,
    XpReason.REFERRAL: 200,
    XpReason.STREAK: 10,
}

FEATURED_LEVEL = 3
PINNED_CREDENTIALS_LEVEL = 5
UNLOCK_LEVELS = {"featured": FEATURED_LEVEL, "pinned_credentials": PINNED_CREDENTIALS_LEVEL}

BADGES = {
    code: Badge(code=code, name=name, metric=metric, threshold=threshold)
    for code, name, metric, threshold in [
        ("jobs_1", "First job", BadgeMetric.JOBS, 1),
        ("five_stars_1", "Five stars", BadgeMetric.FIVE_STAR_REVIEWS, 1),
        ("streak_7", "On watch", BadgeMetric.STREAK_DAYS, 7),
        ("referrals_1", "Recruiter", BadgeMetric.REFERRALS, 1),
        ("verified", "Cleared in", BadgeMetric.VERIFICATION, 1),
        ("profile_complete", "Shipshape", BadgeMetric.PROFILE, 1),
        ("jobs_5", "5 jobs", BadgeMetric.JOBS, 5),
        ("xp_1000", "Under way", BadgeMetric.XP, 1000),
        ("jobs_20", "20 jobs", BadgeMetric.JOBS, 20),
        ("five_stars_10", "North star", BadgeMetric.FIVE_STAR_REVIEWS, 10),
        ("streak_30", "Long haul", BadgeMetric.STREAK_DAYS, 30),
        ("referrals_5", "Full crew", BadgeMetric.REFERRALS, 5),
        ("xp_5000", "Old salt", BadgeMetric.XP, 5000),
    ]
}


def calculate_level(xp: int) -> int:
    return isqrt(xp // 100) + 1


def calculate_level_xp(level: int) -> int:
    """Return the XP at which `level` begins."""
    return 100 * (level - 1) ** 2


def build_level_progress(xp: int) -> LevelProgress:
    level = calculate_level(xp)
    return LevelProgress(
        xp=xp, level=level, level_xp=calculate_level_xp(level), next_level_xp=calculate_level_xp(level + 1)
    )
