import { Fragment, useState } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';
import Card from './Card';
import LoadMoreButton from './LoadMoreButton';
import QueryState from './QueryState';
import QueueRow from './QueueRow';
import QueueSkeleton from './skeletons/QueueSkeleton';
import { useFocusRecovery } from './useFocusRecovery';

const HOTKEY_OPTIONS = { ignoreEventWhen: () => document.querySelector('dialog[open]') !== null };
const INDEX_CHANGE_BY_KEY = { ArrowDown: 1, ArrowUp: -1 };
const GRID_CLASSES =
  'grid grid-cols-1 gap-4 xl:min-h-156 xl:flex-1 xl:grid-cols-[minmax(14rem,2fr)_minmax(0,3fr)_21rem] xl:grid-rows-1';

/**
 * A list beside the details of its selected item. J and K, or the arrow keys in the list, move the selection.
 *
 * @param {object} props
 * @param {string} props.label The list's accessible name.
 * @param {object} props.query The result of `usePagedQuery`.
 * @param {object} props.empty The props of the `EmptyState`.
 * @param {(item: object) => {user: object, title?: string, caption: string, createdAt: string}} props.describeItem
 * @param {(item: object) => import('react').ReactNode} props.children Renders the middle and right columns.
 */
export default function Queue({ label, query, empty, describeItem, children }) {
  const items = query.data ?? [];
  const [selection, setSelection] = useState({ id: null, index: 0 });

  // When a decision removes the selected item, the item that takes its index is selected.
  const matchingIndex = items.findIndex((item) => item.id === selection.id);
  const selectedIndex = matchingIndex >= 0 ? matchingIndex : Math.min(selection.index, items.length - 1);
  const selectedItem = items[selectedIndex];
  const focusTargetRef = useFocusRecovery(selectedItem?.id);

  function selectIndex(index) {
    if (items[index]) setSelection({ id: items[index].id, index });
  }

  function handleListKeyDown(event) {
    if (!(event.key in INDEX_CHANGE_BY_KEY)) return;
    event.preventDefault();
    selectIndex(selectedIndex + INDEX_CHANGE_BY_KEY[event.key]);
  }

  // Storing the id keeps the same item open when a refetch inserts others before it.
  if (selectedItem && selectedItem.id !== selection.id) selectIndex(selectedIndex);

  useHotkeys('j', () => selectIndex(selectedIndex + 1), HOTKEY_OPTIONS);
  useHotkeys('k', () => selectIndex(selectedIndex - 1), HOTKEY_OPTIONS);

  return (
    <QueryState
      query={query}
      skeleton={
        <div className={GRID_CLASSES}>
          <QueueSkeleton />
        </div>
      }
      empty={{ ...empty, headingRef: focusTargetRef }}
    >
      {() => (
        <div className={GRID_CLASSES}>
          <Card isFlush className="flex flex-col max-xl:max-h-72">
            <div className="flex-1 overflow-y-auto">
              <ul aria-label={label} aria-keyshortcuts="J K" onKeyDown={handleListKeyDown}>
                {items.map((item, index) => (
                  <QueueRow
                    key={item.id}
                    {...describeItem(item)}
                    ref={item === selectedItem ? focusTargetRef : undefined}
                    isSelected={item === selectedItem}
                    onSelect={() => selectIndex(index)}
                  />
                ))}
              </ul>
              <LoadMoreButton query={query} />
            </div>
          </Card>
          <Fragment key={selectedItem.id}>{children(selectedItem)}</Fragment>
        </div>
      )}
    </QueryState>
  );
}
