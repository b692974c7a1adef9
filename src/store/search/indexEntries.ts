import {
  getSearchableText,
  getVerse,
  type SyncedEntry,
  toSearchText,
} from '@muhasabah/core';
import { mapBatches, type Progress } from '../../utils/steps';
import { getReadableEntries } from '../diary/entryRows';
import { type EntryKey, getEntryKey } from '../diary/keys';
import { damagedRowsFound } from '../diary/slice';
import { parseEntryRow } from '../diary/storedEntry';
import type { AsyncThunk } from '../types';
import type { IndexedEntries } from './searchIndex';

// Validation removes this character from every text.
const SEPARATOR = '\0';

// Folding a batch as one text is three times as fast for Arabic and Turkish.
const addEntries = (index: IndexedEntries, entries: SyncedEntry[]) => {
  const searchTexts = toSearchText(
    entries.map(getSearchableText).join(SEPARATOR),
  ).split(SEPARATOR);
  entries.forEach((entry, entryIndex) =>
    index.set(
      getEntryKey(entry),
      entry.deleted
        ? null
        : {
            searchText: searchTexts[entryIndex]!,
            favourite: entry.favourite,
            categories: entry.deeds.map(deed => deed.category),
            verse: getVerse(entry),
          },
    ),
  );
};

// Validation costs ten times the parse, so only a batch with a damaged row is validated here.
const indexBatch =
  (index: IndexedEntries, keys: EntryKey[]): AsyncThunk =>
  async (dispatch, _, { rows }) => {
    try {
      const rawRows = (await rows.readRaw(keys)).filter(row => row !== null);
      addEntries(index, rawRows.map(parseEntryRow) as SyncedEntry[]);
    } catch {
      const result = await rows.readEach(keys);
      addEntries(index, getReadableEntries(result));
      dispatch(damagedRowsFound(result.damagedKeys));
    }
  };

/** Reads those of `keys` that the index lacks. Concurrent calls share the work. */
export const indexEntries =
  (keys: EntryKey[], onProgress: Progress): AsyncThunk<IndexedEntries> =>
  async (dispatch, _, { rows, searchIndex }) => {
    const index = searchIndex.entries;
    const isMissing = (key: EntryKey) => !index.has(key);
    await mapBatches(keys.filter(isMissing), onProgress, batch =>
      rows.runExclusive(() =>
        dispatch(indexBatch(index, batch.filter(isMissing))),
      ),
    );
    return index;
  };
