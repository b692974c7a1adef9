import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { OFFICIAL_STARTS } from '../../scripts/calendar/officialStarts';
import { createCalendarSettings } from '../../test/support/calendarSettings';
import { dateOfDayNumber, dayNumberOf, daysBetween } from '../dates';
import { gregorianToHijri, hijriToGregorian, subtractHijriYear } from './hijri';
import { toHijriMonth } from './months';

const COUNTRIES = ['MY', 'ID', 'SG', 'BN', 'TR', 'PK', 'BD', 'IN', 'MA', 'SA'];
const SEEDED = { seed: 1448, numRuns: 2000 };

const countries = fc.constantFrom(...COUNTRIES, 'ZZ', '', '__proto__');
const corrections = fc.integer({ min: -2, max: 2 });
const datesBetween = (first, last) =>
  fc
    .integer({ min: dayNumberOf(first), max: dayNumberOf(last) })
    .map(dateOfDayNumber);
const dates = fc.oneof(
  datesBetween('2020-01-01', '2080-01-01'),
  datesBetween('0001-01-01', '9999-12-31'),
);

test('every official month start is reproduced', () => {
  expect(OFFICIAL_STARTS.length).toBeGreaterThan(300);
  expect(
    OFFICIAL_STARTS.map(row => ({
      ...row,
      firstDay: hijriToGregorian(row.countryCode, { ...row, day: 1 }),
    })),
  ).toEqual(OFFICIAL_STARTS);
});

test.each(['BD', 'IN', 'MA'])(
  'Ramadan 1447 began a day later in %s than by Umm al-Qura',
  country => {
    const firstFast = { year: 1447, month: 9, day: 1 };
    expect(hijriToGregorian('SA', firstFast)).toBe('2026-02-18');
    expect(hijriToGregorian(country, firstFast)).toBe('2026-02-19');
  },
);

test('neighbours can be on different dates', () => {
  expect(gregorianToHijri('MY', '2027-01-07')).toEqual({
    year: 1448,
    month: 7,
    day: 28,
  });
  expect(gregorianToHijri('ID', '2027-01-07').day).toBe(29);
});

test.each(COUNTRIES)(
  'every month in %s has 29 or 30 days, also where a table ends',
  country => {
    const start = month =>
      hijriToGregorian(country, { ...toHijriMonth(month), day: 1 });
    const lengths = new Set();
    for (let month = 1300 * 12; month < 1550 * 12; month += 1) {
      lengths.add(daysBetween(start(month), start(month + 1)));
    }
    expect(lengths).toEqual(new Set([29, 30]));
  },
);

test('any Gregorian date comes back from its Hijri date', () => {
  fc.assert(
    fc.property(countries, dates, corrections, (country, date, correction) => {
      const hijri = gregorianToHijri(country, date, correction);
      expect(hijri.day).toBeGreaterThanOrEqual(1);
      expect(hijri.day).toBeLessThanOrEqual(30);
      expect(hijriToGregorian(country, hijri, correction)).toBe(date);
    }),
    SEEDED,
  );
});

test('any Hijri date comes back from its Gregorian date', () => {
  const hijriDates = fc.record({
    year: fc.integer({ min: 1350, max: 1520 }),
    month: fc.integer({ min: 1, max: 12 }),
    day: fc.integer({ min: 1, max: 29 }),
  });
  fc.assert(
    fc.property(
      countries,
      hijriDates,
      corrections,
      (country, hijri, correction) => {
        const date = hijriToGregorian(country, hijri, correction);
        expect(gregorianToHijri(country, date, correction)).toEqual(hijri);
      },
    ),
    SEEDED,
  );
});

// A process keeps the time zone that it started in.
test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
  'both directions give the same dates in %s',
  timeZone => {
    const samples = fc.sample(fc.tuple(countries, dates), SEEDED);
    const script = `
    const { gregorianToHijri, hijriToGregorian } = require('./hijri.ts');
    console.log(JSON.stringify(${JSON.stringify(samples)}.map(([country, date]) => {
      const hijri = gregorianToHijri(country, date);
      return [hijri, hijriToGregorian(country, hijri)];
    })));`;
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs'], {
      input: script,
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
    });
    expect(JSON.parse(output)).toEqual(
      samples.map(([country, date]) => [gregorianToHijri(country, date), date]),
    );
  },
);

test('a correction is added to the Hijri date', () => {
  expect(gregorianToHijri('MY', '2027-01-07', 1).day).toBe(29);
  expect(gregorianToHijri('MY', '2027-01-07', -2).day).toBe(26);
});

test.each([
  ['Eid al-Fitr', '2027-03-10', 0, '2026-03-21'],
  ['30 Rajab, after a Rajab of 29 days', '2027-01-09', 0, '2026-01-19'],
  ["1 Sha'ban, by a correction", '2027-01-09', 1, '2026-01-19'],
  ['30 Rajab, by a correction', '2027-01-10', -1, '2026-01-20'],
])('a Hijri year before %s', (_, date, correction, lastYear) => {
  const settings = createCalendarSettings('SG', {
    hijriCorrections: correction,
  });
  expect(subtractHijriYear(settings, date)).toBe(lastYear);
});
