import { StyleSheet, View } from 'react-native';

/** @param {{children: React.ReactNode, style?: object}} props */
export default function PillRow({ children, style }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
