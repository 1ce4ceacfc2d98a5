import { Check, Clock, X } from 'lucide-react';
import Pill from './Pill';

const PILL_PROPS_BY_STATE = {
  pending: { tone: 'neutral', icon: Clock, children: 'Pending' },
  approved: { tone: 'success', icon: Check, children: 'Approved' },
  rejected: { tone: 'danger', icon: X, children: 'Rejected' },
  expired: { tone: 'danger', icon: Clock, children: 'Expired' },
};

export default function CredentialStatePill({ credential }) {
  if (credential.state === 'approved' && credential.expiresSoon) {
    return (
      <Pill tone="warning" icon={Clock}>
        Expiring soon
      </Pill>
    );
  }
  return <Pill {...PILL_PROPS_BY_STATE[credential.state]} />;
}
