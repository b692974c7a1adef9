import fc from 'fast-check';
import * as v from 'valibot';
import expected from '../../test/stored/v1/expected.json';
import { addDays } from '../dates';
import { profileSchema } from '../profile';
import { addHijriCorrection, CORRECTION_DAYS } from './correction';
import { gregorianToHijri, hijriToGregorian } from './hijri';

const EID = { year: 1448, month: 10, day: 1 };
const SEEDED = { seed: 1448, numRuns: 1000 };

const dates = fc.nat(700).map(offset => addDays('2026-01-01', offset));
const dayCounts = fc.constantFrom(...CORRECTION_DAYS);

const chooseCorrection = (countryCode, chosenOn, days, earlier = []) =>
  addHijriCorrection(earlier, { countryCode, chosenOn, days });

const formatHijri = (...parameters) => {
  const { day, month } = gregorianToHijri(...parameters);
  return `${day}/${month}`;
};

test('a correction moves later dates in its country', () => {
  const corrections = chooseCorrection('MY', '2027-01-20', 1);
  expect(hijriToGregorian('MY', EID, corrections)).toBe('2027-03-09');
});

test('a correction has no effect in another country', () => {
  const corrections = chooseCorrection('MY', '2027-01-20', 1);
  expect(hijriToGregorian('SA', EID, corrections)).toBe('2027-03-09');
});

test('dates before the month of the choice keep their Hijri date', () => {
  fc.assert(
    fc.property(dates, dayCounts, fc.nat(400), (chosenOn, days, offset) => {
      const corrections = chooseCorrection('MY', chosenOn, days);
      const earlier = addDays(chosenOn, -33 - offset);
      expect(gregorianToHijri('MY', earlier, corrections)).toEqual(
        gregorianToHijri('MY', earlier),
      );
    }),
    SEEDED,
  );
});

test('removing a correction leaves the months that it covered', () => {
  const corrected = chooseCorrection('MY', '2027-01-20', 1);
  const removed = chooseCorrection('MY', '2027-08-20', 0, corrected);
  expect(hijriToGregorian('MY', EID, removed)).toBe('2027-03-09');
  expect(formatHijri('MY', '2027-08-20', removed)).toBe(
    formatHijri('MY', '2027-08-20'),
  );
});

test.each([
  ['a sighting after the 29th fast ends Ramadan', 'MY', 1, '1/10'],
  ['no sighting after the 29th fast adds a 30th', 'SA', -1, '30/9'],
])('%s without renumbering it', (_, country, days, nextDay) => {
  const corrections = chooseCorrection(country, '2027-03-08', days);
  expect(
    ['2027-02-08', '2027-03-08', '2027-03-09'].map(date =>
      formatHijri(country, date, corrections),
    ),
  ).toEqual(['1/9', '29/9', nextDay]);
});

test('a later Eid moves a Ramadan that already has 30 days', () => {
  const corrections = chooseCorrection('MY', '2027-03-10', -1);
  expect(formatHijri('MY', '2027-02-09', corrections)).toBe('1/9');
  expect(formatHijri('MY', '2027-03-10', corrections)).toBe('30/9');
});

test('choices that are undone on the same day leave no record', () => {
  fc.assert(
    fc.property(dates, fc.array(dayCounts), (chosenOn, choices) => {
      const corrections = [...choices, 0].reduce(
        (earlier, days) => chooseCorrection('MY', chosenOn, days, earlier),
        [],
      );
      expect(corrections).toEqual([]);
    }),
    SEEDED,
  );
});

test('no series of corrections gives a day outside 1 to 30', () => {
  const choices = fc.array(fc.tuple(dates, dayCounts));
  fc.assert(
    fc.property(choices, dates, (series, date) => {
      const corrections = series
        .sort()
        .reduce(
          (earlier, choice) => chooseCorrection('MY', ...choice, earlier),
          [],
        );
      const { day } = gregorianToHijri('MY', date, corrections);
      expect(day).toBeGreaterThanOrEqual(1);
      expect(day).toBeLessThanOrEqual(30);
    }),
    SEEDED,
  );
});

describe('the correction of a format 1 profile', () => {
  const stored = { ...expected.state.profile, hijriCorrection: 1 };
  const profile = v.parse(profileSchema, stored);

  test.each(['2020-01-07', '2027-01-07'])('still applies on %s', date => {
    expect(gregorianToHijri('MY', date, profile.hijriCorrections)).toEqual(
      gregorianToHijri('MY', date, 1),
    );
  });

  test('stays in its country', () => {
    expect(hijriToGregorian('SA', EID, profile.hijriCorrections)).toBe(
      '2027-03-09',
    );
  });

  test('does not replace a later choice at the next launch', () => {
    const changed = {
      ...profile,
      hijriCorrections: chooseCorrection(
        'MY',
        '2027-01-20',
        0,
        profile.hijriCorrections,
      ),
    };
    expect(v.parse(profileSchema, changed)).toEqual(changed);
  });
});
