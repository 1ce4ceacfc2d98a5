import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Skeleton from '../../../components/Skeleton';

const WEEK_COUNT = 5;
const DAYS_PER_WEEK = 7;

export default function AvailabilitySkeleton() {
  return (
    <>
      <Skeleton width="30%" height={16} style={styles.heading} />
      <Card style={styles.calendar}>
        <Skeleton width="40%" height={16} style={styles.heading} />
        {Array.from({ length: WEEK_COUNT }, (_week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => (
              <Skeleton key={dayIndex} width={24} height={24} />
            ))}
          </View>
        ))}
        <Skeleton height={34} radius={8} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: 4 },
  calendar: { gap: 22 },
  week: { flexDirection: 'row', justifyContent: 'space-around' },
});
