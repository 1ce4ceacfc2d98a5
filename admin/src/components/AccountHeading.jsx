import { useCatalog } from '../services/catalog';
import AccountStatePill from './AccountStatePill';
import UserLink from './UserLink';

export default function AccountHeading({ account }) {
  const { getRoleLabel } = useCatalog();
  const caption = [...account.roles.slice(0, 1).map(getRoleLabel), account.homePortName]
    .filter(Boolean)
    .join(' · ');
  return (
    <div className="flex items-center justify-between gap-2 text-base/5.5">
      <UserLink user={account} caption={caption} avatarSize={48} />
      <AccountStatePill account={account} />
    </div>
  );
}
