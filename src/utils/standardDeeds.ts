import {
  BASE_POINTS,
  type CalendarSettings,
  DAILY_PRAYERS,
  type DeedCategory,
  findEid,
  type FoundDeed,
  getHijriDate,
  getNightInfo,
  type Language,
  LANGUAGES,
  type LocalDate,
  type Practice,
  PRACTICES,
  RAMADAN,
} from '@muhasabah/core';
import { CATALOGUES } from '../i18n';

const CATEGORY_DEEDS = ['quran', 'dhikr', 'sadaqah', 'kindness'] as const;

/** A deed that has a chip. */
export type StandardDeed = Practice | (typeof CATEGORY_DEEDS)[number];

export const FASTS: readonly string[] = ['fast', 'makeUpFast'];

const isPractice = (name: StandardDeed): name is Practice =>
  PRACTICES.some(practice => practice === name);

const getCategory = (name: StandardDeed): DeedCategory => {
  if (!isPractice(name)) {
    return name;
  }
  return FASTS.includes(name) ? 'other' : 'salah';
};

export const createStandardDeed = (
  name: StandardDeed,
  language: Language,
): FoundDeed => {
  const { categories, practices } = CATALOGUES[language].entry;
  const category = getCategory(name);
  return {
    category,
    practice: isPractice(name) ? name : null,
    description: isPractice(name) ? practices[name] : categories[name],
    points: BASE_POINTS[category],
  };
};

/** The chips for `night`, other than the five prayers. */
export const getOfferedNames = (
  settings: CalendarSettings,
  night: LocalDate,
  owesFasts: boolean,
): StandardDeed[] => {
  const isRamadanDay = getHijriDate(settings, night).month === RAMADAN;
  const isRamadanNight = getNightInfo(settings, night).ramadanNight !== null;
  const isEid = findEid(settings, night) !== null;

  const names: (StandardDeed | false)[] = [
    'quran',
    !isEid && 'fast',
    isRamadanNight && 'tarawih',
    owesFasts && !isRamadanDay && !isEid && 'makeUpFast',
    'dhikr',
    'sadaqah',
    'kindness',
    'witr',
    'tahajjud',
    'duha',
  ];
  return names.filter(name => name !== false);
};

const toTextKey = ({ category, description }: FoundDeed) =>
  `${category}:${description.toLowerCase()}`;

// Category chips and format 1 deeds have no `practice`, so their label in any language identifies them.
const NAMES_BY_TEXT_KEY = new Map(
  LANGUAGES.flatMap(language =>
    [...PRACTICES, ...CATEGORY_DEEDS].map(
      name => [toTextKey(createStandardDeed(name, language)), name] as const,
    ),
  ),
);

export const findStandardName = (deed: FoundDeed): StandardDeed | undefined =>
  deed.practice ?? NAMES_BY_TEXT_KEY.get(toTextKey(deed));

/** Equal for two deeds that one chip stands for. */
export const getDeedKey = (deed: FoundDeed): string =>
  findStandardName(deed) ?? toTextKey(deed);

export const getDistinctDeeds = <Item extends FoundDeed>(
  deeds: Item[],
): Item[] => {
  const keys = deeds.map(getDeedKey);
  return deeds.filter((_, index) => keys.indexOf(keys[index]!) === index);
};

/** The deeds that the prayer row shows: the first of each daily prayer. */
export const getDailyPrayers = <Item extends FoundDeed>(
  deeds: Item[],
): Item[] =>
  DAILY_PRAYERS.flatMap(
    prayer => deeds.find(deed => getDeedKey(deed) === prayer) ?? [],
  );
