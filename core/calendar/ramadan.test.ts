import { createCalendarSettings } from '../../test/support/calendarSettings';
import { listDates } from './dateRange';
import {
  getLatestRamadanYear,
  getRamadanRange,
  summarizeRamadan,
} from './ramadan';

const createEntry = (localDate, ...practices) => ({
  localDate,
  deeds: practices.map(practice => ({ practice })),
});

const summarizeEntries = (country, entries) =>
  summarizeRamadan(
    getRamadanRange(createCalendarSettings(country), 1448),
    entries,
  );

test.each([
  ['MY', 30],
  ['SA', 29],
])('a full Ramadan in %s has %i of everything', (country, count) => {
  const entries = listDates({ from: '2027-02-01', to: '2027-03-15' }).map(
    date => createEntry(date, 'fast', 'tarawih'),
  );
  const { writtenNights, ...counts } = summarizeEntries(country, entries);
  expect(writtenNights).toHaveLength(count);
  expect(counts).toEqual({
    nightCount: count,
    fastCount: count,
    tarawihCount: count,
  });
});

test("the entry of Sha'ban's last day holds the first night but no fast", () => {
  expect(
    summarizeEntries('MY', [createEntry('2027-02-07', 'fast', 'tarawih')]),
  ).toMatchObject({ writtenNights: [1], fastCount: 0, tarawihCount: 1 });
});

test("the entry of Ramadan's last day holds a fast but no night", () => {
  expect(
    summarizeEntries('MY', [createEntry('2027-03-09', 'fast', 'tarawih')]),
  ).toMatchObject({ writtenNights: [], fastCount: 1, tarawihCount: 0 });
});

test('two entries on one date count once', () => {
  const entry = createEntry('2027-03-05', 'fast', 'tarawih');
  expect(summarizeEntries('MY', [entry, entry])).toMatchObject({
    writtenNights: [27],
    fastCount: 1,
    tarawihCount: 1,
  });
});

test.each([
  ['2027-02-06', 1447],
  ['2027-02-07', 1448],
  ['2027-12-01', 1448],
])('on the night of %s the latest Ramadan is that of %i', (night, year) => {
  expect(getLatestRamadanYear(createCalendarSettings('MY'), night)).toBe(year);
});
