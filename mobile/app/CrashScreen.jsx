import { useTranslation } from 'react-i18next';

import EmptyState from '../components/EmptyState';
import StandaloneScreen from './StandaloneScreen';

/** @param {{onReturn: () => void}} props */
export default function CrashScreen({ onReturn }) {
  const { t } = useTranslation();
  return (
    <StandaloneScreen>
      <EmptyState
        title={t('app.crash.title')}
        message={t('app.crash.message')}
        action={{ label: t('app.crash.action'), onPress: onReturn }}
      />
    </StandaloneScreen>
  );
}
