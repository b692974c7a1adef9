import { addDays, type LocalDate } from '../dates';
import { type Occasion, OCCASIONS } from '../reflection';
import type { Corrections } from './correction';
import {
  findEid,
  FIRST_OF_LAST_TEN_NIGHTS,
  getNightInfo,
} from './sacredNights';
import { FRIDAY, getWeekday } from './week';

/** What is special about the evening of `night`. Friday and Eid also cover the evening after their daytime. */
export const getOccasions = (
  countryCode: string,
  night: LocalDate,
  hijriCorrections: Corrections = 0,
  showsAllSacredDates = false,
): Occasion[] => {
  const settings = { countryCode, hijriCorrections, showsAllSacredDates };
  const { key, ramadanNight } = getNightInfo(settings, night);
  const found: (Occasion | false | null)[] = [
    getWeekday(night) === FRIDAY && 'friday',
    ramadanNight !== null && 'ramadan',
    (ramadanNight ?? 0) >= FIRST_OF_LAST_TEN_NIGHTS && 'lastTenNights',
    findEid(settings, night),
    findEid(settings, addDays(night, 1)),
    key,
  ];
  return OCCASIONS.filter(occasion => found.includes(occasion));
};
