import {
  type CalendarSettings,
  findEid,
  FIRST_OF_LAST_TEN_NIGHTS,
  getNightInfo,
  type LocalDate,
  type NightInfo,
  type SacredNightKey,
} from '@muhasabah/core';
import type { TFunction } from 'i18next';

export interface NightName extends NightInfo {
  /** Only for a sacred night or the day of Eid: "Laylatul Qadr". */
  name: string | null;
  /** Also numbers the nights of Ramadan: "Night 27 of Ramadan · Laylatul Qadr". */
  title: string | null;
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
  settings: CalendarSettings,
  night: LocalDate,
): NightName => {
  const { key, ramadanNight } = getNightInfo(settings, night);
  const eid = findEid(settings, night);
  const name = key
    ? translateNightKey(t, key)
    : eid && t(`calendar.names.${eid}`);

  const getTitle = (): string | null => {
    if (ramadanNight === null || key === 'firstNightOfRamadan') {
      return name;
    }
    const first = t('calendar.ramadanNight', { night: ramadanNight });
    if (!name && ramadanNight < FIRST_OF_LAST_TEN_NIGHTS) {
      return first;
    }
    const second = name ?? t('calendar.names.lastTenNights');
    return t('calendar.pair', { first, second });
  };

  return {
    key,
    ramadanNight,
    name,
    title: getTitle(),
    eidGreeting: eid && t(`calendar.eidGreetings.${eid}`),
  };
};
