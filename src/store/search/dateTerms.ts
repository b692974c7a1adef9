import {
  type DateRange,
  getHijriDate,
  getHijriMonthRange,
  type Language,
  type LocalDate,
  type Profile,
  type SearchTerm,
  toSearchText,
} from '@muhasabah/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { CATALOGUES } from '../../i18n';
import { type EntryKey, getKeyDate, getKeysBetween } from '../diary/keys';

// What people type, which includes abbreviations and the Levant's names that Intl does not give.
const GREGORIAN_MONTHS: Record<Language, string> = {
  en: 'January Jan, February Feb, March Mar, April Apr, May, June Jun, July Jul, August Aug, September Sept Sep, October Oct, November Nov, December Dec',
  ms: 'Januari, Februari, Mac, April, Mei, Jun, Julai, Ogos, September, Oktober, November, Disember',
  id: 'Januari, Februari, Maret, April, Mei, Juni, Juli, Agustus, September, Oktober, November, Desember',
  ar: 'يناير كانون الثاني, فبراير شباط, مارس آذار, أبريل نيسان, مايو أيار, يونيو حزيران, يوليو تموز, أغسطس, سبتمبر أيلول, أكتوبر تشرين الأول, نوفمبر تشرين الثاني, ديسمبر كانون الأول',
  tr: 'Ocak, Şubat, Mart, Nisan, Mayıs, Haziran, Temmuz, Ağustos, Eylül, Ekim, Kasım, Aralık',
};

/** For each month, its names in `language`, English and Arabic, each as separate words and as one. */
const getMonthWords = (
  getNames: (language: Language) => string[],
  language: Language,
): string[][] => {
  const nameLists = [getNames(language), getNames('en'), getNames('ar')];
  return Array.from({ length: 12 }, (_, index) => {
    const words = nameLists
      .map(names => names[index]!.replace('-', ' ').split(' '))
      .flatMap(parts => [...parts, parts.join('')]);
    return toSearchText(words.join(' ')).split(' ');
  });
};

const getGregorianMonthWords = weakMapMemoize((language: Language) =>
  getMonthWords(other => GREGORIAN_MONTHS[other].split(', '), language),
);

const getHijriMonthWords = weakMapMemoize((language: Language) =>
  getMonthWords(
    other => Object.values(CATALOGUES[other].calendar.months),
    language,
  ),
);

interface Calendar {
  monthWords: string[][];
  getYear(date: LocalDate): number;
  getMonthRange(year: number, month: number): DateRange;
}

const getCalendars = (profile: Profile): Calendar[] => [
  {
    monthWords: getGregorianMonthWords(profile.language),
    getYear: date => Number(date.slice(0, 4)),
    getMonthRange: (year, month) => {
      const monthKey = `${year}-${String(month).padStart(2, '0')}`;
      return { from: `${monthKey}-01`, to: `${monthKey}-31` };
    },
  },
  {
    monthWords: getHijriMonthWords(profile.language),
    getYear: date => getHijriDate(profile, date).year,
    getMonthRange: (year, month) =>
      getHijriMonthRange(profile, { year, month }),
  },
];

/** The years and months that `term` names, within the years that `keys` spans. */
const findRanges = (
  term: SearchTerm,
  keys: EntryKey[],
  { monthWords, getYear, getMonthRange }: Calendar,
): DateRange[] => {
  if (keys.length === 0) {
    return [];
  }
  const months = monthWords.flatMap((words, index) =>
    term.some(form => words.includes(form.text)) ? [index + 1] : [],
  );
  const firstYear = getYear(getKeyDate(keys.at(-1)!));
  const lastYear = getYear(getKeyDate(keys[0]!));
  const ranges: DateRange[] = [];
  for (let year = firstYear; year <= lastYear; year++) {
    if (term.some(form => form.text === String(year))) {
      const { from } = getMonthRange(year, 1);
      ranges.push({ from, to: getMonthRange(year, 12).to });
    }
    ranges.push(...months.map(month => getMonthRange(year, month)));
  }
  return ranges;
};

/** Those of `keys` in the Gregorian or Hijri year or month that `term` names. */
export const findKeysByDate = (
  term: SearchTerm,
  keys: EntryKey[],
  profile: Profile,
): Set<EntryKey> =>
  new Set(
    getCalendars(profile)
      .flatMap(calendar => findRanges(term, keys, calendar))
      .flatMap(({ from, to }) => getKeysBetween(keys, from, to)),
  );
