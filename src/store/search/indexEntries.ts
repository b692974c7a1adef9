import {
  getSearchableText,
  getVerse,
  type SyncedEntry,
  toSearchText,
} from '@muhasabah/core';
import { mapBatches, type Progress } from '../../utils/steps';
import type { EntryKey } from '../diary/keys';
import { damagedRowsFound } from '../diary/slice';
import { parseEntryRow } from '../diary/storedEntry';
import type { AsyncThunk } from '../types';
import type { IndexedEntries } from './searchIndex';
import { toVerseId } from './verseTerms';

const toIndexedEntry = (
  key: EntryKey,
  entry: SyncedEntry,
  searchText: string,
) =>
  entry.deleted
    ? null
    : {
        key,
        searchText,
        favourite: entry.favourite,
        categories: entry.deeds.map(deed => deed.category),
        verseId: toVerseId(getVerse(entry)),
      };

// Validation removes this character from every text.
const SEPARATOR = '\0';

// Folding a batch as one text is three times as fast for Arabic and Turkish.
const addEntries = (
  index: IndexedEntries,
  keys: EntryKey[],
  entries: SyncedEntry[],
) => {
  const batchText = entries.map(getSearchableText).join(SEPARATOR);
  const searchTexts = toSearchText(batchText).split(SEPARATOR);
  keys.forEach((key, keyIndex) =>
    index.set(
      key,
      toIndexedEntry(key, entries[keyIndex]!, searchTexts[keyIndex]!),
    ),
  );
};

// Validation costs ten times the parse, so only a batch with a damaged row is validated here.
const indexBatch =
  (index: IndexedEntries, keys: EntryKey[]): AsyncThunk =>
  async (dispatch, _, { rows }) => {
    try {
      const rawRows = await rows.readRaw(keys);
      const entries = rawRows.map(row => parseEntryRow(row ?? ''));
      addEntries(index, keys, entries as SyncedEntry[]);
    } catch {
      const { entries, damagedKeys } = await rows.readEach(keys);
      addEntries(index, Object.keys(entries), Object.values(entries));
      dispatch(damagedRowsFound(damagedKeys));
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
