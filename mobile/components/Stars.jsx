import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from './Icon';

const STAR_VALUES = [1, 2, 3, 4, 5];

/**
 * Five read-only stars, of which `count` are filled.
 *
 * @param {{count: number, size?: number}} props
 */
export default function Stars({ count, size = 14 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.rating.stars', { count })} style={styles.row}>
      {STAR_VALUES.map((value) => (
        <Icon key={value} name={value <= count ? 'star' : 'star-outline'} size={size} color="star" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
});
