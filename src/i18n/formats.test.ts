import { getFormats } from './formats';

test.each([
  ['en', '21:30', '9:30 pm'],
  ['en', '00:05', '12:05 am'],
  ['en', '12:00', '12:00 pm'],
  ['en', '24:00', '12:00 am'],
  ['ms', '21:30', '9:30 malam'],
  ['ms', '16:00', '4:00 petang'],
  ['id', '21:30', '9.30 malam'],
  ['ar', '21:30', '٩:٣٠ م'],
  ['tr', '21:30', 'ÖS 9:30'],
])('on a 12-hour clock, %s shows %s as %s', (language, time, expected) => {
  expect(getFormats(language, false).time(time)).toBe(expected);
});

test.each([
  ['ms', '21:30'],
  ['id', '21.30'],
  ['ar', '٢١:٣٠'],
])('on a 24-hour clock, %s shows %s', (language, expected) => {
  expect(getFormats(language, true).time('21:30')).toBe(expected);
});

test.each([
  ['en', 'a · b'],
  ['ar', 'a، b'],
])('%s joins the non-empty parts as "%s"', (language, expected) => {
  expect(getFormats(language).joinParts(['a', '', false, null, 'b'])).toBe(
    expected,
  );
});

test.each([
  ['en', '99ali@example.com'],
  ['ar', '\u206699ali@example.com\u2069'],
])(
  '%s isolates an address only if it runs right to left',
  (language, expected) => {
    expect(getFormats(language).isolateLtr('99ali@example.com')).toBe(expected);
  },
);
