import { millisecondsInHour } from 'date-fns/constants';

import { toggleValue } from '../../components/form';
import { getServerNow } from '../../services/serverClock';
import { createUserStore } from '../../stores/createUserStore';

// Ticks from an abandoned roll call must not count in the next one.
const ROLL_CALL_TTL_MS = millisecondsInHour;

/** Maps a site id to `{checkInIds, changedAtMs}`. */
const useRollCallStore = createUserStore('rollCall', () => ({}));

function getCurrentCheckInIds(rollCall) {
  const isCurrent = rollCall && getServerNow().getTime() - rollCall.changedAtMs < ROLL_CALL_TTL_MS;
  return isCurrent ? rollCall.checkInIds : [];
}

/** The check-ins that are ticked off on this phone. They survive a restart and need no connection. */
export function useRollCall(siteId) {
  const tickedIds = getCurrentCheckInIds(useRollCallStore((state) => state[siteId]));

  function saveTicks(checkInIds) {
    useRollCallStore.setState({ [siteId]: { checkInIds, changedAtMs: getServerNow().getTime() } });
  }

  return {
    tickedIds,
    toggleTick: (checkInId) => saveTicks(toggleValue(tickedIds, checkInId)),
    clearTicks: () => saveTicks([]),
  };
}
