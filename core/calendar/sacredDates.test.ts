import { createCalendarSettings } from '../../test/support/calendarSettings';
import { addDays, localDateOf } from '../dates';
import { getNight } from '../night';
import { gregorianToHijri } from './hijri';
import { getCalendarName } from './monthStarts';
import { getMonthSacredDates, getUpcomingSacredDates } from './sacredDates';

const readClock = time => ({
  today: localDateOf(new Date(time)),
  tonight: getNight(new Date(time)),
});
const JANUARY = '2027-01-07T21:00';

const listUpcoming = (country, time = JANUARY, changes = {}) =>
  getUpcomingSacredDates(
    createCalendarSettings(country, changes),
    readClock(time),
  );
const findNext = (key, ...where) =>
  listUpcoming(...where).find(date => date.key === key);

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
        listUpcoming(country, `${addDays('2027-01-01', day)}T${time}`),
      );
    }
  },
);

test.each(['1900-01-01', '1970-01-01', '2077-11-16', '2500-06-01'])(
  'a clock set to %s still gives a list, by Umm al-Qura',
  today => {
    expectFullSortedList(listUpcoming('MY', `${today}T12:00`));
    expect(getCalendarName('MY', gregorianToHijri('MY', today))).toBe(
      'ummAlQura',
    );
  },
);

test.each([
  ['2027-03-04T21:30', 1],
  ['2027-03-05T02:00', 0],
  ['2027-03-05T21:30', 0],
  ['2027-03-06T02:00', 0],
  ['2027-03-06T04:00', 353],
])('at %s in Saudi Arabia, Laylatul Qadr is %i days away', (time, daysLeft) => {
  expect(findNext('laylatulQadr', 'SA', time).daysLeft).toBe(daysLeft);
});

test('a day, unlike a night, runs from midnight to midnight', () => {
  expect(findNext('eidAlFitr', 'SA', '2027-03-09T02:00').daysLeft).toBe(0);
  expect(findNext('eidAlFitr', 'SA', '2027-03-10T02:00').daysLeft).toBe(353);
});

test('the eve of Eid is the last day of Ramadan, long or short', () => {
  expect(findNext('eveOfEidAlFitr', 'SA')).toMatchObject({
    hijriDay: 29,
    gregorianDate: '2027-03-08',
  });
  expect(findNext('eveOfEidAlFitr', 'MY')).toMatchObject({
    hijriDay: 30,
    gregorianDate: '2027-03-09',
  });
});

test('Regaib can begin before Rajab, and stays on a Thursday under a correction', () => {
  const time = '2024-01-01T12:00';
  expect(findNext('regaib', 'TR', time).gregorianDate).toBe('2024-01-11');
  expect(
    findNext('regaib', 'TR', time, { hijriCorrections: -1 }).gregorianDate,
  ).toBe('2024-01-18');
});

test('a day in one country can be a night in another', () => {
  expect(findNext('nuzulAlQuran', 'MY').gregorianDate).toBe('2027-02-24');
  expect(findNext('nuzulAlQuran', 'ID').gregorianDate).toBe('2027-02-23');
});

test.each(['mawlid', 'regaib', 'midShaban', 'nuzulAlQuran'])(
  '%s is hidden in Saudi Arabia until all dates are shown',
  key => {
    expect(findNext(key, 'SA')).toBeUndefined();
    expect(
      findNext(key, 'SA', JANUARY, { showsAllSacredDates: true }),
    ).toBeDefined();
  },
);

test.each([-2, -1, 1, 2])(
  'a correction of %i moves every date and countdown',
  hijriCorrections => {
    const time = '2027-01-15T21:00';
    expect(listUpcoming('MY', time, { hijriCorrections })).toEqual(
      listUpcoming('MY', time).map(date => ({
        ...date,
        gregorianDate: addDays(date.gregorianDate, -hijriCorrections),
        daytimeDate: addDays(date.daytimeDate, -hijriCorrections),
        lastDate: addDays(date.lastDate, -hijriCorrections),
        daysLeft: date.daysLeft - hijriCorrections,
      })),
    );
  },
);

test('a past month lists its dates from both Hijri years', () => {
  const keys = getMonthSacredDates(
    '2025-06',
    createCalendarSettings('SA'),
    readClock(JANUARY),
  ).map(date => date.key);
  expect([keys[0], keys.at(-1)]).toEqual(['tarwiyah', 'newYear']);
});

test.each([
  ['MY', '2027-02-27T21:00', ['lastTenNights', 'ramadan', 'openingOfMakkah']],
  ['TR', '2026-12-10T21:00', ['regaib', 'rajab']],
  ['MY', '2027-03-05T21:00', ['laylatulQadr', 'lastTenNights', 'ramadan']],
  ['SA', '2027-02-24T12:00', ['ramadan', 'badr']],
])(
  'in %s at %s, nights come first and historical dates last',
  (country, time, keys) => {
    const dates = listUpcoming(country, time).filter(
      date => date.daysLeft === 0,
    );
    expect(dates.map(date => date.key)).toEqual(keys);
  },
);

test.each([
  ['ramadan', '2027-02-08T12:00', 'today'],
  ['ramadan', '2027-02-09T12:00', 'current'],
  ['ramadan', '2027-03-09T12:00', 'current'],
  ['ramadan', '2027-03-10T12:00', 'upcoming'],
  ['lastTenNights', '2027-02-28T21:00', 'current'],
  ['lastTenNights', '2027-03-09T03:00', 'current'],
  ['lastTenNights', '2027-03-09T21:00', 'upcoming'],
  ['sixOfShawwal', '2027-04-01T12:00', 'current'],
  ['tenOfDhulHijjah', '2027-05-12T12:00', 'current'],
  ['israMiraj', '2027-01-05T21:00', 'tonight'],
  ['israMiraj', '2027-01-06T03:00', 'tonight'],
  ['israMiraj', '2027-01-06T12:00', 'today'],
  ['israMiraj', '2027-01-07T01:00', 'upcoming'],
])('in Malaysia, %s at %s is %s', (key, time, status) => {
  expect(findNext(key, 'MY', time).status).toBe(status);
});
