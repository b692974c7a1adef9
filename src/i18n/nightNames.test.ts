import { createCalendarSettings } from '../../test/support/calendarSettings';
import { getNightName } from './nightNames';
import { translatorFor } from './index';

const formatNightName = (language, country, night) =>
  getNightName(
    translatorFor(language).t,
    createCalendarSettings(country, { language }),
    night,
  );

test.each([
  ['en', 'MY', '2027-01-07', null],
  ['en', 'MY', '2027-01-05', "Isra Mi'raj"],
  ['en', 'MY', '2027-02-07', 'First night of Ramadan'],
  ['en', 'MY', '2027-02-08', 'Night 2 of Ramadan'],
  ['en', 'MY', '2027-03-01', 'Night 23 of Ramadan · The last ten nights'],
  ['en', 'MY', '2027-03-05', 'Night 27 of Ramadan · Laylatul Qadr'],
  ['en', 'MY', '2027-03-09', 'Eve of Eid al-Fitr'],
  ['en', 'MY', '2027-03-10', 'Eid al-Fitr'],
  ['ms', 'MY', '2027-03-09', 'Malam Raya Aidilfitri'],
  ['id', 'ID', '2027-02-23', "Malam ke-17 Ramadan · Nuzulul Qur'an"],
  ['ar', 'SA', '2027-03-05', 'ليلة ٢٧ من رمضان، ليلة القدر'],
  ['ar', 'SA', '2026-12-10', null],
  ['tr', 'TR', '2026-12-10', 'Regaib Kandili'],
])(
  'in %s, in %s, the night of %s has the title %p',
  (language, country, night, title) => {
    expect(formatNightName(language, country, night).title).toBe(title);
  },
);

test('an ordinary night of Ramadan has no name for its diary row', () => {
  expect(formatNightName('en', 'MY', '2027-02-08').name).toBeNull();
});

test.each([
  ['2027-03-09', null],
  ['2027-03-10', 'Selamat Hari Raya'],
  ['2027-05-17', 'Selamat Hari Raya Aidiladha'],
])('the Eid greeting of %s is %p', (date, greeting) => {
  expect(formatNightName('ms', 'MY', date).eidGreeting).toBe(greeting);
});
