import {
  type DeedCategory,
  hasTerm,
  parseQuery,
  type SearchTerm,
  type VerseRef,
} from '@muhasabah/core';
import { type Progress, toChunks } from '../../utils/steps';
import type { EntryKey } from '../diary/keys';
import type { AsyncThunk } from '../types';
import { findKeysByDate } from './dateTerms';
import { indexEntries } from './indexEntries';
import type { IndexedEntry } from './searchIndex';
import { findVerseTerms } from './verseTerms';

export interface Search {
  query: string;
  starredOnly: boolean;
  category: DeedCategory | null;
}

/** Finds every entry that is not deleted. */
export const EMPTY_SEARCH: Search = {
  query: '',
  starredOnly: false,
  category: null,
};

export const isEmptySearch = (search: Search): boolean =>
  !search.query.trim() && !search.starredOnly && !search.category;

const CHUNK_SIZE = 100;
const MAX_TASK_MS = 20;

const passesFilters = (entry: IndexedEntry, search: Search) =>
  (!search.starredOnly || entry.favourite) &&
  (!search.category || entry.categories.includes(search.category));

const getVerseId = (verse: VerseRef | null) =>
  verse && verse.surah * 1000 + verse.ayah;

/** The keys of the entries, newest first, that have each word of the query in their text, verse or date. */
export const searchDiary =
  (search: Search, onProgress: Progress = () => {}): AsyncThunk<EntryKey[]> =>
  async (dispatch, getState) => {
    const { diary, profile } = getState();
    const index = await dispatch(indexEntries(diary.keys, onProgress));
    let taskStartTime = Date.now();
    const terms = parseQuery(search.query);
    const dateKeys = terms.map(term =>
      findKeysByDate(term, diary.keys, profile),
    );
    const verseTerms = new Map<number | null, SearchTerm[]>();
    const hasAllTerms = (key: EntryKey, entry: IndexedEntry) =>
      terms.every(
        (term, termIndex) =>
          dateKeys[termIndex]!.has(key) ||
          verseTerms.get(getVerseId(entry.verse))?.includes(term) ||
          hasTerm(entry.searchText, term),
      );

    const foundKeys: EntryKey[] = [];
    for (const keys of toChunks(diary.keys, CHUNK_SIZE)) {
      for (const key of keys) {
        const entry = index.get(key);
        if (!entry || !passesFilters(entry, search)) {
          continue;
        }
        const { verse } = entry;
        if (verse && terms.length > 0 && !verseTerms.has(getVerseId(verse))) {
          verseTerms.set(
            getVerseId(verse),
            await findVerseTerms(terms, verse, profile.language),
          );
        }
        if (hasAllTerms(key, entry)) {
          foundKeys.push(key);
        }
      }
      if (Date.now() - taskStartTime > MAX_TASK_MS) {
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        taskStartTime = Date.now();
      }
    }
    return foundKeys;
  };
