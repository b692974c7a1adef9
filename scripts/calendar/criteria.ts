import { getUmmAlQuraMonthStart } from '../../core/calendar/ummAlQura';
import { conjunctionNear, crescentAt, dawnAfter, type Place } from './crescent';
import {
  AFRICA_AND_EUROPE,
  BANDAR_SERI_BEGAWAN,
  DELHI,
  DHAKA,
  INDONESIA,
  KARACHI,
  KUALA_LUMPUR,
  MAINLAND_AMERICAS,
  RABAT,
  SINGAPORE,
  WELLINGTON,
} from './places';

/** Whether the evening of a day ends the month. */
type Criterion = (day: number, conjunction: number) => boolean;
type Viewpoint = 'topocentric' | 'geocentric';

/** The limits that Brunei, Indonesia, Malaysia and Singapore share, and measure differently. */
const mabims =
  (
    places: Place[],
    from: { altitude: Viewpoint; elongation: Viewpoint },
  ): Criterion =>
  (day, conjunction) =>
    places.some(place => {
      const crescent = crescentAt(place, day);
      return (
        conjunction < crescent.sunset &&
        crescent[from.altitude].altitude >= 3 &&
        crescent[from.elongation].elongation >= 6.4
      );
    });

const diyanet: Criterion = (day, conjunction) => {
  const isSeenBefore = (deadline: number) => (place: Place) => {
    const { sunset, geocentric } = crescentAt(place, day);
    return (
      sunset < deadline &&
      geocentric.altitude >= 5 &&
      geocentric.elongation >= 8
    );
  };
  return (
    [...AFRICA_AND_EUROPE, ...MAINLAND_AMERICAS].some(isSeenBefore(day + 1)) ||
    (conjunction < dawnAfter(WELLINGTON, day) &&
      MAINLAND_AMERICAS.some(isSeenBefore(Infinity)))
  );
};

/** Estimates a sighting with the naked eye. The limits were fitted to the announced dates. */
const createSightingCriterion =
  (place: Place): Criterion =>
  (day, conjunction) => {
    const { sunset, topocentric } = crescentAt(place, day);
    return (
      conjunction < sunset &&
      topocentric.altitude >= 7 &&
      topocentric.elongation >= 10
    );
  };

const TOPOCENTRIC = {
  altitude: 'topocentric',
  elongation: 'topocentric',
} as const;

export const CRITERIA = {
  MY: mabims([KUALA_LUMPUR], TOPOCENTRIC),
  ID: mabims(INDONESIA, { altitude: 'geocentric', elongation: 'geocentric' }),
  SG: mabims([SINGAPORE], TOPOCENTRIC),
  BN: mabims([BANDAR_SERI_BEGAWAN], {
    altitude: 'topocentric',
    elongation: 'geocentric',
  }),
  TR: diyanet,
  PK: createSightingCriterion(KARACHI),
  BD: createSightingCriterion(DHAKA),
  IN: createSightingCriterion(DELHI),
  MA: createSightingCriterion(RABAT),
};

/** The day after the first evening that meets the criterion. */
export const predictMonthStart = (
  isMet: Criterion,
  monthNumber: number,
): number => {
  const conjunction = conjunctionNear(getUmmAlQuraMonthStart(monthNumber));
  let evening = Math.floor(conjunction);
  while (!isMet(evening, conjunction)) {
    evening += 1;
  }
  return evening + 1;
};
