import {
  createTermMatcher,
  type DeedCategory,
  type Language,
  parseQuery,
  type SearchTerm,
} from '@muhasabah/core';
import { createYielder, type Progress, toChunks } from '../../utils/steps';
import type { EntryKey } from '../diary/keys';
import type { AsyncThunk } from '../types';
import { findKeysByDate } from './dateTerms';
import { indexEntries } from './indexEntries';
import type { IndexedEntry } from './searchIndex';
import { findVerseTerms, toVerseRef } from './verseTerms';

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

const CHUNK_SIZE = 200;

const applyFilters = (
  entries: (IndexedEntry | null | undefined)[],
  { starredOnly, category }: Search,
) =>
  entries.filter(
    (entry): entry is IndexedEntry =>
      !!entry &&
      (!starredOnly || entry.favourite) &&
      (!category || entry.categories.includes(category)),
  );

/** For each of `terms`, the verses of `entries` that it matches. */
const findVerseIds = async (
  terms: SearchTerm[],
  entries: IndexedEntry[],
  language: Language,
  yieldIfDue: () => Promise<void>,
) => {
  const termVerseIds = new Map(
    terms.map(term => [term, new Set<number | null>()]),
  );
  for (const verseId of new Set(entries.map(entry => entry.verseId))) {
    if (verseId !== null && terms.length > 0) {
      const verseTerms = await findVerseTerms(
        terms,
        toVerseRef(verseId),
        language,
      );
      verseTerms.forEach(term => termVerseIds.get(term)!.add(verseId));
      await yieldIfDue();
    }
  }
  return termVerseIds;
};

/** The keys of the entries, newest first, that have each word of the query in their text, verse or date. */
export const searchDiary =
  (search: Search, onProgress: Progress = () => {}): AsyncThunk<EntryKey[]> =>
  async (dispatch, getState) => {
    const { diary, profile } = getState();
    // Matching reads nothing from the disk, so it has to end its own tasks.
    const yieldIfDue = createYielder();
    const index = await dispatch(indexEntries(diary.keys, onProgress));
    await yieldIfDue();
    let entries = applyFilters(
      diary.keys.map(key => index.get(key)),
      search,
    );
    await yieldIfDue();

    const terms = parseQuery(search.query);
    const termVerseIds = await findVerseIds(
      terms,
      entries,
      profile.language,
      yieldIfDue,
    );

    for (const [term, verseIds] of termVerseIds) {
      const dateKeys = findKeysByDate(term, diary.keys, profile);
      const isInText = createTermMatcher(term);
      const isMatch = (entry: IndexedEntry) =>
        dateKeys.has(entry.key) ||
        verseIds.has(entry.verseId) ||
        isInText(entry.searchText);
      const matches: IndexedEntry[] = [];
      for (const chunk of toChunks(entries, CHUNK_SIZE)) {
        matches.push(...chunk.filter(isMatch));
        await yieldIfDue();
      }
      entries = matches;
    }
    return entries.map(entry => entry.key);
  };
