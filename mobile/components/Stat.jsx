import { StyleSheet, View } from 'react-native';

import Text from './Text';

const NO_VALUE = '–';

/**
 * A figure over its label, as one cell of a row.
 *
 * @param {{value?: string | number | null, label: string, icon?: React.ReactNode}} props
 */
export default function Stat({ value, label, icon }) {
  return (
    <View accessible style={styles.stat}>
      <View style={styles.value}>
        {icon}
        <Text variant="title" maxFontSizeMultiplier={1.4}>
          {value ?? NO_VALUE}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
