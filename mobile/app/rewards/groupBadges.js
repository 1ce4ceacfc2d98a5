/** Splits `badges` into the earned ones and the locked ones, of which the most advanced comes first. */
export function groupBadges(badges) {
  return {
    earned: badges.filter((badge) => badge.earnedAt),
    locked: badges
      .filter((badge) => !badge.earnedAt)
      .sort((left, right) => right.progress / right.threshold - left.progress / left.threshold),
  };
}
