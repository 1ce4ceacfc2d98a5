import { Ban, ShieldCheck } from 'lucide-react';
import Pill from './Pill';

export default function AccountStatePill({ account }) {
  if (account.deletedAt) return <Pill>Account deleted</Pill>;
  if (account.suspendedAt)
    return (
      <Pill tone="danger" icon={Ban}>
        Suspended
      </Pill>
    );
  if (account.isStaff) return <Pill tone="success">Staff</Pill>;
  if (account.verified)
    return (
      <Pill tone="primary" icon={ShieldCheck}>
        Verified
      </Pill>
    );
  return <Pill>Unverified</Pill>;
}
