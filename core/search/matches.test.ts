import fc from 'fast-check';
import { findMatches, matchesSearch } from './matches';
import { parseQuery } from './query';

const getMarkedParts = (query, text) =>
  findMatches(parseQuery(query), text).map(({ start, end }) =>
    text.slice(start, end),
  );

describe.each(
  Object.entries({
    'case, accents and digits': [
      ['iftar', 'Bu akşam İftar', 'İftar'],
      ['YATSI', 'Camide yatsı', 'yatsı'],
      ['امي', 'مع أُمِّي اليوم', 'أُمِّي'],
      ['صلاه', 'صـــلاةُ الفجر', 'صـــلاةُ'],
      ['cafe', 'A cafe\u0301 nearby', 'cafe\u0301'],
      ['10', '🌙 gave ١٠ riyals', '١٠'],
      ['🌙', 'A thin 🌙 tonight', '🌙'],
      ['ana', 'banana', 'anana'],
    ],
    apostrophes: [
      ['kuran', "Biraz Kur'an okudum", "Kur'an"],
      ["qur'an", 'The Qur’an', 'Qur’an'],
      ['Qur’an', 'The Quran', 'Quran'],
      ['quran', 'The Qurʾān', 'Qurʾān'],
      ['quran', 'The Qur´an', 'Qur´an'],
      ['mum', "She said 'mum' twice", 'mum'],
    ],
    hyphens: [
      ['quran', "Membaca Al-Qur'an", "Al-Qur'an"],
      ['alquran', "Membaca Al-Qur'an", "Al-Qur'an"],
      ['al quran', 'Read the Quran', 'Quran'],
      ['yasin', 'Surah Ya-Sin', 'Ya-Sin'],
      ['ya-sin', 'Surah Yasin', 'Yasin'],
      ['al-mulk', 'Surah Mulk', 'Mulk'],
      ['anak-anak', 'Bersama anak anak', 'anak anak'],
      ['law', 'My mother-in-law', 'law'],
    ],
    punctuation: [
      ['grandpa.', 'With grandpa today', 'grandpa'],
      ['“grandpa”?', 'With grandpa today', 'grandpa'],
      ['grandpa –', 'With grandpa today', 'grandpa'],
      ['أمي؟', 'زرت أمي', 'أمي'],
      ['(a+b)*', 'It was (a+b)* again', '(a+b)*'],
    ],
    'the Arabic article': [
      ['الصلاة', 'صلاة الفجر', 'صلاة'],
      ['المسجد', 'ذهبت للمسجد', 'للمسجد'],
      ['بالمسجد', 'في مسجد الحي', 'مسجد'],
      ['الحج', 'أدخر للحج', 'للحج'],
      ['الليل', 'أستعد لليل', 'لليل'],
      ['الله', 'الحمد لله', 'لله'],
    ],
    spellings: [
      ['solat', 'Sholat Subuh', 'Sholat'],
      ['sholat', 'Salat Subuh', 'Salat'],
      ['salat', 'Selepas solatku', 'solat'],
      ['dhikr', 'Saya berzikir', 'berzikir'],
      ['dzikir', 'Evening dhikr', 'dhikr'],
      ['berdzikir', 'Saya berzikir', 'berzikir'],
      ['quran', "Kur'an'ı okudum", "Kur'an"],
      ['salah', 'Solat Subuh', 'Solat'],
      ['asr', 'Solat Asar, lalu pulang', 'Asar'],
      ['inshallah', 'Esok, insya Allah', 'insya Allah'],
    ],
  }),
)('%s', (_kind, cases) => {
  test.each(cases)('%s is found and marked in %s', (query, text, expected) => {
    expect(matchesSearch(query, text)).toBe(true);
    expect(getMarkedParts(query, text)).toEqual([expected]);
  });
});

test.each([
  ['quran', 'Kurang tidur, baca koran'],
  ['solat', 'Ada masalah, saya salah'],
  ['rakaat', 'Kerja masyarakat'],
  ['asr', 'Pergi ke pasar'],
  ['isha', 'Lampu isyarat'],
  ['doa', 'Dua ekor kucing'],
  ['alone', 'Only one'],
  ['الله', 'قلت له'],
  ['والدتي', 'زرت جدتي'],
  ['الأم', 'كان ذلك أمس'],
  ['.*', 'Mum at the clinic'],
  ['\\', 'Mum at the clinic'],
])('%s is not found in %s', (query, text) => {
  expect(matchesSearch(query, text)).toBe(false);
});

test.each([
  ['  clinic   MUM ', true],
  ['clinic,mum', true],
  ['clinic dad', false],
])('every word of "%s" is required, in any order', (query, expected) => {
  expect(matchesSearch(query, 'Mum at the clinic')).toBe(expected);
});

test('any text is found by itself', () => {
  const unit = fc.constantFrom(
    ...[
      'al ',
      'al',
      'ال',
      'صلاة',
      'İ',
      'Σ',
      "'",
      '´',
      '-',
      '.',
      ',',
      ' ',
      '\n',
    ],
    ...['\u064E', '🌙', 'solat', 'x', '٣'],
  );
  fc.assert(
    fc.property(fc.string({ unit }), text => matchesSearch(text, text)),
    { seed: 1, numRuns: 2000 },
  );
});
