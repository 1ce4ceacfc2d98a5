import { View } from 'react-native';

import Text from '../../components/Text';
import { createStyles } from '../../context/ThemeContext';

/** @param {{rules: string[]}} props */
export default function RuleList({ rules }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {rules.map((rule, index) => (
        <View key={index} accessible role="listitem" style={styles.row}>
          <View style={styles.number}>
            <Text variant="caption" weight="bold" color="accent" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Text>
          </View>
          <Text variant="bodySmall" style={styles.text}>
            {rule}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  list: {
    gap: 12,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.navyFill,
  },
  text: { flex: 1, paddingTop: 2 },
}));
