import { StyleSheet, View } from 'react-native';

import Icon from '../Icon';
import Text from '../Text';
import { useErrorAnnouncement } from './useErrorAnnouncement';

/** @param {{error?: string, hint?: string, style?: object}} props An `error` replaces the `hint`. */
export default function FieldMessage({ error, hint, style }) {
  useErrorAnnouncement(error);

  if (error) {
    return (
      <View accessible role="alert" aria-live="polite" style={[styles.error, style]}>
        <Icon name="alert-circle" size={16} color="danger" />
        <Text variant="meta" color="danger" style={styles.text}>
          {error}
        </Text>
      </View>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="meta" color="textSecondary" style={style}>
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
