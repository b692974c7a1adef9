import type { LocalDate } from '@muhasabah/core';

/** `<localDate>:<id>`. The sorted keys are the diary's index, so there is no other to keep in step. */
export type EntryKey = string;

export const keyOf = (entry: { localDate: LocalDate; id: string }): EntryKey =>
  `${entry.localDate}:${entry.id}`;

export const dateOfKey = (key: EntryKey): LocalDate => key.slice(0, 10);

export const idOfKey = (key: EntryKey): string => key.slice(11);

export const newestFirst = (keys: readonly EntryKey[]): EntryKey[] =>
  [...keys].sort((a, b) => (a < b ? 1 : -1));

/** The keys from one date to another, both included, out of keys sorted newest first. */
export const keysBetween = (
  keys: readonly EntryKey[],
  from: LocalDate,
  to: LocalDate,
): EntryKey[] => {
  const older = keys.findIndex(key => key < from);
  return keys
    .slice(0, older < 0 ? keys.length : older)
    .filter(key => dateOfKey(key) <= to);
};
