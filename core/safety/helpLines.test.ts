import { findCountryHelp } from './helpLines';

const COUNTRIES =
  'AE AU BD BH BN CA DE EG FR GB ID IN JO KW MA MY NG NL OM PK QA SA SG TR US ZA';

test('every number holds only digits and spaces', () => {
  const numbers = COUNTRIES.split(' ')
    .map(findCountryHelp)
    .flatMap(({ emergency, lines }) => [
      emergency,
      ...lines.map(line => line.number),
    ]);
  expect(numbers.filter(number => !/^\d[\d ]*\d$/.test(number))).toEqual([]);
});

test('Malaysia has a line that answers after midnight', () => {
  expect(findCountryHelp('MY').lines).toMatchObject([
    { hours: { from: '08:00', to: '24:00' } },
    { number: '03 7627 2929', hours: 'always' },
  ]);
});

test('unknown hours are not shown as always open', () => {
  expect(findCountryHelp('ID').lines).toMatchObject([
    { number: '119', extension: '8', hours: null },
  ]);
});

test('a country without a line still has its emergency number', () => {
  expect(findCountryHelp('TR')).toEqual({ emergency: '112', lines: [] });
});

test('no number is guessed for another country', () => {
  expect(findCountryHelp('SE')).toBeNull();
});
