import i18n from '../../locales';

/** @param {import('../../services/api/schema').Badge} badge */
export function describeBadgeRule({ metric, threshold }) {
  return i18n.t(`rewards.badges.rules.${metric}`, { count: threshold, defaultValue: '' });
}

/** @param {import('../../services/api/schema').Rewards} rewards */
export function describeRemainingXp({ xp, level, nextLevelXp }) {
  return i18n.t('rewards.remainingXp', { xp: nextLevelXp - xp, level: level + 1 });
}
