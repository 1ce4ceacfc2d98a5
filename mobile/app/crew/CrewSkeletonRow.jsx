import { View } from 'react-native';

import Card from '../../components/Card';
import Skeleton from '../../components/Skeleton';
import { createStyles } from '../../context/ThemeContext';

/** @param {{columnCount: number}} props */
export default function CrewSkeletonRow({ columnCount }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={72} height={72} radius={36} />
          <Skeleton width="80%" height={14} />
          <Skeleton width="60%" />
          <Skeleton width="70%" />
          <Skeleton height={24} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.cardGap },
  card: { flex: 1, alignItems: 'center', gap: 12 },
}));
