import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 400;

/** Returns `value` as it was when typing last paused. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
