import { useState } from 'react';

/** Holds on to a value that has just gone, so that a screen doesn't blank while it slides away. */
export const useLastPresent = <Value>(value: Value | null | undefined) => {
  const [last, setLast] = useState(value);
  if (value && value !== last) {
    setLast(value);
  }
  return value ?? last;
};
