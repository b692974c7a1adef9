import * as v from 'valibot';
import { addDays, instantSchema, localDateSchema } from './dates';

test.each([
  '2027-02-31',
  '2027-02-29',
  '2027-13-01',
  '2027-1-1',
  '0000-01-01',
  '',
])('%j is not a date', date => {
  expect(v.is(localDateSchema, date)).toBe(false);
  expect(v.safeParse(instantSchema, `${date}T00:00:00Z`).success).toBe(false);
});

test('days add across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('times are rewritten in UTC', () => {
  expect(v.parse(instantSchema, '2027-01-07T21:30:00+08:00')).toBe(
    '2027-01-07T13:30:00.000Z',
  );
});
