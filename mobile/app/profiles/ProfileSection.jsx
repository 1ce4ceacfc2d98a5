import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';

/** A titled card. Props other than `children` go to `SectionHeader`. */
export default function ProfileSection({ children, ...headerProps }) {
  return (
    <Card style={styles.card}>
      <SectionHeader {...headerProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
