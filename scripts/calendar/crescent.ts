import {
  AngleBetween,
  Body,
  Equator,
  EquatorFromVector,
  GeoVector,
  Horizon,
  Observer,
  RotateVector,
  Rotation_EQJ_EQD,
  SearchAltitude,
  SearchMoonPhase,
  SearchRiseSet,
} from 'astronomy-engine';

export type Place = readonly [latitude: number, longitude: number];

const DAY_MS = 86_400_000;
const DAWN_SUN_ALTITUDE = -18;

const noonAt = ([, longitude]: Place, day: number) =>
  new Date((day + 0.5 - longitude / 360) * DAY_MS);

/** The new moon within a week of a day number. */
export const conjunctionNear = (day: number): number =>
  SearchMoonPhase(0, new Date((day - 7) * DAY_MS), 14)!.date.getTime() / DAY_MS;

/** The dawn that follows a day's evening. Like every time here, it is a fractional day number in UTC. */
export const dawnAfter = (place: Place, day: number): number =>
  SearchAltitude(
    Body.Sun,
    new Observer(...place, 0),
    +1,
    noonAt(place, day),
    1,
    DAWN_SUN_ALTITUDE,
  )!.date.getTime() / DAY_MS;

/** The Moon's centre at local sunset, in degrees and without refraction. */
export const crescentAt = (place: Place, day: number) => {
  const observer = new Observer(...place, 0);
  const sunset = SearchRiseSet(Body.Sun, observer, -1, noonAt(place, day), 1)!;

  const fromSurface = (body: Body) =>
    Equator(body, sunset, observer, true, true);
  const fromCentre = (body: Body) =>
    EquatorFromVector(
      RotateVector(Rotation_EQJ_EQD(sunset), GeoVector(body, sunset, true)),
    );

  const seen = (positionOf: typeof fromSurface) => {
    const moon = positionOf(Body.Moon);
    return {
      altitude: Horizon(sunset, observer, moon.ra, moon.dec).altitude,
      elongation: AngleBetween(moon.vec, positionOf(Body.Sun).vec),
    };
  };

  return {
    sunset: sunset.date.getTime() / DAY_MS,
    topocentric: seen(fromSurface),
    geocentric: seen(fromCentre),
  };
};
