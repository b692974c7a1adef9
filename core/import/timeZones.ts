import { getAllTimezones, getTimezone } from 'countries-and-timezones';
import { type LocalDate, localDateOf } from '../dates';

// Hermes on iOS accepts only NSTimeZone's list of names, which lacks aliases such as US/Pacific.
const findEquivalentNames = (timeZone: string): string[] => {
  const canonicalName = getTimezone(timeZone)?.aliasOf ?? timeZone;
  const aliases = Object.values(getAllTimezones({ deprecated: true })).filter(
    ({ aliasOf }) => aliasOf === canonicalName,
  );
  return [canonicalName, ...aliases.map(({ name }) => name)];
};

/** Uses the first of `timeZones` that the system accepts. Null if it accepts none. */
const createDateFormat = (timeZones: string[]): Intl.DateTimeFormat | null => {
  for (const timeZone of timeZones) {
    try {
      return new Intl.DateTimeFormat('en-US', {
        timeZone,
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
      });
    } catch {
      continue;
    }
  }
  return null;
};

const dateFormats = new Map<string, Intl.DateTimeFormat | null>();

const getDateFormat = (timeZone: string) => {
  if (!dateFormats.has(timeZone)) {
    dateFormats.set(
      timeZone,
      createDateFormat([timeZone]) ??
        createDateFormat(findEquivalentNames(timeZone)),
    );
  }
  return dateFormats.get(timeZone);
};

/** The calendar date at `moment`. An empty or unknown `timeZone` means the phone's. */
export const getDateInZone = (moment: Date, timeZone: string): LocalDate => {
  const format = timeZone && getDateFormat(timeZone);
  if (!format) {
    return localDateOf(moment);
  }
  const parts = format.formatToParts(moment);
  return ['year', 'month', 'day']
    .map(type => parts.find(part => part.type === type)?.value)
    .join('-');
};
