type InCountry = (countryCode: string) => boolean;

const everywhere: InCountry = () => true;
const onlyIn =
  (...codes: string[]): InCountry =>
  code =>
    codes.includes(code);
const exceptIn =
  (...codes: string[]): InCountry =>
  code =>
    !codes.includes(code);

export interface Observance {
  month: number;
  day: number | 'last' | 'firstFriday';
  /** Where it is a night, which begins at sunset on the day before. */
  isNight?: InCountry;
  /** Where it is commonly observed, if not everywhere. */
  isCommon?: InCountry;
}

export const OBSERVANCES = {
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
    isNight: everywhere,
    isCommon: onlyIn('TR'),
  },
  israMiraj: { month: 7, day: 27, isNight: everywhere },
  shaban: { month: 8, day: 1 },
  midShaban: {
    month: 8,
    day: 15,
    isNight: everywhere,
    isCommon: exceptIn('SA', 'QA'),
  },
  ramadan: { month: 9, day: 1 },
  nuzulAlQuran: {
    month: 9,
    day: 17,
    isNight: onlyIn('ID'),
    isCommon: onlyIn('MY', 'ID', 'SG', 'BN'),
  },
  badr: { month: 9, day: 17 },
  openingOfMakkah: { month: 9, day: 20 },
  lastTenNights: { month: 9, day: 21, isNight: everywhere },
  laylatulQadr: { month: 9, day: 27, isNight: everywhere },
  eveOfEidAlFitr: { month: 9, day: 'last' },
  eidAlFitr: { month: 10, day: 1 },
  sixOfShawwal: { month: 10, day: 2 },
  dhulQadah: { month: 11, day: 1 },
  tenOfDhulHijjah: { month: 12, day: 1 },
  tarwiyah: { month: 12, day: 8 },
  arafah: { month: 12, day: 9 },
  eidAlAdha: { month: 12, day: 10 },
  firstTashriq: { month: 12, day: 11 },
  secondTashriq: { month: 12, day: 12 },
  thirdTashriq: { month: 12, day: 13 },
} satisfies Record<string, Observance>;

export type SacredDateKey = keyof typeof OBSERVANCES;
