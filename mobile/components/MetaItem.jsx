import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';

/** @param {{icon: string, label: string, color?: string, numberOfLines?: number, style?: object}} props */
export default function MetaItem({ icon, label, color = 'textSecondary', numberOfLines, style }) {
  return (
    <View style={[styles.item, style]}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="meta" color={color} numberOfLines={numberOfLines} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { maxWidth: '100%', flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});
