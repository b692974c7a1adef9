import { getOccasions } from './occasions';

test.each([
  ['an ordinary Thursday', '2027-01-07', []],
  ['a Friday', '2027-01-08', ['friday']],
  ['the day before the first fast', '2027-02-07', []],
  ['19 Ramadan', '2027-02-26', ['friday', 'ramadan']],
  ['20 Ramadan', '2027-02-27', ['ramadan', 'lastTenNights']],
  ['29 Ramadan', '2027-03-08', ['ramadan', 'lastTenNights']],
  ['the last fast', '2027-03-09', ['ramadan']],
  ['Eid al-Fitr', '2027-03-10', ['eidAlFitr']],
  ['Eid al-Adha', '2027-05-17', ['eidAlAdha']],
])('the evening of %s', (_, night, occasions) => {
  expect(getOccasions('MY', night)).toEqual(occasions);
});

test('occasions follow the country and the correction', () => {
  expect(getOccasions('SA', '2027-03-09')).toEqual(['eidAlFitr']);
  expect(getOccasions('MY', '2027-03-09', 1)).toEqual(['eidAlFitr']);
});
