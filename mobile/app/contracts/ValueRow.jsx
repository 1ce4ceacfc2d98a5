import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';

/** @param {{label: React.ReactNode, value: React.ReactNode}} props Strings get the default text styles. */
export default function ValueRow({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <Text variant="bodySmall" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {typeof value === 'string' ? (
          <Text variant="bodySmall" weight="medium" align="right" tabular>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
  label: { flexShrink: 1 },
  value: { maxWidth: '100%' },
});
