import { createCalendarSettings } from '../../test/support/calendarSettings';
import { getOccasions } from './occasions';
import { getUpcomingSacredDates } from './sacredDates';

test.each([
  ['an ordinary Thursday', '2027-01-07', []],
  ['a Friday', '2027-01-08', ['friday']],
  [
    'the day before the first fast',
    '2027-02-07',
    ['ramadan', 'firstNightOfRamadan'],
  ],
  ['19 Ramadan', '2027-02-26', ['friday', 'ramadan']],
  ['20 Ramadan', '2027-02-27', ['ramadan', 'lastTenNights']],
  [
    '26 Ramadan',
    '2027-03-05',
    ['friday', 'ramadan', 'lastTenNights', 'laylatulQadr'],
  ],
  ['29 Ramadan', '2027-03-08', ['ramadan', 'lastTenNights']],
  ['the last fast', '2027-03-09', ['eidAlFitr', 'eveOfEidAlFitr']],
  ['Eid al-Fitr', '2027-03-10', ['eidAlFitr']],
  ['Arafah', '2027-05-16', ['eidAlAdha', 'eveOfEidAlAdha']],
  ['Eid al-Adha', '2027-05-17', ['eidAlAdha']],
])('the evening of %s', (_, night, occasions) => {
  expect(getOccasions('MY', night)).toEqual(occasions);
});

test('occasions follow the country and the correction', () => {
  expect(getOccasions('SA', '2027-03-09')).toEqual(['eidAlFitr']);
  expect(getOccasions('MY', '2027-03-09', 1)).toEqual(['eidAlFitr']);
});

test('a hidden night is an occasion only once all dates are shown', () => {
  expect(getOccasions('SA', '2026-12-10')).toEqual([]);
  expect(getOccasions('SA', '2026-12-10', [], true)).toEqual(['regaib']);
});

test.each(['MY', 'ID', 'TR', 'SA'])(
  "every night in %s's calendar is an occasion of its evening",
  country => {
    const nights = getUpcomingSacredDates(createCalendarSettings(country), {
      today: '2027-01-07',
      tonight: '2027-01-07',
    }).filter(date => date.isNight);
    expect(nights.length).toBeGreaterThanOrEqual(3);
    for (const { key, gregorianDate } of nights) {
      expect(getOccasions(country, gregorianDate)).toContain(key);
    }
  },
);
