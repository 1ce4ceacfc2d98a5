import { formatShortAge } from '../utils/format';
import Avatar from './Avatar';

/** Scrolls to the newly selected `row`, and moves the focus to it if another row has the focus. */
function revealRow(row) {
  if (!row) return;
  row.scrollIntoView({ block: 'nearest' });
  if (row.parentElement.contains(document.activeElement)) row.querySelector('button').focus();
}

/** Only the selected row is a tab stop, so that Tab leads from it to its details. */
export default function QueueRow({ ref, user, title = user.name, caption, createdAt, isSelected, onSelect }) {
  return (
    <li ref={isSelected ? revealRow : undefined} className="border-b border-border first:*:rounded-t-xl">
      <button
        ref={ref}
        type="button"
        tabIndex={isSelected ? 0 : -1}
        aria-current={isSelected}
        onClick={onSelect}
        className="group flex h-18 w-full items-center gap-3 px-4 text-left -outline-offset-2 hover:bg-background aria-[current=true]:bg-primary-soft"
      >
        <span className="rounded-full ring-surface group-aria-[current=true]:ring-2">
          <Avatar user={user} />
        </span>
        <span className="min-w-0 flex-1">
          <span className="block truncate font-semibold">{title}</span>
          <span className="block truncate text-meta text-secondary">{caption}</span>
        </span>
        <time
          dateTime={createdAt}
          className="text-xs font-medium text-tertiary group-aria-[current=true]:text-primary-text"
        >
          {formatShortAge(createdAt)}
        </time>
      </button>
    </li>
  );
}
