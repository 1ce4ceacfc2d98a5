import { memo } from 'react';

import CrewReasons from '../recommendations/CrewReasons';
import CrewCard from './CrewCard';

/**
 * @param {object} props
 * @param {import('../../services/api/schema').CrewSummary | import('../../services/api/schema').CrewPick} props.member
 * @param {number} props.width
 */
function CrewResult({ member, width }) {
  return (
    <CrewCard member={member} style={{ width }}>
      {member.reasons?.length > 0 ? <CrewReasons reasons={member.reasons} /> : null}
    </CrewCard>
  );
}

export default memo(CrewResult);
