import { millisecondsInHour } from 'date-fns/constants';

import { toggleValue } from '../../components/form';
import { getServerNow } from '../../services/serverClock';
import { createUserStore } from '../../stores/createUserStore';

// The ids of an unfinished roll call must not count in the next one.
const ROLL_CALL_TTL_MS = millisecondsInHour;

/** Maps a site id to `{checkInIds, changedAtMs}`. */
const useRollCallStore = createUserStore('rollCall', () => ({}));

function getCurrentCheckInIds(rollCall) {
  const isCurrent = rollCall && getServerNow().getTime() - rollCall.changedAtMs < ROLL_CALL_TTL_MS;
  return isCurrent ? rollCall.checkInIds : [];
}

/** The ids of the check-ins marked present on this phone. They survive a restart and need no connection. */
export function useRollCall(siteId) {
  const presentIds = getCurrentCheckInIds(useRollCallStore((state) => state[siteId]));

  function savePresentIds(checkInIds) {
    useRollCallStore.setState({ [siteId]: { checkInIds, changedAtMs: getServerNow().getTime() } });
  }

  return {
    presentIds,
    togglePresence: (checkInId) => savePresentIds(toggleValue(presentIds, checkInId)),
    resetRollCall: () => savePresentIds([]),
  };
}
