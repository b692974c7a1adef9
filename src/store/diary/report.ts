import {
  type DateRange,
  type DeedCategory,
  getNightState,
  type LocalDate,
} from '@muhasabah/core';
import type { Period } from '../../utils/periods';
import type { Progress } from '../../utils/steps';
import type { AsyncThunk } from '../types';
import { getKeysBetween } from './keys';
import { scanEntries } from './scan';
import type { StoredEntry } from './storedEntry';

export interface Report {
  period: Period;
  /** Has a key for each written night. */
  nightPoints: Record<LocalDate, number>;
  deeds: DeedCategory[];
}

const groupByNight = (entries: StoredEntry[]) => {
  const nights: Record<LocalDate, StoredEntry[]> = {};
  for (const entry of entries) {
    (nights[entry.localDate] ??= []).push(entry);
  }
  return nights;
};

export const createReport =
  (period: Period, onProgress: Progress): AsyncThunk<Report> =>
  async (dispatch, getState) => {
    const keys = getKeysBetween(getState().diary.keys, period.from, period.to);
    const { batches } = await dispatch(
      scanEntries(keys, batch => batch, onProgress),
    );
    const report: Report = { period, nightPoints: {}, deeds: [] };
    const nights = groupByNight(batches.flat());
    for (const [night, nightEntries] of Object.entries(nights)) {
      const { entries, deeds, totalPoints } = getNightState(nightEntries);
      if (entries.length > 0) {
        report.nightPoints[night] = totalPoints;
        report.deeds.push(...deeds.map(deed => deed.category));
      }
    }
    return report;
  };

export const sumNights = ({ nightPoints }: Report, { from, to }: DateRange) => {
  const nights = Object.entries(nightPoints).filter(
    ([night]) => from <= night && night <= to,
  );
  return {
    nightCount: nights.length,
    points: nights.reduce((total, [, points]) => total + points, 0),
  };
};
