import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Pill from '../../components/Pill';
import PillRow from '../../components/PillRow';

/** @param {{reasons: import('../../services/api/schema').PickReason[]}} props Worded for the crew member. */
export default function JobReasons({ reasons }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name="sparkles" size={16} color="primary" />
      </View>
      <PillRow style={styles.pills}>
        {reasons.map((reason) => (
          <Pill
            key={reason}
            tone="outline"
            label={t(`recommendations.reasons.jobs.${reason}`)}
            style={styles.pill}
          />
        ))}
      </PillRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 4 },
  // Three short reasons fit on one line.
  pill: { paddingHorizontal: 7 },
  pills: { flex: 1, gap: 4 },
});
