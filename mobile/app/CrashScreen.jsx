import { useTranslation } from 'react-i18next';

import EmptyState from '../components/EmptyState';
import { removeStoredQueries } from '../services/queryCache';
import { getIsOnline } from '../stores/connectivity';
import StandaloneScreen from './StandaloneScreen';

/** @param {{onReturn: () => void}} props */
export default function CrashScreen({ onReturn }) {
  const { t } = useTranslation();

  async function handleReturn() {
    // A stored response that cannot be rendered would crash every start. Offline, it is the only copy.
    if (getIsOnline()) await removeStoredQueries();
    onReturn();
  }

  return (
    <StandaloneScreen>
      <EmptyState
        art="empty-lifebuoy"
        title={t('app.crash.title')}
        message={t('app.crash.message')}
        action={{ label: t('app.crash.action'), onPress: handleReturn }}
      />
    </StandaloneScreen>
  );
}
