import { format, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import { createStyles } from '../../context/ThemeContext';

function StreakDay({ day, active, isToday }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = isToday ? t('common.dates.today') : format(parseISO(day), 'EEE');

  return (
    <View
      accessible
      role="img"
      aria-label={t(active ? 'rewards.streak.activeDay' : 'rewards.streak.missedDay', { day: label })}
      style={styles.day}
    >
      <View style={[styles.disc, active && (isToday ? styles.today : styles.active)]}>
        {active ? (
          <Icon
            name={isToday ? 'flame' : 'checkmark'}
            size={16}
            color={isToday ? 'onPrimary' : 'primaryText'}
          />
        ) : null}
      </View>
      <Text
        variant="caption"
        weight={isToday ? 'semibold' : 'medium'}
        color={isToday ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </View>
  );
}

/** @param {{streak: import('../../services/api/schema').Streak, dailyXp: number}} props */
export default function StreakCard({ streak, dailyXp }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name="flame" color={streak.days > 0 ? 'star' : 'textTertiary'} />
        <SectionHeader
          title={t('rewards.streak.title', { count: streak.days })}
          detail={t('rewards.streak.dailyXp', { xp: dailyXp })}
          style={styles.title}
        />
      </View>
      <View style={styles.week}>
        {streak.week.map((day) => (
          <StreakDay key={day.day} {...day} isToday={day === streak.week.at(-1)} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  card: { gap: 10, paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: 4 },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  active: { backgroundColor: colors.primarySoft },
  today: { backgroundColor: colors.primary },
}));
