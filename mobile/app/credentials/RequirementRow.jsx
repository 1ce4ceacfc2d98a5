import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Pill from '../../components/Pill';
import Text from '../../components/Text';
import { TONES } from '../../config/theme';
import { useIsLargeText } from '../../utils/useIsLargeText';
import { REQUIREMENT_STATES } from './requirementStates';

/** @param {{state: keyof typeof REQUIREMENT_STATES, label: string, status: string}} props */
export default function RequirementRow({ state, label, status }) {
  const { icon, tone } = REQUIREMENT_STATES[state];
  const isStacked = useIsLargeText();
  return (
    <View accessible style={[styles.row, isStacked && styles.wrappedRow]}>
      <Icon name={icon} color={tone === 'outline' ? 'textSecondary' : TONES[tone].foreground} />
      <Text style={styles.label}>{label}</Text>
      <View style={isStacked ? styles.stackedStatus : styles.status}>
        {state === 'verified' ? (
          <Text variant="meta" color="textSecondary" align="right">
            {status}
          </Text>
        ) : (
          <Pill tone={tone} label={status} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  wrappedRow: { flexWrap: 'wrap', rowGap: 0 },
  stackedStatus: { width: '100%', alignItems: 'flex-start', paddingLeft: 28 },
  status: { maxWidth: '50%' },
});
