import { COUNTRY_CODES, searchCountries } from './countries';

test.each([
  ['بريطانيا', 'GB'],
  ['Inggris', 'GB'],
  ['ingiltere', 'GB'],
  ['uk', 'GB'],
  ['KSA', 'SA'],
  ['امريكا', 'US'],
  ['Tiongkok', 'CN'],
  [' oman ', 'OM'],
  ['Mesir', 'EG'],
])('a search for "%s" lists %s first', (query, expected) => {
  expect(searchCountries(COUNTRY_CODES, query)[0]).toBe(expected);
});

test('an empty query keeps the order of the list', () => {
  expect(searchCountries(['MY', 'AF', 'TR'], '')).toEqual(['MY', 'AF', 'TR']);
});
