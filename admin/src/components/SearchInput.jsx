import { Search } from 'lucide-react';
import { useEffect, useRef, useState } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';

const DEBOUNCE_MS = 250;
const MAX_QUERY_LENGTH = 120;

/** Calls `onSearch`, a stable function, with the trimmed text once typing pauses. The `/` key focuses it. */
export default function SearchInput({ label, onSearch }) {
  const inputRef = useRef(null);
  const [text, setText] = useState('');

  useHotkeys('/', () => inputRef.current.focus(), { useKey: true, preventDefault: true });
  useEffect(() => {
    const timeoutId = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text, onSearch]);

  return (
    <div className="relative w-80 max-w-full">
      <Search size={18} className="pointer-events-none absolute top-3.25 left-3 text-secondary" />
      <input
        ref={inputRef}
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChange={(event) => setText(event.target.value)}
        className="h-11 w-full rounded-xl bg-surface-muted pr-3 pl-9.5 placeholder:text-tertiary"
      />
    </div>
  );
}
