import { useEffect, useState } from 'react';

/** Returns `value` once it has been unchanged for `delayMs`. */
export function useDebouncedValue(value, delayMs = 250) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    if (value === debouncedValue) return undefined;
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, debouncedValue, delayMs]);

  return debouncedValue;
}
