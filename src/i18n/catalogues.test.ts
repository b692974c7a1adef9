import { LANGUAGES } from '@muhasabah/core';
import { getFormats } from './formats';
import { CATALOGUES, translatorFor } from './index';

const listTexts = (catalogue, path = '') =>
  Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : listTexts(value, `${path}${key}.`),
  );

// Arabic spells out "one" and "two", so the count itself may be absent.
const findPlaceholders = text => (text.match(/{{(?!count).*?}}/g) ?? []).sort();

describe.each(LANGUAGES)('%s', language => {
  const texts = listTexts(CATALOGUES[language]);

  test('has the same placeholders as English', () => {
    const english = new Map(listTexts(CATALOGUES.en));
    for (const [key, text] of texts) {
      expect([key, findPlaceholders(text)]).toEqual([
        key,
        findPlaceholders(english.get(key.replace(/_\w+$/, '_other'))),
      ]);
    }
  });

  test("never calls points by a word for God's reward", () => {
    const reward = /\b(ajr|hasanat|pahala|seva[pb])|حسنات|ثواب|(^|\s)(ال)?أجر/i;
    expect(texts.filter(([, text]) => reward.test(text))).toEqual([]);
  });
});

test('Arabic has no middle dot, which reads as a zero', () => {
  expect(
    listTexts(CATALOGUES.ar).filter(([, text]) => text.includes('·')),
  ).toEqual([]);
});

test('no Arabic text ends with a full stop after a number, which reads as a zero', () => {
  expect(
    listTexts(CATALOGUES.ar).filter(([, text]) =>
      /(number|date)}}\.$/.test(text),
    ),
  ).toEqual([]);
});

test('an Arabic dual never repeats its count as a digit', () => {
  expect(
    listTexts(CATALOGUES.ar).filter(
      ([key, text]) => key.endsWith('_two') && text.includes('{{count'),
    ),
  ).toEqual([]);
});

test.each([
  [1, 'بقيت جلسة واحدة هذا الشهر'],
  [2, 'بقيت جلستان هذا الشهر'],
  [3, 'بقيت ٣ جلسات هذا الشهر'],
  [11, 'بقيت ١١ جلسة هذا الشهر'],
])('Arabic has its own plural and digits for %i', (count, text) => {
  expect(translatorFor('ar').t('home.sessionsLeft', { count })).toBe(text);
});

test("a user's text is never read as a template", () => {
  expect(
    translatorFor('en').t('entry.removeDeed', {
      deed: '$t(common.save) {{deed}} $& <b>',
    }),
  ).toBe('Remove: $t(common.save) {{deed}} $& <b>');
});

test('dates follow the language', () => {
  expect(
    LANGUAGES.map(language => getFormats(language).date('2027-08-01')),
  ).toEqual([
    '1 August 2027',
    '1 Ogos 2027',
    '1 Agustus 2027',
    '١ أغسطس ٢٠٢٧',
    '1 Ağustos 2027',
  ]);
});
