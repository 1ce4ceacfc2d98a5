import { useTranslation } from 'react-i18next';

import Pill from './Pill';

/** @param {{level: number, style?: object}} props */
export default function LevelPill({ level, style }) {
  const { t } = useTranslation();
  return <Pill tone="navy" label={t('common.level', { level })} style={style} />;
}
