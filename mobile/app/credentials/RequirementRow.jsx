import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Pill from '../../components/Pill';
import Text from '../../components/Text';
import { TONES } from '../../config/theme';
import { REQUIREMENT_STATES } from './requirementStates';

/** @param {{state: keyof typeof REQUIREMENT_STATES, label: string, status: string}} props */
export default function RequirementRow({ state, label, status }) {
  const { icon, tone } = REQUIREMENT_STATES[state];
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} color={tone === 'outline' ? 'textSecondary' : TONES[tone].foreground} />
      <Text style={styles.label}>{label}</Text>
      <View style={styles.status}>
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
  status: { maxWidth: '50%' },
});
