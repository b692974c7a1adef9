import type { LocalDate } from '../dates';

export type ImportSource = 'dayOne' | 'journey' | 'daylio';

/** An entry of another app. */
export interface SourceEntry {
  /** With `time`, identifies the entry in every export that holds it. */
  sourceId: string;
  /** In epoch milliseconds. Orders the entries of a day. */
  time: number;
  localDate: LocalDate;
  /** Plain text of any length, or empty. */
  body: string;
  favourite: boolean;
  mediaCount: number;
}
