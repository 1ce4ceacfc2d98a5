import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';

/**
 * Shows "★ 4.9 (21)", or "No reviews" when `count` is 0.
 *
 * @param {{average: number|null, count: number, detail?: string, style?: object}} props `detail` replaces "(21)".
 */
export default function Rating({ average, count, detail = `(${count})`, style }) {
  const { t } = useTranslation();
  if (!count) {
    return (
      <Text variant="meta" color="textTertiary" style={style}>
        {t('common.rating.none')}
      </Text>
    );
  }

  const averageText = average.toFixed(1);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rating.summary', { average: averageText, count })}
      style={[styles.row, style]}
    >
      <Icon name="star" size={14} color="star" />
      <Text variant="meta" weight="semibold">
        {averageText}
      </Text>
      <Text variant="meta" color="textSecondary" style={styles.detail}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  detail: { flexShrink: 1 },
});
