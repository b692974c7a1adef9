import { helpFor } from './helpLines';

test.each(['MY', 'ID', 'SG', 'SA', 'AE', 'TR', 'GB', 'US', 'CA', 'AU', 'IN'])(
  'every number for %s can be dialled',
  country => {
    const { emergency, lines } = helpFor(country);
    for (const number of [emergency, ...lines.map(line => line.number)]) {
      expect(number).toMatch(/^\d[\d ]+\d$/);
    }
  },
);

test('a line says when it closes, and unknown hours are not shown as always open', () => {
  expect(helpFor('MY').lines).toMatchObject([
    { hours: { from: '08:00', to: '24:00' } },
  ]);
  expect(helpFor('ID').lines).toMatchObject([
    { number: '119', extension: '8', hours: null },
  ]);
});

test('a country without a line still has its emergency number', () => {
  expect(helpFor('TR')).toEqual({ emergency: '112', lines: [] });
});

test('no number is guessed for another country', () => {
  expect(helpFor('FR')).toBeNull();
});
