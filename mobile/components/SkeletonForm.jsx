import { StyleSheet, View } from 'react-native';

import Skeleton from './Skeleton';

const LABEL_WIDTHS = [72, 120, 56, 96, 84];

export default function SkeletonForm() {
  return LABEL_WIDTHS.map((labelWidth) => (
    <View key={labelWidth} style={styles.field}>
      <Skeleton width={labelWidth} height={14} />
      <Skeleton height={48} />
    </View>
  ));
}

const styles = StyleSheet.create({
  field: { gap: 10, paddingVertical: 3 },
});
