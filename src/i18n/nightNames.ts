import {
  type CalendarSettings,
  findEid,
  FIRST_OF_LAST_TEN_NIGHTS,
  getNightInfo,
  type Language,
  type LocalDate,
  type NightInfo,
  type SacredNightKey,
} from '@muhasabah/core';
import type { TFunction } from 'i18next';
import { getFormats } from './formats';

export interface NightName extends NightInfo {
  /** Only for a sacred night or the day of Eid: "Laylatul Qadr". */
  name: string | null;
  /** Also numbers the nights of Ramadan: "Night 27 of Ramadan · Laylatul Qadr". */
  title: string | null;
  /** The parts of `title`, for a layout that sets them on separate lines. */
  titleParts: string[];
  /** "Eid Mubarak", if the date's daytime is Eid. */
  eidGreeting: string | null;
}

export const translateNightKey = (t: TFunction, key: SacredNightKey): string =>
  key === 'firstNightOfRamadan' ||
  key === 'eveOfEidAlFitr' ||
  key === 'eveOfEidAlAdha'
    ? t(`calendar.eves.${key}`)
    : t(`calendar.names.${key}`);

/** Names the evening of `night`. */
export const getNightName = (
  t: TFunction,
  settings: CalendarSettings & { language: Language },
  night: LocalDate,
): NightName => {
  const { key, ramadanNight } = getNightInfo(settings, night);
  const eid = findEid(settings, night);
  const name = key
    ? translateNightKey(t, key)
    : eid && t(`calendar.names.${eid}`);

  const isNumbered = ramadanNight !== null && key !== 'firstNightOfRamadan';
  const isInLastTen = isNumbered && ramadanNight >= FIRST_OF_LAST_TEN_NIGHTS;
  const titleParts = [
    isNumbered && t('calendar.ramadanNight', { night: ramadanNight }),
    name ?? (isInLastTen && t('calendar.names.lastTenNights')),
  ].filter(part => typeof part === 'string');

  return {
    key,
    ramadanNight,
    name,
    title: getFormats(settings.language).joinParts(titleParts) || null,
    titleParts,
    eidGreeting: eid && t(`calendar.eidGreetings.${eid}`),
  };
};
