import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { createStyles } from '../../../context/ThemeContext';
import { buildTimelineSteps } from './buildTimelineSteps';
import TimelineMarker from './TimelineMarker';

/** @param {{contract: import('../../../services/api/schema').ContractDetail}} props */
export default function ContractTimeline({ contract }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps = buildTimelineSteps(contract);

  /** Returns the style of the line that leads to the step at `index`. */
  function getLineStyle(index) {
    if (index === 0 || index === steps.length) return styles.line;
    return [styles.line, steps[index].marker === 'upcoming' ? styles.upcomingLine : styles.pastLine];
  }

  return (
    <Card role="list" aria-label={t('contracts.timeline.title')} style={styles.card}>
      {steps.map(({ state, label, detail, marker }, index) => (
        <View key={state} accessible role="listitem" style={styles.step}>
          <View style={styles.track}>
            <View style={getLineStyle(index)} />
            <TimelineMarker marker={marker} />
            <View style={getLineStyle(index + 1)} />
          </View>
          <View style={styles.text}>
            <Text
              variant="bodySmall"
              weight={marker === 'current' ? 'bold' : 'medium'}
              color={marker === 'upcoming' ? 'textTertiary' : 'textPrimary'}
            >
              {label}
            </Text>
            <Text variant="meta" color="textSecondary" tabular>
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: 12 },
  step: { minHeight: 37, flexDirection: 'row', alignItems: 'center', gap: 12 },
  track: { alignItems: 'center', alignSelf: 'stretch' },
  line: { flex: 1, width: 2 },
  pastLine: { backgroundColor: colors.primary },
  upcomingLine: { backgroundColor: colors.border },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingVertical: 4,
  },
}));
