import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../utils/useIsLargeText';
import Text from './Text';
import TextButton from './TextButton';

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.detail] Shown at the right, or beside the title when there is an action.
 * @param {{label: string, icon?: string, onPress: () => void}} [props.action]
 * @param {React.ReactNode} [props.children] Custom trailing content, such as a pill.
 */
export default function SectionHeader({ title, detail, action, style, children }) {
  const isStacked = useIsLargeText();
  return (
    <View style={[isStacked ? styles.stackedHeader : styles.header, style]}>
      <View style={isStacked ? null : [styles.text, !action && styles.spread]}>
        <Text role="heading" aria-level={2} variant="headline" style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text variant="meta" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {action ? <TextButton inline {...action} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stackedHeader: { alignItems: 'flex-start', gap: 12, paddingBottom: 4 },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  spread: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
