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
export const sortNewestFirst = (keys: readonly EntryKey[]): EntryKey[] => {
  // SQLite usually lists keys in index order, and Hermes's sort is no faster on sorted input.
  const isAscending = keys.every(
    (key, index) => index === 0 || keys[index - 1]! < key,
  );
  return (isAscending ? [...keys] : [...keys].sort()).reverse();
};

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

/** Returns `keys` itself if it has none of `removedKeys`. */
export const removeKeys = (
  keys: EntryKey[],
  removedKeys: EntryKey[],
): EntryKey[] => {
  const removed = sortNewestFirst(removedKeys.filter(key => hasKey(keys, key)));
  if (removed.length === 0) {
    return keys;
  }
  // A batch has neighbouring keys, so only the range that they span is filtered.
  const start = countAfter(keys, removed[0]!);
  const end = countAfter(keys, removed.at(-1)!) + 1;
  const removedSet = new Set(removed);
  return keys.slice(0, start).concat(
    keys.slice(start, end).filter(key => !removedSet.has(key)),
    keys.slice(end),
  );
};
