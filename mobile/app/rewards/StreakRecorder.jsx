import { useEffect } from 'react';

import { getDeviceTimeZone } from '../../utils/getDeviceTimeZone';
import { useIsAppActive } from '../../utils/useIsAppActive';
import { useRecordStreakDay } from './queries';

/** Records the streak day at the start, on each return to the foreground and on reconnecting. */
export default function StreakRecorder() {
  const isAppActive = useIsAppActive();
  const { mutate: recordStreakDay } = useRecordStreakDay();

  useEffect(() => {
    if (isAppActive) recordStreakDay(getDeviceTimeZone());
  }, [isAppActive, recordStreakDay]);

  return null;
}
