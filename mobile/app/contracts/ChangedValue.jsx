import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { createStyles } from '../../context/ThemeContext';

/** @param {{previous: string, current: string}} props */
export default function ChangedValue({ previous, current }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible aria-label={t('contracts.terms.change', { previous, current })} style={styles.row}>
      <Text variant="bodySmall" color="textTertiary" style={styles.previous}>
        {previous}
      </Text>
      <View style={styles.replacement}>
        <Icon name="arrow-forward" size={13} color="textTertiary" />
        <View style={styles.current}>
          <Text variant="label" color="warning">
            {current}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  previous: { flexShrink: 1, textDecorationLine: 'line-through' },
  replacement: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  current: {
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: colors.warningSoft,
  },
}));
