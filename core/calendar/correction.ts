import * as v from 'valibot';
import { dayNumberOf, localDateSchema } from '../dates';
import {
  findNearestMonthNumber,
  hijriMonthSchema,
  toHijriMonth,
  toMonthNumber,
} from './months';
import { getCountryMonthStart } from './monthStarts';

export const CORRECTION_DAYS = [-2, -1, 0, 1, 2] as const;
export const correctionDaysSchema = v.picklist(CORRECTION_DAYS);

const MAX_CORRECTIONS = 500;

const hijriCorrectionSchema = v.object({
  countryCode: v.pipe(v.string(), v.length(2)),
  chosenOn: localDateSchema,
  /** Earlier months keep their dates. */
  firstMonth: hijriMonthSchema,
  /** Added to the Hijri date. */
  days: correctionDaysSchema,
});
export type HijriCorrection = v.InferOutput<typeof hijriCorrectionSchema>;

/** In the order in which the user chose them. */
export const hijriCorrectionsSchema = v.pipe(
  v.array(hijriCorrectionSchema),
  v.maxLength(MAX_CORRECTIONS),
);

/** A profile's `hijriCorrections`, or a number of days to add to every Hijri date. */
export type Corrections = readonly HijriCorrection[] | number;

export const getCorrectionDays = (
  countryCode: string,
  monthNumber: number,
  corrections: Corrections,
): number =>
  typeof corrections === 'number'
    ? corrections
    : (corrections
        .filter(
          correction =>
            correction.countryCode === countryCode &&
            toMonthNumber(correction.firstMonth) <= monthNumber,
        )
        .at(-1)?.days ?? 0);

/** The day number on which the month starts. */
export const getMonthStart = (
  countryCode: string,
  monthNumber: number,
  corrections: Corrections,
): number =>
  getCountryMonthStart(countryCode, monthNumber) -
  getCorrectionDays(countryCode, monthNumber, corrections);

/** The month that contains `dayNumber`. */
export const findMonthNumber = (
  countryCode: string,
  dayNumber: number,
  corrections: Corrections,
): number => {
  const nearest = findNearestMonthNumber(dayNumber);
  return dayNumber < getMonthStart(countryCode, nearest, corrections)
    ? nearest - 1
    : nearest;
};

type Choice = Omit<HijriCorrection, 'firstMonth'>;

// A sighting moves a month's start. At the end of a month the choice is therefore about the next
// one, unless that would leave the ending month with fewer than 29 or more than 30 days.
const findFirstMonthNumber = (
  corrections: Corrections,
  { countryCode, chosenOn, days }: Choice,
): number => {
  const findMonths = (dayNumber: number) => [
    findMonthNumber(countryCode, dayNumber, corrections),
    findMonthNumber(countryCode, dayNumber, days),
  ];
  const today = dayNumberOf(chosenOn);
  const daytimeMonth = Math.min(...findMonths(today));
  const eveningMonth = Math.max(...findMonths(today + 1));
  const length =
    getMonthStart(countryCode, eveningMonth, days) -
    getMonthStart(countryCode, daytimeMonth, corrections);
  return length === 29 || length === 30 ? eveningMonth : daytimeMonth;
};

/** Replaces any choice made for the same country on or after `choice.chosenOn`. */
export const addHijriCorrection = (
  corrections: readonly HijriCorrection[],
  choice: Choice,
): HijriCorrection[] => {
  const { countryCode, chosenOn, days } = choice;
  const kept = corrections.filter(
    other => other.countryCode !== countryCode || other.chosenOn < chosenOn,
  );
  if (days === getCorrectionDays(countryCode, Infinity, kept)) {
    return kept;
  }
  const firstMonth = toHijriMonth(findFirstMonthNumber(kept, choice));
  return [...kept, { ...choice, firstMonth }].slice(-MAX_CORRECTIONS);
};
