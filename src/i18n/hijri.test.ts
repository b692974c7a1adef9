import { getHijriFormats } from './hijri';

test.each([
  ['en', 'MY', 0, '28 Rajab 1448'],
  ['ms', 'MY', 0, '28 Rejab 1448'],
  ['id', 'ID', 2, '1 Syakban 1448'],
  ['ar', 'SA', 0, '٢٩ رجب ١٤٤٨'],
  ['tr', 'TR', -1, '28 Recep 1448'],
])(
  '7 January 2027 in %s, in %s, corrected by %i',
  (language, countryCode, hijriCorrections, text) => {
    const { full } = getHijriFormats({
      language,
      countryCode,
      hijriCorrections,
    });
    expect(full('2027-01-07')).toBe(text);
  },
);
