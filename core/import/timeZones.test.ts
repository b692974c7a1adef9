import { getDateInZone } from './timeZones';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['2024-04-17T23:00:00Z', 'Europe/London', '2024-04-18'],
  ['2024-01-17T23:00:00Z', 'Europe/London', '2024-01-17'],
  ['2024-04-17T18:30:00Z', 'Asia/Kuala_Lumpur', '2024-04-18'],
  ['1951-07-01T02:00:00Z', 'America/New_York', '1951-06-30'],
  ['2024-04-17T23:59:59Z', 'GMT', '2024-04-17'],
])('%s in %s is on %s', (time, timeZone, expected) => {
  expect(getDateInZone(new Date(time), timeZone)).toBe(expected);
});

test.each([
  ['US/Pacific', '2024-04-18T05:00:00Z', '2024-04-17'],
  ['Asia/Kolkata', '2024-04-17T19:00:00Z', '2024-04-18'],
])(
  '%s works on a system that knows it only by another name',
  (timeZone, time, expected) => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options.timeZone === timeZone) {
        throw new RangeError('Invalid time zone');
      }
      return new DateTimeFormat(locale, options);
    });
    expect(getDateInZone(new Date(time), timeZone)).toBe(expected);
  },
);

test.each(['', 'Mars/Olympus', 'constructor'])(
  "the zone %j means the phone's",
  timeZone => {
    expect(getDateInZone(new Date(2024, 3, 17, 0, 30), timeZone)).toBe(
      '2024-04-17',
    );
  },
);
