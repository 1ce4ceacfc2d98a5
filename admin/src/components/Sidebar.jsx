import { LogOut } from 'lucide-react';
import { NavLink } from 'react-router-dom';
import { signOut } from '../services/auth';
import { useQueueCounts } from '../services/counts';
import Avatar from './Avatar';
import Brand from './Brand';
import IconButton from './IconButton';
import Waves from './Waves';

export default function Sidebar({ sections, currentUser }) {
  const counts = useQueueCounts();
  const name = currentUser.staffName ?? currentUser.email;

  return (
    <aside className="relative isolate flex shrink-0 flex-wrap items-center justify-between gap-x-3 gap-y-6 bg-navy p-3 text-on-navy-muted **:outline-accent lg:w-58 lg:flex-col lg:flex-nowrap lg:items-stretch">
      <Brand />
      <nav
        aria-label="Sections"
        className="flex w-full gap-1 max-lg:order-last max-lg:flex-wrap lg:flex-1 lg:flex-col"
      >
        {sections.map(({ path, label, icon: Icon, countKey }) => (
          <NavLink
            key={path}
            to={path}
            className="group flex h-11 items-center gap-3 rounded-[10px] px-3 font-medium hover:bg-navy-raised aria-[current=page]:bg-navy-raised aria-[current=page]:font-semibold aria-[current=page]:text-accent"
          >
            <Icon size={20} />
            <span className="flex-1">{label}</span>
            {counts?.[countKey] > 0 && (
              <span className="min-w-5 rounded-full bg-navy-raised px-1.5 py-0.5 text-center text-xs font-bold text-on-navy group-aria-[current=page]:bg-accent group-aria-[current=page]:text-navy">
                {counts[countKey]}
              </span>
            )}
          </NavLink>
        ))}
      </nav>
      <div className="flex items-center gap-2 py-1 pl-1">
        <Avatar user={{ id: currentUser.id, name, photoUrl: currentUser.profile?.photoUrl }} size={36} />
        <div className="min-w-0 flex-1">
          <p title={currentUser.email} className="truncate font-semibold text-on-navy">
            {name}
          </p>
          <p className="text-xs">Verifier</p>
        </div>
        <IconButton icon={LogOut} label="Sign out" onClick={signOut} />
      </div>
      <Waves className="h-28" />
    </aside>
  );
}
