import type { EntryMetadata } from './entry';

type NightEntry = Pick<
  EntryMetadata,
  'id' | 'deleted' | 'imported' | 'deviceCopy'
>;

// A day can hold any number of imported entries, so they neither get nor cause the label.
const isOwnEntry = ({ deleted, imported }: NightEntry) => !deleted && !imported;

/** Whether `arrival`, a new or restored entry, is labelled "(device)" among `nightEntries`. */
export const isLaterArrival = (
  arrival: NightEntry,
  nightEntries: NightEntry[],
): boolean =>
  isOwnEntry(arrival) &&
  nightEntries.some(entry => entry.id !== arrival.id && isOwnEntry(entry));

/** The device copy that loses its label because the night's unlabelled entry is deleted. */
export const findOrphanedCopy = <Entry extends NightEntry>(
  nightEntries: Entry[],
): Entry | undefined => {
  const ownEntries = nightEntries.filter(isOwnEntry);
  return ownEntries.every(entry => entry.deviceCopy)
    ? ownEntries.sort((a, b) => (a.id < b.id ? 1 : -1))[0]
    : undefined;
};
