import type { LocalDate } from '@muhasabah/core';

/** `<localDate>:<id>`. The sorted keys are the diary's index, so there is no other to keep in step. */
export type EntryKey = string;

export const getEntryKey = (entry: {
  localDate: LocalDate;
  id: string;
}): EntryKey => `${entry.localDate}:${entry.id}`;

export const getKeyDate = (key: EntryKey): LocalDate => key.slice(0, 10);

export const getKeyId = (key: EntryKey): string => key.slice(11);

/** The order that the functions below expect. */
export const sortNewestFirst = (keys: readonly EntryKey[]): EntryKey[] =>
  [...keys].sort((a, b) => (a < b ? 1 : -1));

const countAfter = (keys: readonly EntryKey[], bound: string): number => {
  let [low, high] = [0, keys.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = keys[middle]! > bound ? [middle + 1, high] : [low, middle];
  }
  return low;
};

export const hasKey = (keys: readonly EntryKey[], key: EntryKey): boolean =>
  keys[countAfter(keys, key)] === key;

/** Both dates are included. */
export const getKeysBetween = (
  keys: readonly EntryKey[],
  from: LocalDate,
  to: LocalDate,
): EntryKey[] => keys.slice(countAfter(keys, `${to}~`), countAfter(keys, from));

/** Returns `keys` itself if it already has all of `newKeys`. */
export const addKeys = (keys: EntryKey[], newKeys: EntryKey[]): EntryKey[] => {
  const added = sortNewestFirst(
    [...new Set(newKeys)].filter(key => !hasKey(keys, key)),
  );
  if (added.length === 0) {
    return keys;
  }
  const segments: EntryKey[][] = [];
  let start = 0;
  for (const key of added) {
    const end = countAfter(keys, key);
    segments.push(keys.slice(start, end), [key]);
    start = end;
  }
  return ([] as EntryKey[]).concat(...segments, keys.slice(start));
};
