import type { DeedCategory } from '@muhasabah/core';
import type { Middleware } from '@reduxjs/toolkit';
import { type EntryKey, getEntryKey } from '../diary/keys';
import { diaryOpened, entriesWritten } from '../diary/slice';
import { accountLeft } from '../events';

export interface IndexedEntry {
  key: EntryKey;
  searchText: string;
  favourite: boolean;
  categories: DeedCategory[];
  /** See `toVerseId`. */
  verseId: number | null;
}

/** Null for a deleted entry. A key is absent until a search has read its row. */
export type IndexedEntries = Map<EntryKey, IndexedEntry | null>;

/** In memory only. Searches fill it, so launch and Save never pay for it. */
export interface SearchIndex {
  entries: IndexedEntries;
  /** Evicts the entries that an action changes. */
  middleware: Middleware;
}

export const createSearchIndex = (): SearchIndex => {
  const index: SearchIndex = {
    entries: new Map(),
    middleware: () => next => action => {
      if (entriesWritten.match(action)) {
        for (const entry of action.payload) {
          index.entries.delete(getEntryKey(entry));
        }
      } else if (diaryOpened.match(action) || accountLeft.match(action)) {
        // A new Map, because a running search still adds to the old one.
        index.entries = new Map();
      }
      return next(action);
    },
  };
  return index;
};
