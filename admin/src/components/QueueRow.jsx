import { formatAge } from '../utils/format';
import Avatar from './Avatar';

function scrollIntoView(element) {
  element?.scrollIntoView({ block: 'nearest' });
}

export default function QueueRow({ user, title = user.name, caption, createdAt, isSelected, onSelect }) {
  return (
    <li className="border-b border-border">
      <button
        type="button"
        ref={isSelected ? scrollIntoView : undefined}
        aria-current={isSelected}
        onClick={onSelect}
        className="flex h-18 w-full items-center gap-3 px-4 text-left -outline-offset-2 hover:bg-background aria-[current=true]:bg-primary-soft"
      >
        <Avatar user={user} />
        <span className="min-w-0 flex-1">
          <span className="block truncate font-semibold">{title}</span>
          <span className="block truncate text-meta text-secondary">{caption}</span>
        </span>
        <time dateTime={createdAt} className="text-xs font-medium text-tertiary">
          {formatAge(createdAt)}
        </time>
      </button>
    </li>
  );
}
