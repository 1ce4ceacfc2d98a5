import { useTranslation } from 'react-i18next';

import ProgressBar from '../../components/ProgressBar';

/** @param {{rewards: import('../../services/api/schema').Rewards, height?: number}} props */
export default function XpBar({ rewards: { xp, levelXp, nextLevelXp }, height }) {
  const { t } = useTranslation();
  return (
    <ProgressBar
      progress={(xp - levelXp) / (nextLevelXp - levelXp)}
      label={t('rewards.levelProgress')}
      height={height}
    />
  );
}
