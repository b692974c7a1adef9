import type { DeedCategory, LocalDate } from '@muhasabah/core';
import type { Span } from '../../utils/periods';
import type { Progress } from '../../utils/steps';
import type { AsyncThunk } from '../types';
import { getKeysBetween } from './keys';
import { scanEntries } from './scan';
import { findMainEntry, isLive, type StoredEntry } from './storedEntry';

export interface Report {
  nights: number;
  points: number;
  deeds: DeedCategory[];
  bars: { name: string; points: number }[];
}

/** The one entry that counts for each night. */
export const byNight = (
  entries: StoredEntry[],
): Map<LocalDate, StoredEntry> => {
  const nights = new Map<LocalDate, StoredEntry>();
  for (const entry of entries) {
    nights.set(
      entry.localDate,
      findMainEntry([nights.get(entry.localDate) ?? entry, entry])!,
    );
  }
  return nights;
};

const pointsOf = (entries: StoredEntry[]) =>
  entries.reduce((sum, entry) => sum + entry.totalPoints, 0);

export const reportOn =
  ({ from, to, bars }: Span, onProgress: Progress): AsyncThunk<Report> =>
  async (dispatch, getState) => {
    const keys = getKeysBetween(getState().diary.keys, from, to);
    const { batches } = await dispatch(
      scanEntries(keys, batch => batch.filter(isLive), onProgress),
    );
    const entries = [...byNight(batches.flat()).values()];
    return {
      nights: entries.length,
      points: pointsOf(entries),
      deeds: entries.flatMap(entry => entry.deeds.map(deed => deed.category)),
      bars: bars.map(name => ({
        name,
        points: pointsOf(
          entries.filter(entry => entry.localDate.startsWith(name)),
        ),
      })),
    };
  };
