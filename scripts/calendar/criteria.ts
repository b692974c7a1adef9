import { getUmmAlQuraMonthStart } from '../../core/calendar/ummAlQura';
import { conjunctionNear, crescentAt, dawnAfter, type Place } from './crescent';
import {
  AFRICA_AND_EUROPE,
  BANDAR_SERI_BEGAWAN,
  INDONESIA,
  KUALA_LUMPUR,
  MAINLAND_AMERICAS,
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
  // Pakistan goes by sighting. Malaysia's settings come closest to its announcements.
  PK: mabims([KUALA_LUMPUR], TOPOCENTRIC),
};

/** The day after the first evening that meets the criterion. */
export const predictedStart = (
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
