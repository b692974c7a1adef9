import type { CalendarSettings } from './hijri';

type InCountry = (countryCode: string) => boolean;

const matchEveryCountry: InCountry = () => true;
const onlyIn =
  (...codes: string[]): InCountry =>
  code =>
    codes.includes(code);
const exceptIn =
  (...codes: string[]): InCountry =>
  code =>
    !codes.includes(code);

interface Rule {
  month: number;
  day: number | 'last' | 'firstFriday';
  /** Makes it a period, which ends on this day of the same month. */
  lastDay?: number | 'last';
  /** Where it is a night, which begins at sunset on the day before. */
  isNight?: InCountry;
  /** The daytime after its last night is not part of it. */
  endsAtDawn?: boolean;
  isHistorical?: boolean;
  /** Where it is commonly observed, if not everywhere. */
  isCommon?: InCountry;
}

const RULES = {
  newYear: { month: 1, day: 1 },
  tasua: { month: 1, day: 9 },
  ashura: { month: 1, day: 10 },
  mawlid: {
    month: 3,
    day: 12,
    isNight: onlyIn('TR'),
    isCommon: exceptIn('SA', 'QA'),
  },
  rajab: { month: 7, day: 1 },
  regaib: {
    month: 7,
    day: 'firstFriday',
    isNight: matchEveryCountry,
    endsAtDawn: true,
    isCommon: onlyIn('TR'),
  },
  israMiraj: { month: 7, day: 27, isNight: matchEveryCountry },
  shaban: { month: 8, day: 1 },
  midShaban: {
    month: 8,
    day: 15,
    isNight: matchEveryCountry,
    isCommon: exceptIn('SA', 'QA'),
  },
  ramadan: { month: 9, day: 1, lastDay: 'last' },
  nuzulAlQuran: {
    month: 9,
    day: 17,
    isNight: onlyIn('ID'),
    isCommon: onlyIn('MY', 'ID', 'SG', 'BN'),
  },
  badr: { month: 9, day: 17, isHistorical: true },
  openingOfMakkah: { month: 9, day: 20, isHistorical: true },
  lastTenNights: {
    month: 9,
    day: 21,
    lastDay: 'last',
    isNight: matchEveryCountry,
    endsAtDawn: true,
  },
  laylatulQadr: {
    month: 9,
    day: 27,
    isNight: matchEveryCountry,
    endsAtDawn: true,
  },
  eveOfEidAlFitr: { month: 9, day: 'last' },
  eidAlFitr: { month: 10, day: 1 },
  sixOfShawwal: { month: 10, day: 2, lastDay: 'last' },
  dhulQadah: { month: 11, day: 1 },
  tenOfDhulHijjah: { month: 12, day: 1, lastDay: 10 },
  tarwiyah: { month: 12, day: 8 },
  arafah: { month: 12, day: 9 },
  eidAlAdha: { month: 12, day: 10 },
  firstTashriq: { month: 12, day: 11 },
  secondTashriq: { month: 12, day: 12 },
  thirdTashriq: { month: 12, day: 13 },
} satisfies Record<string, Rule>;

export type SacredDateKey = keyof typeof RULES;

export interface SacredDateRule extends Rule {
  key: SacredDateKey;
}

export const SACRED_DATE_RULES = Object.entries(RULES).map(
  ([key, rule]): SacredDateRule => ({ ...rule, key: key as SacredDateKey }),
);

export const isRuleVisible = (
  { isCommon = matchEveryCountry }: SacredDateRule,
  { countryCode, showsAllSacredDates }: CalendarSettings,
): boolean => showsAllSacredDates || isCommon(countryCode);
