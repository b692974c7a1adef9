import { addDays, type LocalDate } from '../dates';
import { gregorianToHijri } from './hijri';
import { FRIDAY, weekdayOf } from './week';

const OCCASIONS = [
  'friday',
  'ramadan',
  'lastTenNights',
  'eidAlFitr',
  'eidAlAdha',
] as const;
type Occasion = (typeof OCCASIONS)[number];

/** What was special about the day that is reflected on in this night's evening. */
export const getOccasions = (
  countryCode: string,
  night: LocalDate,
  correction = 0,
): Occasion[] => {
  const daytime = gregorianToHijri(countryCode, night, correction);
  // After sunset it is already the next Hijri date.
  const evening = gregorianToHijri(countryCode, addDays(night, 1), correction);
  const holds: Record<Occasion, boolean> = {
    friday: weekdayOf(night) === FRIDAY,
    ramadan: daytime.month === 9,
    lastTenNights: evening.month === 9 && evening.day >= 21,
    eidAlFitr: daytime.month === 10 && daytime.day === 1,
    eidAlAdha: daytime.month === 12 && daytime.day === 10,
  };
  return OCCASIONS.filter(occasion => holds[occasion]);
};
