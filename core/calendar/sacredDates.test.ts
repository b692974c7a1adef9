import { addDays, localDateOf } from '../dates';
import { getNight } from '../night';
import { getCalendarName } from './monthStarts';
import { getMonthSacredDates, getUpcomingSacredDates } from './sacredDates';

const choices = (countryCode, changes = {}) => ({
  countryCode,
  hijriCorrection: 0,
  showsAllSacredDates: false,
  ...changes,
});
const clockAt = time => ({
  today: localDateOf(new Date(time)),
  tonight: getNight(new Date(time)),
});
const JANUARY = '2027-01-07T21:00';

const upcoming = (country, time = JANUARY, changes = {}) =>
  getUpcomingSacredDates(choices(country, changes), clockAt(time));
const next = (key, ...where) =>
  upcoming(...where).find(date => date.key === key);

const expectFullSortedList = dates => {
  const daysLeft = dates.map(date => date.daysLeft);
  expect(daysLeft.length).toBeGreaterThanOrEqual(20);
  expect(daysLeft).toEqual(
    daysLeft.filter(days => days >= 0 && days < 360).sort((a, b) => a - b),
  );
};

test.each(['MY', 'ID', 'SG', 'BN', 'TR', 'PK', 'SA', 'ZZ'])(
  '%s has at least 20 dates in order on every day of a year',
  country => {
    for (let day = 0; day < 365; day += 1) {
      const time = day % 2 ? '02:00' : '21:30';
      expectFullSortedList(
        upcoming(country, `${addDays('2027-01-01', day)}T${time}`),
      );
    }
  },
);

test.each(['1900-01-01', '1970-01-01', '2077-11-16', '2500-06-01'])(
  'a clock set to %s still gives a list, by Umm al-Qura',
  today => {
    expectFullSortedList(upcoming('MY', `${today}T12:00`));
    expect(getCalendarName('MY', today)).toBe('ummAlQura');
  },
);

test.each([
  ['2027-03-04T21:30', 1],
  ['2027-03-05T02:00', 0],
  ['2027-03-05T21:30', 0],
  ['2027-03-06T02:00', 0],
  ['2027-03-06T04:00', 353],
])('at %s in Saudi Arabia, Laylatul Qadr is %i days away', (time, daysLeft) => {
  expect(next('laylatulQadr', 'SA', time).daysLeft).toBe(daysLeft);
});

test('a day, unlike a night, runs from midnight to midnight', () => {
  expect(next('eidAlFitr', 'SA', '2027-03-09T02:00').daysLeft).toBe(0);
  expect(next('eidAlFitr', 'SA', '2027-03-10T02:00').daysLeft).toBe(353);
});

test('the eve of Eid is the last day of Ramadan, long or short', () => {
  expect(next('eveOfEidAlFitr', 'SA')).toMatchObject({
    hijriDay: 29,
    gregorianDate: '2027-03-08',
  });
  expect(next('eveOfEidAlFitr', 'MY')).toMatchObject({
    hijriDay: 30,
    gregorianDate: '2027-03-09',
  });
});

test('Regaib can begin before Rajab, and stays on a Thursday under a correction', () => {
  const time = '2024-01-01T12:00';
  expect(next('regaib', 'TR', time).gregorianDate).toBe('2024-01-11');
  expect(
    next('regaib', 'TR', time, { hijriCorrection: -1 }).gregorianDate,
  ).toBe('2024-01-18');
});

test('a day in one country can be a night in another', () => {
  expect(next('nuzulAlQuran', 'MY').gregorianDate).toBe('2027-02-24');
  expect(next('nuzulAlQuran', 'ID').gregorianDate).toBe('2027-02-23');
});

test.each(['mawlid', 'regaib', 'midShaban', 'nuzulAlQuran'])(
  '%s is hidden in Saudi Arabia until all dates are shown',
  key => {
    expect(next(key, 'SA')).toBeUndefined();
    expect(
      next(key, 'SA', JANUARY, { showsAllSacredDates: true }),
    ).toBeDefined();
  },
);

test.each([-2, -1, 1, 2])(
  'a correction of %i moves every date and countdown',
  hijriCorrection => {
    const time = '2027-01-15T21:00';
    expect(upcoming('MY', time, { hijriCorrection })).toEqual(
      upcoming('MY', time).map(date => ({
        ...date,
        gregorianDate: addDays(date.gregorianDate, -hijriCorrection),
        daytimeDate: addDays(date.daytimeDate, -hijriCorrection),
        daysLeft: date.daysLeft - hijriCorrection,
      })),
    );
  },
);

test('a past month lists its dates from both Hijri years', () => {
  const keys = getMonthSacredDates(
    '2025-06',
    choices('SA'),
    clockAt(JANUARY),
  ).map(date => date.key);
  expect([keys[0], keys.at(-1)]).toEqual(['tarwiyah', 'newYear']);
});
