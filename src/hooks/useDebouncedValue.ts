import { useEffect, useState } from 'react';

/** Follows `value` once it has not changed for `delayMs`. */
export const useDebouncedValue = <Value>(value: Value, delayMs: number) => {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [delayMs, value]);
  return settledValue;
};
