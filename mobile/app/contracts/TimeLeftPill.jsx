import { differenceInMinutes, parseISO } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import Pill from '../../components/Pill';
import { useNow } from '../../utils/useNow';

const MAX_MINUTES_SHOWN_AS_HOURS = 72 * minutesInHour;

function getTimeLeft(minuteCount) {
  if (minuteCount < minutesInHour) return { unit: 'minutes', count: minuteCount };
  if (minuteCount <= MAX_MINUTES_SHOWN_AS_HOURS)
    return { unit: 'hours', count: Math.floor(minuteCount / minutesInHour) };
  return { unit: 'days', count: Math.floor(minuteCount / minutesInDay) };
}

/** @param {{deadlineAt: string, tone?: string}} props */
export default function TimeLeftPill({ deadlineAt, tone = 'primary' }) {
  const { t } = useTranslation();
  const minuteCount = differenceInMinutes(parseISO(deadlineAt), useNow());
  if (minuteCount < 0) return null;
  const { unit, count } = getTimeLeft(minuteCount);
  return <Pill tone={tone} icon="time-outline" label={t(`contracts.timeLeft.${unit}`, { count })} />;
}
