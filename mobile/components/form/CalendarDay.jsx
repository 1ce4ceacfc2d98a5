import { format, parseISO } from 'date-fns';
import { View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';
import { getToday } from '../../utils/dates';
import Text from '../Text';
import Touchable from '../Touchable';

function getTextColor({ period, isEdge, disabled }) {
  if (period?.tone === 'warning') return 'warning';
  if (period) return isEdge ? 'onPrimary' : 'primaryText';
  return disabled ? 'textTertiary' : 'textPrimary';
}

/**
 * @param {object} props
 * @param {string} props.date
 * @param {import('./MonthCalendar').Period} [props.period] The period that contains `date`.
 * @param {boolean} props.disabled
 * @param {(date: string) => void} props.onPress
 */
export default function CalendarDay({ date, period, disabled, onPress }) {
  const styles = useStyles();
  const day = parseISO(date);
  const isStart = period?.start === date;
  const isEnd = period?.end === date;
  const isEdge = (isStart || isEnd) && period.tone !== 'warning';

  return (
    <Touchable
      aria-label={[format(day, 'EEEE d MMMM yyyy'), period?.label].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onPress(date)}
      style={[styles.cell, disabled && !period && styles.disabled]}
    >
      {period ? (
        <View
          style={[
            styles.band,
            period.tone === 'warning' && styles.warningBand,
            isStart && styles.bandStart,
            isEnd && styles.bandEnd,
          ]}
        />
      ) : null}
      <View style={[styles.disc, date === getToday() && styles.today, isEdge && styles.edge]}>
        <Text
          tabular
          color={getTextColor({ period, isEdge, disabled })}
          weight={period ? 'semibold' : 'regular'}
          maxFontSizeMultiplier={1.3}
        >
          {day.getDate()}
        </Text>
      </View>
    </Touchable>
  );
}

const DISC_RADIUS = 19;

const useStyles = createStyles(({ colors, spacing }) => ({
  cell: { height: spacing.touchTarget, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.5 },
  band: { position: 'absolute', top: 3, right: 0, bottom: 3, left: 0, backgroundColor: colors.primarySoft },
  warningBand: { backgroundColor: colors.warningSoft },
  bandStart: {
    left: '50%',
    marginLeft: -DISC_RADIUS,
    borderTopLeftRadius: DISC_RADIUS,
    borderBottomLeftRadius: DISC_RADIUS,
  },
  bandEnd: {
    right: '50%',
    marginRight: -DISC_RADIUS,
    borderTopRightRadius: DISC_RADIUS,
    borderBottomRightRadius: DISC_RADIUS,
  },
  disc: {
    width: DISC_RADIUS * 2,
    height: DISC_RADIUS * 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_RADIUS,
  },
  today: { borderWidth: 1, borderColor: colors.primary },
  edge: { backgroundColor: colors.primary },
}));
