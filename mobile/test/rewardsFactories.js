export function createBadge(overrides) {
  return {
    code: 'jobs_1',
    name: 'First job',
    metric: 'jobs',
    threshold: 1,
    progress: 0,
    earnedAt: null,
    ...overrides,
  };
}

/** The response of `GET /me/rewards`. */
export function createRewards(overrides) {
  return {
    xp: 1370,
    level: 4,
    levelXp: 900,
    nextLevelXp: 1600,
    streak: { days: 12, week: [{ day: '2027-05-10', active: true }] },
    badges: [createBadge()],
    unlocks: [{ code: 'featured', level: 3, xp: 400, unlocked: true }],
    referrals: { joinedCount: 0, rewardedCount: 0 },
    pointsByReason: { job_complete: 100, review_5: 50, profile_complete: 50, referral: 200, streak: 10 },
    hasCelebrations: false,
    ...overrides,
  };
}
