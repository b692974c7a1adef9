import { COUNTRY_TABLES } from '../../core/calendar/tables';
import { measureAccuracy } from './accuracy';
import { buildTables } from './buildTables';
import { fitMonths } from './fitMonths';

const official = day => ({ day, isFixed: true });
const predicted = day => ({ day, isFixed: false });

test('the bundled tables are up to date', () => {
  expect(buildTables()).toEqual(COUNTRY_TABLES);
});

test('the criteria alone get 97% of the official starts in MY, ID, SG and TR', () => {
  const accurate = measureAccuracy().filter(
    country => country.byCriterion / country.official >= 0.97,
  );
  expect(accurate.map(country => country.countryCode)).toEqual(
    expect.arrayContaining(['MY', 'ID', 'SG', 'TR']),
  );
});

test('a prediction gives way to the official dates on either side', () => {
  expect(fitMonths([official(0), predicted(29), official(60)])).toEqual([
    0, 30, 60,
  ]);
  expect(fitMonths([official(0), predicted(31), official(59)])).toEqual([
    0, 30, 59,
  ]);
});

test('official dates that no months can join are refused', () => {
  expect(() => fitMonths([official(0), predicted(30), official(61)])).toThrow(
    '1970-03-03',
  );
});
