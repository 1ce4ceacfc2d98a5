import { useCallback, useEffect, useState } from 'react';

import CelebrationBanner from './CelebrationBanner';
import { useClaimCelebrations, useRewards } from './queries';

/** Shows each new badge and level in turn. The server hands each one to a single device, once. */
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
  if (!celebration) return null;
  return (
    <CelebrationBanner
      key={celebration.badge?.code ?? celebration.level}
      {...celebration}
      onExpire={showNext}
    />
  );
}
