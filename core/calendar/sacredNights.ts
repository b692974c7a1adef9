import { addDays, type LocalDate } from '../dates';
import { type CalendarSettings, getHijriDate } from './hijri';
import { RAMADAN } from './months';
import {
  isRuleVisible,
  SACRED_DATE_RULES,
  type SacredDateKey,
  type SacredDateRule,
} from './sacredDateRules';
import { FRIDAY, getWeekday } from './week';

export const FIRST_OF_LAST_TEN_NIGHTS = 21;

/** The sacred dates that are a night in at least one country. */
const NIGHT_KEYS = [
  'mawlid',
  'regaib',
  'israMiraj',
  'midShaban',
  'nuzulAlQuran',
  'lastTenNights',
  'laylatulQadr',
] as const;

/** The sacred days whose eve has a name of its own. */
const EVES = [
  { dateKey: 'ramadan', key: 'firstNightOfRamadan' },
  { dateKey: 'eidAlFitr', key: 'eveOfEidAlFitr' },
  { dateKey: 'eidAlAdha', key: 'eveOfEidAlAdha' },
] as const;

const EIDS = ['eidAlFitr', 'eidAlAdha'] as const;

export type Eid = (typeof EIDS)[number];
export type SacredNightKey =
  (typeof NIGHT_KEYS)[number] | (typeof EVES)[number]['key'];

export interface NightInfo {
  /** Of the last ten nights, only the first and Laylatul Qadr have one. */
  key: SacredNightKey | null;
  /** From 1, the evening before the first fast. Null outside Ramadan. */
  ramadanNight: number | null;
}

/** The rules of the user's sacred dates that bear the Hijri date of the daytime of `date`. */
const findRules = (
  settings: CalendarSettings,
  date: LocalDate,
  { month, day } = getHijriDate(settings, date),
): SacredDateRule[] =>
  SACRED_DATE_RULES.filter(
    rule =>
      rule.month === month &&
      (rule.day === 'firstFriday'
        ? day <= 7 && getWeekday(date) === FRIDAY
        : rule.day === day) &&
      isRuleVisible(rule, settings),
  );

const getNightKey = (
  rule: SacredDateRule,
  countryCode: string,
): SacredNightKey | undefined =>
  rule.isNight?.(countryCode)
    ? NIGHT_KEYS.find(key => key === rule.key)
    : EVES.find(({ dateKey }) => dateKey === rule.key)?.key;

/** Describes the evening of `night`, which belongs to the next Hijri date. */
export const getNightInfo = (
  settings: CalendarSettings,
  night: LocalDate,
): NightInfo => {
  const nextDay = addDays(night, 1);
  const hijriDate = getHijriDate(settings, nextDay);
  const [key = null] = findRules(settings, nextDay, hijriDate).flatMap(
    rule => getNightKey(rule, settings.countryCode) ?? [],
  );
  return {
    key,
    ramadanNight: hijriDate.month === RAMADAN ? hijriDate.day : null,
  };
};

/** The Eid that falls on the daytime of `date`. */
export const findEid = (
  settings: CalendarSettings,
  date: LocalDate,
): Eid | null => {
  const rules = findRules(settings, date);
  return EIDS.find(eid => rules.some(({ key }) => key === eid)) ?? null;
};

/** The sacred day on `date` that the reminder of the evening before mentions. */
export const findAnnouncedDay = (
  settings: CalendarSettings,
  date: LocalDate,
): SacredDateKey | null =>
  findRules(settings, date).find(
    rule => !rule.isHistorical && !rule.isNight?.(settings.countryCode),
  )?.key ?? null;
