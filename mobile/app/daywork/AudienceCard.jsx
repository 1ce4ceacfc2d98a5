import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import HeroCard from '../../components/HeroCard';
import Pill from '../../components/Pill';
import Text from '../../components/Text';
import { useFormatDistance } from '../../stores/preferences';
import { useAudienceSize } from './queries';

const RADIUS_KM = 50;

function getMessageKey(size) {
  if (!size) return 'daywork.audience.unknown';
  return size.count > 0 ? 'daywork.audience.counted' : 'daywork.audience.none';
}

/**
 * The number of users whom the form's current values would notify.
 *
 * @param {{control: import('react-hook-form').Control}} props
 */
export default function AudienceCard({ control }) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const [role, licenseTags, location, day] = useWatch({
    control,
    name: ['role', 'licenseTags', 'location', 'day'],
  });
  const { data, isPaused } = useAudienceSize({ role, licenseTags, location, day });
  const size = isPaused ? undefined : data;

  return (
    <HeroCard waveHeight={40} aria-live="polite" style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="title">
          {t('daywork.audience.title')}{' '}
          <Text variant="title" color="accent">
            {size?.count}
          </Text>
        </Text>
        {size?.onlineCount ? (
          <Pill tone="navy" label={t('daywork.audience.online', { count: size.onlineCount })} />
        ) : null}
      </View>
      <Text variant="meta" color="textSecondary">
        {t(getMessageKey(size), { distance: formatDistance(RADIUS_KM) })}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 14 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
