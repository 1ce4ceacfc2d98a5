import { useCallback, useEffect, useState } from 'react';

import { useBanner } from '../../context/OverlayContext';
import CelebrationBanner from './CelebrationBanner';
import { useClaimCelebrations, useRewards } from './queries';

/** Shows each new badge and level in turn. The server returns each one to a single device, once. */
export default function Celebrations() {
  const [queue, setQueue] = useState([]);
  const { data: rewards, dataUpdatedAt } = useRewards();
  const { mutate: claimCelebrations } = useClaimCelebrations(({ badges, level }) =>
    setQueue((current) => [...current, ...badges.map((badge) => ({ badge })), ...(level ? [{ level }] : [])]),
  );
  const showNext = useCallback(() => setQueue((current) => current.slice(1)), []);

  useEffect(() => {
    if (rewards?.hasCelebrations) claimCelebrations();
  }, [claimCelebrations, dataUpdatedAt, rewards]);

  const [celebration] = queue;
  const key = celebration?.badge?.code ?? celebration?.level;
  useBanner(celebration ? <CelebrationBanner key={key} {...celebration} onExpire={showNext} /> : null);
  return null;
}
